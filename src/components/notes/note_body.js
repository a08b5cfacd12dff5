import {observer} from 'mobx-react-lite';
import {useStore, useSurfaceId} from '../context';
import {LineList} from './line_list';
import {NoteInput} from './note_input';

export const NoteBody = observer(function NoteBody({noteId}) {
  const {editor, notes, scrolling} = useStore();
  const surfaceId = useSurfaceId();
  const Body = editor.isEditing(noteId, surfaceId) ? NoteInput : LineList;
  return (
    <Body
      note={notes.getNote(noteId)}
      initialOffset={scrolling.getOffset(noteId, surfaceId)}
      onScroll={event =>
        scrolling.setOffset(
          noteId,
          surfaceId,
          event.nativeEvent.contentOffset.y,
        )
      }
    />
  );
});
