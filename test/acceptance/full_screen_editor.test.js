import {screen} from '@testing-library/react-native';
import {getActivity, layOutSheet} from '../helpers/app';
import {
  closeSheet,
  getToast,
  pressButton,
  selectOption,
} from '../helpers/controls';
import {getInputText, isEditing, typeText} from '../helpers/keyboard';
import {
  chooseRowAction,
  getScreenTitle,
  listRowLabels,
} from '../helpers/manager';
import {
  chooseMenuItem,
  getLines,
  getPaperFill,
  tapCheckbox,
  tapLine,
} from '../helpers/note';
import {launchWithNotes} from '../helpers/seed';
import {failStorage, getStoredNote} from '../helpers/stored_data';
import {showFullScreenNote} from '../helpers/surfaces';
import {
  destroyActivity,
  pressBack,
  sendCommand,
  setOverlayPermission,
  switchToApp,
  switchToOtherApp,
} from '../helpers/system';
import {getWindow, listNoteLabels} from '../helpers/windows';

// What the editor has in common with a floating note is tested with each feature.

const WITHOUT_PERMISSION = {deviceState: {canDrawOverlays: false}};

describe('without the overlay permission', () => {
  test('New Note opens the editor in edit mode, and no window', async () => {
    const phone = await launchWithNotes([], WITHOUT_PERMISSION);

    await pressButton('New Note');

    expect(isEditing(getActivity())).toBe(true);
    expect(phone.descriptors).toEqual([]);
  });

  test('the back button saves and returns to the Manager', async () => {
    const phone = await launchWithNotes([], WITHOUT_PERMISSION);
    await pressButton('New Note');
    await typeText('milk');

    await pressButton('Back');

    expect(listRowLabels()).toEqual(['milk']);
    expect(getStoredNote(phone).body).toBe('milk');
  });

  test('the first Back leaves the edit mode, and the second the editor', async () => {
    const phone = await showFullScreenNote('milk');
    await tapLine('milk');

    await pressBack(phone);
    expect(getScreenTitle()).toBe('milk');

    await pressBack(phone);
    expect(getScreenTitle()).toBe('Notes');
  });

  test('a new note replaces the edited one, and both keep their text', async () => {
    const phone = await showFullScreenNote({lines: 'milk', state: 'closed'});
    await tapLine('milk');
    await typeText('!');

    await sendCommand(phone, {type: 'newNote'});
    await typeText('tea');
    await pressButton('Back');

    expect(listRowLabels()).toEqual(['tea', 'milk!']);
  });

  test('granting the permission does not interrupt typing', async () => {
    const phone = await showFullScreenNote('milk');
    await tapLine('milk');

    await setOverlayPermission(phone, true);
    await typeText('!');

    expect(getInputText()).toBe('milk!');
    expect(listNoteLabels()).toEqual([]);
  });
});

describe('the editor', () => {
  test("opens from a row's sheet and leaves a closed note closed", async () => {
    const phone = await launchWithNotes([{lines: 'milk', state: 'closed'}]);

    await chooseRowAction('milk', 'Open full screen');

    expect(getLines(getActivity())).toBe('milk');
    expect(getStoredNote(phone).state).toBe('closed');
  });

  test('shows its changes in the floating note afterwards', async () => {
    await launchWithNotes(['milk']);
    await chooseRowAction('milk', 'Open full screen');

    await tapCheckbox('milk');
    await pressButton('Back');

    expect(getLines(getWindow('milk'))).toBe('[x]milk');
  });

  test('summarizes the lock, the progress and the edit time', async () => {
    await showFullScreenNote({lines: 'milk / [x]tea', locked: true});

    expect(
      screen.getByText('Locked · 1 of 2 crossed out · Edited 08:15'),
    ).toBeVisible();
  });

  test('changes the style in a sheet of the Activity', async () => {
    await showFullScreenNote('milk');

    await pressButton('Note style');
    await layOutSheet();
    await selectOption('Blue', getActivity());
    await closeSheet();

    expect(getPaperFill('milk')).toBe('#B3E5FC');
  });

  test('returns to the Manager when its note is deleted', async () => {
    await showFullScreenNote('milk');

    await chooseMenuItem('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  test('closes when its note is deleted from the floating window', async () => {
    const phone = await launchWithNotes(['milk']);
    await chooseRowAction('milk', 'Open full screen');
    await switchToOtherApp(phone);

    await chooseMenuItem('Delete');
    await pressButton('Delete');
    await switchToApp(phone);

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  test('saves when the Activity is destroyed', async () => {
    const phone = await showFullScreenNote('milk');
    await tapLine('milk');
    await typeText('!');

    await destroyActivity(phone);

    expect(getStoredNote(phone).body).toBe('milk!');
  });

  test('shows a failed write', async () => {
    const phone = await showFullScreenNote('milk');
    failStorage(phone, 'multiSet');

    await tapCheckbox('milk');

    expect(getToast()).toMatch(/Couldn't save/);
    expect(screen.getByText('Not saved')).toBeVisible();
  });
});
