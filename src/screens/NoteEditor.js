import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useStore, useSurfaceId} from '../components/context';
import {CaptionText} from '../components/controls/text';
import {EditorHeader} from '../components/header/editor_header';
import {Column} from '../components/layout/screen';
import {NotSavedMark} from '../components/notes/not_saved_mark';
import {NoteBody} from '../components/notes/note_body';
import {NotePaperTheme} from '../components/notes/paper_theme';
import {useBackHandler} from '../components/use_back_handler';
import {getPaperColor} from '../theme/selectors';
import {spacing} from '../theme/tokens';
import {countProgress} from '../utils/checklist';

const Paper = styled.View`
  flex: 1;
  background-color: ${getPaperColor('paper')};
`;

const Body = styled.View`
  flex: 1;
  padding: ${({$insets}) =>
    `${spacing.s}px ${$insets.right + spacing.s}px ${$insets.bottom}px ${$insets.left + spacing.s}px`};
`;

const Summary = styled(CaptionText)`
  padding: ${spacing.s}px;
  text-align: center;
  color: ${getPaperColor('textMuted')};
`;

const NoteSummary = observer(function NoteSummary({noteId}) {
  const {t} = useTranslation();
  const {localization, notes} = useStore();
  const note = notes.getNote(noteId);
  const progress = countProgress(note.lines);
  const time = localization.formatEditTime(note, 'dates.yesterdayInSentence');
  const parts = [
    note.locked && t('note.locked'),
    progress.crossedOutCount > 0 && t('note.progress', progress),
    t('note.edited', {time}),
  ];
  return <Summary>{parts.filter(Boolean).join(' · ')}</Summary>;
});

export const NoteEditor = observer(function NoteEditor({navigation, route}) {
  const {noteId} = route.params;
  const {editor, notes} = useStore();
  const surfaceId = useSurfaceId();
  const insets = useSafeAreaInsets();
  const isEditing = editor.isEditing(noteId, surfaceId);
  const isDeleted = !notes.records.has(noteId);

  useBackHandler(isEditing, editor.stopEditing);

  useEffect(
    () => () => {
      // Another note's editor can replace this one with its session already started.
      if (editor.isEditing(noteId, surfaceId)) {
        editor.stopEditing();
      }
    },
    [editor, noteId, surfaceId],
  );

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <NotePaperTheme noteId={noteId} isOpaque isFullScreen>
      <Paper>
        <EditorHeader noteId={noteId} />
        <Body $insets={insets}>
          <Column>
            <NoteBody noteId={noteId} />
            <NotSavedMark noteId={noteId} />
            {!isEditing && <NoteSummary noteId={noteId} />}
          </Column>
        </Body>
      </Paper>
    </NotePaperTheme>
  );
});
