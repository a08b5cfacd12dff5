const {editLine, expectPaperFrame, getPaperFrame} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {restartApp, waitUntilStored} = require('./helpers/screens');
const {expectHidden, expectVisible, waitUntil} = require('./helpers/wait');

const FRAME = {x: 60, y: 200, width: 240, height: 220};
// The height of the screen in landscape, less the gesture bar.
const LANDSCAPE_BOUNDS_BOTTOM = 336;

const {launchWithNote} = setUpPreview();

function getResizeHandle(note) {
  return note.getByRole('img', {name: 'Resize note'});
}

test('a note dragged by its title bar keeps the position after a restart', async () => {
  const {app, note} = await launchWithNote(['eggs'], FRAME);

  await app.dragBy(note.getByRole('heading'), -40, 130);
  await waitUntilStored(app, '"y":330');
  await restartApp(app);

  await expectPaperFrame(app, note, {...FRAME, x: 20, y: 330});
});

test('a drag that starts on Close moves the note and does not close it', async () => {
  const {app, note} = await launchWithNote(['eggs'], FRAME);

  await app.dragBy(app.getButton('Close', note), 0, 100);
  await app.waitUntilStable();

  await expectPaperFrame(app, note, {...FRAME, y: 300});
});

test('a note resized by its handle keeps the size after a restart', async () => {
  const {app, note} = await launchWithNote(['eggs'], FRAME);

  await app.dragBy(getResizeHandle(note), 30, 80);
  await waitUntilStored(app, '"height":300');
  await restartApp(app);

  await expectPaperFrame(app, note, {...FRAME, width: 270, height: 300});
});

test('resizing stops at 120 × 100 dp, where Minimize and Close leave the title bar', async () => {
  const {app, note} = await launchWithNote(['eggs'], FRAME);

  await app.dragBy(getResizeHandle(note), -200, -200);

  await expectHidden(app.getButton('Minimize', note));
  await expectHidden(app.getButton('Close', note));
  await expectPaperFrame(app, note, {...FRAME, width: 120, height: 100});
});

test('a dragged bubble snaps to the nearest edge and stays minimized', async () => {
  const {app, note} = await launchWithNote(['eggs'], {
    ...FRAME,
    state: 'minimized',
    bubbleX: 312,
    bubbleY: 150,
  });
  const bubble = app.getBubble('List');

  await app.dragBy(bubble, -220, 200);

  await expectPaperFrame(app, bubble, {x: 0, y: 350});
  await expectHidden(note);
});

test('rotation clamps a note, and rotating back restores its position', async () => {
  const {app, note} = await launchWithNote(['eggs'], {...FRAME, y: 500});

  await app.pressControl('Rotate');
  await expectPaperFrame(app, note, {
    ...FRAME,
    y: LANDSCAPE_BOUNDS_BOTTOM - 48,
  });

  await app.pressControl('Rotate');
  await expectPaperFrame(app, note, {...FRAME, y: 500});
});

test('a bubble stays on its edge after rotation', async () => {
  const {app} = await launchWithNote(['eggs'], {
    ...FRAME,
    state: 'minimized',
    bubbleX: 312,
    bubbleY: 150,
  });

  await app.pressControl('Rotate');

  await expectPaperFrame(app, app.getBubble('List'), {x: 760 - 48, y: 150});
});

test('a note moves above the keyboard while it is edited', async () => {
  const {app, note} = await launchWithNote(['eggs'], {...FRAME, y: 500});

  await editLine(app, note, 'eggs');
  const keyboard = await app.getFrame(app.phone.locator('.keyboard'));
  await waitUntil(async () => {
    const {y, height} = await getPaperFrame(app, note);
    expect(y + height).toBeLessThanOrEqual(keyboard.y);
  });

  await app.tapButton('Done', note);
  await expectPaperFrame(app, note, {...FRAME, y: 500});
});

test('"Show all" brings back the notes that "Hide all" hid', async () => {
  const {app, note} = await launchWithNote(['eggs'], FRAME);

  await app.tapNotificationAction('Hide all');
  await expectHidden(note);

  await app.tapNotificationAction('Show all');
  await expectVisible(note);
});
