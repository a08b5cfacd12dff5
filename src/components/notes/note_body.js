import {observer} from 'mobx-react-lite';
import {isEmptyBody} from '../../utils/lines';
import {useStore, useSurfaceId} from '../context';
import {EmptyBody} from './empty_body';
import {LineList} from './line_list';
import {NoteInput} from './note_input';

export const NoteBody = observer(function NoteBody({noteId}) {
  const {editor, notes, scrolling} = useStore();
  const surfaceId = useSurfaceId();
  const note = notes.getNote(noteId);
  const isEditing = editor.isEditing(noteId, surfaceId);
  if (!isEditing && isEmptyBody(note.lines)) {
    return <EmptyBody note={note} />;
  }

  const Body = isEditing ? NoteInput : LineList;
  return (
    <Body
      note={note}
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
