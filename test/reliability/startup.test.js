import {screen} from '@testing-library/react-native';
import {
  SHOPPING_NOTE_ID,
  STORED_VALUES,
  createVersion1Phone,
} from '../fixtures/version_1';
import {advanceTime, getActivity, launchApp} from '../helpers/app';
import {pressButton} from '../helpers/controls';
import {blockStorage, failStorage, repairStorage} from '../helpers/stored_data';
import {pauseApp, sendCommand} from '../helpers/system';
import {createCorruptedPhone, listCorruptionCases} from './corruptions';

const NOTICE =
  "1 saved item couldn't be read. Perch kept it and loaded everything else.";
const NOTE_TITLE = 'Einkauf 🛒';

/** Everything that can cause a write without a visible note. */
async function triggerWrites(phone) {
  await sendCommand(phone, {type: 'newNote', text: 'shared', title: null});
  await pauseApp();
  await advanceTime(5000);
}

function countStoredNotes(phone) {
  return [...phone.storedValues.keys()].filter(key => key.startsWith('note:'))
    .length;
}

describe('an unreadable value', () => {
  test.each(
    listCorruptionCases([
      'schemaVersion',
      'noteIndex',
      'fonts',
      `note:${SHOPPING_NOTE_ID}`,
      `lines:${SHOPPING_NOTE_ID}`,
    ]),
  )('%s %s is reported in the Manager', async (key, corruptionName) => {
    await launchApp(createCorruptedPhone(key, corruptionName));

    expect(getActivity().getByText(NOTICE)).toBeOnTheScreen();
  });

  test.each(listCorruptionCases(['settings']))(
    '%s %s is reported after the first-run screen',
    async (key, corruptionName) => {
      await launchApp(createCorruptedPhone(key, corruptionName));
      await pressButton('Continue');

      expect(getActivity().getByText(NOTICE)).toBeOnTheScreen();
    },
  );

  test('the notice disappears on OK', async () => {
    await launchApp(createCorruptedPhone('noteIndex', 'truncated'));
    await pressButton('OK');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe.each(['getAllKeys', 'multiGet'])('a failed %s', methodName => {
  async function launchWithFailingRead() {
    const phone = createVersion1Phone();
    failStorage(phone, methodName);
    await launchApp(phone);
    return phone;
  }

  test('shows Retry, never "No notes yet"', async () => {
    await launchWithFailingRead();

    expect(screen.getByText("Your notes couldn't be loaded")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  test('shows Retry again when the next attempt fails', async () => {
    await launchWithFailingRead();
    await pressButton('Retry');

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('is overcome by a successful Retry', async () => {
    repairStorage(await launchWithFailingRead());
    await pressButton('Retry');

    expect(getActivity().getByText(NOTE_TITLE)).toBeOnTheScreen();
  });

  test('prevents every write', async () => {
    const phone = await launchWithFailingRead();
    await triggerWrites(phone);

    expect(Object.fromEntries(phone.storedValues)).toEqual(STORED_VALUES);
  });

  test('delays shared text until Retry succeeds', async () => {
    const phone = await launchWithFailingRead();
    await triggerWrites(phone);
    repairStorage(phone);
    await pressButton('Retry');

    expect(countStoredNotes(phone)).toBe(5);
  });
});

describe('a read in flight', () => {
  test('shows a spinner, never "No notes yet"', async () => {
    const phone = createVersion1Phone();
    blockStorage(phone);
    await launchApp(phone);

    expect(screen.getByLabelText('Loading notes')).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  test('prevents every write', async () => {
    const phone = createVersion1Phone();
    const methodNames = [];
    phone.interceptStorageCall = methodName => {
      methodNames.push(methodName);
      return new Promise(() => {});
    };
    await launchApp(phone);
    await triggerWrites(phone);

    expect(methodNames).toEqual(['getAllKeys']);
  });
});

describe('a newer schema version', () => {
  async function launchOnNewerVersion() {
    const phone = createVersion1Phone();
    phone.storedValues.set('schemaVersion', '2');
    await launchApp(phone);
    return phone;
  }

  test('asks for an update and shows no notes', async () => {
    const phone = await launchOnNewerVersion();

    expect(screen.getByText('Please update Perch')).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).toBeNull();
    expect(phone.descriptors).toEqual([]);
  });

  test('is not overwritten', async () => {
    const phone = await launchOnNewerVersion();
    await triggerWrites(phone);

    expect(Object.fromEntries(phone.storedValues)).toEqual({
      ...STORED_VALUES,
      schemaVersion: '2',
    });
  });

  test('keeps its font files, even if the font records look empty', async () => {
    const phone = createVersion1Phone();
    phone.storedValues.set('schemaVersion', '2').set('fonts', '[]');
    await launchApp(phone);

    expect(phone.files.size).toBe(1);
  });
});
