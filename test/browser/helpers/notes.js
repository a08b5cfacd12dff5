const {expectValue} = require('./wait');

const CROSSED_OUT_PREFIX = '[x]';
const SHADOW_MARGIN = 8;

/**
 * An open note for `launchApp`, whose id is its `title`. The prefix [x] marks a
 * crossed-out line, and `fields` overrides the stored fields.
 */
function createNote(title, lines, fields = {}) {
  return {
    id: title,
    ageMinutes: 5,
    en: [title, ...lines.map(line => line.replace(CROSSED_OUT_PREFIX, ''))],
    crossedOut: lines.flatMap((line, index) =>
      line.startsWith(CROSSED_OUT_PREFIX) ? [index] : [],
    ),
    fields: {paperColor: '#FFF176', state: 'open', x: 60, y: 200, ...fields},
  };
}

// Below, `note` is the locator of a note's window or of the full-screen editor.

function getLine(note, text) {
  return note.getByRole('checkbox', {name: text, exact: true});
}

function getInput(note) {
  return note.getByRole('textbox', {name: 'Note text'});
}

/** Expects the lines of the view mode, in the notation of createNote. */
function expectLines(note, expectedLines) {
  const readLines = () =>
    note.getByRole('checkbox').evaluateAll(
      (rows, prefix) =>
        rows
          // The list recycles rows, so their order in the DOM is arbitrary.
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(
            row => (row.ariaChecked === 'true' ? prefix : '') + row.ariaLabel,
          ),
      CROSSED_OUT_PREFIX,
    );
  return expectValue(readLines, expectedLines);
}

function expectInputText(note, expectedText) {
  return expectValue(() => getInput(note).inputValue(), expectedText);
}

/** Waits until `note` is in edit mode with the keyboard open. */
async function waitForKeyboard(app, note) {
  await getInput(note).and(note.locator(':focus')).waitFor();
  await app.phone.locator('.keyboard').waitFor();
}

/** Taps the line's text, which puts the caret at its end. */
async function editLine(app, note, text) {
  await getLine(note, text).getByText(text).click();
  await waitForKeyboard(app, note);
}

function tapCheckbox(note, text) {
  return getLine(note, text).click({position: {x: 20, y: 15}});
}

async function selectNoteMenuItem(app, note, ...labels) {
  await app.tapButton('Note menu', note);
  await app.selectMenuItem(...labels);
}

/** The frame of a note's or a bubble's paper: its window without the shadow margin. */
async function getPaperFrame(app, overlayWindow) {
  const {x, y, width, height} = await app.getFrame(overlayWindow);
  return {
    x: x + SHADOW_MARGIN,
    y: y + SHADOW_MARGIN,
    width: width - 2 * SHADOW_MARGIN,
    height: height - 2 * SHADOW_MARGIN,
  };
}

/** `expectedFields` holds any of x, y, width and height. */
function expectPaperFrame(app, overlayWindow, expectedFields) {
  return expectValue(
    () => getPaperFrame(app, overlayWindow),
    expect.objectContaining(expectedFields),
  );
}

/** The CSS color behind the note's text. */
function getPaperColor(note) {
  return note
    .getByRole('checkbox')
    .or(getInput(note))
    .first()
    .evaluate(function findBackgroundColor(element) {
      const {backgroundColor} = getComputedStyle(element);
      return backgroundColor === 'rgba(0, 0, 0, 0)'
        ? findBackgroundColor(element.parentElement)
        : backgroundColor;
    });
}

/** The rendered width of a line's glyphs. */
function measureTextWidth(note, text) {
  return getLine(note, text)
    .getByText(text)
    .evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return Math.round(range.getBoundingClientRect().width);
    });
}

module.exports = {
  createNote,
  editLine,
  expectInputText,
  expectLines,
  expectPaperFrame,
  getInput,
  getLine,
  getPaperColor,
  getPaperFrame,
  measureTextWidth,
  selectNoteMenuItem,
  tapCheckbox,
  waitForKeyboard,
};
