import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getPaperColor} from '../../theme/selectors';
import {fontSizes, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {LockClosedIcon} from '../icons';
import {getPaperTextShadow} from './line_text';
import {useStepActions} from './use_step_actions';

const MOVE_STEPS = {
  moveUp: {y: -1},
  moveDown: {y: 1},
  moveLeft: {x: -1},
  moveRight: {x: 1},
};

const Container = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${spacing.xs}px;
  overflow: hidden;
  padding-left: ${spacing.m}px;
`;

// The title bar has a fixed height, because native code drags the window by it.
const Label = styled.Text.attrs({numberOfLines: 1, maxFontSizeMultiplier: 1.6})`
  ${getPaperTextShadow}
  flex-shrink: 1;
  font-size: ${fontSizes.secondary}px;
  font-weight: 700;
  color: ${getPaperColor('titleText')};
`;

export const NoteTitle = observer(function NoteTitle({noteId}) {
  const {t} = useTranslation();
  const {colors} = useTheme().paper;
  const {frames, localization, notes} = useStore();
  const note = notes.getNote(noteId);
  const label = localization.getNoteLabel(note);
  const moveActions = useStepActions(MOVE_STEPS, step =>
    frames.stepNoteFrame(noteId, step),
  );
  return (
    <Container
      {...moveActions}
      accessible
      role="heading"
      aria-label={note.locked ? t('note.lockedLabel', {label}) : label}>
      {note.locked && (
        <LockClosedIcon size={14} strokeWidth={2} color={colors.titleText} />
      )}
      <Label>{label}</Label>
    </Container>
  );
});
