export const STATUS_BAR_HEIGHT = 32;
export const GESTURE_BAR_HEIGHT = 24;
export const ACTIVITY_SURFACE_ID = 'activity';

const MAX_KEYBOARD_HEIGHT = 248;
const PORTRAIT_SIZES = {
  small: {width: 320, height: 640},
  phone: {width: 360, height: 760},
  tablet: {width: 800, height: 1280},
};

export function selectScreenSize({screenName, isLandscape}) {
  const {width, height} = PORTRAIT_SIZES[screenName];
  return isLandscape ? {width: height, height: width} : {width, height};
}

export function selectKeyboardHeight(state) {
  return state.keyboardSurfaceId
    ? Math.min(MAX_KEYBOARD_HEIGHT, selectScreenSize(state).height / 2)
    : 0;
}

/** The surface that receives key input: a window's id, the Activity's, or null. */
export function selectInputSurfaceId(state) {
  if (state.isShadeOpen) {
    return null;
  }
  const hasActivityFocus = state.foregroundApp === 'perch' && !state.sheet;
  return (
    state.focusableWindowId ?? (hasActivityFocus ? ACTIVITY_SURFACE_ID : null)
  );
}

/** The value of overlay.getDeviceState(). See docs/services.md. */
export function selectDeviceState(state) {
  const screenSize = selectScreenSize(state);
  return {
    screenSize,
    bounds: {
      x: 0,
      y: STATUS_BAR_HEIGHT,
      width: screenSize.width,
      height: screenSize.height - STATUS_BAR_HEIGHT - GESTURE_BAR_HEIGHT,
    },
    keyboardHeight: selectKeyboardHeight(state),
    locale: state.locale,
    isSystemNightMode: state.isSystemNightMode,
    uses24HourClock: true,
    canDrawOverlays: state.canDrawOverlays,
    canPostNotifications: state.canPostNotifications,
    focusedWindowId:
      state.isShadeOpen || state.menu ? null : state.focusableWindowId,
    isActivityVisible: state.foregroundApp === 'perch',
    isProxyActivityOpen: state.sheet !== null,
    isScreenOn: true,
    isServiceRunning: state.isServiceRunning,
  };
}
