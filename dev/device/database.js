const DATABASE_NAME = 'perchPreview';

let connection;

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => {
      request.result.createObjectStore('storage');
      request.result.createObjectStore('files');
    };
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A key-value table in IndexedDB. Each call is one transaction. */
function createTable(name) {
  async function runTransaction(mode, createRequests) {
    connection ??= openDatabase();
    const transaction = (await connection).transaction(name, mode);
    const requests = createRequests(transaction.objectStore(name));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () =>
        resolve(requests.map(({result}) => result));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getKeys: async () =>
      (await runTransaction('readonly', store => [store.getAllKeys()]))[0],
    getValues: keys =>
      runTransaction('readonly', store => keys.map(key => store.get(key))),
    setEntries: entries =>
      runTransaction('readwrite', store =>
        entries.map(([key, value]) => store.put(value, key)),
      ),
    deleteKeys: keys =>
      runTransaction('readwrite', store => keys.map(key => store.delete(key))),
    clear: () => runTransaction('readwrite', store => [store.clear()]),
  };
}

/** AsyncStorage's strings by key. */
export const storageTable = createTable('storage');
/** A Uint8Array for each absolute path. */
export const fileTable = createTable('files');
