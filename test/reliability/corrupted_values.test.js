import {
  DEFAULT_PREFERENCES,
  createBackup,
  createBackupNote,
  encodeBackup,
} from '../fixtures/records';
import {
  BACKUP_BYTES,
  CUSTOM_FONT,
  NOTE_IDS,
  SHOPPING_NOTE_ID,
  STORED_VALUES,
  createVersion1Phone,
} from '../fixtures/version_1';
import {createCorruptedPhone, listCorruptionCases} from './corruptions';
import {
  getRecordsById,
  restoreBackup,
  runPromises,
  startStore,
} from './headless_app';

const ALL_CASES = listCorruptionCases(Object.keys(STORED_VALUES));
const NOTE_KEY = `note:${SHOPPING_NOTE_ID}`;
const LINES_KEY = `lines:${SHOPPING_NOTE_ID}`;

function getLoadedData(store) {
  return {
    notes: getRecordsById(store),
    settings: store.settings.record,
    fonts: store.fonts.customFonts,
  };
}

/** The intact data, less what the corruption of `key` may cost. */
async function getExpectedData(key) {
  const data = getLoadedData(await startStore(createVersion1Phone()));
  const [kind, noteId] = key.split(':');
  if (kind === 'note') {
    delete data.notes[noteId];
  } else if (kind === 'lines') {
    const lines = data.notes[noteId].lines.map(({text}) => ({
      id: expect.any(String),
      text,
      crossedOut: false,
    }));
    data.notes[noteId] = {...data.notes[noteId], lines};
  } else if (kind === 'settings') {
    data.settings = {...DEFAULT_PREFERENCES, hasCompletedFirstRun: false};
  } else if (kind === 'fonts') {
    data.fonts = [];
  }
  return data;
}

/** Writes every key of the fixture; the restore writes that of a skipped note. */
async function overwriteEveryKey(store, phone) {
  store.notes.addNote({});
  await restoreBackup(store, phone, BACKUP_BYTES);
  NOTE_IDS.forEach(noteId => store.notes.editNote(noteId, {bold: true}));
  await runPromises();
}

function listKeptValues(phone, key) {
  return [key, `unreadable:${key}`].map(name => phone.storedValues.get(name));
}

describe.each(ALL_CASES)('%s %s', (key, corruptionName) => {
  test('costs at most that record', async () => {
    const store = await startStore(createCorruptedPhone(key, corruptionName));

    expect(getLoadedData(store)).toEqual(await getExpectedData(key));
  });

  test('is counted once for the notice', async () => {
    const store = await startStore(createCorruptedPhone(key, corruptionName));

    expect(store.unreadableCount).toBe(1);
  });

  test('is not counted again after the user dismissed the notice', async () => {
    const phone = createCorruptedPhone(key, corruptionName);
    (await startStore(phone)).dismissUnreadableNotice();
    await runPromises();

    expect((await startStore(phone)).unreadableCount).toBe(0);
  });
});

describe.each(ALL_CASES.filter(([, name]) => name !== 'missing'))(
  'the raw value of %s %s',
  (key, corruptionName) => {
    test('is kept after later saves and restarts', async () => {
      const phone = createCorruptedPhone(key, corruptionName);
      const rawValue = phone.storedValues.get(key);

      await overwriteEveryKey(await startStore(phone), phone);
      await overwriteEveryKey(await startStore(phone), phone);

      expect(listKeptValues(phone, key)).toContain(rawValue);
    });
  },
);

test('lines that disagree with the body are rebuilt from the body', async () => {
  const phone = createVersion1Phone();
  const rawLines = STORED_VALUES[LINES_KEY].replace('rye bread', 'rye');
  phone.storedValues.set(LINES_KEY, rawLines);

  const store = await startStore(phone);

  expect(getLoadedData(store)).toEqual(await getExpectedData(LINES_KEY));
});

test('an index entry without a note is ignored', async () => {
  const phone = createVersion1Phone();
  phone.storedValues.set('noteIndex', JSON.stringify([...NOTE_IDS, 'deleted']));

  const store = await startStore(phone);

  expect(Object.keys(getRecordsById(store))).toHaveLength(NOTE_IDS.length);
  expect(store.unreadableCount).toBe(0);
});

test('a note that the index omits is loaded', async () => {
  const phone = createVersion1Phone();
  phone.storedValues.set('noteIndex', '[]');

  const store = await startStore(phone);

  expect(Object.keys(getRecordsById(store))).toHaveLength(NOTE_IDS.length);
});

test('restoring an older copy of a skipped note keeps its intact lines', async () => {
  const phone = createCorruptedPhone(NOTE_KEY, 'missing');
  const backup = createBackup([createBackupNote(SHOPPING_NOTE_ID)]);

  await restoreBackup(await startStore(phone), phone, encodeBackup(backup));

  expect(listKeptValues(phone, LINES_KEY)).toContain(STORED_VALUES[LINES_KEY]);
});

test('the files of unreadable font records are kept after later saves', async () => {
  const phone = createCorruptedPhone('fonts', 'truncated');
  (await startStore(phone)).notes.addNote({});
  await runPromises();

  await startStore(phone);

  expect([...phone.files.keys()]).toContain(CUSTOM_FONT.fileUri);
});

test('the notice returns until it is dismissed, also after a save of that key', async () => {
  const phone = createCorruptedPhone(LINES_KEY, 'truncated');
  // After a boot, the note floats although the Manager has not been opened.
  (await startStore(phone)).windows.minimizeNote(SHOPPING_NOTE_ID);
  await runPromises();

  expect((await startStore(phone)).unreadableCount).toBe(1);
});
