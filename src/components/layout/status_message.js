import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {spacing} from '../../theme/tokens';
import {BodyText, TitleText} from '../controls/text';

const Scroll = styled.ScrollView.attrs({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    paddingBottom: 4 * spacing.xl,
  },
})``;

const IconCircle = styled.View`
  padding: 20px;
  border-radius: 40px;
  background-color: ${getColor('accentSurface')};
`;

const Title = styled(TitleText)`
  margin-top: ${spacing.l}px;
  text-align: center;
`;

const Message = styled(BodyText)`
  max-width: 400px;
  margin: ${spacing.s}px 0 ${spacing.xl}px;
  text-align: center;
`;

/** An empty or error state. It shows `Icon` or `illustration`; `children` is its action. */
export function StatusMessage({Icon, illustration, title, message, children}) {
  const {colors} = useTheme();
  return (
    <Scroll>
      {illustration ?? (
        <IconCircle>
          <Icon size={36} color={colors.accentText} />
        </IconCircle>
      )}
      <Title role="heading">{title}</Title>
      <Message $color="textMuted">{message}</Message>
      {children}
    </Scroll>
  );
}
