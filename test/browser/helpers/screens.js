const {expectValue, waitUntil} = require('./wait');

const SLIDER_THUMB_SIZE = 20;

/** Expects the labels of the Manager's rows, from top to bottom. */
function expectManagerRows(app, expectedLabels) {
  const readLabels = () =>
    app.activity
      .getByRole('button')
      // Only a row shows an edit time.
      .filter({hasText: /\d\d:\d\d|Yesterday/})
      .evaluateAll(rows =>
        rows
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(row => row.ariaLabel),
      );
  return expectValue(readLabels, expectedLabels);
}

/** Drags the thumb of a slider to `fraction` (0 to 1) of its range. */
async function dragSlider(app, label, fraction) {
  const slider = app.phone.getByRole('slider', {name: label});
  await app.waitUntilStable();
  await slider.hover();
  const {width} = await app.getFrame(slider);
  await app.dragBy(slider, (fraction - 0.5) * (width - SLIDER_THUMB_SIZE), 0);
}

async function closeSheet(app) {
  const doneButton = app.getButton('Done');
  await doneButton.click();
  await doneButton.waitFor({state: 'hidden'});
}

/** Waits until a stored value contains `text`, so that a restart cannot overtake the write. */
function waitUntilStored(app, text) {
  return waitUntil(async () =>
    expect((await app.readStoredValues()).join('\n')).toContain(text),
  );
}

async function restartApp(app) {
  await app.pressControl('Force stop');
  await app.pressControl('Perch');
}

module.exports = {
  closeSheet,
  dragSlider,
  expectManagerRows,
  restartApp,
  waitUntilStored,
};
