export const OVERLAY_EVENTS = [
  'noteRequested',
  'showAll',
  'hideAll',
  'windowGestureEnded',
  'windowDismissRequested',
  'deviceStateChanged',
];

/** The overlay module of `phone`, with the rules that Android enforces. */
export function createFakeOverlay(phone) {
  function recordSystemScreen(name) {
    phone.openedSystemScreens.push(name);
    return true;
  }

  return {
    canDrawOverlays: async () => phone.deviceState.canDrawOverlays,
    openOverlaySettings: async () => recordSystemScreen('overlaySettings'),

    async startService() {
      const {canDrawOverlays} = phone.deviceState;
      if (canDrawOverlays) {
        phone.setDeviceState({isServiceRunning: true});
      }
      return canDrawOverlays;
    },

    async stopService() {
      phone.setDeviceState({isServiceRunning: false});
      return true;
    },

    async updateCounts(open, minimized) {
      if (phone.deviceState.canDrawOverlays) {
        phone.counts = {open, minimized};
      }
      return phone.deviceState.canDrawOverlays;
    },

    async setWindows(descriptors) {
      const focusable = descriptors.filter(({isFocusable}) => isFocusable);
      if (focusable.length > 1) {
        throw new Error(`${focusable.length} descriptors are focusable`);
      }
      if (descriptors.length > 0 && !phone.deviceState.canDrawOverlays) {
        return false;
      }
      // Like the native module, it applies the list after the call has returned.
      await Promise.resolve();
      phone.descriptors = descriptors;
      phone.setDeviceState({focusedWindowId: focusable[0]?.id ?? null});
      return true;
    },

    async setPreferences(preferences) {
      phone.preferences = preferences;
    },

    getDeviceState: async () => phone.deviceState,
    dequeueCommands: async () => phone.commandQueue.splice(0),

    requestRendering() {
      phone.renderingRequestCount += 1;
    },

    openApp: async () => phone.showActivity(),
    requestNotificationPermission: async () =>
      recordSystemScreen('notificationPrompt'),
    openNotificationSettings: async () =>
      recordSystemScreen('notificationSettings'),
    openAppSettings: async () => recordSystemScreen('appSettings'),

    addListener(eventName, listener) {
      if (!OVERLAY_EVENTS.includes(eventName)) {
        throw new Error(`eventName ${eventName} is not an overlay event`);
      }
      phone.events.on(eventName, listener);
      return {remove: () => phone.events.off(eventName, listener)};
    },
  };
}
