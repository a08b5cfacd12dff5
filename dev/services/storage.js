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

  async function waitUntilWritable() {
    await waitUntil(device, state => state.storageMode !== 'writesBlock');
    throwInMode('writesFail');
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
      await waitUntilWritable();
      await storageTable.setEntries(entries);
    },
    async multiRemove(keys) {
      await waitUntilWritable();
      await storageTable.deleteKeys(keys);
    },
  };
}
