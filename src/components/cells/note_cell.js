import {compareStructural, computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {Fragment, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {countProgress} from '../../utils/checklist';
import {getPreviewLines} from '../../utils/notes';
import {ACTIVITY_SURFACE_ID} from '../../utils/surface_ids';
import {useStore} from '../context';
import {CaptionText, SecondaryText, StrongText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {NoteSwatch} from './note_swatch';
import {RowContent} from './row';

const BADGES = {
  open: {fill: 'accentSurface', text: 'accentText'},
  minimized: {fill: 'input', text: 'textMuted'},
  notSaved: {fill: 'input', text: 'danger'},
};

const Card = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.m}px;
  margin-bottom: ${spacing.s}px;
  padding: ${spacing.m}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('surface')};
`;

const TextRow = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.s}px;
  min-height: 24px;
`;

const Label = styled(StrongText).attrs({numberOfLines: 1})`
  flex: 1;
`;

const Preview = styled(SecondaryText).attrs({numberOfLines: 1})`
  flex: 1;
`;

const CrossedOut = styled.Text`
  text-decoration-line: line-through;
`;

const Badge = styled(CaptionText).attrs({numberOfLines: 1})`
  max-width: 70%;
  padding: 1px ${spacing.s}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
  font-size: 12px;
  font-weight: 700;
`;

function renderPreviewLine({id, text, crossedOut}, index) {
  return (
    <Fragment key={id}>
      {index > 0 && ' · '}
      {crossedOut ? <CrossedOut>{text}</CrossedOut> : text}
    </Fragment>
  );
}

export const NoteCell = observer(function NoteCell({noteId}) {
  const {t} = useTranslation();
  const {dialogs, localization, noteList, notes} = useStore();
  const note = notes.getNote(noteId);
  // Most search keystrokes leave a row's preview as it is.
  const preview = useMemo(
    () =>
      computed(() => getPreviewLines(note, noteList.normalizedQuery), {
        equals: compareStructural,
      }),
    [note, noteList],
  );
  if (!note) {
    return null;
  }

  const label = localization.getNoteLabel(note);
  const editTime = localization.formatEditTime(note);
  const progress = countProgress(note.lines);
  const previewLines = preview.get();
  const status = notes.unsavedIds.has(noteId) ? 'notSaved' : note.state;
  const badge = BADGES[status];
  const accessibilityHintParts = [
    t(`note.status.${status}`),
    editTime,
    progress.crossedOutCount > 0 && t('note.progress', progress),
    previewLines[0]?.text,
  ];

  function openNote() {
    Keyboard.dismiss();
    noteList.openRow(noteId);
  }

  function openActions() {
    Keyboard.dismiss();
    dialogs.openDialog('noteActions', {noteId}, ACTIVITY_SURFACE_ID);
  }

  return (
    <Card
      label={label}
      accessibilityHint={accessibilityHintParts.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'longpress', label: t('manager.actions')}]}
      onAccessibilityAction={openActions}
      onPress={openNote}
      onLongPress={openActions}>
      <NoteSwatch paperColor={note.paperColor} {...progress} />
      <RowContent>
        <TextRow>
          <Label>{label}</Label>
          <CaptionText>{editTime}</CaptionText>
        </TextRow>
        {(badge || previewLines.length > 0) && (
          <TextRow>
            <Preview>{previewLines.map(renderPreviewLine)}</Preview>
            {badge && (
              <Badge $fill={badge.fill} $color={badge.text}>
                {t(`note.status.${status}`)}
              </Badge>
            )}
          </TextRow>
        )}
      </RowContent>
    </Card>
  );
});
