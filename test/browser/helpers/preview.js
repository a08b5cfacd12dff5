const {createAppDriver} = require('../../../dev/app_driver');
const {launchBrowser, openPreview} = require('../../../dev/driver');
const {startServer} = require('../../../dev/server');

// The smallest that shows the phone unscaled in both orientations.
const VIEWPORT = {width: 1280, height: 900};

/**
 * Opens one preview for the calling test file, and fails each test that causes
 * a console error or warning, an exception or a request to another origin.
 * Returns `launchApp({notes, deviceState})`, which starts the app on a new
 * device and resolves the app driver.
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

  return async function launchApp(setup) {
    await app.reset(setup);
    await app.activity.getByRole('heading').first().waitFor();
    await app.waitUntilStable();
    return app;
  };
}

module.exports = {setUpPreview};
