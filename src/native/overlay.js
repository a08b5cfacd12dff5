import {DeviceEventEmitter, NativeModules} from 'react-native';

const {PerchOverlay} = NativeModules;

/** Windows, the foreground service and device state. See docs/services.md. */
export const overlay = {
  canDrawOverlays: () => PerchOverlay.canDrawOverlays(),
  openOverlaySettings: () => PerchOverlay.openOverlaySettings(),
  startService: () => PerchOverlay.startService(),
  stopService: () => PerchOverlay.stopService(),
  updateCounts: (open, minimized) => PerchOverlay.updateCounts(open, minimized),
  setWindows: descriptors => PerchOverlay.setWindows(descriptors),
  setPreferences: preferences => PerchOverlay.setPreferences(preferences),
  getDeviceState: () => PerchOverlay.getDeviceState(),
  dequeueCommands: () => PerchOverlay.dequeueCommands(),
  requestRendering: () => PerchOverlay.requestRendering(),
  openApp: () => PerchOverlay.openApp(),
  requestNotificationPermission: () =>
    PerchOverlay.requestNotificationPermission(),
  openNotificationSettings: () => PerchOverlay.openNotificationSettings(),
  openAppSettings: () => PerchOverlay.openAppSettings(),
  addListener: (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener),
};
