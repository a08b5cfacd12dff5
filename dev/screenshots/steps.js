// Each function returns a step: a function of the app driver and i18next's `t`.
// A `key` is a key in src/i18n/*.json; a `label` is one of page/controls.js.

const pressControl = label => app => app.pressControl(label);

const selectSetting = (label, optionLabel) => app =>
  app.selectSetting(label, optionLabel);

const shareText = text => app => app.shareText(text);

const copyText = text => app => app.copyText(text);

const pressKey = keyName => app => app.page.keyboard.press(keyName);

const tapButton = (key, values) => (app, t) => app.tapButton(t(key, values));

const tapNotificationAction = key => (app, t) =>
  app.tapNotificationAction(t(key));

const fillField = (key, text) => (app, t) =>
  app.phone
    .locator('input, textarea')
    .and(app.phone.getByLabel(t(key)))
    .fill(text);

/** Opens the menu of the shopping list, or of the full-screen editor. */
const openMenu = () => (app, t) =>
  app.tapButton(
    t('note.menu'),
    app.getNote('shopping').or(app.activity).filter({visible: true}),
  );

const selectMenuItem =
  (...keys) =>
  async (app, t) => {
    await openMenu()(app, t);
    await app.selectMenuItem(...keys.map(key => t(key)));
  };

/** Taps the text of the shopping list's first line. */
const editFirstLine = () => async app => {
  await app.phone.getByRole('checkbox', {name: 'Ricotta'}).click();
  await app.phone.locator('.keyboard').waitFor();
};

/** Long-presses the shopping list's row in the Manager. */
const openRowActions = () => (app, t) =>
  app.longPress(
    app.activity.getByRole('button').filter({hasText: 'Ricotta'}),
    app.getButton(t('manager.duplicate')),
  );

/** Answers the file picker that `step` opens. */
const chooseFile = (step, file) => (app, t) =>
  app.chooseFile(() => step(app, t), [file]);

const waitForText = (key, values) => (app, t) =>
  app.getText(t(key, values)).first().waitFor();

const waitForRole = role => app => app.phone.getByRole(role).first().waitFor();

const scrollToText = key => (app, t) =>
  app.getText(t(key)).evaluate(element => element.scrollIntoView());

module.exports = {
  chooseFile,
  copyText,
  editFirstLine,
  fillField,
  openMenu,
  openRowActions,
  pressControl,
  pressKey,
  scrollToText,
  selectMenuItem,
  selectSetting,
  shareText,
  tapButton,
  tapNotificationAction,
  waitForRole,
  waitForText,
};
