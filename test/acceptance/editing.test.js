import {screen} from '@testing-library/react-native';
import {getToast, pressButton} from '../helpers/controls';
import {findClosest, getLabel, getStyle, getText} from '../helpers/elements';
import {
  getInput,
  getInputText,
  getSelection,
  isEditing,
  pressBackspace,
  selectRange,
  selectText,
  typeText,
} from '../helpers/keyboard';
import {
  chooseMenuItem,
  getLineStyle,
  getLines,
  openMenu,
  swipeLine,
  tapCheckbox,
  tapLine,
} from '../helpers/note';
import {
  SEED_TIMESTAMP,
  createPhone,
  floatNotes,
  launchWithMethods,
  launchWithNotes,
} from '../helpers/seed';
import {getStoredNote} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {
  changeDeviceState,
  pressBack,
  sendCommand,
  setOverlayPermission,
  touchOutside,
} from '../helpers/system';
import {getDescriptor, hasFocusableWindow} from '../helpers/windows';

/** The invisible text above each check mark of the edit mode's gutter. */
function listTextsAboveMarks() {
  const content = findClosest(
    getInput().parent,
    host => host.children.length > 1,
  );
  const runTexts = content
    .findAll(element => element.type === 'Text')
    .filter(element => getStyle(element).opacity === 0)
    .map(getText);
  return runTexts.slice(0, -1);
}

describe.each(NOTE_SURFACES)('%s', (_, showNote) => {
  describe('crossing out', () => {
    test('a checkbox crosses out its line, without the keyboard', async () => {
      await showNote('eggs / bread');

      await tapCheckbox('bread');

      expect(getLines()).toBe('eggs / [x]bread');
      expect(getLineStyle('bread').textDecorationLine).toBe('line-through');
    });

    test('a second tap unchecks the line', async () => {
      await showNote('eggs / [x]bread');

      await tapCheckbox('bread');

      expect(getLines()).toBe('eggs / bread');
    });

    test.each([
      ['a swipe to the right', {dx: 100}, '[x]eggs'],
      ['a swipe to the left', {dx: -100}, '[x]eggs'],
      ['a short drag', {dx: 20}, 'eggs'],
      ['a scroll', {dx: 60, dy: 200}, 'eggs'],
    ])('%s (%j) gives %s', async (__, drag, expectedLines) => {
      await showNote('eggs');

      await swipeLine('eggs', drag);

      expect(getLines()).toBe(expectedLines);
    });

    test('it counts as an edit', async () => {
      const phone = await showNote('eggs');

      await tapCheckbox('eggs');

      expect(getStoredNote(phone).updatedAt).toBe(new Date().toISOString());
    });

    test('a blank line has a checkbox only if it is crossed out', async () => {
      await showNote('eggs /  / [x]');

      expect(screen.getAllByRole('checkbox').map(getLabel)).toEqual([
        'eggs',
        'Empty line',
      ]);
    });
  });

  describe('typing', () => {
    test('tapping a line puts the caret at its end', async () => {
      await showNote('eggs / bread / tea');

      await tapLine('bread');
      await typeText(' rolls');

      expect(getInputText()).toBe('eggs\nbread rolls\ntea');
    });

    test('tapping a blank line puts the caret on it', async () => {
      await showNote('eggs /  / tea');

      await pressButton('Empty line');
      await typeText('bread');

      expect(getInputText()).toBe('eggs\nbread\ntea');
    });

    test('an empty note invites the user to write', async () => {
      await showNote('');

      await pressButton('Tap to write');

      expect(isEditing()).toBe(true);
    });

    test('a line keeps its flag when it is split', async () => {
      const phone = await showNote('[x]rye bread');

      await tapLine('rye bread');
      await selectRange(3);
      await typeText('\n');
      await pressButton('Done');

      expect(getStoredNote(phone).lines).toBe('[x]rye /  bread');
    });

    test('the caret tells identical lines apart', async () => {
      await showNote('tea / [x]tea / eggs');

      await tapLine('eggs');
      await selectText('tea\n');
      await pressBackspace();
      await pressButton('Done');

      expect(getLines()).toBe('[x]tea / eggs');
    });

    test.each([
      ['Done', () => pressButton('Done')],
      ['Back', pressBack],
      ['screen-off', phone => changeDeviceState(phone, {isScreenOn: false})],
    ])('%s leaves the edit mode and saves', async (__, leaveEditMode) => {
      const phone = await showNote('milk');
      await tapLine('milk');
      await typeText('!');

      await leaveEditMode(phone);

      expect(getLines()).toBe('milk!');
      expect(getStoredNote(phone).body).toBe('milk!');
      expect(hasFocusableWindow(phone)).toBe(false);
    });

    test('entering and leaving the edit mode is not an edit', async () => {
      const phone = await showNote('milk');

      await tapLine('milk');
      await pressButton('Done');

      expect(getStoredNote(phone).updatedAt).toBe(SEED_TIMESTAMP);
    });
  });

  describe('the limit of 20,000 characters', () => {
    const ALMOST_FULL_LINES = `milk / ${'a'.repeat(19993)}`;

    test('the last character fits without a toast', async () => {
      await showNote(ALMOST_FULL_LINES);

      await tapLine('milk');
      await typeText('12');

      expect(getInputText()).toHaveLength(20000);
      expect(getToast()).toBeNull();
    });

    test('only the inserted text is cut, and the caret follows it', async () => {
      await showNote(ALMOST_FULL_LINES);

      await tapLine('milk');
      await typeText('12345');

      expect(getInputText()).toBe(`milk12\n${'a'.repeat(19993)}`);
      expect(getSelection()).toEqual({start: 6, end: 6});
      expect(getToast()).toBe('Note is full');
    });

    test('an emoji is refused whole', async () => {
      await showNote(ALMOST_FULL_LINES);

      await tapLine('milk');
      await typeText('👍🏽');

      expect(getInputText()).toHaveLength(19998);
      expect(getSelection()).toEqual({start: 4, end: 4});
      expect(getToast()).toBe('Note is full');
    });
  });
});

describe('the keyboard of a floating note', () => {
  test('is left to the app below in view mode', async () => {
    const phone = await floatNotes(['milk']);

    await tapCheckbox('milk');

    expect(hasFocusableWindow(phone)).toBe(false);
  });

  test('opens for a new note', async () => {
    const phone = await launchWithNotes();

    await pressButton('New Note');

    expect(getInput()).toHaveProp('autoFocus', true);
    expect(getDescriptor(phone, 'Note, Jan 10').isFocusable).toBe(true);
  });

  test('waits for the focus of the window before the input mounts', async () => {
    const phone = createPhone(['milk']);
    await launchWithMethods(phone, 'overlay', {
      async setWindows(descriptors) {
        phone.descriptors = await descriptors;
        phone.events.emit('change');
        return true;
      },
    });

    await tapLine('milk');
    expect(isEditing()).toBe(false);

    await changeDeviceState(phone, {focusedWindowId: phone.descriptors[0].id});
    expect(isEditing()).toBe(true);
  });

  test('stays open when the menu takes the focus', async () => {
    const phone = await floatNotes(['milk']);
    await tapLine('milk');

    await openMenu();
    await changeDeviceState(phone, {focusedWindowId: null});

    expect(isEditing()).toBe(true);
  });

  test.each([
    ['a touch outside', touchOutside],
    ['Minimize', () => chooseMenuItem('Minimize')],
    ['Close', () => chooseMenuItem('Close')],
    ['Hide all', phone => sendCommand(phone, {type: 'hideAll'})],
    ['a revoked permission', phone => setOverlayPermission(phone, false)],
  ])('is released by %s, which also saves', async (_, leaveEditMode) => {
    const phone = await floatNotes(['milk']);
    await tapLine('milk');
    await typeText('!');

    await leaveEditMode(phone);

    expect(isEditing()).toBe(false);
    expect(hasFocusableWindow(phone)).toBe(false);
    expect(getStoredNote(phone).body).toBe('milk!');
  });
});

describe('the gutter in edit mode', () => {
  test('has a mark beside each crossed-out line', async () => {
    await floatNotes(['eggs / milk / [x]bread / tea / [x]jam']);

    await tapLine('eggs');

    expect(listTextsAboveMarks()).toEqual(['eggs\nmilk', 'bread\ntea']);
  });

  test('moves a mark down when a line is inserted above it', async () => {
    await floatNotes(['eggs / [x]bread']);

    await tapLine('eggs');
    await typeText('\n');

    expect(listTextsAboveMarks()).toEqual(['eggs\n\u200B']);
  });

  test('has the text metrics of the view mode', async () => {
    await floatNotes(['eggs']);
    const {fontFamily, fontSize, lineHeight} = getLineStyle('eggs');

    await tapLine('eggs');

    expect(getInput()).toHaveStyle({fontFamily, fontSize, lineHeight});
    expect(Number.isInteger(lineHeight)).toBe(true);
  });

  test('omits the marks above 200 runs', async () => {
    await floatNotes([`eggs${' / [x]tea'.repeat(200)}`]);

    await tapLine('eggs');

    const marks = screen.queryAllByText('tea', {includeHiddenElements: true});
    expect(marks).toEqual([]);
  });
});
