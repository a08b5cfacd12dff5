const {
  createNote,
  expectLines,
  tapCheckbox,
  waitForKeyboard,
} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');
const {expectManagerRows} = require('./helpers/screens');
const {expectHidden, expectVisible} = require('./helpers/wait');

const CLOSED = {state: 'closed'};

const {launchApp} = setUpPreview();

async function launchAndSearch(query) {
  const app = await launchApp({
    notes: [
      createNote('Market', ['Brot', 'Milch', 'Äpfel'], CLOSED),
      createNote('Ideas', ['pottery'], CLOSED),
    ],
  });
  await app.phone.getByRole('searchbox').click();
  await app.phone.locator('.keyboard').waitFor();
  await app.page.keyboard.type(query);
  return app;
}

describe('search', () => {
  test('"apfel" finds the note with "Äpfel" and shows that line', async () => {
    const app = await launchAndSearch('apfel');

    await expectManagerRows(app, ['Market']);
    await expectVisible(app.getText('Äpfel'));
  });

  test('clearing a query without results lists all notes again', async () => {
    const app = await launchAndSearch('zucchini');
    await expectVisible(app.getText('No notes found'));

    await app.tapButton('Clear search');

    await expectVisible(app.getButton('Market'));
    await expectVisible(app.getButton('Ideas'));
  });
});

describe('without the overlay permission', () => {
  const deviceState = {canDrawOverlays: false};

  test('New Note opens the full-screen editor', async () => {
    const app = await launchApp({notes: [], deviceState});

    await app.tapButton('New Note');
    await waitForKeyboard(app, app.activity);
    await app.page.keyboard.type('milk\neggs');
    await app.tapButton('Done');
    await tapCheckbox(app.activity, 'eggs');

    await expectLines(app.activity, ['milk', '[x]eggs']);
    expect(await app.getWindows('note:').count()).toBe(0);
    await app.tapButton('Back');
    await expectManagerRows(app, ['milk']);
  });

  test('granting it through the banner brings back the open notes', async () => {
    const app = await launchApp({
      notes: [createNote('List', ['eggs'])],
      deviceState,
    });
    await expectHidden(app.getNote('List'));

    await app.tapButton('Allow');
    await app.phone.getByLabel('Allow display over other apps').check();
    await app.pressControl('Back');

    await expectLines(app.getNote('List'), ['eggs']);
    await expectHidden(app.getButton('Allow'));
  });
});
