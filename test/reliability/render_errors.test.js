import {screen, within} from '@testing-library/react-native';
import {getActivity} from '../helpers/app';
import {pressButton} from '../helpers/controls';
import {listRowLabels} from '../helpers/manager';
import {tapCheckbox} from '../helpers/note';
import {launchWithNotes} from '../helpers/seed';
import {listStoredNotes} from '../helpers/stored_data';
import {getWindow} from '../helpers/windows';

const FAULTY_COLOR = '#BADBAD';
const ERROR_MESSAGE = "This note can't be shown.";

// No valid note fails to render, so the paper color that every view of a note
// reads is made to throw.
let mockFaultyColor;
jest.mock('../../src/theme/paper', () => {
  const paper = jest.requireActual('../../src/theme/paper');
  function assertRenderable(paperColor) {
    if (paperColor === mockFaultyColor) {
      throw new Error(`paperColor ${paperColor} is set to fail`);
    }
  }
  return {
    ...paper,
    getPaperColors(paperColor) {
      assertRenderable(paperColor);
      return paper.getPaperColors(paperColor);
    },
    createPaperTheme(style) {
      assertRenderable(style.paperColor);
      return paper.createPaperTheme(style);
    },
  };
});

beforeEach(() => {
  mockFaultyColor = FAULTY_COLOR;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  console.error.mockRestore();
});

function launchWithFaultyNote(state = 'open') {
  return launchWithNotes([
    {id: 'faulty', lines: 'eggs', paperColor: FAULTY_COLOR, state},
    {id: 'intact', lines: 'milk'},
  ]);
}

function getFaultyWindow() {
  return within(screen.getByTestId('note:faulty'));
}

test('only the window of the faulty note shows the error', async () => {
  await launchWithFaultyNote();

  expect(getFaultyWindow().getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  expect(getWindow('milk').queryByText(ERROR_MESSAGE)).toBeNull();
});

test('another window still saves its changes', async () => {
  const phone = await launchWithFaultyNote();

  await tapCheckbox('milk', getWindow('milk'));

  expect(listStoredNotes(phone).map(note => note.lines)).toEqual([
    'eggs',
    '[x]milk',
  ]);
});

test('the Manager replaces only the row of the faulty note', async () => {
  await launchWithFaultyNote();

  expect(getActivity().getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  expect(listRowLabels()).toContain('milk');
});

test('the Manager still creates notes', async () => {
  await launchWithFaultyNote();

  await pressButton('New Note', getActivity());

  expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
});

test('Close removes the failed window and keeps the note', async () => {
  const phone = await launchWithFaultyNote();

  await pressButton('Close', getFaultyWindow());

  expect(phone.descriptors.map(({id}) => id)).toEqual(['note:intact']);
  expect(listStoredNotes(phone)[0]).toMatchObject({
    state: 'closed',
    lines: 'eggs',
  });
});

test('Retry shows the note once it renders again', async () => {
  await launchWithFaultyNote();
  mockFaultyColor = null;

  await pressButton('Retry', getFaultyWindow());

  expect(
    getFaultyWindow().getByRole('checkbox', {name: 'eggs'}),
  ).toBeOnTheScreen();
});

test('a failed bubble opens a window that can be closed', async () => {
  const phone = await launchWithFaultyNote('minimized');

  await pressButton(ERROR_MESSAGE, within(screen.getByTestId('bubble:faulty')));
  await pressButton('Close', getFaultyWindow());

  expect(phone.descriptors.map(({id}) => id)).toEqual(['note:intact']);
});
