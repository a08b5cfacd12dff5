import {fireEvent, screen, within} from '@testing-library/react-native';
import {layOutSheet, performAction} from './app';
import {fillField, pressButton, pressMenuItem} from './controls';
import {
  findClosest,
  getBackgroundColor,
  getLabel,
  getStyle,
  sortListItems,
} from './elements';

// These work on a floating note and in the full-screen editor. Pass a `scope`
// when more than one note is visible.

const EMPTY_LINE_LABEL = 'Empty line';
const SWIPE_STEP_COUNT = 10;

export function getLine(text, scope = screen) {
  return scope.getByRole('checkbox', {name: text});
}

function getLineText(text, scope) {
  return within(getLine(text, scope)).getByText(text);
}

/** The lines of the view mode, in notation. */
export function getLines(scope = screen) {
  const rows = [
    ...scope.queryAllByRole('checkbox'),
    ...scope.queryAllByRole('button', {name: EMPTY_LINE_LABEL}),
  ];
  return sortListItems(rows)
    .map(row => {
      const mark = row.props.accessibilityState.checked ? '[x]' : '';
      return mark + getLabel(row).replace(EMPTY_LINE_LABEL, '');
    })
    .join(' / ');
}

export function getLineStyle(text, scope) {
  return getStyle(getLineText(text, scope));
}

/** The color of the paper behind the line `text`. */
export function getPaperFill(text, scope) {
  return getBackgroundColor(getLineText(text, scope));
}

export function tapCheckbox(text, scope) {
  return performAction(() => fireEvent.press(getLine(text, scope)));
}

export function tapLine(text, scope) {
  return performAction(() => fireEvent.press(getLineText(text, scope)));
}

export function longPressLine(text) {
  return performAction(() => fireEvent(getLineText(text), 'longPress'));
}

function createTouchEvent({dx, dy}, stepIndex) {
  const ratio = stepIndex / SWIPE_STEP_COUNT;
  const previousRatio = (stepIndex - 1) / SWIPE_STEP_COUNT;
  const touch = {
    touchActive: true,
    currentTimeStamp: stepIndex,
    currentPageX: dx * ratio,
    currentPageY: dy * ratio,
    previousPageX: dx * previousRatio,
    previousPageY: dy * previousRatio,
  };
  return {
    nativeEvent: {touches: [touch]},
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: stepIndex,
    },
  };
}

/** Drags a finger over a line, and calls its handlers as the responder system does. */
export function swipeLine(text, {dx = 0, dy = 0}) {
  const {props} = findClosest(
    getLine(text),
    host => host.props.onMoveShouldSetResponderCapture,
  );
  const createEvent = stepIndex => createTouchEvent({dx, dy}, stepIndex);
  return performAction(() => {
    let isResponder = false;
    props.onStartShouldSetResponderCapture(createEvent(0));
    for (let stepIndex = 1; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
      const event = createEvent(stepIndex);
      if (isResponder) {
        props.onResponderMove(event);
      } else if (props.onMoveShouldSetResponderCapture(event)) {
        isResponder = true;
        props.onResponderGrant(event);
      }
    }
    if (isResponder) {
      props.onResponderRelease(createEvent(SWIPE_STEP_COUNT));
    }
  });
}

export function openMenu(scope) {
  return pressButton(/^(Note menu|Notizmenü)$/, scope);
}

export async function openMoreMenu(scope) {
  await openMenu(scope);
  await pressMenuItem('More');
}

export function listMenuItems(state) {
  return screen.queryAllByRole('menuitem', state).map(getLabel);
}

export async function chooseMenuItem(name, scope) {
  await openMenu(scope);
  await pressMenuItem(name);
}

/** Chooses an item of the submenu "More". */
export async function chooseMoreItem(name, scope) {
  await openMoreMenu(scope);
  await pressMenuItem(name);
}

export async function openStyleSheet(scope) {
  await chooseMenuItem(/^(Paper color|Papierfarbe)$/, scope);
  await layOutSheet();
}

export async function setTitle(title) {
  await chooseMenuItem('Edit title');
  await fillField('Title', title);
  await pressButton('Save');
}
