const path = require('node:path');
const {createAppDriver} = require('../app_driver');
const {openPreview} = require('../driver');
const {runSteps} = require('./run_steps');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
// The time in the phone's status bar.
const SYSTEM_TIME = new Date('2026-05-14T09:41:00');

async function captureScene(app, variant, scene) {
  await app.page.clock.setSystemTime(SYSTEM_TIME);
  const deviceState = {...variant.deviceState, ...scene.deviceState};
  await app.reset({notes: scene.notes, deviceState});
  await runSteps(app, scene.steps, deviceState.locale);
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
