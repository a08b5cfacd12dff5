import {AppState, PixelRatio} from 'react-native';

const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Connects react-native-web's APIs to the device in place of the browser tab. */
export function installPlatformApis(device) {
  PixelRatio.getFontScale = () => device.getState().fontScale;

  // react-native-web's TextInput ref is the element, which lacks this method.
  HTMLTextAreaElement.prototype.setSelection =
    HTMLTextAreaElement.prototype.setSelectionRange;

  // On Android, a change event also carries the selection.
  const addSelection = event => {
    const {selectionStart: start, selectionEnd: end} = event.target;
    event.selection = {start, end};
  };
  window.addEventListener('input', addSelection, {capture: true});
  window.addEventListener('change', addSelection, {capture: true});

  // The tab's own state would report `background` while the iframe unloads,
  // and let the app flush during a force stop.
  const getAppState = () =>
    device.getState().foregroundApp === 'perch' ? 'active' : 'background';
  AppState.addEventListener = (eventName, listener) => {
    let appState = getAppState();
    return device.addListener('change', () => {
      if (eventName === 'change' && appState !== getAppState()) {
        appState = getAppState();
        listener(appState);
      }
    });
  };

  // The app is right to request the native driver; a browser has none.
  const {warn} = console;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith(NATIVE_DRIVER_WARNING)) {
      warn(message, ...details);
    }
  };
}
