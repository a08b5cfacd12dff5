import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, performAction} from './app';
import {getText} from './elements';

// A `scope` is the queries of one surface. It defaults to everything visible.

const SHEET_CLOSE_DURATION_MS = 1000;

function pressControl(role, name, scope = screen) {
  const control = scope.getByRole(role, {name});
  return performAction(() => fireEvent.press(control));
}

export const pressButton = (name, scope) => pressControl('button', name, scope);
export const selectOption = (name, scope) => pressControl('radio', name, scope);
export const toggleSwitch = name => pressControl('switch', name);
export const pressMenuItem = name => pressControl('menuitem', name);

export function fillField(label, text) {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
}

/** Moves a slider and leaves the finger on it. */
export function dragSlider(label, value) {
  const slider = screen.getByLabelText(label);
  return performAction(() => fireEvent(slider, 'valueChange', value));
}

export async function setSlider(label, value) {
  await dragSlider(label, value);
  const slider = screen.getByLabelText(label);
  await performAction(() => fireEvent(slider, 'slidingComplete', value));
}

export async function closeSheet(buttonName = 'Done') {
  await pressButton(buttonName);
  await advanceTime(SHEET_CLOSE_DURATION_MS);
}

/** Runs the custom action that TalkBack lists as `label` for `element`. */
export function runScreenReaderAction(element, label) {
  const {name: actionName} = element.props.accessibilityActions.find(
    action => action.label === label,
  );
  return performAction(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

/** Returns the text of the visible toast, or null. */
export function getToast(scope = screen) {
  const toast = scope.queryByRole('alert');
  return toast && getText(toast);
}

/** Returns the title and message of the visible dialog, or null. */
export function getDialog(scope = screen) {
  const [dialog] = scope
    .queryAllByLabelText(/./)
    .filter(element => element.props.role === 'dialog');
  if (!dialog) {
    return null;
  }
  const [title, message] = dialog
    .findAll(element => element.type === 'Text')
    .map(getText);
  return {title, message};
}
