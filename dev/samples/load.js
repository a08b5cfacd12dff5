import {forceStop, openApp} from '../device/actions';
import {fileTable, storageTable} from '../device/database';
import {INITIAL_STATE, waitUntil} from '../device/device';
import {SAMPLE_NOTES, createSampleNotes} from './sample_notes';
import {createStoredEntries} from './stored_entries';

const LARGE_NOTE_COUNT = 300;
const UNSUPPORTED_SCHEMA_VERSION = 999;

/** Runs `changeData` while the app is stopped, then launches the app. */
async function restartApp(device, changeData) {
  forceStop(device);
  await changeData();
  openApp(device, 'perch');
}

/** With `samples` null, the data is that of a fresh install. */
async function writeSamples(device, samples) {
  const language = device.getState().locale.startsWith('de') ? 'de' : 'en';
  device.setState({preferences: null});
  await fileTable.clear();
  await storageTable.clear();
  if (samples) {
    await storageTable.setEntries(createStoredEntries(samples, language));
  }
}

function replaceData(device, samples) {
  return restartApp(device, () => writeSamples(device, samples));
}

export const loadSampleNotes = device => replaceData(device, SAMPLE_NOTES);

export const loadManyNotes = device =>
  replaceData(device, createSampleNotes(LARGE_NOTE_COUNT));

export const clearData = device => replaceData(device, null);

/** Makes the first stored note unparsable. */
export function corruptNote(device) {
  return restartApp(device, async () => {
    const keys = await storageTable.getKeys();
    const noteKey = keys.find(key => key.startsWith('note:'));
    if (noteKey) {
      await storageTable.setEntries([[noteKey, '{"id":']]);
    }
  });
}

/** Marks the stored data as written by a later version of the app. */
export function raiseSchemaVersion(device) {
  return restartApp(device, () =>
    storageTable.setEntries([
      ['schemaVersion', JSON.stringify(UNSUPPORTED_SCHEMA_VERSION)],
    ]),
  );
}

/** Replaces the device's whole state and the app's data, then launches the app. */
export function resetDevice(device, {deviceState, notes}) {
  return restartApp(device, async () => {
    device.setState({...INITIAL_STATE, ...deviceState});
    await writeSamples(device, notes);
    await waitUntil(device, state => state.isPhoneLoaded);
  });
}
