const {
  FONT_FILE,
  IMAGE_FILE,
  createFile,
} = require('../../dev/samples/sample_files');
const {
  createNote,
  editLine,
  expectInputText,
  expectLines,
  expectPaperFrame,
  getPaperColor,
  getPaperFrame,
  measureTextWidth,
  selectNoteMenuItem,
  tapCheckbox,
  waitForKeyboard,
} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {
  closeSheet,
  dragSlider,
  expectManagerRows,
  restartApp,
  waitUntilStored,
} = require('./helpers/screens');
const {expectHidden, expectValue, expectVisible} = require('./helpers/wait');

const YELLOW = 'rgb(255, 241, 118)';
const HALF_TRANSPARENT_BLUE = 'rgba(179, 229, 252, 0.5)';
const SCREEN_WIDTH = 360;

const {launchApp, launchWithNote} = setUpPreview();

/** The id of the window that receives a touch at `x`, `y`. */
function getWindowIdAt(app, x, y) {
  return app.phone
    .locator('body')
    .evaluate(
      (_, point) =>
        document.elementFromPoint(point.x, point.y).closest('[data-window-id]')
          .dataset.windowId,
      {x, y},
    );
}

test('check 1: on a fresh install, New Note floats a yellow note and the Manager lists it', async () => {
  const app = await launchApp({notes: null});
  await app.tapButton('Continue');
  await expectVisible(app.getText('No notes yet'));

  await app.tapButton('New Note');

  await expectValue(() => getPaperColor(app.getWindows('note:')), YELLOW);
  await expectManagerRows(app, [expect.stringMatching(/^Note, /)]);
});

test('check 2: text typed over another app and left for 1 s survives a force stop', async () => {
  const app = await launchApp({notes: []});
  const note = app.getWindows('note:');
  await app.tapButton('New Note');
  await app.pressControl('Sample app');
  await waitForKeyboard(app, note);

  await app.page.keyboard.type('milk');
  await app.page.waitForTimeout(1000);
  await restartApp(app);

  await expectLines(note, ['milk']);
});

test('check 3: two notes edited alternately keep their text, and the last tapped is on top', async () => {
  const app = await launchApp({
    notes: [
      createNote('Upper', ['one'], {x: 10, y: 100, height: 150}),
      createNote('Lower', ['two'], {x: 100, y: 210, height: 150}),
    ],
  });
  const upperNote = app.getNote('Upper');
  const lowerNote = app.getNote('Lower');
  const getTopWindowId = () => getWindowIdAt(app, 180, 230);

  await editLine(app, upperNote, 'one');
  await app.page.keyboard.type(' a');
  await editLine(app, lowerNote, 'two');
  await app.page.keyboard.type(' b');
  await expectValue(getTopWindowId, 'note:Lower');
  await editLine(app, upperNote, 'one a');
  await app.page.keyboard.type(' c');

  await expectValue(getTopWindowId, 'note:Upper');
  await expectInputText(upperNote, 'one a c');
  await expectLines(lowerNote, ['two b']);
});

test('check 4: deleting "eggs" leaves "bread" crossed out and "tea" not', async () => {
  const {app, note} = await launchWithNote(['eggs', 'bread', 'tea']);
  await tapCheckbox(note, 'bread');

  await editLine(app, note, 'eggs');
  for (const key of ['Shift+Home', 'Backspace', 'Delete']) {
    await app.page.keyboard.press(key);
  }
  await expectInputText(note, 'bread\ntea');
  await app.tapButton('Done', note);

  await expectLines(note, ['[x]bread', 'tea']);
});

test('check 5: a minimized note returns from its bubble with the same position and size', async () => {
  const frame = {x: 37, y: 251, width: 263, height: 171};
  const {app, note} = await launchWithNote(['eggs'], frame);

  await app.tapButton('Minimize', note);
  await expectHidden(note);
  await app.tapButton('Restore List', app.getBubble('List'));

  await expectPaperFrame(app, note, frame);
  await expectHidden(app.getBubble('List'));
});

test('check 6: a note dragged off screen stops with 48 dp of its title bar visible', async () => {
  const {app, note} = await launchWithNote(['eggs']);

  await app.dragBy(note.getByRole('heading'), 300, 0);
  await app.waitUntilStable();

  const {x} = await getPaperFrame(app, note);
  expect(SCREEN_WIDTH - x).toBe(48);
});

test('check 7: Cancel keeps a note, and Delete removes it from the Manager', async () => {
  const {app, note} = await launchWithNote(['eggs']);
  const dialog = app.phone.getByRole('dialog', {name: 'Delete this note?'});

  await selectNoteMenuItem(app, note, 'Delete');
  await app.tapButton('Cancel', dialog);
  await expectHidden(dialog);
  await expectLines(note, ['eggs']);
  await expectManagerRows(app, ['List']);

  await selectNoteMenuItem(app, note, 'Delete');
  await app.tapButton('Delete', dialog);
  await expectHidden(note);
  await expectVisible(app.getText('No notes yet'));
});

test('check 8: blue paper at 50 % transparency applies to one note and survives a restart', async () => {
  const app = await launchApp({
    notes: [
      createNote('Styled', ['one'], {y: 100}),
      createNote('Plain', ['two'], {y: 400}),
    ],
  });
  const getPaperColors = () =>
    Promise.all(['Styled', 'Plain'].map(id => getPaperColor(app.getNote(id))));

  await selectNoteMenuItem(app, app.getNote('Styled'), 'Paper color');
  await app.phone.getByRole('radio', {name: 'Blue'}).click();
  await dragSlider(app, 'Transparency', 50 / 80);
  await closeSheet(app);
  await expectValue(getPaperColors, [HALF_TRANSPARENT_BLUE, YELLOW]);

  await waitUntilStored(app, '"transparency":50');
  await restartApp(app);
  await expectValue(getPaperColors, [HALF_TRANSPARENT_BLUE, YELLOW]);
});

test('check 9: a 2 KB text file becomes a note that is titled after the file', async () => {
  const lines = Array.from(
    {length: 128},
    (_, index) => `Äpfel no. ${1000 + index}`,
  );
  const file = createFile('Market.txt', `${lines.join('\n')}\n`);
  expect(file.buffer).toHaveLength(2048);
  const app = await launchApp({notes: []});
  const note = app.getWindows('note:');

  await app.chooseFile(() => app.tapButton('Import text'), [file]);

  await expectManagerRows(app, ['Market']);
  await editLine(app, note, lines[0]);
  await expectInputText(note, lines.join('\n'));
});

test('check 9: an image file shows an error and creates no note', async () => {
  const app = await launchApp({notes: []});

  await app.chooseFile(() => app.tapButton('Import text'), [IMAGE_FILE]);

  await expectVisible(app.getText("This file can't be imported"));
  await app.tapButton('OK');
  await expectVisible(app.getText('No notes yet'));
  expect(await app.getWindows('note:').count()).toBe(0);
});

test('check 10: a note renders in an added .ttf, and in the default font once that is removed', async () => {
  const text = 'Fresh bread';
  const app = await launchApp({
    notes: [
      createNote('List', [text], {y: 100}),
      // FONT_FILE is a copy of this built-in font, so both render alike.
      createNote('Reference', [text], {y: 400, fontId: 'caveat'}),
    ],
  });
  const note = app.getNote('List');
  const defaultFontWidth = await measureTextWidth(note, text);
  const addedFontWidth = await measureTextWidth(app.getNote('Reference'), text);
  expect(addedFontWidth).not.toBe(defaultFontWidth);

  async function visitFontsScreen(changeFonts) {
    await app.tapButton('Settings');
    await app.tapButton('Manage fonts');
    await changeFonts();
    await app.tapButton('Back');
    await app.tapButton('Back');
  }

  await visitFontsScreen(async () => {
    await app.chooseFile(() => app.tapButton('Add font file'), [FONT_FILE]);
    await expectVisible(app.getButton('Remove Handwriting'));
  });
  await selectNoteMenuItem(app, note, 'Font');
  await app.phone.getByRole('radio', {name: 'Handwriting'}).click();
  await closeSheet(app);
  await expectValue(() => measureTextWidth(note, text), addedFontWidth);

  await visitFontsScreen(async () => {
    await app.tapButton('Remove Handwriting');
    await app.tapButton('Remove');
  });
  await expectValue(() => measureTextWidth(note, text), defaultFontWidth);
});

test('check 11: with start at boot, a reboot brings back the notification and the open note', async () => {
  const {app} = await launchWithNote(['eggs']);
  await app.tapButton('Settings');
  await app.phone
    .getByRole('switch', {name: 'Start when phone starts'})
    .click();
  await waitUntilStored(app, '"startAtBoot":true');

  await app.pressControl('Reboot');

  await expectLines(app.getNote('List'), ['eggs']);
  await expectHidden(app.activity);
  await app.pressControl('Notifications');
  await expectVisible(app.notification.getByText('1 open · 0 minimized'));
});

test('check 12: with all notes minimized, "New note" in the notification floats a note', async () => {
  const {app} = await launchWithNote(['eggs'], {state: 'minimized'});
  await app.pressControl('Sample app');

  await app.tapNotificationAction('New note');

  await expectInputText(app.getWindows('note:'), '');
  await expectVisible(app.getBubble('List'));
  await expectHidden(app.activity);
});

test('check 12: switching to German translates the screens, the windows and the notification', async () => {
  const {app} = await launchWithNote(['eggs']);
  await app.tapButton('Settings');

  await app.phone.getByRole('radio', {name: 'Deutsch'}).click();

  await expectVisible(app.getText('Einstellungen'));
  await app.tapButton('Zurück');
  await expectVisible(app.getText('Notizen'));
  await expectVisible(app.getButton('Minimieren', app.getNote('List')));
  await app.pressControl('Notifications');
  await expectVisible(app.getButton('Neue Notiz', app.notification));
});
