import {observeState} from '../device/device';
import {ACTIVITY_SURFACE_ID} from '../device/selectors';
import {setSurfaceVisible, startSurface} from './surface';

/** Starts, shows, hides and destroys the Activity's surface. */
export function hostActivity(device) {
  const element = document.getElementById('activity');
  element.dataset.surfaceId = ACTIVITY_SURFACE_ID;
  let root = null;

  observeState(device, state => {
    if (state.isActivityCreated) {
      root ??= startSurface(element, 'Perch', {});
    } else {
      root?.unmount();
      root = null;
    }
    setSurfaceVisible(element, state.foregroundApp === 'perch');
    element.classList.toggle(
      'above-keyboard',
      state.keyboardSurfaceId === ACTIVITY_SURFACE_ID,
    );
  });
}
