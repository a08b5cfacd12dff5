import {AppRegistry} from 'react-native';
import {createSurface} from './components/surface';
import {App} from './screens/App';
import {createStore} from './stores/Root';
import {connectDevice} from './stores/device_sync';
import {
  ACTIVITY_SURFACE_ID,
  DIALOG_WINDOW_ID,
  getBubbleWindowId,
  getNoteWindowId,
} from './utils/surface_ids';
import {BubbleWindow} from './windows/BubbleWindow';
import {DialogWindow} from './windows/DialogWindow';
import {NoteWindow} from './windows/NoteWindow';

/** Starts the app on `services` (docs/services.md) and returns its store. */
export function startApp(services) {
  const store = createStore(services);

  function registerSurface(name, Component, getSurfaceId) {
    const Surface = createSurface(store, Component, getSurfaceId);
    AppRegistry.registerComponent(name, () => Surface);
  }

  // Synchronously: native code starts a surface as soon as the bundle has run.
  registerSurface('Perch', App, () => ACTIVITY_SURFACE_ID);
  registerSurface('NoteWindow', NoteWindow, getNoteWindowId);
  registerSurface('BubbleWindow', BubbleWindow, getBubbleWindowId);
  registerSurface('DialogWindow', DialogWindow, () => DIALOG_WINDOW_ID);

  connectDevice(store);
  store.hydrate();
  return store;
}
