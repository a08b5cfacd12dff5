import {installApp, performAction, startProcess} from '../helpers/app';
import {pressButton, toggleSwitch} from '../helpers/controls';
import {typeText} from '../helpers/keyboard';
import {chooseRowAction, openSettings} from '../helpers/manager';
import {chooseMenuItem, tapCheckbox, tapLine} from '../helpers/note';
import {
  createPhone,
  floatNotes,
  launchWithMethods,
  launchWithNotes,
} from '../helpers/seed';
import {blockStorage, failStorage} from '../helpers/stored_data';
import {
  getNotification,
  rebootPhone,
  sendCommand,
  setOverlayPermission,
  switchToApp,
} from '../helpers/system';
import {
  dragWindow,
  getWindow,
  hasFocusableWindow,
  listBubbleLabels,
  listNoteLabels,
} from '../helpers/windows';

const NOTIFICATION_OFF = {settings: {showNotification: false}};

describe('the notification', () => {
  test('counts open and minimized notes as they change', async () => {
    const phone = await floatNotes(['milk', 'tea', {state: 'closed'}]);
    expect(getNotification(phone)).toEqual({
      text: '2 open · 0 minimized',
      actions: ['New note', 'Show all', 'Hide all'],
    });

    await pressButton('Minimize', getWindow('milk'));
    expect(getNotification(phone).text).toBe('1 open · 1 minimized');

    await pressButton('Close', getWindow('tea'));
    expect(getNotification(phone).text).toBe('0 open · 1 minimized');
  });

  test('is not updated by typing or moving', async () => {
    const phone = await floatNotes(['milk']);
    const {counts, preferences} = phone;

    await tapLine('milk');
    await typeText('!');
    await dragWindow(phone, 'milk!', {dx: 10});

    expect(phone.counts).toBe(counts);
    expect(phone.preferences).toBe(preferences);
  });

  test('stays without notes while "Show notification" is on', async () => {
    const phone = await launchWithNotes();

    expect(getNotification(phone).text).toBe('No notes on screen');
  });

  test('goes without notes when "Show notification" is switched off', async () => {
    const phone = await launchWithNotes();
    await openSettings();

    await toggleSwitch('Show notification');

    expect(getNotification(phone)).toBeNull();
  });

  test('goes with the overlay permission and returns with it', async () => {
    const phone = await launchWithNotes(['milk']);

    await setOverlayPermission(phone, false);
    expect(getNotification(phone)).toBeNull();

    await setOverlayPermission(phone, true);
    expect(getNotification(phone).text).toBe('1 open · 0 minimized');
  });
});

describe('with "Show notification" off, the service', () => {
  test('runs only while a note is open or minimized', async () => {
    const phone = await launchWithNotes([], NOTIFICATION_OFF);
    expect(phone.deviceState.isServiceRunning).toBe(false);

    await pressButton('New Note');
    await chooseMenuItem('Minimize');
    expect(phone.deviceState.isServiceRunning).toBe(true);

    await chooseRowAction('Note, Jan 10', 'Close note');
    expect(phone.deviceState.isServiceRunning).toBe(false);
  });

  test('keeps running while the notes are hidden', async () => {
    const phone = await floatNotes(['milk'], NOTIFICATION_OFF);

    await sendCommand(phone, {type: 'hideAll'});

    expect(phone.deviceState.isServiceRunning).toBe(true);
  });

  test('stops only after the last change is written', async () => {
    const phone = await floatNotes(['milk'], NOTIFICATION_OFF);
    const unblockStorage = blockStorage(phone);

    await pressButton('Close');
    expect(phone.deviceState.isServiceRunning).toBe(true);

    await performAction(unblockStorage);
    expect(phone.deviceState.isServiceRunning).toBe(false);
  });

  test('keeps the process alive while a note is not saved', async () => {
    const phone = await launchWithNotes(['milk'], NOTIFICATION_OFF);
    failStorage(phone, 'multiSet');
    await tapCheckbox('milk');

    await pressButton('Close');

    expect(phone.deviceState.isServiceRunning).toBe(true);
  });

  test('stops after a command that leaves nothing on screen', async () => {
    const phone = createPhone([], NOTIFICATION_OFF);

    await sendCommand(phone, {type: 'showAll'});

    expect(phone.deviceState.isServiceRunning).toBe(false);
  });

  test('is not stopped before a queued command has run', async () => {
    const phone = createPhone([], NOTIFICATION_OFF);
    const stopService = jest.fn();
    phone.queueCommand({type: 'newNote'});
    phone.setDeviceState({isServiceRunning: true});

    await launchWithMethods(phone, 'overlay', {stopService});

    expect(listNoteLabels()).toHaveLength(1);
    expect(stopService).not.toHaveBeenCalled();
  });
});

describe('starting the service', () => {
  test('follows the windows, which permit a background start', async () => {
    const phone = createPhone(['milk']);
    const windowCounts = [];

    await launchWithMethods(phone, 'overlay', {
      startService: async () => windowCounts.push(phone.descriptors.length),
    });

    expect(windowCounts).toEqual([1]);
  });

  test('is retried after a refusal when the Activity appears', async () => {
    const phone = createPhone(['milk']);
    const {overlay} = phone.createServices();
    const startService = async () =>
      phone.deviceState.isActivityVisible && overlay.startService();
    await startProcess(phone, {overlay: {...overlay, startService}});
    expect(getNotification(phone)).toBeNull();

    await switchToApp(phone);

    expect(getNotification(phone).text).toBe('1 open · 0 minimized');
  });
});

describe('start at boot', () => {
  const START_AT_BOOT = {settings: {startAtBoot: true}};

  test('is off until the user enables it', async () => {
    const phone = await installApp();

    expect(phone.preferences.startAtBoot).toBe(false);
  });

  test('restores open and minimized notes without taking the keyboard', async () => {
    const phone = await launchWithNotes(
      ['milk', {lines: 'tea', state: 'minimized'}, {state: 'closed'}],
      START_AT_BOOT,
    );

    await rebootPhone(phone);

    expect(listNoteLabels()).toEqual(['milk']);
    expect(listBubbleLabels()).toEqual(['tea']);
    expect(hasFocusableWindow(phone)).toBe(false);
  });

  test('has "Grant permission" ready in the language of the app', async () => {
    const phone = await launchWithNotes([], {
      settings: {startAtBoot: true, language: 'de'},
    });

    expect(phone.preferences.notificationLabels.grantPermission).toBe(
      'Berechtigung erteilen',
    );
  });

  test('is not switched off by a start that cannot read the settings', async () => {
    const phone = await launchWithNotes(['milk'], START_AT_BOOT);
    failStorage(phone, 'multiGet');

    await rebootPhone(phone);

    expect(phone.preferences.startAtBoot).toBe(true);
  });
});
