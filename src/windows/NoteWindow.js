import {observer} from 'mobx-react-lite';
import styled from 'styled-components/native';
import {useStore, useSurfaceId} from '../components/context';
import {Appear} from '../components/layout/appear';
import {NotSavedMark} from '../components/notes/not_saved_mark';
import {NoteBody} from '../components/notes/note_body';
import {NotePaperTheme} from '../components/notes/paper_theme';
import {ResizeHandle} from '../components/notes/resize_handle';
import {TitleBar} from '../components/notes/title_bar';
import {Toast} from '../components/toast';
import {radii, shadows, spacing} from '../theme/tokens';
import {SHADOW_MARGIN} from '../utils/geometry';

// boxShadow, unlike elevation, does not show through translucent paper.
const Paper = styled(Appear)`
  flex: 1;
  overflow: hidden;
  margin: ${SHADOW_MARGIN}px;
  border-radius: ${radii.note}px;
`;

const Body = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.paper.bodyFill};
`;

export const NoteWindow = observer(function NoteWindow({noteId}) {
  const isEditing = useStore().editor.isEditing(noteId, useSurfaceId());
  return (
    <NotePaperTheme noteId={noteId} isOpaque={isEditing}>
      <Paper style={shadows.paper}>
        <TitleBar noteId={noteId} />
        <Body>
          <NoteBody noteId={noteId} />
          <NotSavedMark noteId={noteId} />
        </Body>
        <ResizeHandle noteId={noteId} />
        <Toast bottom={spacing.s} />
      </Paper>
    </NotePaperTheme>
  );
});
