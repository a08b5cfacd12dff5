import assert from 'node:assert/strict';
import {pickContent} from './note_model';

export function listNoteIds(keys, prefix = 'note:') {
  return [...keys]
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/**
 * Decodes `storedValues` without the app's reader, which would repair a
 * mismatch. Throws unless body and lines agree. Returns the contents by id.
 */
export function readStoredContents(storedValues) {
  const noteIds = listNoteIds(storedValues.keys());
  assert.deepEqual(
    new Set(listNoteIds(storedValues.keys(), 'lines:')),
    new Set(noteIds),
    'the note keys and the lines keys have different ids',
  );
  return new Map(
    noteIds.map(noteId => {
      const note = JSON.parse(storedValues.get(`note:${noteId}`));
      const lines = JSON.parse(storedValues.get(`lines:${noteId}`));
      assert.equal(
        lines.map(line => line.text).join('\n'),
        note.body,
        `body and lines of note ${noteId} disagree`,
      );
      return [noteId, pickContent({...note, lines})];
    }),
  );
}
