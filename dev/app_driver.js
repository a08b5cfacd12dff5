const escapeRegExp = require('lodash/escapeRegExp');

/** Adds Perch's own controls to `preview`, the result of the driver's openPreview. */
function createAppDriver(preview) {
  const {page, phone} = preview;

  /** Also matches a row whose name continues with its value: "Permissions, Allowed". */
  function getButton(label, container = phone) {
    const name = new RegExp(`^${escapeRegExp(label)}(, |$)`);
    return container.getByRole('button', {name});
  }

  function getText(text, container = phone) {
    return container.getByText(text, {exact: true}).filter({visible: true});
  }

  /** Holds the pointer on `locator` until `resultLocator` is visible. */
  async function longPress(locator, resultLocator) {
    await locator.hover();
    await page.mouse.down();
    await resultLocator.waitFor();
    await page.mouse.up();
  }

  /** Taps through the open menu: one label for each level. */
  async function selectMenuItem(...labels) {
    for (const name of labels) {
      await phone.getByRole('menuitem', {name, exact: true}).click();
    }
  }

  const notification = phone.getByRole('region', {name: 'Perch notification'});

  async function tapNotificationAction(label) {
    await preview.pressControl('Notifications');
    await getButton(label, notification).click();
  }

  return {
    ...preview,
    notification,
    getNote: noteId => phone.locator(`[data-window-id="note:${noteId}"]`),
    getBubble: noteId => phone.locator(`[data-window-id="bubble:${noteId}"]`),
    getButton,
    getText,
    tapButton: (label, container) => getButton(label, container).click(),
    longPress,
    selectMenuItem,
    tapNotificationAction,
  };
}

module.exports = {createAppDriver};
