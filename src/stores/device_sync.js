import {autorun, compareStructural, reaction, when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {AccessibilityInfo, AppState} from 'react-native';
import {ACTIVITY_SURFACE_ID, DIALOG_WINDOW_ID} from '../utils/surface_ids';

const COMMAND_EVENTS = ['noteRequested', 'showAll', 'hideAll'];
const ON_EACH_CHANGE = {fireImmediately: true, equals: compareStructural};

function listenToDevice(store) {
  const {autosave, overlay} = getEnv(store);
  const {commandQueue, device, dialogs, editor, frames} = store;

  overlay.addListener('deviceStateChanged', device.setState);
  overlay.addListener('windowGestureEnded', frames.endGesture);
  overlay.addListener('windowDismissRequested', ({id}) => {
    if (id === DIALOG_WINDOW_ID) {
      dialogs.dismissDialog();
    } else {
      editor.stopEditingIn(id);
    }
  });
  COMMAND_EVENTS.forEach(eventName =>
    overlay.addListener(eventName, () => commandQueue.runQueuedCommands()),
  );

  // Timers stop in the background, so the debounced save would not run.
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      autosave.flush();
    }
  });

  const setReduceMotion = isReduceMotionEnabled =>
    device.setState({isReduceMotionEnabled});
  AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
}

function canContinueEditing({device, editor, layout, notes}) {
  const {noteId, surfaceId} = editor.session;
  if (!device.isScreenOn || !notes.records.has(noteId)) {
    return false;
  }
  return (
    surfaceId === ACTIVITY_SURFACE_ID ||
    (layout.areNotesVisible && layout.openNotes.some(({id}) => id === noteId))
  );
}

/** Ends the edit mode or the dialog of a surface that is no longer on screen. */
function endOffScreenInteractions(store) {
  const {device, dialogs, editor} = store;
  autorun(() => {
    if (editor.session && !canContinueEditing(store)) {
      editor.stopEditing();
    }
    if (dialogs.surfaceId === DIALOG_WINDOW_ID && !device.canDrawOverlays) {
      dialogs.saveAndDismissDialog();
    }
  });
}

function syncPreferences(store) {
  const {localization, settings} = store;
  reaction(
    () => ({
      startAtBoot: settings.startAtBoot,
      showNotification: settings.showNotification,
      isNightMode: settings.isNightMode,
      notificationLabels: localization.translate('notification', {
        returnObjects: true,
      }),
    }),
    preferences => getEnv(store).overlay.setPreferences(preferences),
    ON_EACH_CHANGE,
  );
}

function syncWindows(store) {
  const {device, layout, windows} = store;
  reaction(
    () => layout.descriptors,
    () => windows.sendWindows(),
    ON_EACH_CHANGE,
  );
  reaction(
    // updateCounts does nothing without the permission, so a grant repeats it.
    () => [
      layout.openNotes.length,
      layout.minimizedNotes.length,
      device.canDrawOverlays,
    ],
    ([open, minimized]) => getEnv(store).overlay.updateCounts(open, minimized),
    ON_EACH_CHANGE,
  );
}

function syncService(store) {
  const {autosave, overlay} = getEnv(store);
  const {commandQueue, device, layout, notes, settings, windows} = store;

  // The service also keeps alive a process that holds the only copy of an edit.
  const isNeeded = () =>
    device.canDrawOverlays &&
    (settings.showNotification ||
      layout.descriptors.length > 0 ||
      notes.unsavedIds.size > 0);
  const isIdle = () => commandQueue.pendingRunCount === 0;
  const shouldStart = () => isIdle() && isNeeded() && !device.isServiceRunning;
  const shouldStop = () => isIdle() && !isNeeded() && device.isServiceRunning;

  async function updateService() {
    if (shouldStart()) {
      // A visible window permits a start from the background.
      await windows.sendWindows();
      if (shouldStart()) {
        await overlay.startService();
      }
    } else if (shouldStop()) {
      // Without the service, Android can end the process at any time.
      await autosave.flush();
      if (shouldStop()) {
        await overlay.stopService();
      }
    }
  }

  reaction(
    // Android can refuse a background start; a visible Activity allows a retry.
    () => [shouldStart(), shouldStop(), device.isActivityVisible],
    updateService,
    ON_EACH_CHANGE,
  );
}

/** Synchronizes the store and the device for the lifetime of the process. */
export function connectDevice(store) {
  listenToDevice(store);
  endOffScreenInteractions(store);
  autorun(() => getEnv(store).i18n.changeLanguage(store.localization.language));
  reaction(
    () => store.status,
    () => store.commandQueue.runQueuedCommands(),
  );
  when(
    () => store.isReady,
    () => {
      syncPreferences(store);
      syncWindows(store);
      syncService(store);
    },
  );
}
