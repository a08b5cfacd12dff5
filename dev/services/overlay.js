import {openApp} from '../device/actions';
import {selectDeviceState} from '../device/selectors';

export const OVERLAY_EVENTS = [
  'noteRequested',
  'showAll',
  'hideAll',
  'windowGestureEnded',
  'windowDismissRequested',
  'deviceStateChanged',
];

export function createOverlay(device, windowManager) {
  async function openSettings() {
    openApp(device, 'settings');
    return true;
  }

  async function setStateIfPermitted(changes) {
    const {canDrawOverlays} = device.getState();
    if (canDrawOverlays) {
      device.setState(changes);
    }
    return canDrawOverlays;
  }

  return {
    canDrawOverlays: async () => device.getState().canDrawOverlays,
    openOverlaySettings: openSettings,
    startService: () =>
      setStateIfPermitted({
        isServiceRunning: true,
        isPermissionNotificationPosted: false,
      }),
    stopService: async () => device.setState({isServiceRunning: false}),
    updateCounts: (open, minimized) =>
      setStateIfPermitted({counts: {open, minimized}}),
    async setWindows(descriptors) {
      // A native call runs after its caller returns, outside any React render.
      await Promise.resolve();
      const {canDrawOverlays} = device.getState();
      windowManager.setWindows(canDrawOverlays ? descriptors : []);
      return canDrawOverlays || descriptors.length === 0;
    },
    setPreferences: async preferences => device.setState({preferences}),
    getDeviceState: async () => selectDeviceState(device.getState()),
    async dequeueCommands() {
      const {commands} = device.getState();
      device.setState({commands: []});
      return structuredClone(commands);
    },
    // A browser never pauses rendering.
    requestRendering() {},
    openApp: async () => openApp(device, 'perch'),
    requestNotificationPermission: openSettings,
    openNotificationSettings: openSettings,
    openAppSettings: openSettings,
    addListener(eventName, listener) {
      if (!OVERLAY_EVENTS.includes(eventName)) {
        throw new Error(`Unknown overlay eventName: ${eventName}`);
      }
      // Native events are asynchronous. The clone is a plain object of the
      // iframe's realm; the original may belong to the page's.
      return device.addListener(eventName, payload =>
        queueMicrotask(() => listener(structuredClone(payload))),
      );
    },
  };
}
