const {
  editLine,
  expectInputText,
  expectLines,
  getLine,
  selectNoteMenuItem,
} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {expectVisible} = require('./helpers/wait');

const MAX_BODY_LENGTH = 20000;

const {launchWithNote} = setUpPreview();

async function selectLine(app, note, text) {
  await editLine(app, note, text);
  await app.page.keyboard.press('Shift+Home');
}

test('Cut and Paste move the selection to the caret', async () => {
  const {app, note} = await launchWithNote(['rye', 'bread ']);
  await selectLine(app, note, 'rye');

  await app.tapButton('Cut', note);
  await expectInputText(note, '\nbread ');
  await app.page.keyboard.press('ArrowDown');
  await app.page.keyboard.press('End');
  await selectNoteMenuItem(app, note, 'Paste');

  await expectInputText(note, '\nbread rye');
});

test('Copy keeps the selection, and Paste in view mode appends it as a line', async () => {
  const {app, note} = await launchWithNote(['eggs', 'tea']);
  await selectLine(app, note, 'eggs');

  await app.tapButton('Copy', note);
  await app.tapButton('Done', note);
  await selectNoteMenuItem(app, note, 'Paste');

  await expectLines(note, ['eggs', 'tea', 'eggs']);
});

test('Paste replaces the selection with text copied in another app', async () => {
  const {app, note} = await launchWithNote(['code', 'tea']);
  await app.pressControl('Sample app');
  await app.tapButton('Copy code');
  await selectLine(app, note, 'code');

  await app.tapButton('Paste', note);

  await expectInputText(note, 'LEMON-4821\ntea');
});

test('a long press copies exactly that line', async () => {
  const {app, note} = await launchWithNote(['door code', '004219']);

  await app.longPress(getLine(note, '004219'), app.getText('Copied', note));
  await selectNoteMenuItem(app, note, 'Paste');

  await expectLines(note, ['door code', '004219', '004219']);
});

test('a paste beyond the capacity is truncated with "Note is full"', async () => {
  const filler = 'tea '.repeat(MAX_BODY_LENGTH).slice(0, MAX_BODY_LENGTH - 8);
  const {app, note} = await launchWithNote(['eggs', filler]);
  await app.copyText('123456');
  await editLine(app, note, 'eggs');

  await selectNoteMenuItem(app, note, 'Paste');

  await expectVisible(app.getText('Note is full', note));
  await expectInputText(note, `eggs123\n${filler}`);
});
