import {createStore} from '../../src/stores/Root';

// The store without surfaces, for tests that need many restarts.

beforeEach(() => {
  // A flow of mobx-state-tree settles through queueMicrotask.
  jest.useFakeTimers({
    now: Date.UTC(2027, 5, 1),
    doNotFake: ['queueMicrotask'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs every promise that waits for neither a timer nor a blocked call. */
export function runPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Kills the running process, if any, and resolves the store of a new one. */
export async function startStore(phone) {
  phone.killProcess();
  const store = createStore(phone.createServices());
  await store.hydrate();
  await runPromises();
  return store;
}

export function getRecordsById(store) {
  return Object.fromEntries(
    store.notes.listNotes().map(note => [note.id, note]),
  );
}

export function restoreBackup(store, phone, bytes) {
  store.backup.restoreBackup();
  phone.answerPicker({name: 'backup.json', bytes});
  return runPromises();
}
