import styled, {useTheme} from 'styled-components/native';
import {sizes} from '../../theme/tokens';
import {Touchable} from './touchable';

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  opacity: ${({disabled}) => (disabled ? 0.35 : 1)};
`;

export function IconButton({Icon, color, size = sizes.touchTarget, ...props}) {
  const {colors} = useTheme();
  return (
    <Container {...props} $size={size}>
      <Icon size={size / 2} strokeWidth={1.75} color={color ?? colors.text} />
    </Container>
  );
}
