import {createAutosave} from '../../src/storage/autosave';
import {createRepository} from '../../src/storage/repository';
import {createFakeStorage} from '../fakes/storage';
import {createNote} from '../fixtures/records';

let values;
let storage;
let listeners;
let autosave;

beforeEach(async () => {
  jest.useFakeTimers();
  values = new Map();
  storage = createFakeStorage(values);
  jest.spyOn(storage, 'multiSet');
  listeners = {onSaved: jest.fn(), onSaveFailed: jest.fn()};
  const repository = createRepository(storage);
  await repository.load();
  autosave = createAutosave(repository, listeners);
});

afterEach(() => {
  jest.clearAllTimers();
});

function getStoredBody(noteId) {
  const rawValue = values.get(`note:${noteId}`);
  return rawValue ? JSON.parse(rawValue).body : null;
}

function typeText(body) {
  autosave.stageNote(createNote('a', body));
  autosave.requestSave({isContinuous: true});
}

/** Starts to save `note`. The write stays in flight until the result is called. */
async function startBlockedSave(note) {
  let unblockWrite;
  storage.multiSet.mockImplementationOnce(async entries => {
    await new Promise(resolve => (unblockWrite = resolve));
    return createFakeStorage(values).multiSet(entries);
  });
  autosave.stageNote(note);
  autosave.flush();
  await jest.advanceTimersByTimeAsync(0);
  return unblockWrite;
}

function failNextWrite() {
  storage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
}

describe('timing', () => {
  test('typing is saved 500 ms after the last keystroke', async () => {
    typeText('m');
    await jest.advanceTimersByTimeAsync(400);
    typeText('mi');

    await jest.advanceTimersByTimeAsync(499);
    expect(getStoredBody('a')).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(getStoredBody('a')).toBe('mi');
  });

  test('continuous typing leaves at most 2 s unsaved', async () => {
    for (let length = 1; length <= 50; length += 1) {
      typeText('x'.repeat(length));
      await jest.advanceTimersByTimeAsync(200);

      const unsavedLength = length - (getStoredBody('a')?.length ?? 0);
      expect(unsavedLength).toBeLessThan(2000 / 200);
    }
  });

  test('any other change is saved at once, with the pending typing', async () => {
    typeText('milk');
    autosave.stageNote(createNote('b', 'tea'));
    autosave.requestSave();
    await jest.advanceTimersByTimeAsync(0);

    expect(['a', 'b'].map(getStoredBody)).toEqual(['milk', 'tea']);
  });

  test('a flush leaves no timer', async () => {
    typeText('milk');
    await autosave.flush();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('transactions', () => {
  test('a flush without changes writes nothing', async () => {
    expect(await autosave.flush()).toBe(true);
    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  test('changes of the same tick share one transaction', async () => {
    autosave.stageNote(createNote('a'));
    autosave.requestSave();
    autosave.stageNote(createNote('b'));
    autosave.stageValue('fonts', []);
    await autosave.flush();

    expect(storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('many notes are written 500 at a time, with progress', async () => {
    for (let index = 0; index < 1000; index += 1) {
      autosave.stageNote(createNote(`n${index}`));
    }
    const onProgress = jest.fn();
    await autosave.flush(onProgress);

    expect(storage.multiSet).toHaveBeenCalledTimes(2);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('order of writes', () => {
  test('a write waits for the one in flight', async () => {
    await startBlockedSave(createNote('a', 'old'));
    typeText('new');
    await jest.advanceTimersByTimeAsync(5000);

    expect(storage.multiSet).toHaveBeenCalledTimes(1);
  });

  test('a change made during a write is saved after it', async () => {
    const unblockWrite = await startBlockedSave(createNote('a', 'old'));
    typeText('new');
    unblockWrite();
    await jest.advanceTimersByTimeAsync(500);

    expect(getStoredBody('a')).toBe('new');
  });

  test('a save in flight cannot restore a deleted note', async () => {
    const unblockWrite = await startBlockedSave(createNote('a'));
    const deletion = autosave.deleteNote('a');
    await jest.advanceTimersByTimeAsync(0);
    unblockWrite();
    await jest.advanceTimersByTimeAsync(0);

    expect(await deletion).toBe(true);
    expect(getStoredBody('a')).toBeNull();
  });

  test('a debounced save cannot restore a deleted note', async () => {
    typeText('milk');
    await autosave.deleteNote('a');
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStoredBody('a')).toBeNull();
  });

  test('the retry of a failed save cannot restore a deleted note', async () => {
    failNextWrite();
    typeText('milk');
    await autosave.flush();
    await autosave.deleteNote('a');
    await autosave.flush();

    expect(getStoredBody('a')).toBeNull();
  });
});

describe('a failed write', () => {
  test('resolves false and reports the pending notes', async () => {
    failNextWrite();
    typeText('milk');

    expect(await autosave.flush()).toBe(false);
    expect(listeners.onSaveFailed.mock.calls).toEqual([[['a']]]);
    expect(listeners.onSaved).not.toHaveBeenCalled();
  });

  test('is retried by the change of another note', async () => {
    failNextWrite();
    typeText('milk');
    await autosave.flush();

    autosave.stageNote(createNote('b'));
    await autosave.flush();

    expect(getStoredBody('a')).toBe('milk');
    expect(listeners.onSaved).toHaveBeenCalledTimes(1);
  });

  test('is reported once per change, however often it is retried', async () => {
    storage.multiSet.mockRejectedValue(new Error('disk is full'));
    typeText('m');
    await autosave.flush();
    await autosave.flush();
    typeText('mi');
    await autosave.flush();

    expect(listeners.onSaveFailed).toHaveBeenCalledTimes(2);
  });

  test('of a later batch reports only the notes that were not written', async () => {
    for (let index = 0; index <= 500; index += 1) {
      autosave.stageNote(createNote(`n${index}`));
    }
    storage.multiSet.mockResolvedValueOnce();
    failNextWrite();
    await autosave.flush();

    expect(listeners.onSaveFailed.mock.calls).toEqual([[['n500']]]);
  });
});
