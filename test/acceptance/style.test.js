import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  installApp,
  layOutSheet,
  listWindows,
  restartApp,
} from '../helpers/app';
import {
  closeSheet,
  dragSlider,
  fillField,
  pressButton,
  selectOption,
  setSlider,
  toggleSwitch,
} from '../helpers/controls';
import {getBackgroundColor, getLabel} from '../helpers/elements';
import {getInput, typeText} from '../helpers/keyboard';
import {openSettings} from '../helpers/manager';
import {
  chooseMenuItem,
  getLineStyle,
  getPaperFill,
  listMenuItems,
  openMenu,
  openStyleSheet,
  tapLine,
} from '../helpers/note';
import {SEED_TIMESTAMP, floatNotes, launchWithNotes} from '../helpers/seed';
import {getStoredNote, listStoredNotes} from '../helpers/stored_data';
import {pressBack} from '../helpers/system';

const HEX_ERROR_TEXT = 'Enter 3 or 6 characters: 0–9 and A–F.';

async function openSheetForNote(fields) {
  const phone = await floatNotes([{lines: 'milk', ...fields}]);
  await openStyleSheet();
  return phone;
}

test("the note menu has the specification's entries", async () => {
  await floatNotes(['milk']);

  await openMenu();

  expect(listMenuItems()).toEqual([
    'Edit title',
    'Paper color',
    'Font',
    'Font size',
    'Bold / Italic',
    'Transparency',
    'Copy all',
    'Paste',
    'Share',
    'More',
    'Delete',
  ]);
});

describe('the style sheet', () => {
  test.each([
    'Paper color',
    'Font',
    'Font size',
    'Bold / Italic',
    'Transparency',
  ])('opens from the menu entry %s', async entry => {
    await floatNotes(['milk']);

    await chooseMenuItem(entry);
    await layOutSheet();

    expect(listWindows('dialog')[0].getByText('Note style')).toBeOnTheScreen();
  });

  test("shows the note's current style", async () => {
    await openSheetForNote({paperColor: '#F8BBD0', fontId: null, bold: true});

    expect(screen.getAllByRole('radio', {checked: true}).map(getLabel)).toEqual(
      ['Pink', 'System'],
    );
    expect(screen.getByRole('switch', {name: 'Bold'})).toBeChecked();
    expect(screen.getByRole('switch', {name: 'Italic'})).not.toBeChecked();
  });

  test.each([
    ['Font size', 10, 32],
    ['Transparency', 0, 80],
  ])('offers %s from %d to %d', async (label, minimumValue, maximumValue) => {
    await openSheetForNote();

    expect(screen.getByLabelText(label).props).toMatchObject({
      minimumValue,
      maximumValue,
    });
  });

  test.each([
    ['font', () => selectOption('Caveat'), {fontFamily: 'Caveat'}],
    ['system font', () => selectOption('System'), {fontFamily: 'sans-serif'}],
    ['size', () => setSlider('Font size', 28), {fontSize: 28}],
    ['bold', () => toggleSwitch('Bold'), {fontWeight: '700'}],
    ['italic', () => toggleSwitch('Italic'), {fontStyle: 'italic'}],
    ['dark paper', () => selectOption('Slate'), {color: '#F9FAFB'}],
  ])('applies and saves the %s at once', async (_, changeStyle, expected) => {
    const phone = await openSheetForNote();

    await changeStyle();
    expect(getLineStyle('milk')).toMatchObject(expected);

    await restartApp(phone);
    expect(getLineStyle('milk')).toMatchObject(expected);
  });

  test('keeps the font for bold and italic', async () => {
    await openSheetForNote({fontId: 'caveat'});

    await toggleSwitch('Bold');
    await toggleSwitch('Italic');

    expect(getLineStyle('milk').fontFamily).toBe('Caveat');
  });

  test('previews a slider while it is dragged, and saves after a pause', async () => {
    const phone = await openSheetForNote();

    await dragSlider('Font size', 30);
    expect(
      screen.getByText('Ricotta', {includeHiddenElements: true}),
    ).toHaveStyle({fontSize: 30});
    expect(getStoredNote(phone).fontSize).toBe(19);

    await advanceTime(500);
    expect(getStoredNote(phone).fontSize).toBe(30);
  });

  test('counts a change as an edit', async () => {
    const phone = await openSheetForNote();

    await selectOption('Blue');

    expect(getStoredNote(phone).updatedAt).toBe(new Date().toISOString());
  });

  test('does not count choosing the current paper as an edit', async () => {
    const phone = await openSheetForNote();

    await selectOption('Yellow');

    expect(getStoredNote(phone).updatedAt).toBe(SEED_TIMESTAMP);
  });

  test.each([
    ['Done', () => closeSheet()],
    ['a tap on the backdrop', () => closeSheet('Close sheet')],
    ['Back', pressBack],
  ])('closes its window on %s', async (_, dismissSheet) => {
    const phone = await openSheetForNote();

    await dismissSheet(phone);

    expect(listWindows('dialog')).toEqual([]);
  });
});

describe('a custom color', () => {
  async function openCustomColor() {
    const phone = await openSheetForNote();
    await pressButton('Custom color');
    return phone;
  }

  test.each(['#fc0', 'FFCC00', '  #ffcc00 '])(
    'can be typed as %j',
    async text => {
      const phone = await openCustomColor();

      await fillField('Hex color', text);

      expect(getPaperFill('milk')).toBe('rgb(255, 204, 0)');
      expect(getStoredNote(phone).paperColor).toBe('#FFCC00');
    },
  );

  test.each(['', '#12', '#GGGGGG', 'red', '#FFCC0080'])(
    'is refused as %j, with the cause',
    async text => {
      const phone = await openCustomColor();

      await fillField('Hex color', text);

      expect(screen.getByText(HEX_ERROR_TEXT)).toBeOnTheScreen();
      expect(getStoredNote(phone).paperColor).toBe('#FFF176');
    },
  );

  test('is not left at a valid prefix of an invalid value', async () => {
    const phone = await openCustomColor();

    await fillField('Hex color', '#123');
    await fillField('Hex color', '#123x');

    expect(getStoredNote(phone).paperColor).toBe('#FFF176');
  });

  test('can be mixed with the hue and lightness sliders', async () => {
    await openCustomColor();

    await setSlider('Hue', 240);
    await setSlider('Lightness', 50);

    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#0000FF');
    expect(getPaperFill('milk')).toBe('rgb(0, 0, 255)');
  });
});

describe('transparency', () => {
  test('fades the paper, not the text', async () => {
    await floatNotes([{lines: 'milk', transparency: 80}]);

    expect(getPaperFill('milk')).toBe('rgba(255, 241, 118, 0.2)');
    expect(getLineStyle('milk').color).toBe('#1F2937');
  });

  test('gives the text a shadow in the paper color from 40 %', async () => {
    await floatNotes([
      {lines: 'milk', transparency: 35},
      {lines: 'tea', transparency: 40},
    ]);

    expect(getLineStyle('milk').textShadowColor).toBeUndefined();
    expect(getLineStyle('tea').textShadowColor).toBe('#FFF176');
  });

  test('is suspended while the note is edited', async () => {
    await floatNotes([{lines: 'milk', transparency: 80}]);

    await tapLine('milk');

    expect(getBackgroundColor(getInput())).toBe('rgb(255, 241, 118)');
  });
});

describe('the default style', () => {
  async function openDefaultStyle() {
    const phone = await launchWithNotes(['milk']);
    await openSettings();
    await pressButton('Default style');
    await layOutSheet();
    return phone;
  }

  test('starts as Patrick Hand 19 on opaque yellow', async () => {
    await installApp();

    await pressButton('New Note');
    await typeText('milk');
    await pressButton('Done');

    expect(getPaperFill('milk')).toBe('rgb(255, 241, 118)');
    expect(getLineStyle('milk')).toMatchObject({
      fontFamily: 'PatrickHand',
      fontSize: 19,
    });
  });

  test('applies to new notes only, also after a restart', async () => {
    const phone = await openDefaultStyle();
    await selectOption('Green');
    await selectOption('System');
    await setSlider('Font size', 24);
    await setSlider('Transparency', 30);

    await restartApp(phone);
    await pressButton('New Note');

    expect(listStoredNotes(phone)).toMatchObject([
      {paperColor: '#FFF176', fontId: 'patrick-hand', fontSize: 19},
      {paperColor: '#C5E1A5', fontId: null, fontSize: 24, transparency: 30},
    ]);
  });

  test('has no bold or italic', async () => {
    await openDefaultStyle();

    expect(screen.getByLabelText('Font size')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Bold|Italic)$/)).toBeNull();
  });
});
