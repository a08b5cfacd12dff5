import {screen, within} from '@testing-library/react-native';
import {getActivity, launchApp} from '../helpers/app';
import {
  closeSheet,
  getDialog,
  getToast,
  pressButton,
} from '../helpers/controls';
import {getBackgroundColor} from '../helpers/elements';
import {
  chooseRowAction,
  getRow,
  getScreenTitle,
  listRowLabels,
  listSectionsAndRows,
  openRowActions,
  tapRow,
} from '../helpers/manager';
import {tapCheckbox} from '../helpers/note';
import {createPhone, launchWithNotes} from '../helpers/seed';
import {
  blockStorage,
  failStorage,
  listStoredNotes,
  repairStorage,
} from '../helpers/stored_data';
import {
  pressBack,
  setOverlayPermission,
  switchToApp,
  switchToOtherApp,
} from '../helpers/system';
import {listBubbleLabels, listNoteLabels} from '../helpers/windows';

const BANNER_TEXT = "Notes can't float over other apps yet.";

function createNoteEditedAt(...dateParts) {
  return {lines: 'milk', updatedAt: new Date(...dateParts).toISOString()};
}

describe('the list', () => {
  test('shows open and minimized notes above closed ones, the latest edit first', async () => {
    await launchWithNotes([
      {...createNoteEditedAt(2027, 0, 1), lines: 'old', state: 'closed'},
      {...createNoteEditedAt(2027, 0, 2), lines: 'open'},
      {...createNoteEditedAt(2027, 0, 3), lines: 'bubble', state: 'minimized'},
      {...createNoteEditedAt(2027, 0, 4), lines: 'new', state: 'closed'},
    ]);

    expect(listSectionsAndRows()).toEqual([
      ...['On screen', 'bubble', 'open'],
      ...['Closed', 'new', 'old'],
    ]);
  });

  test('moves an edited note to the top of its section', async () => {
    await launchWithNotes(['milk', 'tea']);

    await tapCheckbox('tea');

    expect(listRowLabels()).toEqual(['tea', 'milk']);
  });

  test('keeps a closed note, in the Closed section', async () => {
    await launchWithNotes(['milk']);

    await pressButton('Close');

    expect(listSectionsAndRows()).toEqual(['Closed', 'milk']);
    expect(listNoteLabels()).toEqual([]);
  });

  test('shows a progress indicator, and no empty state, while loading', async () => {
    const phone = createPhone(['milk']);
    blockStorage(phone);

    await launchApp(phone);

    expect(screen.getByLabelText('Loading notes')).toBeVisible();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  test('offers Retry after a failed read, and then shows the notes', async () => {
    const phone = createPhone(['milk']);
    failStorage(phone, 'multiGet');
    await launchApp(phone);
    expect(getScreenTitle()).toBe("Your notes couldn't be loaded");

    repairStorage(phone);
    await pressButton('Retry');

    expect(listRowLabels()).toEqual(['milk']);
  });
});

describe('a row', () => {
  test.each([
    ['its title', {title: 'Shop', lines: 'milk'}, 'Shop'],
    ['its first non-empty line', {lines: '   / milk / tea'}, 'milk'],
    ['"Note" and its date', {lines: ''}, 'Note, Jan 10'],
  ])('labels a note with %s', async (_, note, label) => {
    await launchWithNotes([note]);

    expect(listRowLabels()).toEqual([label]);
  });

  test.each([
    ['open', 'Open'],
    ['minimized', 'Minimized'],
  ])('shows the state %s', async (state, badge) => {
    await launchWithNotes([{lines: 'milk', state}]);

    expect(within(getRow('milk')).getByText(badge)).toBeVisible();
  });

  test('previews the lines after its label', async () => {
    await launchWithNotes(['milk / tea /  / eggs']);

    expect(within(getRow('milk')).getByText('tea · eggs')).toBeVisible();
  });

  test('shows the progress on a swatch of the paper color', async () => {
    await launchWithNotes([
      {title: 'Shop', lines: '[x]a / b /  / [x]c', paperColor: '#B3E5FC'},
    ]);

    const progress = within(getRow('Shop')).getByText('2/3');
    expect(getBackgroundColor(progress)).toBe('#B3E5FC');
  });

  test.each([
    ['en-US', [2027, 0, 10, 8, 5], '08:05'],
    ['en-US', [2027, 0, 9, 23, 59], 'Yesterday'],
    ['en-US', [2027, 0, 6], 'Wed'],
    ['en-US', [2027, 0, 2], 'Jan 2'],
    ['en-US', [2026, 11, 24], 'Dec 24, 2026'],
    ['de-DE', [2027, 0, 9], 'Gestern'],
    ['de-DE', [2026, 11, 24], '24. Dez. 2026'],
  ])('in %s shows the edit time %j as %s', async (locale, dateParts, text) => {
    await launchWithNotes([createNoteEditedAt(...dateParts)], {
      deviceState: {locale},
    });

    expect(within(getRow('milk')).getByText(text)).toBeVisible();
  });

  test("follows the system's 12-hour clock", async () => {
    await launchWithNotes(['milk'], {deviceState: {uses24HourClock: false}});

    expect(within(getRow('milk')).getByText('8:15 AM')).toBeVisible();
  });

  test('says "Yesterday" when the user returns on the next day', async () => {
    const phone = await launchWithNotes(['milk']);
    await switchToOtherApp(phone);

    jest.setSystemTime(new Date(2027, 0, 11, 7, 0));
    await switchToApp(phone);

    expect(within(getRow('milk')).getByText('Yesterday')).toBeVisible();
  });

  test.each(['closed', 'minimized'])(
    'floats a %s note when tapped',
    async state => {
      await launchWithNotes([{lines: 'milk', state}]);

      await tapRow('milk');

      expect(listNoteLabels()).toEqual(['milk']);
      expect(listBubbleLabels()).toEqual([]);
    },
  );

  test('raises an open note when tapped', async () => {
    await launchWithNotes(['milk', 'tea']);

    await tapRow('milk');

    expect(listNoteLabels()).toEqual(['tea', 'milk']);
  });
});

describe("a row's long-press sheet", () => {
  test('duplicates the text, flags and style into a closed note', async () => {
    const content = {title: 'Shop', lines: 'a / [x]b', paperColor: '#B3E5FC'};
    const phone = await launchWithNotes([content]);

    await chooseRowAction('Shop', 'Duplicate');

    expect(getToast(getActivity())).toBe('Note duplicated');
    expect(listStoredNotes(phone)).toMatchObject([
      {...content, state: 'open'},
      {...content, state: 'closed'},
    ]);
  });

  test('makes a duplicate that changes independently', async () => {
    const phone = await launchWithNotes(['milk']);
    await chooseRowAction('milk', 'Duplicate');

    await tapCheckbox('milk');

    expect(listStoredNotes(phone)).toMatchObject([
      {lines: '[x]milk'},
      {lines: 'milk'},
    ]);
  });

  test('asks before deleting, and names the note', async () => {
    const phone = await launchWithNotes(['milk']);

    await chooseRowAction('milk', 'Delete');

    expect(getDialog(getActivity())).toEqual({
      title: 'Delete this note?',
      message: '“milk” will be removed from this phone.',
    });
    expect(listStoredNotes(phone)).toHaveLength(1);
  });

  test('deletes the note, its window and its stored lines', async () => {
    const phone = await launchWithNotes(['milk']);

    await chooseRowAction('milk', 'Delete');
    await pressButton('Delete');

    expect(screen.getByText('No notes yet')).toBeVisible();
    expect(phone.descriptors).toEqual([]);
    expect([...phone.storedValues.values()].join()).not.toContain('milk');
  });

  test('keeps the note and says so when the deletion fails', async () => {
    const phone = await launchWithNotes(['milk']);
    failStorage(phone, 'multiRemove');

    await chooseRowAction('milk', 'Delete');
    await pressButton('Delete');

    expect(getToast()).toBe("Couldn't delete the note. Please try again.");
    expect(listRowLabels()).toEqual(['milk']);
  });

  test('closes a minimized note', async () => {
    await launchWithNotes([{lines: 'milk', state: 'minimized'}]);

    await chooseRowAction('milk', 'Close note');

    expect(listSectionsAndRows()).toEqual(['Closed', 'milk']);
    expect(listBubbleLabels()).toEqual([]);
  });

  test.each([
    ['Cancel', () => closeSheet('Cancel')],
    ['Back', pressBack],
  ])('closes on %s', async (_, dismissSheet) => {
    const phone = await launchWithNotes(['milk']);
    await openRowActions('milk');

    await dismissSheet(phone);

    expect(screen.queryByText('Duplicate')).toBeNull();
    expect(listRowLabels()).toEqual(['milk']);
  });
});

describe('the permission banner', () => {
  const options = {deviceState: {canDrawOverlays: false}};

  test.each([
    ['the empty state', []],
    ['the list', ['milk']],
  ])('opens the system setting from above %s', async (_, notes) => {
    const phone = await launchWithNotes(notes, options);
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();

    await pressButton('Allow');

    expect(phone.openedSystemScreens).toEqual(['overlaySettings']);
  });

  test('disappears once the permission is granted', async () => {
    const phone = await launchWithNotes(['milk'], options);

    await setOverlayPermission(phone, true);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('appears when the permission is revoked', async () => {
    const phone = await launchWithNotes(['milk']);

    await setOverlayPermission(phone, false);

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });
});
