import {screen} from '@testing-library/react-native';
import {advanceTime} from '../helpers/app';
import {getToast, pressButton, pressMenuItem} from '../helpers/controls';
import {getLabel} from '../helpers/elements';
import {
  getInputText,
  getSelection,
  selectText,
  typeText,
} from '../helpers/keyboard';
import {
  chooseMenuItem,
  getLines,
  listMenuItems,
  longPressLine,
  openMenu,
  tapLine,
} from '../helpers/note';
import {SEED_TIMESTAMP, floatNotes, launchWithNotes} from '../helpers/seed';
import {getStoredNote} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {changeDeviceState} from '../helpers/system';
import {getWindow, hasFocusableWindow} from '../helpers/windows';

describe.each(NOTE_SURFACES)('%s', (_, showNote) => {
  async function pasteText(phone, text) {
    phone.clipboardText = text;
    await chooseMenuItem('Paste');
  }

  describe('in view mode', () => {
    test('Copy all copies the text without title or markers', async () => {
      const phone = await showNote({title: 'Shop', lines: 'eggs / [x]bread'});

      await chooseMenuItem('Copy all');

      expect(phone.clipboardText).toBe('eggs\nbread');
      expect(getToast()).toBe('Copied');
    });

    test('a long press copies exactly that line and changes nothing', async () => {
      const phone = await showNote('Code / 004219');

      await longPressLine('004219');

      expect(phone.clipboardText).toBe('004219');
      expect(getToast()).toBe('Copied');
      expect(getLines()).toBe('Code / 004219');
    });

    test('Paste appends lines, saves and releases the focus', async () => {
      const phone = await showNote('[x]eggs');

      await pasteText(phone, 'bread\r\ntea');

      expect(getLines()).toBe('[x]eggs / bread / tea');
      expect(getStoredNote(phone).body).toBe('eggs\nbread\ntea');
      expect(hasFocusableWindow(phone)).toBe(false);
    });

    test('Paste into an empty note leaves no blank first line', async () => {
      const phone = await showNote('');

      await pasteText(phone, 'bread');

      expect(getLines()).toBe('bread');
    });

    test('Paste from an empty clipboard says so and changes nothing', async () => {
      const phone = await showNote('eggs');

      await pasteText(phone, '');

      expect(getToast()).toBe('No text to paste');
      expect(getStoredNote(phone).updatedAt).toBe(SEED_TIMESTAMP);
    });

    test.each([
      {length: 19996, addedText: '\nbre'},
      {length: 19999, addedText: ''},
      {length: 20000, addedText: ''},
    ])(
      'Paste after $length characters adds only what fits',
      async ({length, addedText}) => {
        const phone = await showNote('a'.repeat(length));

        await pasteText(phone, 'bread');

        expect(getStoredNote(phone).body).toBe('a'.repeat(length) + addedText);
        expect(getToast()).toBe('Note is full');
      },
    );
  });

  describe('in edit mode', () => {
    async function selectInNote(text) {
      const phone = await showNote('eggs / [x]rye bread');
      await tapLine('eggs');
      await selectText(text);
      return phone;
    }

    test('Cut and Copy are disabled without a selection', async () => {
      await selectInNote('');

      await openMenu();

      expect(listMenuItems({disabled: true})).toEqual(['Cut', 'Copy']);
    });

    test('Select all and Copy copy the whole text', async () => {
      const phone = await selectInNote('');

      await chooseMenuItem('Select all');
      await chooseMenuItem('Copy');

      expect(getSelection()).toEqual({start: 0, end: 14});
      expect(phone.clipboardText).toBe('eggs\nrye bread');
    });

    test('Cut moves the selection to the clipboard, and the line keeps its flag', async () => {
      const phone = await selectInNote('rye ');

      await chooseMenuItem('Cut');

      expect(phone.clipboardText).toBe('rye ');
      expect(getStoredNote(phone).lines).toBe('eggs / [x]bread');
    });

    test('Paste replaces the selection, and typing continues after it', async () => {
      const phone = await selectInNote('rye');

      await pasteText(phone, 'white');
      await typeText('r');

      expect(getInputText()).toBe('eggs\nwhiter bread');
    });

    test('pasted lines do not inherit the flag', async () => {
      const phone = await showNote('[x]x');
      await tapLine('x');

      await pasteText(phone, 'a\r\nb\r\nc');

      expect(getStoredNote(phone).lines).toBe('[x]xa / b / c');
    });

    test('Paste from an empty clipboard keeps the selected text', async () => {
      const phone = await selectInNote('rye');

      await pasteText(phone, '');

      expect(getInputText()).toBe('eggs\nrye bread');
    });
  });
});

describe('the title bar while text is selected', () => {
  async function selectWord(fields) {
    const phone = await floatNotes([{lines: 'rye bread', ...fields}]);
    phone.clipboardText = 'white ';
    await tapLine('rye bread');
    await selectText('rye ');
    return phone;
  }

  test.each([
    ['Cut', 'bread', 'rye '],
    ['Copy', 'rye bread', 'rye '],
    ['Paste', 'white bread', 'white '],
  ])('has %s', async (name, expectedText, expectedClipboardText) => {
    const phone = await selectWord();

    await pressButton(name);

    expect(getInputText()).toBe(expectedText);
    expect(phone.clipboardText).toBe(expectedClipboardText);
  });

  test('leaves them to the menu when it is narrower than 200 dp', async () => {
    await selectWord({width: 150});

    expect(screen.getAllByRole('button').map(getLabel)).toEqual([
      'Note menu',
      'Done',
    ]);
  });
});

describe('a toast', () => {
  test('appears in the note where the action happened', async () => {
    await launchWithNotes(['milk', 'tea']);

    await longPressLine('milk');

    expect(getToast(getWindow('milk'))).toBe('Copied');
    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  test('requests rendering, and disappears before its 5 s have passed', async () => {
    const phone = await floatNotes(['milk']);

    await longPressLine('milk');
    await advanceTime(4999);

    expect(phone.renderingRequestCount).toBeGreaterThan(0);
    expect(getToast()).toBeNull();
  });
});

test('Cut does nothing once the edit mode has ended behind the open menu', async () => {
  const phone = await floatNotes(['milk']);
  await tapLine('milk');
  await selectText('milk');
  await openMenu();
  await changeDeviceState(phone, {isScreenOn: false});

  await pressMenuItem('Cut');

  expect(getStoredNote(phone).body).toBe('milk');
});
