import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {performAction} from './app';

const INPUT_LABEL = /^(Note text|Notiztext)$/;

// The native input's selection.
let selection;

beforeEach(() => {
  jest
    .spyOn(TextInput.prototype, 'setSelection')
    .mockImplementation((start, end) => {
      selection = {start, end};
    });
});

export function getInput() {
  return screen.getByLabelText(INPUT_LABEL);
}

export function isEditing(scope = screen) {
  return scope.queryByLabelText(INPUT_LABEL) !== null;
}

export function getInputText() {
  return getInput().props.value;
}

export function getSelection() {
  return selection;
}

export function selectRange(start, end = start) {
  selection = {start, end};
  return performAction(() =>
    fireEvent(getInput(), 'selectionChange', {nativeEvent: {selection}}),
  );
}

/** Selects the first occurrence of `text`. */
export function selectText(text) {
  const start = getInputText().indexOf(text);
  return selectRange(start, start + text.length);
}

function replaceRange(start, end, insertedText) {
  const value = getInputText();
  const text = value.slice(0, start) + insertedText + value.slice(end);
  const caretIndex = start + insertedText.length;
  selection = {start: caretIndex, end: caretIndex};
  return performAction(() =>
    fireEvent(getInput(), 'change', {nativeEvent: {text, selection}}),
  );
}

/** Replaces the selection with `text`, in one change. */
export function typeText(text) {
  return replaceRange(selection.start, selection.end, text);
}

export function pressBackspace() {
  const {start, end} = selection;
  return replaceRange(start === end ? start - 1 : start, end, '');
}
