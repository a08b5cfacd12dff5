import {screen} from '@testing-library/react-native';
import {Buffer} from 'node:buffer';
import {forceStop, performAction, restartApp} from '../helpers/app';
import {getDialog, getToast, pressButton} from '../helpers/controls';
import {
  IMAGE_FILE,
  answerPicker,
  createFile,
  listFilePaths,
  restoreBackup,
  saveBackup,
} from '../helpers/files';
import {
  listRowLabels,
  listSectionsAndRows,
  openSettings,
  tapRow,
} from '../helpers/manager';
import {getLineStyle, tapCheckbox} from '../helpers/note';
import {SEED_TIMESTAMP, launchWithNotes} from '../helpers/seed';
import {
  blockStorage,
  failStorage,
  getStoredNote,
  getStoredValue,
  listStoredNotes,
} from '../helpers/stored_data';
import {pressBack} from '../helpers/system';

const STYLED_NOTE = {
  title: 'Shop',
  lines: 'Äpfel / [x]bread /  / 🍞',
  paperColor: '#B3E5FC',
  fontId: 'caveat',
  fontSize: 24,
  bold: true,
  italic: true,
  transparency: 30,
  locked: true,
};
const LATER_TIMESTAMP = new Date(2027, 0, 10, 9, 0).toISOString();

async function openSettingsWithNotes(notes, options) {
  const phone = await launchWithNotes(notes, options);
  await openSettings();
  return phone;
}

/** Saves a backup on another phone. */
async function saveBackupOfNotes(notes, options) {
  const phone = await openSettingsWithNotes(notes, options);
  const file = await saveBackup(phone);
  forceStop(phone);
  return file;
}

function changeBackup(file, applyChange) {
  const backup = JSON.parse(file.bytes);
  applyChange(backup);
  return createFile(file.name, JSON.stringify(backup));
}

function formatResult(added, updated, skipped) {
  return `Added: ${added}\nUpdated: ${updated}\nSkipped (already up to date): ${skipped}`;
}

describe('saving a backup', () => {
  test('writes one dated JSON file and leaves no copy', async () => {
    const phone = await openSettingsWithNotes(['milk', 'tea']);

    const file = await saveBackup(phone);

    expect(file.name).toBe('perch-backup-2027-01-10.json');
    expect(file.mimeType).toBe('application/json');
    expect(getToast()).toBe('Backup of 2 notes saved');
    expect(listFilePaths(phone)).toEqual([]);
  });

  test('includes a change that storage could not write', async () => {
    const phone = await launchWithNotes(['milk']);
    failStorage(phone, 'multiSet');
    await tapCheckbox('milk');
    await openSettings();

    const {notes} = JSON.parse((await saveBackup(phone)).bytes);

    expect(notes[0].lines).toEqual([{text: 'milk', crossedOut: true}]);
  });

  test.each([
    ['a cancelled picker', null, undefined],
    ['a failed write', {errorCode: 'unwritable'}, "The backup wasn't saved"],
  ])('reports no success after %s', async (_, answer, dialogTitle) => {
    const phone = await openSettingsWithNotes(['milk']);

    await pressButton('Save a backup');
    await answerPicker(phone, answer);

    expect(getToast()).toBeNull();
    expect(getDialog()?.title).toBe(dialogTitle);
    expect(listFilePaths(phone)).toEqual([]);
  });

  test('Settings says that font files are not included', async () => {
    await openSettingsWithNotes();

    expect(screen.getByText(/Font files are not included/)).toBeVisible();
  });
});

describe('restoring a backup', () => {
  test('brings the notes to a new phone, closed', async () => {
    const file = await saveBackupOfNotes([STYLED_NOTE]);
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, file);
    expect(getDialog().message).toBe(formatResult(1, 0, 0));

    await restartApp(phone);
    expect(listSectionsAndRows()).toEqual(['Closed', 'Shop']);
    expect(getStoredNote(phone)).toMatchObject({
      ...STYLED_NOTE,
      updatedAt: SEED_TIMESTAMP,
    });
    expect(listFilePaths(phone)).toEqual([]);
  });

  test('applies the settings at once', async () => {
    const settings = {theme: 'night', startAtBoot: true, defaultFontSize: 12};
    const file = await saveBackupOfNotes([], {settings});
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, file);

    expect(getStoredValue(phone, 'settings')).toMatchObject(settings);
    expect(phone.preferences).toMatchObject({
      isNightMode: true,
      startAtBoot: true,
    });
  });

  test('merges by id and keeps the newer edit', async () => {
    const file = await saveBackupOfNotes([
      {id: 'a', lines: 'a in backup', updatedAt: LATER_TIMESTAMP},
      {id: 'b', lines: 'b in backup'},
      {id: 'd', lines: 'd in backup'},
    ]);
    const phone = await openSettingsWithNotes([
      {id: 'a', lines: 'a on phone'},
      {id: 'b', lines: 'b on phone', updatedAt: LATER_TIMESTAMP},
      {id: 'c', lines: 'c on phone'},
    ]);

    await restoreBackup(phone, file);

    expect(getDialog().message).toBe(formatResult(1, 1, 1));
    expect(listStoredNotes(phone)).toMatchObject([
      {body: 'a in backup', state: 'closed'},
      {body: 'b on phone', state: 'open'},
      {body: 'c on phone', state: 'open'},
      {body: 'd in backup', state: 'closed'},
    ]);
  });

  test('twice adds nothing', async () => {
    const file = await saveBackupOfNotes(['milk', 'tea']);
    const phone = await openSettingsWithNotes();
    await restoreBackup(phone, file);
    await pressButton('OK');
    const storedValues = new Map(phone.storedValues);

    await restoreBackup(phone, file);

    expect(getDialog().message).toBe(formatResult(0, 0, 2));
    expect(phone.storedValues).toEqual(storedValues);
  });

  test('replaces a missing font with the default font', async () => {
    const file = await saveBackupOfNotes(
      [{lines: 'milk', fontId: 'addedFont'}],
      {
        settings: {defaultFontId: 'caveat'},
      },
    );
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, file);
    await restartApp(phone);
    await tapRow('milk');

    expect(getLineStyle('milk').fontFamily).toBe('Caveat');
  });

  test('replaces a missing default font with Patrick Hand', async () => {
    const file = await saveBackupOfNotes([], {
      settings: {defaultFontId: 'addedFont'},
    });
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, file);

    expect(getStoredValue(phone, 'settings').defaultFontId).toBe(
      'patrick-hand',
    );
  });

  test('accepts any file name', async () => {
    const file = await saveBackupOfNotes(['milk']);
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, {...file, name: 'download.bin'});

    expect(getStoredNote(phone).body).toBe('milk');
  });

  test('shows progress that Back cannot dismiss', async () => {
    const file = await saveBackupOfNotes(['milk']);
    const phone = await openSettingsWithNotes();
    const unblockStorage = blockStorage(phone);

    await restoreBackup(phone, file);
    await pressBack(phone);
    expect(screen.getByRole('progressbar')).toBeVisible();

    await performAction(unblockStorage);
    expect(getDialog().title).toBe('Backup restored');
  });

  test('reports notes that could not be saved', async () => {
    const file = await saveBackupOfNotes(['milk']);
    const phone = await openSettingsWithNotes();
    failStorage(phone, 'multiSet');

    await restoreBackup(phone, file);

    expect(getDialog().message).toMatch(/Not all notes could be saved/);
  });

  test('does nothing when the picker is cancelled', async () => {
    const phone = await openSettingsWithNotes();

    await restoreBackup(phone, null);

    expect(getDialog()).toBeNull();
  });
});

describe('a bad backup changes nothing and names the cause', () => {
  async function expectRefusal(createAnswer, message) {
    const file = await saveBackupOfNotes(
      [
        {id: 'a', lines: 'eggs'},
        {id: 'b', lines: 'tea'},
      ],
      {settings: {theme: 'night'}},
    );
    const phone = await openSettingsWithNotes(['milk']);
    const storedValues = new Map(phone.storedValues);

    await restoreBackup(phone, createAnswer(file));
    expect(getDialog()).toEqual({
      title: "This backup can't be restored",
      message: expect.stringContaining(message),
    });

    await pressButton('OK');
    await pressButton('Back');
    expect(listRowLabels()).toEqual(['milk']);
    expect(phone.storedValues).toEqual(storedValues);
    expect(listFilePaths(phone)).toEqual([]);
  }

  test.each([
    ['empty', () => createFile('a.json', ''), 'is empty'],
    [
      'truncated',
      file => ({...file, bytes: file.bytes.subarray(0, -20)}),
      'incomplete',
    ],
    [
      'foreign JSON',
      () => createFile('a.json', '{"notes":[]}'),
      "isn't a Perch backup",
    ],
    ['JSON null', () => createFile('a.json', 'null'), "isn't a Perch backup"],
    ['an image', () => IMAGE_FILE, "isn't a Perch backup"],
    [
      'a newer version',
      file => changeBackup(file, backup => Object.assign(backup, {version: 2})),
      'newer version',
    ],
    [
      'over 50 MB',
      () => ({name: 'a.json', bytes: Buffer.alloc(50 * 1024 * 1024 + 1)}),
      'larger than 50 MB',
    ],
    ['unreadable', () => ({errorCode: 'unreadable'}), "couldn't be read"],
  ])('%s', (_, createAnswer, message) => expectRefusal(createAnswer, message));

  test.each([
    ['fontSize', 33],
    ['transparency', -1],
    ['paperColor', 'red'],
    ['title', 'a'.repeat(61)],
    ['updatedAt', 'yesterday'],
    ['id', '../settings'],
    ['lines', []],
    ['lines', [{text: 'a\nb', crossedOut: false}]],
    ['lines', [{text: 'a'.repeat(20001), crossedOut: false}]],
  ])('an invalid %s in the last note (case %#)', (field, value) =>
    expectRefusal(
      file =>
        changeBackup(file, ({notes}) =>
          Object.assign(notes[1], {[field]: value}),
        ),
      `invalid value (notes.1.${field}`,
    ),
  );

  test('an invalid setting', () =>
    expectRefusal(
      file =>
        changeBackup(file, ({settings}) =>
          Object.assign(settings, {language: 'fr'}),
        ),
      'invalid value (settings.language)',
    ));

  test('two notes with one id', () =>
    expectRefusal(
      file => changeBackup(file, ({notes}) => notes.push(notes[0])),
      'invalid value',
    ));
});

test('the empty Manager of a new phone restores a backup', async () => {
  const file = await saveBackupOfNotes(['milk']);
  const phone = await launchWithNotes([]);

  await restoreBackup(phone, file);

  expect(getStoredNote(phone).body).toBe('milk');
});
