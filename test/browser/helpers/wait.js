const {setTimeout: sleep} = require('node:timers/promises');

const TIMEOUT_MS = 10000;
const POLL_INTERVAL_MS = 25;

/** Repeats `runAssertion` until it passes. After the timeout, throws its last error. */
async function waitUntil(runAssertion) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await runAssertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Expects `getValue()` to equal `expected` within the timeout. */
function expectValue(getValue, expected) {
  return waitUntil(async () => expect(await getValue()).toEqual(expected));
}

function expectVisible(locator) {
  return locator.waitFor({state: 'visible'});
}

function expectHidden(locator) {
  return locator.waitFor({state: 'hidden'});
}

module.exports = {expectHidden, expectValue, expectVisible, waitUntil};
