import {compareStructural} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {getStartOfDay} from '../utils/dates';
import {ACTIVITY_SURFACE_ID} from '../utils/surface_ids';

/** Mirrors the device state of docs/services.md, one observable per value. */
export const Device = types
  .model('Device')
  .volatile(() => ({
    screenSize: {width: 0, height: 0},
    bounds: {x: 0, y: 0, width: 0, height: 0},
    keyboardHeight: 0,
    locale: 'en',
    isSystemNightMode: false,
    uses24HourClock: true,
    canDrawOverlays: false,
    canPostNotifications: false,
    focusedWindowId: null,
    isActivityVisible: false,
    isProxyActivityOpen: false,
    isScreenOn: true,
    isServiceRunning: false,
    today: getStartOfDay(Date.now()),
    isReduceMotionEnabled: false,
  }))
  .actions(self => {
    const {overlay} = getEnv(self);

    async function reportFailureToOpen(isOpened) {
      if (!(await isOpened)) {
        const {toasts} = getRoot(self);
        toasts.showToast('toast.noSystemScreen', {}, ACTIVITY_SURFACE_ID);
      }
    }

    return {
      setState(state) {
        for (const [name, value] of Object.entries(state)) {
          if (!compareStructural(self[name], value)) {
            self[name] = value;
          }
        }
        // No timer waits for midnight: the state changes whenever the app appears.
        self.today = getStartOfDay(Date.now());
      },

      recheckOverlayPermission: flow(function* () {
        self.canDrawOverlays = yield overlay.canDrawOverlays();
      }),

      requestNotificationPermission: () =>
        overlay.requestNotificationPermission(),
      openOverlaySettings: () =>
        reportFailureToOpen(overlay.openOverlaySettings()),
      openNotificationSettings: () =>
        reportFailureToOpen(overlay.openNotificationSettings()),
      openAppSettings: () => reportFailureToOpen(overlay.openAppSettings()),
    };
  });
