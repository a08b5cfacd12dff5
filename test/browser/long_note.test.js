const {createNote, getInput, selectNoteMenuItem} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {expectValue} = require('./helpers/wait');

const LINES = Array.from({length: 200}, (_, index) => `item ${index}.`);

const {launchApp, launchWithNote} = setUpPreview();

/** Whether the text's center lies inside the note's window. */
async function isInView(note, text) {
  const locator = note.getByText(text, {exact: true});
  const box = (await locator.count()) > 0 && (await locator.boundingBox());
  const frame = await note.boundingBox();
  const centerY = box && box.y + box.height / 2;
  return Boolean(box) && centerY > frame.y && centerY < frame.y + frame.height;
}

const expectInView = (note, text) =>
  expectValue(() => isInView(note, text), true);

async function openSearchResult(query) {
  const app = await launchApp({
    notes: [createNote('List', LINES, {state: 'closed'})],
  });
  await app.activity.getByLabel('Search notes').fill(query);
  await app.getButton('List', app.activity).click();
  return {app, note: app.getNote('List')};
}

test('Paste scrolls to the added line', async () => {
  const {app, note} = await launchWithNote(LINES);
  await app.copyText('pasted');

  await selectNoteMenuItem(app, note, 'Paste');

  await expectInView(note, 'pasted');
});

test('a search result opens at the matching line', async () => {
  const {note} = await openSearchResult('item 120.');

  await expectInView(note, 'item 120.');
});

test('a restored note keeps its scroll position', async () => {
  const {app, note} = await openSearchResult('item 120.');
  await expectInView(note, 'item 120.');
  await app.waitUntilStable();

  await app.getButton('Minimize', note).click();
  await app.getButton('Restore List').click();

  await expectInView(note, 'item 120.');
});

test('a tap at the top of a paragraph puts the caret near its start', async () => {
  const paragraph = 'word '.repeat(200).trim();
  const {app, note} = await launchWithNote([paragraph]);
  const {x, y} = await note.getByText(paragraph).boundingBox();

  await app.page.mouse.click(x + 20, y + 15);

  expect(
    await getInput(note).evaluate(input => input.selectionEnd),
  ).toBeLessThan(30);
});
