import {PROCESS_STATE} from './device';

const COMMAND_EVENTS = {
  newNote: 'noteRequested',
  showAll: 'showAll',
  hideAll: 'hideAll',
};
const CLOSED_SYSTEM_UI = {isShadeOpen: false, menu: null, sheet: null};

/** `appName` is `home`, `perch`, `recipes` or `settings`. */
export function openApp(device, appName) {
  device.setState({
    ...CLOSED_SYSTEM_UI,
    foregroundApp: appName,
    ...(appName === 'perch' && {
      isProcessRunning: true,
      isActivityCreated: true,
    }),
  });
}

function selectAppAfterActivity({foregroundApp}) {
  return foregroundApp === 'perch' ? 'home' : foregroundApp;
}

export function destroyActivity(device) {
  device.setState({
    isActivityCreated: false,
    foregroundApp: selectAppAfterActivity(device.getState()),
  });
}

/** A new `processId` makes the page replace the phone's iframe. */
export function forceStop(device) {
  const state = device.getState();
  device.setState({
    ...PROCESS_STATE,
    processId: state.processId + 1,
    foregroundApp: selectAppAfterActivity(state),
  });
}

export function reboot(device) {
  forceStop(device);
  openApp(device, 'home');
  const {preferences, canDrawOverlays} = device.getState();
  if (preferences?.startAtBoot) {
    device.setState(
      canDrawOverlays
        ? {isProcessRunning: true, isServiceRunning: true}
        : {isPermissionNotificationPosted: true},
    );
  }
}

/** Starts the process, without the Activity, if it is stopped. */
export function enqueueCommand(device, command) {
  const state = device.getState();
  device.setState({
    ...CLOSED_SYSTEM_UI,
    commands: [...state.commands, command],
    isProcessRunning: true,
    isServiceRunning: state.isServiceRunning || !state.isProcessRunning,
  });
  device.emit(COMMAND_EVENTS[command.type]);
}
