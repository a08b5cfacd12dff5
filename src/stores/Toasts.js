import {getEnv, getRoot, types} from 'mobx-state-tree';

// Shorter than the native rendering timeout, after which timers stop firing.
const TOAST_DURATION_MS = 3000;

/** The app draws its own toasts: Android drops background ones without notifications. */
export const Toasts = types
  .model('Toasts')
  .volatile(() => ({current: null}))
  .actions(self => {
    let timeoutId = null;

    return {
      showToast(key, values, surfaceId = getRoot(self).layout.activeSurfaceId) {
        self.current = {key, values, surfaceId};
        getEnv(self).overlay.requestRendering();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(self.hideToast, TOAST_DURATION_MS);
      },

      hideToast() {
        self.current = null;
      },
    };
  });
