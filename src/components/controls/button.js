import styled, {useTheme} from 'styled-components/native';
import {sizes, spacing} from '../../theme/tokens';
import {StrongText} from './text';
import {Touchable} from './touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  text: 'accentText',
  neutral: 'text',
  danger: 'danger',
};

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.s}px;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.xs}px ${({$isFilled}) => ($isFilled ? 20 : spacing.m)}px;
  border-radius: ${sizes.touchTarget / 2}px;
  opacity: ${({disabled}) => (disabled ? 0.4 : 1)};
  background-color: ${({theme, $isFilled}) =>
    $isFilled ? theme.colors.accent : 'transparent'};
`;

const Label = styled(StrongText)`
  flex-shrink: 1;
  text-align: center;
`;

/** `title` is the visible text where it is shorter than the spoken `label`. */
export function Button({
  label,
  title = label,
  Icon,
  variant = 'filled',
  ...props
}) {
  const {colors} = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Container {...props} label={label} $isFilled={variant === 'filled'}>
      {Icon && <Icon size={20} strokeWidth={2} color={colors[labelColor]} />}
      <Label $color={labelColor}>{title}</Label>
    </Container>
  );
}
