const {
  editLine,
  expectInputText,
  expectLines,
  getInput,
  getLine,
  getPaperFrame,
  selectNoteMenuItem,
  tapCheckbox,
  waitForKeyboard,
} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {waitUntilStored} = require('./helpers/screens');
const {expectHidden, expectValue, expectVisible} = require('./helpers/wait');

const TITLE_BAR_HEIGHT = 40;
const GUTTER_WIDTH = 40;
// High enough on the screen that the keyboard does not move it.
const TALL_FRAME = {y: 40, height: 330};
const WRAPPING_LINE = 'two ripe lemons with their leaves still on';

const {launchApp, launchWithNote} = setUpPreview();

/** A PNG of the text, without the title bar, the gutter and the paper's edge. */
async function captureText(app, note) {
  await app.waitUntilStable();
  const screen = await app.phone.locator('body').boundingBox();
  const paper = await getPaperFrame(app, note);
  const image = await app.page.screenshot({
    clip: {
      x: screen.x + paper.x + GUTTER_WIDTH,
      y: screen.y + paper.y + TITLE_BAR_HEIGHT,
      width: paper.width - GUTTER_WIDTH - 8,
      height: paper.height - TITLE_BAR_HEIGHT - 32,
    },
  });
  return image.toString('base64');
}

/** The vertical positions of the check marks in the note's gutter. */
async function getCheckMarkPositions(app, note) {
  await app.waitUntilStable();
  const paper = await getPaperFrame(app, note);
  const icons = await note.locator('svg').all();
  const frames = await Promise.all(icons.map(app.getFrame));
  return frames
    .filter(
      ({x, y}) => x < paper.x + GUTTER_WIDTH && y > paper.y + TITLE_BAR_HEIGHT,
    )
    .map(({y}) => y)
    .sort((a, b) => a - b);
}

describe('typing', () => {
  test('a new note has the keyboard focus', async () => {
    const app = await launchApp({notes: []});
    const note = app.getWindows('note:');

    await app.tapButton('New Note');
    await waitForKeyboard(app, note);
    await app.page.keyboard.type('milk');

    await expectInputText(note, 'milk');
  });

  test('typed text survives a reload of the preview', async () => {
    const app = await launchApp({notes: []});
    const note = app.getWindows('note:');
    await app.tapButton('New Note');
    await waitForKeyboard(app, note);
    await app.page.keyboard.type('milk');
    await waitUntilStored(app, 'milk');

    await app.reload();

    await expectLines(note, ['milk']);
  });

  test('tapping a line puts the caret at its end', async () => {
    const {app, note} = await launchWithNote(['eggs', 'rye', 'tea']);

    await editLine(app, note, 'rye');
    await app.page.keyboard.type(' bread');

    await expectInputText(note, 'eggs\nrye bread\ntea');
  });

  test('a tap on the app below leaves edit mode and closes the keyboard', async () => {
    const {app, note} = await launchWithNote(['eggs']);
    await app.pressControl('Sample app');
    await editLine(app, note, 'eggs');

    await app.phone.getByRole('img', {name: 'Recipe video'}).click();

    await expectLines(note, ['eggs']);
    await expectHidden(app.phone.locator('.keyboard'));
  });

  test('Undo restores deleted lines with their flags', async () => {
    const {app, note} = await launchWithNote(['a', '[x]b']);
    await editLine(app, note, 'a');
    await selectNoteMenuItem(app, note, 'Select all');
    await expectVisible(app.getButton('Cut', note));
    await app.page.keyboard.press('Backspace');
    await expectInputText(note, '');

    await app.tapButton('Undo', note);
    await app.tapButton('Done', note);

    await expectLines(note, ['a', '[x]b']);
  });
});

describe('crossing out', () => {
  test('a swipe crosses out a line without opening the keyboard', async () => {
    const {app, note} = await launchWithNote(['eggs', 'bread']);

    await app.dragBy(getLine(note, 'bread'), 90, 0);

    await expectLines(note, ['eggs', '[x]bread']);
    await app.waitUntilStable();
    expect(await getInput(note).count()).toBe(0);
  });

  test('a swipe to the left unchecks a crossed-out line', async () => {
    const {app, note} = await launchWithNote(['eggs', '[x]bread']);

    await app.dragBy(getLine(note, 'bread'), -90, 0);

    await expectLines(note, ['eggs', 'bread']);
  });

  test('in a locked note, a tap on the text crosses out the line and opens no keyboard', async () => {
    const {app, note} = await launchWithNote(['eggs', 'bread']);
    await selectNoteMenuItem(app, note, 'More', 'Lock text');

    await getLine(note, 'bread').getByText('bread').click();

    await expectLines(note, ['eggs', '[x]bread']);
    await app.waitUntilStable();
    expect(await app.phone.locator('.keyboard').count()).toBe(0);
  });

  test('Undo in the menu reverts a cross-out', async () => {
    const {app, note} = await launchWithNote(['eggs', 'bread']);
    await tapCheckbox(note, 'eggs');
    await expectLines(note, ['[x]eggs', 'bread']);

    await selectNoteMenuItem(app, note, 'More', 'Undo');

    await expectLines(note, ['eggs', 'bread']);
  });
});

describe('layout of view mode and edit mode', () => {
  test('the text has the same pixels in both modes', async () => {
    const {app, note} = await launchWithNote(
      ['eggs', WRAPPING_LINE, '', 'tea'],
      TALL_FRAME,
    );
    const viewModeImage = await captureText(app, note);

    await editLine(app, note, 'tea');

    expect(await captureText(app, note)).toBe(viewModeImage);
    // The captured area does contain the text.
    await app.page.keyboard.type('s');
    expect(await captureText(app, note)).not.toBe(viewModeImage);
  });

  test('check marks stay beside their lines while a line above them wraps', async () => {
    const {app, note} = await launchWithNote(
      ['eggs', `[x]${WRAPPING_LINE}`, '', '[x]tea'],
      TALL_FRAME,
    );
    const initialPositions = await getCheckMarkPositions(app, note);
    expect(initialPositions).toHaveLength(2);

    await editLine(app, note, 'eggs');
    expect(await getCheckMarkPositions(app, note)).toEqual(initialPositions);

    await app.page.keyboard.insertText(' from the farm down the road');
    const editModePositions = await getCheckMarkPositions(app, note);
    await app.tapButton('Done', note);
    await expectVisible(getLine(note, 'tea'));

    expect(editModePositions[0]).toBeGreaterThan(initialPositions[0]);
    await expectValue(
      () => getCheckMarkPositions(app, note),
      editModePositions,
    );
  });
});
