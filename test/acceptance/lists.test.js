import {screen} from '@testing-library/react-native';
import {advanceTime, restartApp} from '../helpers/app';
import {pressButton, pressMenuItem} from '../helpers/controls';
import {getInputText, isEditing, typeText} from '../helpers/keyboard';
import {
  chooseMoreItem,
  getLines,
  listMenuItems,
  longPressLine,
  openMenu,
  openMoreMenu,
  tapCheckbox,
  tapLine,
} from '../helpers/note';
import {floatNotes} from '../helpers/seed';
import {getStoredNote} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {hasFocusableWindow, listNoteLabels} from '../helpers/windows';

const LIST_COMMANDS = [
  'Uncheck all',
  'Remove crossed out',
  'Move crossed out down',
];

describe.each(NOTE_SURFACES)('%s', (_, showNote) => {
  describe('list commands', () => {
    test.each([
      ['Uncheck all', 'a / b / c / d'],
      ['Remove crossed out', 'b / d'],
      ['Move crossed out down', 'b / d / [x]a / [x]c'],
    ])('%s gives "%s" and saves it', async (command, expectedLines) => {
      const phone = await showNote('[x]a / b / [x]c / d');

      await chooseMoreItem(command);

      expect(getLines()).toBe(expectedLines);
      expect(getStoredNote(phone).lines).toBe(expectedLines);
    });

    test('are disabled while no line is crossed out', async () => {
      await showNote('a / b');

      await openMoreMenu();

      expect(listMenuItems({disabled: true})).toEqual(
        expect.arrayContaining(LIST_COMMANDS),
      );
    });

    test('removing every line leaves an empty note', async () => {
      await showNote('[x]a / [x]b');

      await chooseMoreItem('Remove crossed out');

      expect(screen.getByText('Tap to write')).toBeVisible();
    });

    test('work in edit mode, with the caret inside the remaining text', async () => {
      await showNote('a / [x]b');
      await tapLine('b');

      await chooseMoreItem('Remove crossed out');
      await typeText('!');

      expect(getInputText()).toBe('a!');
    });

    test('lines never reorder by themselves', async () => {
      await showNote('a / b / c');

      await tapCheckbox('a');
      await advanceTime(5000);

      expect(getLines()).toBe('[x]a / b / c');
    });
  });

  describe('Lock text', () => {
    test("makes a tap on a line's text cross it out", async () => {
      const phone = await showNote('eggs / bread');

      await chooseMoreItem('Lock text');
      await tapLine('bread');

      expect(getLines()).toBe('eggs / [x]bread');
      expect(hasFocusableWindow(phone)).toBe(false);
    });

    test.each([
      ['a blank line', 'eggs /  / tea', 'Empty line'],
      ['an empty note', '', 'Empty and locked'],
    ])('keeps the keyboard closed on %s', async (__, lines, buttonName) => {
      await showNote({lines, locked: true});

      await pressButton(buttonName);

      expect(isEditing()).toBe(false);
    });

    test('ends the edit mode and keeps the typed text', async () => {
      await showNote('eggs');
      await tapLine('eggs');
      await typeText('!');

      await chooseMoreItem('Lock text');

      expect(getLines()).toBe('eggs!');
    });

    test('disables Paste and Import text', async () => {
      await showNote({lines: 'eggs', locked: true});

      await openMenu();
      expect(listMenuItems({disabled: true})).toEqual(['Paste']);

      await pressMenuItem('More');
      expect(listMenuItems({disabled: true})).toContain('Import text');
    });

    test('still lets a long press copy a line', async () => {
      const phone = await showNote({lines: '004219', locked: true});

      await longPressLine('004219');

      expect(phone.clipboardText).toBe('004219');
    });

    test('is switched off by the same menu item', async () => {
      await showNote({lines: 'eggs', locked: true});

      await chooseMoreItem('Lock text');
      await tapLine('eggs');

      expect(isEditing()).toBe(true);
    });
  });
});

test('the lock shows in the title bar and the menu after a restart', async () => {
  const phone = await floatNotes(['eggs']);
  await chooseMoreItem('Lock text');

  await restartApp(phone);
  await openMoreMenu();

  expect(listNoteLabels()).toEqual(['eggs, text locked']);
  expect(listMenuItems({selected: true})).toEqual(['Lock text']);
});
