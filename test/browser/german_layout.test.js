const {SAMPLE_NOTES} = require('../../dev/samples/sample_notes');
const {runSteps} = require('../../dev/screenshots/run_steps');
const {SCENES} = require('../../dev/screenshots/scenes');
const {listClippedTexts} = require('./helpers/clipped_text');
const {createNote} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');

// The user's own text may be ellipsized.
const NOTE_TEXTS = SAMPLE_NOTES.flatMap(note => note.de);

const launchApp = setUpPreview();

async function listClippedLabels(app) {
  await app.waitUntilStable();
  const texts = await listClippedTexts(app);
  return texts.filter(text => !NOTE_TEXTS.includes(text));
}

test('listClippedTexts reports an ellipsized title', async () => {
  const title = 'A title that is much too long for its row in the Manager';
  const app = await launchApp({
    notes: [{...createNote(title, ['eggs'], {state: 'closed'}), id: 'long'}],
  });

  expect(await listClippedTexts(app)).toEqual([title]);
});

test.each(SCENES.filter(scene => scene.isMain))(
  'no German label is cut off at 360 or 320 dp in $name',
  async scene => {
    const app = await launchApp({
      notes: scene.notes,
      deviceState: {...scene.deviceState, locale: 'de-DE'},
    });
    await runSteps(app, scene.steps, 'de');
    const at360 = await listClippedLabels(app);
    await app.selectSetting('Screen', '320 dp');
    const at320 = await listClippedLabels(app);

    expect({at360, at320}).toEqual({at360: [], at320: []});
  },
);
