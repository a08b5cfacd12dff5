import {storageTable} from '../device/database';
import {waitUntil} from '../device/device';

export function createStorage(device) {
  function throwInMode(storageMode) {
    if (device.getState().storageMode === storageMode) {
      throw new Error(`Simulated failure: storageMode is ${storageMode}`);
    }
  }

  async function waitUntilReadable() {
    await waitUntil(device, state => state.storageMode !== 'readsBlock');
    throwInMode('readsFail');
  }

  return {
    async getAllKeys() {
      await waitUntilReadable();
      return storageTable.getKeys();
    },
    async multiGet(keys) {
      await waitUntilReadable();
      const values = await storageTable.getValues(keys);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    async multiSet(entries) {
      throwInMode('writesFail');
      await storageTable.setEntries(entries);
    },
    async multiRemove(keys) {
      throwInMode('writesFail');
      await storageTable.deleteKeys(keys);
    },
  };
}
