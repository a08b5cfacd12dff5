import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {createLaterTimestamp} from '../utils/dates';
import {INITIAL_WINDOW_FIELDS, createNoteRecord} from '../utils/notes';
import {pickFields} from '../utils/records';
import {createRecordMap} from './record_map';

const WINDOW_STATE_FIELDS = ['id', ...Object.keys(INITIAL_WINDOW_FIELDS)];

function compareByRecency(a, b) {
  if (a.updatedAt === b.updatedAt) {
    return 0;
  }
  return a.updatedAt > b.updatedAt ? -1 : 1;
}

function listWindowStates(notes) {
  return notes
    .filter(note => note.state !== 'closed')
    .map(note => pickFields(note, WINDOW_STATE_FIELDS))
    .sort((a, b) => a.zOrder - b.zOrder);
}

/** The note records. They are immutable: an action replaces one and saves it. */
export const Notes = types
  .model('Notes')
  .volatile(() => ({
    records: createRecordMap(),
    // Two indexes, maintained by the actions. As computed values they would
    // depend on every record, and each keystroke would rebuild them.
    idsByRecency: [],
    // The window fields of open and minimized notes, back to front.
    windowStates: [],
    unsavedIds: new Set(),
  }))
  .views(self => ({
    getNote(noteId) {
      return self.records.get(noteId);
    },

    listNotes() {
      return self.records.getMany(self.idsByRecency);
    },
  }))
  .actions(self => {
    const {autosave} = getEnv(self);

    function putNote(note) {
      self.records.set(note.id, note);
      autosave.stageNote(note);
    }

    function rebuildIndexes(notes) {
      self.idsByRecency = notes.sort(compareByRecency).map(note => note.id);
      self.windowStates = listWindowStates(notes);
    }

    function moveToFront(noteId) {
      if (self.idsByRecency[0] !== noteId) {
        const otherIds = self.idsByRecency.filter(id => id !== noteId);
        self.idsByRecency = [noteId, ...otherIds];
      }
    }

    function listOtherWindowStates(noteId) {
      return self.windowStates.filter(({id}) => id !== noteId);
    }

    return {
      load(notes) {
        notes.forEach(note => self.records.set(note.id, note));
        rebuildIndexes(notes);
      },

      /** Adds a closed note in the default style and returns its id. */
      addNote(content) {
        const {defaultStyle} = getRoot(self).settings;
        const note = createNoteRecord({...defaultStyle, ...content});
        putNote(note);
        moveToFront(note.id);
        autosave.requestSave();
        return note.id;
      },

      duplicateNote(noteId) {
        return self.addNote(self.getNote(noteId));
      },

      /** Adds or replaces whole records. The caller flushes. */
      putNotes(notes) {
        notes.forEach(putNote);
        rebuildIndexes(Array.from(self.records.values()));
      },

      /** Changes the title, lines or style, which counts as an edit. */
      editNote(noteId, changes, saveOptions) {
        const note = self.getNote(noteId);
        if (Object.keys(changes).some(name => changes[name] !== note[name])) {
          const updatedAt = createLaterTimestamp(note.updatedAt);
          putNote({...note, ...changes, updatedAt});
          moveToFront(noteId);
        }
        // Also without a change: releasing a slider repeats its value to flush it.
        autosave.requestSave(saveOptions);
      },

      /** Changes the window fields or `locked`, and leaves updatedAt. */
      updateNote(noteId, changes) {
        const note = {...self.getNote(noteId), ...changes};
        putNote(note);
        self.windowStates = listWindowStates([
          ...listOtherWindowStates(noteId),
          note,
        ]);
        autosave.requestSave();
      },

      deleteNote: flow(function* (noteId) {
        const {history, toasts} = getRoot(self);
        const note = self.getNote(noteId);
        self.records.delete(noteId);
        self.idsByRecency = self.idsByRecency.filter(id => id !== noteId);
        self.windowStates = listOtherWindowStates(noteId);
        history.clearHistory(noteId);

        const isDeleted = yield autosave.deleteNote(noteId);
        if (!isDeleted) {
          self.putNotes([note]);
          getRoot(self).windows.minimizeExcessNotes();
          yield autosave.flush();
          toasts.showToast('toast.deleteFailed');
        }
      }),

      setUnsavedIds(noteIds) {
        if (noteIds.length > 0 || self.unsavedIds.size > 0) {
          self.unsavedIds = new Set(noteIds);
        }
      },
    };
  });
