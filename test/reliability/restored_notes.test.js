import {FakePhone} from '../fakes/phone';
import {
  createBackup,
  createBackupNote,
  encodeBackup,
} from '../fixtures/records';
import {blockStorage} from '../helpers/stored_data';
import {restoreBackup, runPromises, startStore} from './headless_app';

function restoreNote(store, phone, noteId, fields) {
  const backup = createBackup([createBackupNote(noteId, fields)]);
  return restoreBackup(store, phone, encodeBackup(backup));
}

function listBodies(store) {
  return store.notes
    .listNotes()
    .map(note => note.lines.map(line => line.text).join('\n'));
}

test('a note restored while its deletion is queued survives a restart', async () => {
  const phone = new FakePhone();
  const store = await startStore(phone);
  const noteId = store.notes.addNote({});
  await runPromises();

  const unblockStorage = blockStorage(phone);
  store.notes.editNote(noteId, {title: 'in flight'});
  await runPromises();
  store.notes.editNote(noteId, {title: 'queued'});
  store.notes.deleteNote(noteId);
  await restoreNote(store, phone, noteId);
  unblockStorage();
  await runPromises();

  expect(listBodies(await startStore(phone))).toEqual(['milk']);
});

test('a failed deletion does not revert a newer restored note', async () => {
  const phone = new FakePhone();
  const store = await startStore(phone);
  const noteId = store.notes.addNote({});
  await runPromises();

  let failDeletion;
  phone.interceptStorageCall = (methodName, runCall) =>
    methodName === 'multiRemove'
      ? new Promise((resolve, reject) => (failDeletion = reject))
      : runCall();
  store.notes.deleteNote(noteId);
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await restoreNote(store, phone, noteId, {updatedAt});
  failDeletion(new Error('multiRemove failed'));
  await runPromises();

  expect(listBodies(await startStore(phone))).toEqual(['milk']);
});

test.each(['__proto__', 'constructor', '0'])(
  'a note with the id %s survives a restart',
  async noteId => {
    const phone = new FakePhone();
    await restoreNote(await startStore(phone), phone, noteId);

    expect(listBodies(await startStore(phone))).toEqual(['milk']);
  },
);

test('the last possible updatedAt never leads to a note that a restart skips', async () => {
  const phone = new FakePhone();
  const store = await startStore(phone);
  const updatedAt = '9999-12-31T23:59:59.999Z';
  await restoreNote(store, phone, 'future', {updatedAt});
  // Refusing the backup is as good as saving the edit.
  for (const note of store.notes.listNotes()) {
    store.notes.editNote(note.id, {title: 'edited'});
  }
  await runPromises();

  expect(listBodies(await startStore(phone))).toEqual(listBodies(store));
});
