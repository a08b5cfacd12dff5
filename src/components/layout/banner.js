import {PixelRatio} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {WrappingContent} from '../cells/row';
import {Button} from '../controls/button';
import {SecondaryText} from '../controls/text';

// With less room than this, the action moves below the message.
const MIN_MESSAGE_WIDTH = 120;

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.m}px;
  margin: ${spacing.xs}px 0;
  padding: ${spacing.xs}px ${spacing.xs}px ${spacing.xs}px ${spacing.l}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('accentSurface')};
`;

const Content = styled(WrappingContent)`
  justify-content: flex-end;
`;

const Message = styled(SecondaryText)`
  flex: 1 1 ${() => MIN_MESSAGE_WIDTH * PixelRatio.getFontScale()}px;
  padding: ${spacing.s}px 0;
`;

export function Banner({Icon, message, actionLabel, onAction}) {
  const {colors} = useTheme();
  return (
    <Container>
      <Icon size={22} color={colors.accentText} />
      <Content>
        <Message $color="text">{message}</Message>
        <Button variant="text" label={actionLabel} onPress={onAction} />
      </Content>
    </Container>
  );
}
