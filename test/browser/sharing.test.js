const fs = require('node:fs/promises');
const {createFile} = require('../../dev/samples/sample_files');
const {
  createNote,
  expectLines,
  getPaperColor,
  selectNoteMenuItem,
} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {expectManagerRows} = require('./helpers/screens');
const {expectHidden, expectVisible} = require('./helpers/wait');

const {launchApp, launchWithNote} = setUpPreview();

async function saveBackup(app) {
  await app.tapButton('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Save a backup'),
  ]);
  const content = await fs.readFile(await download.path());
  return createFile(download.suggestedFilename(), content);
}

test('text shared to the stopped app floats as a note over the source app', async () => {
  const app = await launchApp({notes: []});
  await app.pressControl('Sample app');
  await app.pressControl('Force stop');

  await app.shareText('✓ Basil\nTomatoes');

  await expectLines(app.getWindows('note:'), ['[x]Basil', 'Tomatoes']);
  await expectVisible(app.getText('Lemon ricotta pancakes'));
});

test('Share passes the title and the marked lines, and hides the note meanwhile', async () => {
  const {app, note} = await launchWithNote(['eggs', '[x]bread']);
  const shareSheet = app.phone.getByRole('dialog', {name: 'Sharing text'});

  await selectNoteMenuItem(app, note, 'Share');

  expect(await shareSheet.locator('pre').textContent()).toBe(
    'List\neggs\n✓ bread',
  );
  await expectHidden(note);
  await app.tapButton('Close', shareSheet);
  await expectVisible(note);
});

test('a backup restores notes, flags and styles on a new phone', async () => {
  const oldPhone = await launchApp({
    notes: [
      createNote('List', ['Äpfel', '[x]bread'], {paperColor: '#B3E5FC'}),
      createNote('Ideas', ['pottery'], {state: 'closed'}),
    ],
  });
  const backupFile = await saveBackup(oldPhone);

  const app = await launchApp({notes: []});
  await app.tapButton('Settings');
  await app.chooseFile(() => app.tapButton('Restore a backup'), [backupFile]);
  await expectVisible(app.phone.getByText('Added: 2'));
  await app.tapButton('OK');
  await app.tapButton('Back');

  await expectVisible(app.getButton('Ideas'));
  await app.tapButton('List');
  await expectManagerRows(app, ['List', 'Ideas']);
  await expectLines(app.getNote('List'), ['Äpfel', '[x]bread']);
  expect(await getPaperColor(app.getNote('List'))).toBe('rgb(179, 229, 252)');
});
