const {createInstance} = require('i18next');
const de = require('../../src/i18n/de.json');
const en = require('../../src/i18n/en.json');

/** Runs a scene's `steps` on the app, whose labels are in the language of `locale`. */
async function runSteps(app, steps, locale = 'en') {
  const t = await createInstance().init({
    resources: {en: {translation: en}, de: {translation: de}},
    lng: locale,
    interpolation: {escapeValue: false},
  });
  for (const runStep of steps) {
    await runStep(app, t);
  }
}

module.exports = {runSteps};
