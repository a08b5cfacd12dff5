import clamp from 'lodash/clamp';

const TOUCH_SLOP = 8;

export function isPastSlop(startEvent, event) {
  const distance = Math.hypot(
    event.clientX - startEvent.clientX,
    event.clientY - startEvent.clientY,
  );
  return distance > TOUCH_SLOP;
}

function containsPoint(region, x, y) {
  return (
    Boolean(region) &&
    x >= region.x &&
    x < region.x + region.width &&
    y >= region.y &&
    y < region.y + region.height
  );
}

function getDragGesture({dragRegion, resizeRegion}, x, y) {
  if (containsPoint(resizeRegion, x, y)) {
    return 'resize';
  }
  return containsPoint(dragRegion, x, y) ? 'move' : null;
}

function computeFrame(gesture, frame, limits, deltaX, deltaY) {
  return gesture === 'move'
    ? {
        ...frame,
        x: clamp(frame.x + deltaX, limits.minX, limits.maxX),
        y: clamp(frame.y + deltaY, limits.minY, limits.maxY),
      }
    : {
        ...frame,
        width: clamp(frame.width + deltaX, limits.minWidth, limits.maxWidth),
        height: clamp(
          frame.height + deltaY,
          limits.minHeight,
          limits.maxHeight,
        ),
      };
}

/**
 * Follows the pointer of `startEvent`, calls `onFrame` during a drag, and
 * resolves `move`, `resize` or `tap` when the pointer is released.
 */
export function trackGesture(startEvent, overlayWindow, onFrame) {
  const {descriptor, element, frame} = overlayWindow;
  const dragGesture = getDragGesture(
    descriptor,
    startEvent.clientX - frame.x,
    startEvent.clientY - frame.y,
  );
  let isDragging = false;

  function handleMove(event) {
    if (!isDragging && dragGesture && isPastSlop(startEvent, event)) {
      isDragging = true;
      // react-native-web cancels the current press on `dragstart`.
      element.dispatchEvent(new MouseEvent('dragstart', {bubbles: true}));
      document.body.setPointerCapture(event.pointerId);
    }
    if (isDragging) {
      const deltaX = Math.round(event.clientX - startEvent.clientX);
      const deltaY = Math.round(event.clientY - startEvent.clientY);
      onFrame(
        computeFrame(dragGesture, frame, descriptor.limits, deltaX, deltaY),
      );
    }
  }

  return new Promise(resolve => {
    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    function handleEnd() {
      controller.abort();
      resolve(isDragging ? dragGesture : 'tap');
    }
    window.addEventListener('pointermove', handleMove, options);
    window.addEventListener('pointerup', handleEnd, options);
    window.addEventListener('pointercancel', handleEnd, options);
  });
}
