import {selectInputSurfaceId} from '../device/selectors';
import {isPastSlop} from './gesture';
import {getSurfaceId} from './surface';

const TEXT_INPUT_SELECTOR =
  'textarea, input:not([type=checkbox], [type=radio], [type=file])';

/** Makes the mouse act as a finger does on Android. */
function installTouchRules(device) {
  let pointerDownEvent = null;

  function handlePointerDown(event) {
    pointerDownEvent = event;
    const {focusableWindowId: id, isShadeOpen} = device.getState();
    const isOutside =
      getSurfaceId(event.target) !== id &&
      !event.target.closest('.keyboard, .menu-layer, .gesture-bar');
    if (id && isOutside && !isShadeOpen) {
      device.emit('windowDismissRequested', {id});
    }
  }

  // A touch on anything but a text input leaves the input focus where it is.
  function handleMouseDown(event) {
    if (!event.target.matches(TEXT_INPUT_SELECTOR)) {
      event.preventDefault();
      window.focus();
    }
  }

  // A browser also sends `click` after a swipe or a drag.
  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && isPastSlop(pointerDownEvent, event)) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, {capture: true});
  window.addEventListener('mousedown', handleMouseDown, {capture: true});
  window.addEventListener('click', handleClick, {capture: true});
}

/** Only an input in the surface that has focus opens the keyboard and takes text. */
function installKeyboardRules(device) {
  function getKeyboardSurfaceId() {
    const {activeElement} = document;
    const surfaceId = selectInputSurfaceId(device.getState());
    return activeElement.matches(TEXT_INPUT_SELECTOR) &&
      getSurfaceId(activeElement) === surfaceId
      ? surfaceId
      : null;
  }

  // Waits a frame, so that moving the focus between inputs keeps the keyboard.
  function scheduleUpdate() {
    requestAnimationFrame(() => {
      const keyboardSurfaceId = getKeyboardSurfaceId();
      if (keyboardSurfaceId !== device.getState().keyboardSurfaceId) {
        device.setState({keyboardSurfaceId});
      }
    });
  }

  device.addListener('change', scheduleUpdate);
  window.addEventListener('focusin', scheduleUpdate);
  window.addEventListener('focusout', scheduleUpdate);
  // Removing the focused input sends no `focusout`.
  new MutationObserver(scheduleUpdate).observe(document.body, {
    childList: true,
    subtree: true,
  });
  window.addEventListener('beforeinput', event => {
    if (!getKeyboardSurfaceId()) {
      event.preventDefault();
    }
  });
}

export function installInputHandling(device) {
  installTouchRules(device);
  installKeyboardRules(device);
}
