import {fireEvent} from '@testing-library/react-native';
import {getActivity, layOutSheet, performAction} from './app';
import {fillField, pressButton} from './controls';
import {getLabel, getText, sortListItems} from './elements';

function listRows() {
  return getActivity().queryAllByHintText(/./);
}

export function getRow(label) {
  return getActivity().getByLabelText(label);
}

export function listRowLabels() {
  return sortListItems(listRows()).map(getLabel);
}

/** The section headings and the labels of the rows, top to bottom. */
export function listSectionsAndRows() {
  const headings = getActivity().queryAllByText(/^(On screen|Closed)$/);
  return sortListItems([...headings, ...listRows()]).map(
    item => getLabel(item) ?? getText(item),
  );
}

/** The title in the header of the Activity's current screen. */
export function getScreenTitle() {
  return getText(getActivity().getAllByRole('heading')[0]);
}

export function tapRow(label) {
  return performAction(() => fireEvent.press(getRow(label)));
}

export async function openRowActions(label) {
  await performAction(() => fireEvent(getRow(label), 'longPress'));
  await layOutSheet();
}

export async function chooseRowAction(label, actionName) {
  await openRowActions(label);
  await pressButton(actionName, getActivity());
}

export function searchNotes(query) {
  return fillField('Search notes', query);
}

export function openSettings() {
  return pressButton(/^(Settings|Einstellungen)$/);
}
