const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Large enough to show the tablet unscaled in both orientations.
const VIEWPORT = {width: 1800, height: 1360};
const DEFAULT_TIMEOUT_MS = 10000;
// The first request for the page waits for the bundler.
const NAVIGATION_TIMEOUT_MS = 50000;
const DRAG_STEP_COUNT = 8;
const STABLE_FRAME_COUNT = 6;
const TRANSPARENT_PAGE_STYLE =
  'body:has(.phone) {background: none} .phone {box-shadow: none !important}';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      // Unhinted glyph widths are the same on every machine, and as on Android.
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Collects console errors and warnings, exceptions, and requests that leave `url`'s origin. */
function collectProblems(page, url) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  page.on('request', request => {
    if (new URL(request.url()).origin !== new URL(url).origin) {
      problems.push(`Request to another origin: ${request.url()}`);
    }
  });
  return problems;
}

/** Runs in the phone. Resolves after `frameCount` frames without a DOM change. */
function waitForStableFrames(body, frameCount) {
  return new Promise(resolve => {
    let remainingCount = frameCount;
    const observer = new MutationObserver(() => {
      remainingCount = frameCount;
    });
    observer.observe(body, {attributes: true, childList: true, subtree: true});
    requestAnimationFrame(function countFrame() {
      remainingCount -= 1;
      if (remainingCount > 0) {
        requestAnimationFrame(countFrame);
      } else {
        observer.disconnect();
        resolve(document.fonts.ready.then(() => {}));
      }
    });
  });
}

/**
 * Opens the preview at `url` with empty storage. `contextOptions` go to
 * Playwright's newContext, for example `{deviceScaleFactor: 2}`.
 */
async function openPreview(browser, url, contextOptions = {}) {
  const context = await browser.newContext({
    viewport: VIEWPORT,
    ...contextOptions,
  });
  context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const problems = collectProblems(page, url);
  const phoneElement = page.getByTitle('Phone', {exact: true});
  const phone = phoneElement.contentFrame();
  const panel = page.getByRole('complementary');

  async function loadPage() {
    const response = await page.goto(url);
    if (!response.ok()) {
      throw new Error(await response.text());
    }
    await waitUntilIdle();
  }

  function waitUntilIdle() {
    return page.waitForFunction(() =>
      document.querySelector('main[aria-busy=false]'),
    );
  }

  /**
   * Launches the app on a new device, faster than a new preview would. `notes`
   * is as in samples/sample_notes.js, or null for a fresh install.
   * `deviceState` overrides INITIAL_STATE in device/device.js.
   */
  function reset({notes = null, deviceState = {}} = {}) {
    return page.evaluate(setup => window.automation.resetDevice(setup), {
      notes,
      deviceState,
    });
  }

  async function clickButton(container, name) {
    await container.getByRole('button', {name, exact: true}).click();
    await waitUntilIdle();
  }

  async function submitText(buttonName, text) {
    await panel.getByRole('textbox').fill(text);
    await clickButton(panel, buttonName);
  }

  /** Drags with the mouse from the center of `locator`. */
  async function dragBy(locator, deltaX, deltaY) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
      steps: DRAG_STEP_COUNT,
    });
    await page.mouse.up();
  }

  /** The frame of `locator` in dp, from the top-left corner of the phone's screen. */
  function getFrame(locator) {
    return locator.evaluate(element => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return {x, y, width, height};
    });
  }

  /** Answers the picker that `openPicker` opens. An empty `files` cancels it. */
  async function chooseFile(openPicker, files) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(files);
  }

  await loadPage();

  // The labels of controls and settings are those of page/controls.js.
  return {
    page,
    phone,
    problems,
    activity: phone.locator('#activity'),
    getWindows: idPrefix => phone.locator(`[data-window-id^="${idPrefix}"]`),
    pressControl: label => clickButton(panel, label),
    selectSetting: (label, optionLabel) =>
      clickButton(
        panel.getByRole('group', {name: label, exact: true}),
        optionLabel,
      ),
    shareText: text => submitText('Share to Perch', text),
    copyText: text => submitText('Copy to phone clipboard', text),
    dragBy,
    getFrame,
    chooseFile,
    waitUntilStable: () =>
      phone.locator('body').evaluate(waitForStableFrames, STABLE_FRAME_COUNT),
    takeScreenshot: filePath =>
      page.locator('.phone').screenshot({
        path: filePath,
        omitBackground: true,
        style: TRANSPARENT_PAGE_STYLE,
      }),
    readStoredValues: () =>
      page.evaluate(() => window.automation.readStoredValues()),
    reset,
    reload: loadPage,
    close: () => context.close(),
  };
}

module.exports = {launchBrowser, openPreview};
