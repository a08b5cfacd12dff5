import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {useStore, useSurfaceId} from '../context';
import {LineList} from './line_list';
import {NoteInput} from './note_input';

export const NoteBody = observer(function NoteBody({noteId}) {
  const {editor, notes} = useStore();
  const surfaceId = useSurfaceId();
  const scrollOffsetRef = useRef(0);
  const note = notes.getNote(noteId);

  return editor.isEditing(noteId, surfaceId) ? (
    <NoteInput lines={note.lines} scrollOffsetRef={scrollOffsetRef} />
  ) : (
    <LineList note={note} scrollOffsetRef={scrollOffsetRef} />
  );
});
