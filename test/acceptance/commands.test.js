import {
  getActivity,
  listWindows,
  performAction,
  startProcess,
} from '../helpers/app';
import {getDialog, pressButton} from '../helpers/controls';
import {IMAGE_FILE, createFile, listFilePaths} from '../helpers/files';
import {isEditing} from '../helpers/keyboard';
import {getScreenTitle} from '../helpers/manager';
import {getLines} from '../helpers/note';
import {createPhone, floatNotes} from '../helpers/seed';
import {
  blockStorage,
  failStorage,
  getStoredNote,
  listStoredNotes,
  repairStorage,
} from '../helpers/stored_data';
import {sendCommand, switchToOtherApp} from '../helpers/system';
import {
  getWindow,
  hasFocusableWindow,
  listNoteLabels,
} from '../helpers/windows';

// The notification, the Quick Settings tile and the launcher shortcut all queue this.
const NEW_NOTE = {type: 'newNote'};
const WITHOUT_PERMISSION = {deviceState: {canDrawOverlays: false}};

function shareText(phone, text, title = null) {
  return sendCommand(phone, {type: 'newNote', text, title});
}

function shareFile(phone, file) {
  const copy = phone.copyToCache(file, 128 * 1024);
  return sendCommand(phone, {type: 'newNote', file: copy});
}

function shareRefusedContent(phone, errorCode) {
  return sendCommand(phone, {type: 'newNote', errorCode});
}

describe.each([
  ['while the process is dead', createPhone],
  ['while notes float', floatNotes],
])('%s', (_, preparePhone) => {
  test('"New note" floats one note in edit mode over the other app', async () => {
    const phone = await preparePhone(['milk']);

    await sendCommand(phone, NEW_NOTE);

    expect(listNoteLabels()).toEqual(['milk', 'Note, Jan 10']);
    expect(isEditing(getWindow('Note, Jan 10'))).toBe(true);
    expect(phone.hasActivity).toBe(false);
  });

  test('"Show all" restores a minimized note', async () => {
    const phone = await preparePhone([{lines: 'milk', state: 'minimized'}]);

    await sendCommand(phone, {type: 'showAll'});

    expect(listNoteLabels()).toEqual(['milk']);
  });

  test('"Hide all" hides the notes', async () => {
    const phone = await preparePhone(['milk']);

    await sendCommand(phone, {type: 'hideAll'});

    expect(phone.descriptors).toMatchObject([{isVisible: false}]);
  });

  test('shared text floats as a note, and the source app keeps the keyboard', async () => {
    const phone = await preparePhone([]);

    await shareText(phone, 'eggs\r\n✓ bread\n', 'Shop');

    expect(getLines(getWindow('Shop'))).toBe('eggs / [x]bread');
    expect(hasFocusableWindow(phone)).toBe(false);
    expect(phone.hasActivity).toBe(false);
  });

  test('a shared file floats as a note, and its copy is deleted', async () => {
    const phone = await preparePhone([]);

    await shareFile(phone, createFile('Shop.txt', 'eggs'));

    expect(getLines(getWindow('Shop'))).toBe('eggs');
    expect(listFilePaths(phone)).toEqual([]);
  });

  test('without the overlay permission, "New note" continues in the editor', async () => {
    const phone = await preparePhone([], WITHOUT_PERMISSION);

    await sendCommand(phone, NEW_NOTE);

    expect(isEditing(getActivity())).toBe(true);
    expect(listStoredNotes(phone)).toHaveLength(1);
  });
});

describe('a command runs exactly once', () => {
  test('after a slow hydration, and not before', async () => {
    const phone = createPhone(['milk']);
    const unblockStorage = blockStorage(phone);
    await sendCommand(phone, NEW_NOTE);
    expect(phone.descriptors).toEqual([]);

    await performAction(unblockStorage);

    expect(listNoteLabels()).toEqual(['milk', 'Note, Jan 10']);
  });

  test('and in order, when several arrive during hydration', async () => {
    const phone = createPhone();
    const unblockStorage = blockStorage(phone);
    await shareFile(phone, createFile('first.txt', 'a'));
    await shareText(phone, 'second');

    await performAction(unblockStorage);

    expect(listNoteLabels()).toEqual(['first', 'second']);
  });

  test('when its event is repeated', async () => {
    const phone = await floatNotes();

    await performAction(() => {
      phone.queueCommand(NEW_NOTE);
      phone.events.emit('noteRequested');
    });

    expect(listStoredNotes(phone)).toHaveLength(1);
  });

  test('after a failed hydration, once Retry succeeds', async () => {
    const phone = createPhone(['milk']);
    failStorage(phone, 'multiGet');
    await shareText(phone, 'tea');
    await pressButton('Retry');
    expect(listStoredNotes(phone)).toHaveLength(1);

    repairStorage(phone);
    await pressButton('Retry');

    expect(listNoteLabels()).toEqual(['milk', 'tea']);
  });
});

describe('when the notes cannot be loaded', () => {
  test('a command opens the app, which says why', async () => {
    const phone = createPhone();
    failStorage(phone, 'multiGet');

    await sendCommand(phone, NEW_NOTE);

    expect(getScreenTitle()).toBe("Your notes couldn't be loaded");
  });

  test('a command opens the app also if hydration failed earlier, at boot', async () => {
    const phone = createPhone();
    failStorage(phone, 'multiGet');
    await startProcess(phone);
    expect(phone.hasActivity).toBe(false);

    await sendCommand(phone, NEW_NOTE);

    expect(phone.deviceState.isActivityVisible).toBe(true);
  });

  test('a second command opens the app again', async () => {
    const phone = createPhone();
    failStorage(phone, 'multiGet');
    await sendCommand(phone, NEW_NOTE);
    await switchToOtherApp(phone);

    await sendCommand(phone, NEW_NOTE);

    expect(phone.deviceState.isActivityVisible).toBe(true);
  });
});

test('a shared subject becomes a one-line title of at most 60 characters', async () => {
  const phone = createPhone();

  await shareText(phone, 'milk', `Re:\n${'a'.repeat(70)}`);

  expect(getStoredNote(phone).title).toBe(`Re: ${'a'.repeat(56)}`);
});

describe('a refused share', () => {
  test.each([
    ['blank text', shareText, ' \n', /shared no text/],
    ['20,001 characters', shareText, 'a'.repeat(20001), /too long/],
    ['text that native code cut', shareText, 'a'.repeat(131073), /too long/],
    ['a binary file', shareFile, IMAGE_FILE, /not UTF-8/],
    ['an empty file', shareFile, createFile('a.txt', ''), /empty/],
    [
      'a large file',
      shareFile,
      createFile('a.txt', 'a'.repeat(2e5)),
      /too long/,
    ],
    ['no content', shareRefusedContent, 'empty', /shared no text/],
    ['another type', shareRefusedContent, 'unsupportedType', /only text/],
    [
      'a file:// address',
      shareRefusedContent,
      'unsupportedAddress',
      /isn't safe/,
    ],
    [
      'an unreadable stream',
      shareRefusedContent,
      'unreadable',
      /couldn't be read/,
    ],
  ])(
    'of %s creates no note and says why',
    async (_, share, content, message) => {
      const phone = createPhone();

      await share(phone, content);

      expect(getDialog(listWindows('dialog')[0]).message).toMatch(message);
      expect(listStoredNotes(phone)).toEqual([]);
      expect(listFilePaths(phone)).toEqual([]);
      expect(phone.hasActivity).toBe(false);
    },
  );

  test('leaves no window and no service once it is acknowledged', async () => {
    const phone = createPhone([], {settings: {showNotification: false}});
    await shareRefusedContent(phone, 'unsupportedType');

    await pressButton('OK');

    expect(phone.descriptors).toEqual([]);
    expect(phone.deviceState.isServiceRunning).toBe(false);
  });

  test('is explained in the Activity without the overlay permission', async () => {
    const phone = createPhone([], WITHOUT_PERMISSION);

    await shareRefusedContent(phone, 'unsupportedType');

    expect(getDialog(getActivity()).title).toBe("This can't become a note");
  });
});
