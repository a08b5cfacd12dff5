import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, shadows, spacing} from '../../theme/tokens';
import {BodyText, HeadingText} from '../controls/text';
import {Appear} from '../layout/appear';

const Overlay = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
  padding: ${({$insets}) => $insets.top}px ${spacing.xl}px
    ${({$insets}) => $insets.bottom}px;
`;

// Screen readers use the dialog's buttons or Back instead.
const Scrim = styled.Pressable.attrs({accessible: false, focusable: false})`
  position: absolute;
  inset: 0;
  background-color: ${getColor('scrim')};
`;

const Card = styled(Appear)`
  flex-shrink: 1;
  width: 100%;
  max-width: 400px;
  border-radius: ${radii.sheet}px;
  background-color: ${getColor('surface')};
`;

const Content = styled.View`
  gap: ${spacing.m}px;
  padding: ${({$isCompact}) => ($isCompact ? spacing.s : spacing.xl)}px
    ${spacing.xl}px 0;
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: ${spacing.xs}px;
  padding: ${({$isCompact}) => ($isCompact ? 0 : spacing.m)}px ${spacing.m}px;
`;

/** Without `onScrimPress`, a touch outside leaves it open. `isCompact` hides the title. */
export function Dialog({
  title,
  message,
  actions,
  isCompact = false,
  onScrimPress,
  children,
}) {
  return (
    <Overlay $insets={useSafeAreaInsets()}>
      <Scrim onPress={onScrimPress} />
      <Card style={shadows.raised} role="dialog" aria-label={title} aria-modal>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Content $isCompact={isCompact}>
            {!isCompact && <HeadingText role="heading">{title}</HeadingText>}
            {message && <BodyText $color="textMuted">{message}</BodyText>}
            {children}
          </Content>
        </ScrollView>
        <Actions $isCompact={isCompact}>{actions}</Actions>
      </Card>
    </Overlay>
  );
}
