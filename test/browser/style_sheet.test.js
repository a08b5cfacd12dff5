const {getLine, getPaperColor, selectNoteMenuItem} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {dragSlider} = require('./helpers/screens');
const {expectValue, expectVisible} = require('./helpers/wait');

const {launchWithNote} = setUpPreview();

async function launchWithSheet(menuLabel, fields) {
  const {app, note} = await launchWithNote(['eggs'], fields);
  await selectNoteMenuItem(app, note, menuLabel);
  return {app, note};
}

async function typeHexColor(app, text) {
  await app.tapButton('Custom color');
  await app.phone.getByRole('textbox', {name: 'Hex color'}).click();
  await app.phone.locator('.keyboard').waitFor();
  await app.page.keyboard.press('ControlOrMeta+A');
  await app.page.keyboard.type(text);
}

test('the font size slider resizes the text while the sheet is open', async () => {
  const {app, note} = await launchWithSheet('Font size');
  const text = getLine(note, 'eggs').getByText('eggs');

  await dragSlider(app, 'Font size', 1);

  await expectValue(
    () => text.evaluate(element => getComputedStyle(element).fontSize),
    '32px',
  );
});

test('the transparency slider ends at 80 %', async () => {
  const {app, note} = await launchWithSheet('Transparency');

  await dragSlider(app, 'Transparency', 1.2);

  await expectVisible(app.getText('80 %'));
  await expectValue(() => getPaperColor(note), 'rgba(255, 241, 118, 0.2)');
});

test('the hue slider changes the paper color', async () => {
  const {app, note} = await launchWithSheet('Paper color', {
    paperColor: '#00FF00',
  });
  await app.tapButton('Custom color');

  await dragSlider(app, 'Hue', -0.1);

  await expectValue(() => getPaperColor(note), 'rgb(255, 0, 0)');
});

test('the hex field accepts a three-digit color', async () => {
  const {app, note} = await launchWithSheet('Paper color');

  await typeHexColor(app, '#fc0');

  await expectValue(() => getPaperColor(note), 'rgb(255, 204, 0)');
});

test('an invalid hex value shows an error and keeps the paper color', async () => {
  const {app, note} = await launchWithSheet('Paper color');

  await typeHexColor(app, '#123x');

  await expectVisible(app.phone.getByText('Enter 3 or 6 characters'));
  await expectValue(() => getPaperColor(note), 'rgb(255, 241, 118)');
});
