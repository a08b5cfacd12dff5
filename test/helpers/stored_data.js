import {formatNotation} from './notation';

export function getStoredValue(phone, key) {
  return JSON.parse(phone.storedValues.get(key));
}

/** The stored notes in the order of their creation, with `lines` in notation. */
export function listStoredNotes(phone) {
  return [...phone.storedValues.keys()]
    .filter(key => key.startsWith('note:'))
    .map(key => getStoredValue(phone, key))
    .map(note => ({
      ...note,
      lines: formatNotation(getStoredValue(phone, `lines:${note.id}`)),
    }));
}

export function getStoredNote(phone) {
  const notes = listStoredNotes(phone);
  if (notes.length !== 1) {
    throw new Error(`expected 1 stored note, found ${notes.length}`);
  }
  return notes[0];
}

/** Makes the storage method `failingMethodName` throw until repairStorage. */
export function failStorage(phone, failingMethodName) {
  phone.interceptStorageCall = (methodName, runCall) => {
    if (methodName === failingMethodName) {
      throw new Error(`${methodName} failed`);
    }
    return runCall();
  };
}

export function repairStorage(phone) {
  phone.interceptStorageCall = (methodName, runCall) => runCall();
}

/** Blocks every storage call until the returned function is called. */
export function blockStorage(phone) {
  let unblockStorage;
  const unblocked = new Promise(resolve => {
    unblockStorage = resolve;
  });
  phone.interceptStorageCall = (methodName, runCall) => unblocked.then(runCall);
  return unblockStorage;
}
