import {screen} from '@testing-library/react-native';
import {FakePhone} from '../fakes/phone';
import {installApp, launchApp, restartApp} from '../helpers/app';
import {getToast, pressButton} from '../helpers/controls';
import {getScreenTitle, listRowLabels, openSettings} from '../helpers/manager';
import {getLines} from '../helpers/note';
import {createPhone, launchWithMethods, launchWithNotes} from '../helpers/seed';
import {changeDeviceState, pressBack, sendCommand} from '../helpers/system';

const FIRST_RUN_TITLE = 'Notes that stay in sight';
const NO_PERMISSIONS = {canDrawOverlays: false, canPostNotifications: false};

async function launchFirstTime(deviceState) {
  const phone = new FakePhone(deviceState);
  await launchApp(phone);
  return phone;
}

async function openPermissions(deviceState) {
  const phone = await launchWithNotes([], {deviceState});
  await openSettings();
  await pressButton('Permissions');
  return phone;
}

describe('the first run', () => {
  test('is repeated until the user continues', async () => {
    const phone = await launchFirstTime();

    await restartApp(phone);

    expect(getScreenTitle()).toBe(FIRST_RUN_TITLE);
  });

  test('is not repeated afterwards', async () => {
    const phone = await installApp();

    await restartApp(phone);

    expect(getScreenTitle()).toBe('Notes');
  });

  test('is not reached with Back from the Manager', async () => {
    const phone = await installApp();

    await pressBack(phone);

    expect(getScreenTitle()).toBe('Notes');
  });

  test('can continue without permissions, to a Manager with the banner', async () => {
    await installApp(NO_PERMISSIONS);

    expect(screen.getByText(/can't float over other apps/)).toBeVisible();
  });

  test('offers help while the overlay permission is missing', async () => {
    await launchFirstTime(NO_PERMISSIONS);

    await pressButton("Notes don't float?");
    await pressButton('The switch is grayed out');

    expect(screen.getByText(/Allow restricted settings/)).toBeVisible();
  });

  test('is replaced by a note that another app shares', async () => {
    const phone = new FakePhone(NO_PERMISSIONS);

    await sendCommand(phone, {type: 'newNote', text: 'milk', title: null});
    expect(getLines()).toBe('milk');

    await pressButton('Back');
    expect(listRowLabels()).toEqual(['milk']);
  });
});

describe.each([
  ['the first-run screen', launchFirstTime],
  ['the Permissions screen', openPermissions],
])('%s', (_, openScreen) => {
  test.each([
    ['Display over other apps', 'overlaySettings'],
    ['Notifications', 'notificationPrompt'],
  ])('requests %s', async (name, systemScreen) => {
    const phone = await openScreen(NO_PERMISSIONS);

    await pressButton(`Allow: ${name}`);

    expect(phone.openedSystemScreens).toEqual([systemScreen]);
  });

  test('shows each grant as it happens', async () => {
    const phone = await openScreen(NO_PERMISSIONS);
    expect(screen.queryAllByText('Allowed')).toHaveLength(0);

    await changeDeviceState(phone, {canDrawOverlays: true});
    expect(screen.queryAllByText('Allowed')).toHaveLength(1);

    await changeDeviceState(phone, {canPostNotifications: true});
    expect(screen.queryAllByText('Allowed')).toHaveLength(2);
  });
});

test.each([
  ['Display over other apps', 'overlaySettings'],
  ['Notification settings', 'notificationSettings'],
  ['App info', 'appSettings'],
])('the Permissions screen links to %s', async (name, systemScreen) => {
  const phone = await openPermissions();

  await pressButton(name);

  expect(phone.openedSystemScreens).toEqual([systemScreen]);
});

test('Settings shows that a permission is missing', async () => {
  await launchWithNotes([], {deviceState: {canPostNotifications: false}});

  await openSettings();

  expect(screen.getByLabelText('Permissions, Missing')).toBeVisible();
});

test('a phone without the overlay setting says so', async () => {
  const phone = createPhone([], {deviceState: NO_PERMISSIONS});
  await launchWithMethods(phone, 'overlay', {
    openOverlaySettings: async () => false,
  });

  await pressButton('Allow');

  expect(getToast()).toBe("This phone doesn't have that setting");
});
