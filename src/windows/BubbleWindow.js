import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useStore} from '../components/context';
import {Touchable} from '../components/controls/touchable';
import {
  Bars3BottomLeftIcon,
  ExclamationTriangleIcon,
} from '../components/icons';
import {useStepActions} from '../components/notes/use_step_actions';
import {getPaperColors} from '../theme/paper';
import {fontSizes, shadows} from '../theme/tokens';
import {SHADOW_MARGIN} from '../utils/geometry';
import {getHeading} from '../utils/notes';
import {getInitials} from '../utils/text';

const MOVE_STEPS = {
  moveUp: {y: -1},
  moveDown: {y: 1},
  moveToOtherSide: {switchesSide: true},
};

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  margin: ${SHADOW_MARGIN}px;
  border-radius: ${({$isOnRight}) => ($isOnRight ? '18px 0 0 18px' : '0 18px 18px 0')};
  background-color: ${({$colors}) => $colors.paper};
`;

const Initials = styled.Text.attrs({
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
})`
  font-size: ${fontSizes.body}px;
  font-weight: 700;
  color: ${({$colors}) => $colors.text};
`;

export const BubbleWindow = observer(function BubbleWindow({noteId}) {
  const {t} = useTranslation();
  const {frames, layout, localization, notes, windows} = useStore();
  const moveActions = useStepActions(MOVE_STEPS, step =>
    frames.stepBubble(noteId, step),
  );
  const position = layout.bubblePositions.get(noteId);
  // The surface outlives the bubble until native code removes the window.
  if (!position) {
    return null;
  }

  const note = notes.getNote(noteId);
  const colors = getPaperColors(note.paperColor);
  const isUnsaved = notes.unsavedIds.has(noteId);
  const initials = isUnsaved ? '' : getInitials(getHeading(note));
  const Icon = isUnsaved ? ExclamationTriangleIcon : Bars3BottomLeftIcon;
  return (
    <Tab
      {...moveActions}
      style={shadows.paper}
      label={t('note.restore', {label: localization.getNoteLabel(note)})}
      accessibilityHint={isUnsaved ? t('note.status.notSaved') : undefined}
      $colors={colors}
      $isOnRight={position.bubbleX > 0}
      onPress={() => windows.openNote(noteId)}>
      {initials ? (
        <Initials $colors={colors}>{initials}</Initials>
      ) : (
        <Icon size={20} strokeWidth={2} color={colors.text} />
      )}
    </Tab>
  );
});
