import {screen, within} from '@testing-library/react-native';
import clamp from 'lodash/clamp';
import {listWindows, performAction} from './app';
import {pressButton} from './controls';
import {findClosest, getLabel} from './elements';

// A window is named by its note's label. A frame here is the paper, without the
// margin that the window adds for the shadow.

const SHADOW_MARGIN = 8;
const WINDOW_ID = /^(note|bubble):/;

function getWindowElement(label) {
  const element =
    listWindows('note')
      .map(scope => scope.queryByRole('heading', {name: label}))
      .find(Boolean) ?? screen.getByLabelText(`Restore ${label}`);
  return findClosest(element, host => WINDOW_ID.test(host.props.testID));
}

export function getWindow(label) {
  return within(getWindowElement(label));
}

export function getDescriptor(phone, label) {
  const {testID} = getWindowElement(label).props;
  return phone.descriptors.find(({id}) => id === testID);
}

export function getFrame(phone, label) {
  const {x, y, width, height} = getDescriptor(phone, label).frame;
  return {
    x: x + SHADOW_MARGIN,
    y: y + SHADOW_MARGIN,
    width: width - 2 * SHADOW_MARGIN,
    height: height - 2 * SHADOW_MARGIN,
  };
}

/** The labels of the visible notes, back to front. */
export function listNoteLabels() {
  return listWindows('note').map(scope => getLabel(scope.getByRole('heading')));
}

export function listBubbleLabels() {
  return listWindows('bubble').map(scope =>
    getLabel(scope.getByRole('button')).replace(/^Restore /, ''),
  );
}

export function hasFocusableWindow(phone) {
  return phone.descriptors.some(({isFocusable}) => isFocusable);
}

export function tapBubble(label) {
  return pressButton(`Restore ${label}`);
}

function endGesture(phone, {id, frame}, gesture, changes) {
  const event = {id, gesture, frame: {...frame, ...changes}};
  return performAction(() => phone.events.emit('windowGestureEnded', event));
}

/** A touch on the window that hits no control. */
export function touchWindow(phone, label) {
  return endGesture(phone, getDescriptor(phone, label), 'tap');
}

/** Like native code, it keeps the window inside the descriptor's limits. */
export function dragWindow(phone, label, {dx = 0, dy = 0}) {
  const descriptor = getDescriptor(phone, label);
  const {frame, limits} = descriptor;
  return endGesture(phone, descriptor, 'move', {
    x: clamp(frame.x + dx, limits.minX, limits.maxX),
    y: clamp(frame.y + dy, limits.minY, limits.maxY),
  });
}

export function dragResizeHandle(phone, label, {dx = 0, dy = 0}) {
  const descriptor = getDescriptor(phone, label);
  const {frame, limits} = descriptor;
  return endGesture(phone, descriptor, 'resize', {
    width: clamp(frame.width + dx, limits.minWidth, limits.maxWidth),
    height: clamp(frame.height + dy, limits.minHeight, limits.maxHeight),
  });
}
