import {screen} from '@testing-library/react-native';
import {listWindows, restartApp} from '../helpers/app';
import {getDialog, getToast, pressButton} from '../helpers/controls';
import {isEditing} from '../helpers/keyboard';
import {
  chooseRowAction,
  getScreenTitle,
  openRowActions,
  openSettings,
  searchNotes,
  tapRow,
} from '../helpers/manager';
import {chooseMenuItem, openMenu} from '../helpers/note';
import {
  SEED_FRAME,
  createNumberedNotes,
  floatNotes,
  launchWithNotes,
} from '../helpers/seed';
import {listStoredNotes} from '../helpers/stored_data';
import {
  pressBack,
  sendCommand,
  setOverlayPermission,
  switchToOtherApp,
} from '../helpers/system';
import {
  dragWindow,
  getFrame,
  getWindow,
  listBubbleLabels,
  listNoteLabels,
  tapBubble,
  touchWindow,
} from '../helpers/windows';

const NOTE_AND_BUBBLE = ['milk', {lines: 'tea', state: 'minimized'}];

function listVisibleLabels() {
  return [...listNoteLabels(), ...listBubbleLabels()];
}

function listStoredStates(phone) {
  return listStoredNotes(phone).map(note => note.state);
}

describe('the order of windows', () => {
  test.each([
    ['a touch', phone => touchWindow(phone, 'milk')],
    ['a move', phone => dragWindow(phone, 'milk', {dx: 10})],
    ['opening its menu', () => openMenu(getWindow('milk'))],
  ])('%s raises a note', async (_, useNote) => {
    const phone = await floatNotes(['milk', 'tea']);

    await useNote(phone);

    expect(listNoteLabels()).toEqual(['tea', 'milk']);
  });

  test('the order and the states return on the next launch, with start at boot off', async () => {
    const phone = await floatNotes([...NOTE_AND_BUBBLE, 'eggs']);
    await touchWindow(phone, 'milk');

    await restartApp(phone);

    expect(listNoteLabels()).toEqual(['eggs', 'milk']);
    expect(listBubbleLabels()).toEqual(['tea']);
  });

  test('the dialog window is on top, and exists only while its dialog is open', async () => {
    const phone = await floatNotes(['milk']);

    await chooseMenuItem('Delete');
    expect(phone.descriptors).toMatchObject([
      {kind: 'note', isFocusable: false},
      {kind: 'dialog', isFocusable: true},
    ]);

    await pressBack(phone);
    expect(phone.descriptors).toMatchObject([
      {kind: 'note', isFocusable: false},
    ]);
  });
});

describe('the limit of 10 open notes', () => {
  test('the 11th note minimizes the least recently used one, and a toast names it', async () => {
    const phone = await floatNotes(createNumberedNotes(10));
    await touchWindow(phone, 'note 1');

    await sendCommand(phone, {type: 'newNote'});

    expect(listNoteLabels()).toHaveLength(10);
    expect(listBubbleLabels()).toEqual(['note 2']);
    expect(getToast()).toBe('10 notes are open, so “note 2” was minimized');
  });

  test('restoring a bubble respects it', async () => {
    await floatNotes([NOTE_AND_BUBBLE[1], ...createNumberedNotes(10)]);

    await tapBubble('tea');

    expect(listNoteLabels().at(-1)).toBe('tea');
    expect(listBubbleLabels()).toEqual(['note 1']);
  });

  test('opening a note that is already open minimizes nothing', async () => {
    await launchWithNotes(createNumberedNotes(10));

    await tapRow('note 1');

    expect(listBubbleLabels()).toEqual([]);
  });
});

describe('Show all and Hide all', () => {
  test('Show all restores minimized notes, never closed ones', async () => {
    const phone = await floatNotes([
      ...NOTE_AND_BUBBLE,
      {lines: 'eggs', state: 'closed'},
    ]);

    await sendCommand(phone, {type: 'showAll'});

    expect(listNoteLabels()).toEqual(['milk', 'tea']);
  });

  test('Show all restores the most recent notes, up to the limit', async () => {
    const phone = await floatNotes([
      ...createNumberedNotes(11, {state: 'minimized'}),
      'milk',
    ]);

    await sendCommand(phone, {type: 'showAll'});

    expect(listNoteLabels()).toHaveLength(10);
    expect(listBubbleLabels()).toEqual(['note 1', 'note 2']);
  });

  test('Hide all hides notes and bubbles, and leaves their states', async () => {
    const phone = await floatNotes(NOTE_AND_BUBBLE);

    await sendCommand(phone, {type: 'hideAll'});

    expect(listVisibleLabels()).toEqual([]);
    expect(listStoredStates(phone)).toEqual(['open', 'minimized']);
  });

  test('Hide all closes the dialog window', async () => {
    const phone = await floatNotes(['milk']);
    await chooseMenuItem('Delete');

    await sendCommand(phone, {type: 'hideAll'});

    expect(listWindows('dialog')).toEqual([]);
  });

  test.each([
    ['Show all', phone => sendCommand(phone, {type: 'showAll'})],
    ['opening a note', () => tapRow('milk')],
    ['creating a note', () => pressButton('New Note')],
    ['a restart', restartApp],
  ])('%s ends Hide all', async (_, showNotes) => {
    const phone = await launchWithNotes(['milk']);
    await sendCommand(phone, {type: 'hideAll'});

    await showNotes(phone);

    expect(listNoteLabels()).toContain('milk');
  });
});

describe.each([
  ['Settings', openSettings],
  ['the editor', () => chooseRowAction('milk', 'Open full screen')],
  ['a sheet', () => openRowActions('milk')],
  ['a dialog', () => chooseRowAction('milk', 'Delete')],
  ['search results', () => searchNotes('m')],
])('while the Activity shows %s', (_, showInActivity) => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithNotes(NOTE_AND_BUBBLE);
    await showInActivity();
  });

  test('windows are hidden, with their states unchanged', () => {
    expect(listVisibleLabels()).toEqual([]);
    expect(listStoredStates(phone)).toEqual(['open', 'minimized']);
  });

  test('Back shows them again', async () => {
    await pressBack(phone);

    expect(listVisibleLabels()).toEqual(['milk', 'tea']);
  });

  test('switching to another app shows them again', async () => {
    await switchToOtherApp(phone);

    expect(listVisibleLabels()).toEqual(['milk', 'tea']);
  });

  test('a new note returns the Activity to the Manager and is edited', async () => {
    await sendCommand(phone, {type: 'newNote'});

    expect(getScreenTitle()).toBe('Notes');
    expect(isEditing(getWindow('Note, Jan 10'))).toBe(true);
  });
});

describe('the overlay permission', () => {
  test('revoking it removes the windows and keeps the states', async () => {
    const phone = await floatNotes(NOTE_AND_BUBBLE);

    await setOverlayPermission(phone, false);

    expect(phone.descriptors).toEqual([]);
    expect(listStoredStates(phone)).toEqual(['open', 'minimized']);
  });

  test('granting it again returns the windows', async () => {
    const phone = await floatNotes(NOTE_AND_BUBBLE);

    await setOverlayPermission(phone, false);
    await setOverlayPermission(phone, true);

    expect(listNoteLabels()).toEqual(['milk']);
    expect(listBubbleLabels()).toEqual(['tea']);
    expect(getFrame(phone, 'milk')).toEqual(SEED_FRAME);
  });

  test('a dialog that was open when it was revoked does not return', async () => {
    const phone = await floatNotes(['milk']);
    await chooseMenuItem('Delete');

    await setOverlayPermission(phone, false);
    await setOverlayPermission(phone, true);

    expect(getDialog()).toBeNull();
  });

  test('a revocation without an event is noticed when a window is refused', async () => {
    const phone = await launchWithNotes([{lines: 'milk', state: 'closed'}]);
    phone.deviceState = {...phone.deviceState, canDrawOverlays: false};

    await tapRow('milk');

    expect(screen.getByText(/can't float over other apps/)).toBeVisible();
  });
});

test('after Hide all, the Manager offers to show the notes again', async () => {
  const phone = await launchWithNotes(['milk']);
  await sendCommand(phone, {type: 'hideAll'});

  await pressButton('Show all');

  expect(listWindows('note')).toHaveLength(1);
});
