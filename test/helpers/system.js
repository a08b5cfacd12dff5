import {AppState, DeviceEventEmitter} from 'react-native';
import {forceStop, performAction, startProcess} from './app';

// What the user does outside the app, and what native code does in response.

beforeEach(() => AppState.addEventListener.mockClear());

export function changeDeviceState(phone, changes) {
  return performAction(() => phone.setDeviceState(changes));
}

export function setOverlayPermission(phone, canDrawOverlays) {
  return changeDeviceState(phone, {canDrawOverlays});
}

/** React Native reports each pause of its context as the state `background`. */
export function pauseApp() {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  return performAction(() =>
    listeners.forEach(listener => listener('background')),
  );
}

export async function switchToOtherApp(phone) {
  await changeDeviceState(phone, {isActivityVisible: false});
  await pauseApp();
}

export function switchToApp(phone) {
  return performAction(() => phone.showActivity());
}

/** Removes the Activity from the recent apps. The process keeps running. */
export function destroyActivity(phone) {
  phone.hasActivity = false;
  return switchToOtherApp(phone);
}

/** Only a focusable window learns of a touch outside it. */
export function touchOutside(phone) {
  const id = phone.deviceState.focusedWindowId;
  return performAction(
    () => id && phone.events.emit('windowDismissRequested', {id}),
  );
}

/** Back goes to the focused window, and otherwise to the Activity. */
export function pressBack(phone) {
  return phone.deviceState.focusedWindowId
    ? touchOutside(phone)
    : performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Like native code, it starts the service and a missing process, or else the Activity. */
export async function sendCommand(phone, command) {
  const isProcessRunning = phone.events.listenerCount('noteRequested') > 0;
  await performAction(() => {
    phone.queueCommand(command);
    if (phone.deviceState.canDrawOverlays) {
      phone.setDeviceState({isServiceRunning: true});
    } else {
      phone.showActivity();
    }
  });
  if (!isProcessRunning) {
    await startProcess(phone);
  }
}

/** The boot receiver decides by the preferences that the app last sent. */
export async function rebootPhone(phone) {
  forceStop(phone);
  if (phone.preferences.startAtBoot && phone.deviceState.canDrawOverlays) {
    phone.setDeviceState({isServiceRunning: true});
    await startProcess(phone);
  }
}

/** Returns the texts of the service's notification, or null if there is none. */
export function getNotification({counts, deviceState, preferences}) {
  if (!deviceState.isServiceRunning) {
    return null;
  }
  const labels = preferences.notificationLabels;
  const text =
    counts.open + counts.minimized === 0
      ? labels.noNotes
      : labels.counts
          .replace('{open}', counts.open)
          .replace('{minimized}', counts.minimized);
  return {text, actions: [labels.newNote, labels.showAll, labels.hideAll]};
}
