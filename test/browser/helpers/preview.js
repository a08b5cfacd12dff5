const {createAppDriver} = require('../../../dev/app_driver');
const {launchBrowser, openPreview} = require('../../../dev/driver');
const {startServer} = require('../../../dev/server');
const {createNote} = require('./notes');

// The smallest that shows the phone unscaled in both orientations.
const VIEWPORT = {width: 1280, height: 900};

/**
 * Opens one preview for the calling test file, and fails each test that causes
 * a console error or warning, an exception or a request to another origin.
 * Returns the functions that start the app, each time on a new device.
 */
function setUpPreview() {
  let server;
  let browser;
  let app;

  beforeAll(async () => {
    server = await startServer(0, {shouldRebuild: false});
    browser = await launchBrowser();
    app = createAppDriver(
      await openPreview(browser, server.url, {viewport: VIEWPORT}),
    );
  });

  afterEach(() => {
    expect(app.problems.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await server?.close();
  });

  /** Resolves the app driver. `setup` is `{notes, deviceState}`. */
  async function launchApp(setup) {
    await app.reset(setup);
    await app.activity.getByRole('heading').first().waitFor();
    await app.waitUntilStable();
    return app;
  }

  /** Starts with one note, titled "List". Resolves the app driver and the note's window. */
  async function launchWithNote(lines, fields) {
    await launchApp({notes: [createNote('List', lines, fields)]});
    return {app, note: app.getNote('List')};
  }

  return {launchApp, launchWithNote};
}

module.exports = {setUpPreview};
