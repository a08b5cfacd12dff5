import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';

const DEBOUNCE_MS = 500;
const MAX_DELAY_MS = 2000;
// Only a restore or a font removal changes more notes than this at once.
const WRITE_BATCH_SIZE = 500;

/**
 * Collects changes and sends every write through one queue, so that a late save
 * cannot bring back a deleted note. A change stays pending until it is written.
 * `onSaveFailed` receives the ids of the pending notes.
 */
export function createAutosave(repository, {onSaved, onSaveFailed}) {
  const pendingNotes = new Map();
  const pendingValues = new Map();
  let queueTail = Promise.resolve();
  // A report resumes rendering, whose next pause flushes: repeating it would never end.
  let isFailureReported = false;

  /** Resolves true if `write` succeeded. */
  function enqueueWrite(write) {
    queueTail = queueTail.then(write).then(
      () => true,
      () => false,
    );
    return queueTail;
  }

  function stageChange(pendingMap, key, value) {
    pendingMap.set(key, value);
    isFailureReported = false;
  }

  function clearIfUnchanged(pendingMap, key, writtenValue) {
    if (pendingMap.get(key) === writtenValue) {
      pendingMap.delete(key);
    }
  }

  async function writeBatch(notes) {
    const values = new Map(pendingValues);
    await repository.save(notes, Object.fromEntries(values));
    notes.forEach(note => clearIfUnchanged(pendingNotes, note.id, note));
    values.forEach((value, key) => clearIfUnchanged(pendingValues, key, value));
  }

  async function writePendingChanges(onProgress) {
    if (pendingNotes.size === 0 && pendingValues.size === 0) {
      return;
    }
    const notes = Array.from(pendingNotes.values());
    const batches = notes.length > 0 ? chunk(notes, WRITE_BATCH_SIZE) : [[]];
    try {
      for (const [index, batch] of batches.entries()) {
        await writeBatch(batch);
        onProgress?.((index + 1) / batches.length);
      }
    } catch (error) {
      if (!isFailureReported) {
        isFailureReported = true;
        onSaveFailed(Array.from(pendingNotes.keys()));
      }
      throw error;
    }
    onSaved();
  }

  /** Changes made in the same tick share a transaction. Resolves true on success. */
  function flush(onProgress) {
    scheduleFlush.cancel();
    return enqueueWrite(() => writePendingChanges(onProgress));
  }

  const scheduleFlush = debounce(flush, DEBOUNCE_MS, {maxWait: MAX_DELAY_MS});

  /** Typing and dragging a slider are continuous; any other change is saved at once. */
  function requestSave({isContinuous = false} = {}) {
    if (isContinuous) {
      scheduleFlush();
    } else {
      flush();
    }
  }

  return {
    flush,
    requestSave,
    stageNote: note => stageChange(pendingNotes, note.id, note),
    stageValue: (key, value) => stageChange(pendingValues, key, value),
    deleteNote(noteId) {
      pendingNotes.delete(noteId);
      return enqueueWrite(() => repository.deleteNote(noteId));
    },
    copyUnreadableValues: () => enqueueWrite(repository.copyUnreadableValues),
  };
}
