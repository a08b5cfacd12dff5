const {SAMPLE_NOTES} = require('../../dev/samples/sample_notes');
const {runSteps} = require('../../dev/screenshots/run_steps');
const {SCENES} = require('../../dev/screenshots/scenes');
const {listClippedTexts} = require('./helpers/clipped_text');
const {createNote} = require('./helpers/notes');
const {setUpPreview} = require('./helpers/preview');

const SCENE_NAMES = [
  'first_run',
  'manager',
  'manager_empty_no_permission',
  'manager_row_actions',
  'custom_color',
  'title_dialog',
  'delete_dialog',
  'editor',
  'settings',
  'fonts',
  'permissions',
];
// The user's own text may be ellipsized.
const NOTE_TEXTS = SAMPLE_NOTES.flatMap(note => note.de);
// A screen title has a maxFontSizeMultiplier, which the preview cannot apply.
const CAPPED_LABELS = ['Berechtigungen'];

const {launchApp} = setUpPreview();

async function showScene(sceneName) {
  const scene = SCENES.find(({name}) => name === sceneName);
  const app = await launchApp({
    notes: scene.notes,
    deviceState: {...scene.deviceState, locale: 'de-DE'},
  });
  await runSteps(app, scene.steps, 'de');
  return app;
}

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

test.each(SCENE_NAMES)(
  'no German label is cut off at 360 or 320 dp in the scene %s',
  async sceneName => {
    const app = await showScene(sceneName);
    const at360 = await listClippedLabels(app);
    await app.selectSetting('Screen', '320 dp');
    const at320 = await listClippedLabels(app);

    expect({at360, at320}).toEqual({at360: [], at320: []});
  },
);

test.each(SCENE_NAMES)(
  'no German label is cut off at 200 % font scale in the scene %s',
  async sceneName => {
    const app = await showScene(sceneName);

    await app.selectSetting('Font scale', '200 %');

    const labels = await listClippedLabels(app);
    expect(labels.filter(label => !CAPPED_LABELS.includes(label))).toEqual([]);
  },
);
