import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';

/** Renders a registered component in `element` and returns its React root. */
export function startSurface(element, surfaceName, initialProps) {
  const root = createRoot(element);
  root.render(AppRegistry.getApplication(surfaceName, {initialProps}).element);
  return root;
}

export function setSurfaceVisible(element, isVisible) {
  element.inert = !isVisible;
}

export function getSurfaceId(element) {
  return element.closest('[data-surface-id]')?.dataset.surfaceId ?? null;
}
