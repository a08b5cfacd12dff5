import {screen} from '@testing-library/react-native';
import {advanceTime, restartApp} from '../helpers/app';
import {pressButton} from '../helpers/controls';
import {answerPicker, createFile} from '../helpers/files';
import {getInputText, pressBackspace, typeText} from '../helpers/keyboard';
import {
  chooseMenuItem,
  chooseMoreItem,
  getLines,
  listMenuItems,
  openMoreMenu,
  tapCheckbox,
  tapLine,
} from '../helpers/note';
import {floatNotes} from '../helpers/seed';
import {getStoredNote} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {getWindow, tapBubble} from '../helpers/windows';

describe.each(NOTE_SURFACES)('%s', (_, showNote) => {
  test('Undo after deleting everything restores the text and the flags', async () => {
    await showNote('a / [x]b');
    await tapLine('a');
    await chooseMenuItem('Select all');
    await pressBackspace();

    await pressButton('Undo');
    await pressButton('Done');

    expect(getLines()).toBe('a / [x]b');
  });

  test('typing is undone in groups that pauses separate', async () => {
    await showNote('a');
    await tapLine('a');
    await typeText('1');
    await typeText('2');
    await advanceTime(2000);
    await typeText('3');
    await typeText('4');

    await pressButton('Undo');
    expect(getInputText()).toBe('a12');

    await pressButton('Undo');
    expect(getInputText()).toBe('a');
    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  test('typing continues where the undone text was', async () => {
    await showNote('a / b');
    await tapLine('a');
    await typeText('123');

    await pressButton('Undo');
    await typeText('!');

    expect(getInputText()).toBe('a!\nb');
  });

  async function pasteLine(phone) {
    phone.clipboardText = 'c';
    await chooseMenuItem('Paste');
  }

  async function importLine(phone) {
    await chooseMoreItem('Import text');
    await answerPicker(phone, createFile('List.txt', '✓ c'));
  }

  test.each([
    ['crossing out', () => tapCheckbox('b'), '[x]a / [x]b'],
    ['Paste', pasteLine, '[x]a / b / c'],
    ['Import text', importLine, '[x]a / b / [x]c'],
    ['Uncheck all', () => chooseMoreItem('Uncheck all'), 'a / b'],
    ['Remove crossed out', () => chooseMoreItem('Remove crossed out'), 'b'],
    [
      'Move crossed out down',
      () => chooseMoreItem('Move crossed out down'),
      'b / [x]a',
    ],
  ])(
    '%s is one step to undo and redo',
    async (__, changeNote, changedLines) => {
      const phone = await showNote('[x]a / b');
      await changeNote(phone);

      await chooseMoreItem('Undo');
      expect(getLines()).toBe('[x]a / b');
      expect(getStoredNote(phone).lines).toBe('[x]a / b');

      await chooseMoreItem('Redo');
      expect(getLines()).toBe(changedLines);
    },
  );
});

describe('the history', () => {
  test('loses its redo steps with a new change', async () => {
    await floatNotes(['a / b']);
    await tapCheckbox('a');
    await chooseMoreItem('Undo');

    await tapCheckbox('b');
    await openMoreMenu();

    expect(listMenuItems({disabled: true})).toEqual(['Redo']);
  });

  test('is separate for each note', async () => {
    await floatNotes(['milk', 'tea']);
    await tapCheckbox('milk');
    await tapCheckbox('tea');

    await chooseMoreItem('Undo', getWindow('milk'));

    expect(getLines(getWindow('milk'))).toBe('milk');
    expect(getLines(getWindow('tea'))).toBe('[x]tea');
  });

  test('outlasts minimizing', async () => {
    await floatNotes(['milk']);
    await tapCheckbox('milk');
    await pressButton('Minimize');
    await tapBubble('milk');

    await chooseMoreItem('Undo');

    expect(getLines()).toBe('milk');
  });

  test('is empty after a restart', async () => {
    const phone = await floatNotes(['milk']);
    await tapCheckbox('milk');

    await restartApp(phone);
    await openMoreMenu();

    expect(listMenuItems({disabled: true})).toEqual(['Undo', 'Redo']);
  });
});
