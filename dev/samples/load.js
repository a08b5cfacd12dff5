import {forceStop, openApp} from '../device/actions';
import {fileTable, storageTable} from '../device/database';
import {SAMPLE_NOTES, createSampleNotes} from './sample_notes';
import {createStoredEntries} from './stored_entries';

const LARGE_NOTE_COUNT = 300;

/** Runs `changeData` while the app is stopped, then launches the app. */
async function restartApp(device, changeData) {
  forceStop(device);
  await changeData();
  openApp(device, 'perch');
}

function replaceData(device, entries) {
  return restartApp(device, async () => {
    device.setState({preferences: null});
    await fileTable.clear();
    await storageTable.clear();
    await storageTable.setEntries(entries);
  });
}

function loadNotes(device, samples) {
  const language = device.getState().locale.startsWith('de') ? 'de' : 'en';
  return replaceData(device, createStoredEntries(samples, language));
}

export const loadSampleNotes = device => loadNotes(device, SAMPLE_NOTES);

export const loadManyNotes = device =>
  loadNotes(device, createSampleNotes(LARGE_NOTE_COUNT));

export const clearData = device => replaceData(device, []);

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
