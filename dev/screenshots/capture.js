const path = require('node:path');
const {createInstance} = require('i18next');
const de = require('../../src/i18n/de.json');
const en = require('../../src/i18n/en.json');
const {createAppDriver} = require('../app_driver');
const {openPreview} = require('../driver');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
// The time in the phone's status bar.
const SYSTEM_TIME = new Date('2026-05-14T09:41:00');

function createTranslator(locale = 'en') {
  return createInstance().init({
    resources: {en: {translation: en}, de: {translation: de}},
    lng: locale,
    interpolation: {escapeValue: false},
  });
}

async function captureScene(app, variant, scene) {
  const t = await createTranslator(variant.deviceState.locale);
  await app.page.clock.setSystemTime(SYSTEM_TIME);
  await app.reset({
    notes: scene.notes,
    deviceState: {...variant.deviceState, ...scene.deviceState},
  });
  for (const runStep of scene.steps) {
    await runStep(app, t);
  }
  await app.waitUntilStable();
  await app.takeScreenshot(
    path.join(OUTPUT_DIRECTORY, variant.name, `${scene.name}.png`),
  );
}

/** Captures `scenes` in `variant`. Resolves a message for each scene that failed. */
async function captureVariant(browser, url, variant, scenes) {
  const {viewport, deviceScaleFactor} = variant;
  const app = createAppDriver(
    await openPreview(browser, url, {viewport, deviceScaleFactor}),
  );
  const failures = [];
  for (const scene of scenes) {
    const errorMessages = await captureScene(app, variant, scene).then(
      () => [],
      error => [error.message],
    );
    const problems = app.problems
      .splice(0)
      .filter(problem => !problem.includes('Simulated failure'));
    for (const message of [...errorMessages, ...problems]) {
      failures.push(`${variant.name}/${scene.name}: ${message}`);
    }
  }
  await app.close();
  return failures;
}

module.exports = {OUTPUT_DIRECTORY, captureVariant};
