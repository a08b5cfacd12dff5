import {
  FONTS_KEY,
  NOTE_INDEX_KEY,
  NOTICE_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
  getLinesKey,
  getNoteKey,
  getUnreadableKey,
} from './keys';
import {readStoredData} from './reader';
import {INITIAL_SETTINGS, SCHEMA_VERSION} from './schema';
import {serializeNote} from './serialization';

/** Maps records to storage keys. Callers must not overlap writes; see autosave. */
export function createRepository(storage) {
  // Null until load succeeds: a write before that could overwrite unread data.
  let storedNoteIds = null;
  let isIndexOutdated = false;
  // Initial values for missing or unreadable keys. The next write includes them.
  let replacementValues = {};
  let unreadableValues = new Map();
  let noticeKeys = [];

  async function load() {
    const data = await readStoredData(storage);
    storedNoteIds = data.noteIds;
    unreadableValues = data.unreadableValues;
    noticeKeys = data.noticeKeys;
    isIndexOutdated =
      data.noteIndex?.length !== storedNoteIds.size ||
      !data.noteIndex.every(noteId => storedNoteIds.has(noteId));
    replacementValues = {
      ...(!data.version && {[SCHEMA_VERSION_KEY]: SCHEMA_VERSION}),
      ...(!data.settings && {[SETTINGS_KEY]: INITIAL_SETTINGS}),
      ...(!data.fonts && {[FONTS_KEY]: []}),
    };
    return {
      notes: data.notes,
      settings: data.settings,
      fonts: data.fonts,
      // An unreadable list of fonts may name files that no readable record does.
      areFontsComplete: data.fonts !== null && !data.hasFontsCopy,
      unreadableCount: noticeKeys.length,
    };
  }

  /** Writes `entries` and a copy of the unreadable values of `copiedKeys`. */
  async function writeEntries(entries, copiedKeys) {
    const copyEntries = copiedKeys.map(key => [
      getUnreadableKey(key),
      unreadableValues.get(key),
    ]);
    await storage.multiSet([...entries, ...copyEntries]);
    copiedKeys.forEach(key => unreadableValues.delete(key));
  }

  /** Saves `notes`, and `values` by storage key, in one transaction. */
  async function save(notes, values) {
    if (!storedNoteIds) {
      throw new Error('save requires a successful load');
    }
    const addedIds = notes
      .map(note => note.id)
      .filter(noteId => !storedNoteIds.has(noteId));
    const allValues = {...replacementValues, ...values};
    if (isIndexOutdated || addedIds.length > 0) {
      allValues[NOTE_INDEX_KEY] = [...storedNoteIds, ...addedIds];
    }
    const entries = [
      ...notes.flatMap(serializeNote),
      ...Object.entries(allValues).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ];
    const overwrittenKeys = entries
      .map(([key]) => key)
      .filter(key => unreadableValues.has(key));
    if (overwrittenKeys.length > 0) {
      // The next load finds nothing unreadable, but must still show the notice.
      entries.push([NOTICE_KEY, JSON.stringify(noticeKeys)]);
    }
    await writeEntries(entries, overwrittenKeys);
    addedIds.forEach(noteId => storedNoteIds.add(noteId));
    isIndexOutdated = false;
    replacementValues = {};
  }

  async function deleteNote(noteId) {
    const keys = [getNoteKey(noteId), getLinesKey(noteId)];
    await storage.multiRemove([...keys, ...keys.map(getUnreadableKey)]);
    keys.forEach(key => unreadableValues.delete(key));
    storedNoteIds.delete(noteId);
    isIndexOutdated = true;
    // The note is gone even if this fails, and the next save corrects the index.
    await save([], {}).catch(() => {});
  }

  /** Ends the notice: an unreadable value that has a copy is not reported again. */
  async function copyUnreadableValues() {
    if (noticeKeys.length > 0) {
      await writeEntries([[NOTICE_KEY, '[]']], [...unreadableValues.keys()]);
      noticeKeys = [];
    }
  }

  return {load, save, deleteNote, copyUnreadableValues};
}
