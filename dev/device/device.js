import {selectDeviceState} from './selectors';

const STORAGE_KEY = 'perchPreviewDevice';

/** Survives a reload of the page. */
const PERSISTENT_STATE = {
  screenName: 'phone',
  isLandscape: false,
  fontScale: 1,
  isSystemNightMode: false,
  locale: 'en-US',
  canDrawOverlays: true,
  canPostNotifications: true,
  preferences: null,
};

/** Lost when the app's process ends. */
export const PROCESS_STATE = {
  isProcessRunning: false,
  isActivityCreated: false,
  isServiceRunning: false,
  isPermissionNotificationPosted: false,
  isPhoneLoaded: false,
  counts: {open: 0, minimized: 0},
  commands: [],
  focusableWindowId: null,
  keyboardSurfaceId: null,
  menu: null,
  sheet: null,
};

const SYSTEM_STATE = {
  foregroundApp: 'home',
  isShadeOpen: false,
  clipboardText: '',
  storageMode: 'working',
  isNoteRenderFailing: false,
  isPickedFileUnreadable: false,
};

export const INITIAL_STATE = {
  ...PERSISTENT_STATE,
  ...PROCESS_STATE,
  ...SYSTEM_STATE,
};

/**
 * The state and events of the simulated Android system. It lives in the page,
 * so it outlasts the phone's iframe, which stands for the app's process.
 */
export function createDevice() {
  const listeners = new Set();
  let state = {
    ...INITIAL_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
    processId: 0,
  };

  function emit(eventName, payload) {
    [...listeners]
      .filter(entry => entry.eventName === eventName)
      .forEach(entry => entry.listener(payload));
  }

  function addListener(eventName, listener) {
    const entry = {eventName, listener};
    listeners.add(entry);
    return {remove: () => listeners.delete(entry)};
  }

  function setState(changes) {
    const previousDeviceState = JSON.stringify(selectDeviceState(state));
    state = {...state, ...changes};
    const entries = Object.keys(PERSISTENT_STATE).map(key => [key, state[key]]);
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(Object.fromEntries(entries)),
    );
    const deviceState = selectDeviceState(state);
    if (JSON.stringify(deviceState) !== previousDeviceState) {
      emit('deviceStateChanged', deviceState);
    }
    emit('change');
  }

  return {getState: () => state, setState, emit, addListener};
}

/** Calls `listener` with the state now and after every change. */
export function observeState(device, listener) {
  listener(device.getState());
  return device.addListener('change', () => listener(device.getState()));
}

export function waitUntil(device, predicate) {
  return new Promise(resolve => {
    const subscription = device.addListener('change', checkState);
    function checkState() {
      if (predicate(device.getState())) {
        subscription.remove();
        resolve();
      }
    }
    checkState();
  });
}
