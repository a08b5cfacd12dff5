import {trackGesture} from './gesture';
import {setSurfaceVisible, startSurface} from './surface';

function setFrame(overlayWindow, frame) {
  overlayWindow.frame = frame;
  if (overlayWindow.descriptor.kind !== 'dialog') {
    Object.assign(overlayWindow.element.style, {
      left: `${frame.x}px`,
      top: `${frame.y}px`,
      width: `${frame.width}px`,
      height: `${frame.height}px`,
    });
  }
}

/** Keeps one element and one React root for each descriptor. */
export function createWindowManager(device) {
  const windows = new Map();

  async function handlePointerDown(overlayWindow, event) {
    overlayWindow.isTouched = true;
    const gesture = await trackGesture(event, overlayWindow, frame =>
      setFrame(overlayWindow, frame),
    );
    overlayWindow.isTouched = false;
    const {descriptor, frame} = overlayWindow;
    device.emit('windowGestureEnded', {id: descriptor.id, gesture, frame});
  }

  function addWindow({id, kind, surfaceName, surfaceProps}) {
    const element = document.createElement('div');
    element.dataset.windowId = id;
    element.dataset.surfaceId = id;
    element.classList.toggle('above-keyboard', kind === 'dialog');
    document.getElementById('windows').append(element);
    const root = startSurface(element, surfaceName, surfaceProps);
    const overlayWindow = {element, root, isTouched: false};
    element.addEventListener(
      'pointerdown',
      event => handlePointerDown(overlayWindow, event),
      {capture: true},
    );
    windows.set(id, overlayWindow);
    return overlayWindow;
  }

  function setWindows(descriptors) {
    for (const [id, {element, root}] of windows) {
      if (!descriptors.some(descriptor => descriptor.id === id)) {
        windows.delete(id);
        root.unmount();
        element.remove();
      }
    }
    descriptors.forEach((descriptor, index) => {
      const overlayWindow = windows.get(descriptor.id) ?? addWindow(descriptor);
      overlayWindow.descriptor = descriptor;
      setSurfaceVisible(overlayWindow.element, descriptor.isVisible);
      if (!overlayWindow.isTouched) {
        overlayWindow.element.style.zIndex = index;
        setFrame(overlayWindow, descriptor.frame);
      }
    });
    const focusableWindow = descriptors.find(
      ({isFocusable, isVisible}) => isFocusable && isVisible,
    );
    device.setState({focusableWindowId: focusableWindow?.id ?? null});
  }

  return {setWindows};
}
