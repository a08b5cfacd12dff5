import {screen, within} from '@testing-library/react-native';
import {advanceTime} from '../helpers/app';
import {getToast, pressButton} from '../helpers/controls';
import {getInputText, typeText} from '../helpers/keyboard';
import {getRow} from '../helpers/manager';
import {chooseMenuItem, tapCheckbox, tapLine} from '../helpers/note';
import {floatNotes} from '../helpers/seed';
import {
  failStorage,
  getStoredNote,
  listStoredNotes,
  repairStorage,
} from '../helpers/stored_data';
import {pauseApp, switchToApp} from '../helpers/system';
import {dragResizeHandle, dragWindow, getWindow} from '../helpers/windows';

const SAVE_FAILED_TEXT = "Couldn't save. Is your phone's storage full?";

async function startEditing() {
  const phone = await floatNotes([{title: 'Shop', lines: 'milk'}]);
  await tapLine('milk');
  return phone;
}

describe('typing', () => {
  test('is saved 500 ms after the last keystroke', async () => {
    const phone = await startEditing();
    await typeText('1');
    await advanceTime(400);
    await typeText('2');

    await advanceTime(499);
    expect(getStoredNote(phone).body).toBe('milk');

    await advanceTime(1);
    expect(getStoredNote(phone).body).toBe('milk12');
  });

  test('every 200 ms for 10 s never leaves more than the last 2 s unsaved', async () => {
    const phone = await startEditing();
    const unsavedCounts = [];

    for (let elapsedMs = 0; elapsedMs < 10000; elapsedMs += 200) {
      await typeText('x');
      await advanceTime(200);
      const savedLength = getStoredNote(phone).body.length;
      unsavedCounts.push(getInputText().length - savedLength);
    }

    expect(Math.max(...unsavedCounts)).toBeLessThanOrEqual(2000 / 200);
  });

  test.each([
    ['minimize', () => chooseMenuItem('Minimize')],
    ['move end', phone => dragWindow(phone, 'Shop', {dx: 10})],
    ['resize end', phone => dragResizeHandle(phone, 'Shop', {dx: 10})],
    ['close', () => chooseMenuItem('Close')],
    ['backgrounding', pauseApp],
  ])('is saved at once on %s', async (_, triggerFlush) => {
    const phone = await startEditing();
    await typeText('!');

    await triggerFlush(phone);

    expect(getStoredNote(phone).body).toBe('milk!');
  });

  test('that is still unsaved does not bring back a deleted note', async () => {
    const phone = await startEditing();
    await typeText('!');

    await chooseMenuItem('Delete');
    await pressButton('Delete');
    await advanceTime(3000);

    expect(listStoredNotes(phone)).toEqual([]);
  });
});

test('a change other than typing is saved at once', async () => {
  const phone = await floatNotes(['milk']);

  await tapCheckbox('milk');

  expect(getStoredNote(phone).lines).toBe('[x]milk');
});

describe('after a failed write', () => {
  async function typeWithoutSaving() {
    const phone = await startEditing();
    failStorage(phone, 'multiSet');
    await typeText('!');
    await advanceTime(500);
    return phone;
  }

  test('the note keeps its text and shows a toast and a mark', async () => {
    await typeWithoutSaving();

    expect(getInputText()).toBe('milk!');
    expect(getToast()).toBe(SAVE_FAILED_TEXT);
    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('the mark outlasts the toast, also in the Manager', async () => {
    const phone = await typeWithoutSaving();

    await advanceTime(10000);
    await switchToApp(phone);

    expect(getToast()).toBeNull();
    expect(getWindow('Shop').getByText('Not saved')).toBeVisible();
    expect(within(getRow('Shop')).getByText('Not saved')).toBeVisible();
  });

  test('the bubble has the mark too', async () => {
    await typeWithoutSaving();

    await chooseMenuItem('Minimize');

    expect(getWindow('Shop').getByHintText('Not saved')).toBeVisible();
  });

  test.each([
    ['change', () => typeText('?').then(() => advanceTime(500)), 'milk!?'],
    ['flush', pauseApp, 'milk!'],
  ])('the next %s saves and removes the mark', async (_, retry, body) => {
    const phone = await typeWithoutSaving();
    repairStorage(phone);

    await retry();

    expect(getStoredNote(phone).body).toBe(body);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('the user is told also when the only note closes over another app', async () => {
    const phone = await startEditing();
    failStorage(phone, 'multiSet');
    await typeText('!');

    await chooseMenuItem('Close');

    expect(screen.queryAllByText(/Couldn't save|Not saved/)).not.toEqual([]);
  });
});
