import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {Button} from '../controls/button';
import {SecondaryText} from '../controls/text';

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.m}px;
  margin: ${spacing.xs}px 0 ${spacing.xs}px;
  padding: ${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.l}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('accentSurface')};
`;

const Message = styled(SecondaryText)`
  flex: 1;
  padding: ${spacing.s}px 0;
`;

export function Banner({Icon, message, actionLabel, onAction}) {
  const {colors} = useTheme();
  return (
    <Container>
      <Icon size={22} color={colors.accentText} />
      <Message $color="text">{message}</Message>
      <Button variant="text" label={actionLabel} onPress={onAction} />
    </Container>
  );
}
