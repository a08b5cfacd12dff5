import {BackHandler} from 'react-native';
import {openApp} from '../device/actions';

/** Routes the device's `back` event and the Escape key as Android routes Back. */
export function installBackHandling(device) {
  const listeners = new Set();
  // react-native-web's BackHandler only logs an error.
  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };

  // React Navigation ignores BackHandler on the web. It registers each
  // container in this global for developer tools; a Map can be enumerated.
  const navigationContainers = new Map();
  window.REACT_NAVIGATION_DEVTOOLS = navigationContainers;

  function sendBackToActivity() {
    if ([...listeners].reverse().some(listener => listener())) {
      return;
    }
    const navigation = [...navigationContainers.keys()].at(-1);
    if (navigation?.canGoBack()) {
      navigation.goBack();
    } else {
      openApp(device, 'home');
    }
  }

  function handleBack() {
    const state = device.getState();
    if (state.isShadeOpen) {
      device.setState({isShadeOpen: false});
    } else if (state.menu) {
      device.setState({menu: null});
    } else if (state.focusableWindowId) {
      device.emit('windowDismissRequested', {id: state.focusableWindowId});
    } else if (state.sheet) {
      device.setState({sheet: null});
    } else if (state.keyboardSurfaceId) {
      document.activeElement.blur();
    } else if (state.foregroundApp === 'perch') {
      sendBackToActivity();
    } else {
      const isOverActivity =
        state.foregroundApp === 'settings' && state.isActivityCreated;
      openApp(device, isOverActivity ? 'perch' : 'home');
    }
  }

  device.addListener('back', handleBack);
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        event.stopPropagation();
        handleBack();
      }
    },
    {capture: true},
  );
}
