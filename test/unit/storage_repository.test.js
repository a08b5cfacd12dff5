import {Buffer} from 'node:buffer';
import {parseBackup} from '../../src/storage/backup_format';
import {createRepository} from '../../src/storage/repository';
import {createFakeStorage} from '../fakes/storage';
import {
  createBackup,
  createBackupNote,
  createNote,
  encodeBackup,
} from '../fixtures/records';

// Android cannot read back a row above this size.
const MAX_VALUE_BYTES = 2 * 1000 * 1000;

function createSpiedStorage(values = new Map()) {
  const storage = createFakeStorage(values);
  Object.keys(storage).forEach(name => jest.spyOn(storage, name));
  return storage;
}

/** A loaded repository that holds `notes`, with no storage call on record. */
async function createLoadedRepository(notes = []) {
  const values = new Map();
  const storage = createSpiedStorage(values);
  const repository = createRepository(storage);
  await repository.load();
  await repository.save(notes, {});
  jest.clearAllMocks();
  return {repository, storage, values};
}

function listTransactionKeys(storage) {
  return storage.multiSet.mock.calls.map(([entries]) =>
    entries.map(([key]) => key).sort(),
  );
}

function loadValues(values) {
  return createRepository(createFakeStorage(values)).load();
}

describe('load', () => {
  test('a fresh install has no notes and nothing unreadable', async () => {
    expect(await loadValues(new Map())).toMatchObject({
      notes: [],
      unreadableCount: 0,
    });
  });

  test('returns a saved note unchanged', async () => {
    const note = createNote('a', 'Käse\n\n\0 "\\ \uD83D');
    const {values} = await createLoadedRepository([note]);

    expect((await loadValues(values)).notes).toEqual([note]);
  });

  test('writes nothing, even if a value is unreadable', async () => {
    const storage = createSpiedStorage(new Map([['note:a', '{']]));

    await createRepository(storage).load();

    expect(storage.multiSet).not.toHaveBeenCalled();
    expect(storage.multiRemove).not.toHaveBeenCalled();
  });

  test('reads at most 500 keys per call', async () => {
    const notes = Array.from({length: 600}, (_, i) => createNote(`n${i}`));
    const {values} = await createLoadedRepository(notes);
    const storage = createSpiedStorage(values);

    const data = await createRepository(storage).load();

    const keyCounts = storage.multiGet.mock.calls.map(([keys]) => keys.length);
    expect(Math.max(...keyCounts)).toBe(500);
    expect(data.notes).toHaveLength(600);
  });

  test('rejects if a later batch fails, instead of returning some notes', async () => {
    const notes = Array.from({length: 300}, (_, i) => createNote(`n${i}`));
    const {values} = await createLoadedRepository(notes);
    const storage = createSpiedStorage(values);
    storage.multiGet
      .mockImplementationOnce(createFakeStorage(values).multiGet)
      .mockRejectedValueOnce(new Error('read failed'));

    await expect(createRepository(storage).load()).rejects.toThrow(
      'read failed',
    );
  });

  test('refuses a newer schema version', async () => {
    await expect(
      loadValues(new Map([['schemaVersion', '2']])),
    ).rejects.toMatchObject({code: 'newerVersion'});
  });

  test.each([
    ['id', 'other'],
    ['body', 7],
    ['title', null],
    ['paperColor', 'yellow'],
    ['fontId', 7],
    ['fontSize', 33],
    ['bold', 'true'],
    ['italic', 1],
    ['transparency', -1],
    ['locked', undefined],
    ['state', 'hidden'],
    ['x', null],
    ['zOrder', '1'],
    ['createdAt', 0],
    ['updatedAt', '2027-13-01T00:00:00.000Z'],
  ])('skips only the note whose %s is %p', async (field, value) => {
    const {values} = await createLoadedRepository(
      ['a', 'b'].map(id => createNote(id)),
    );
    const storedNote = {...JSON.parse(values.get('note:a')), [field]: value};
    values.set('note:a', JSON.stringify(storedNote));

    expect(await loadValues(values)).toMatchObject({
      notes: [{id: 'b'}],
      unreadableCount: 1,
    });
  });
});

describe('save', () => {
  test('the first save writes every key in one transaction', async () => {
    const storage = createSpiedStorage();
    const repository = createRepository(storage);
    await repository.load();

    await repository.save([createNote('a')], {});

    expect(listTransactionKeys(storage)).toEqual([
      ['fonts', 'lines:a', 'note:a', 'noteIndex', 'schemaVersion', 'settings'],
    ]);
  });

  test('a new note shares a transaction with its lines and the index', async () => {
    const {repository, storage} = await createLoadedRepository();

    await repository.save([createNote('a')], {});

    expect(listTransactionKeys(storage)).toEqual([
      ['lines:a', 'note:a', 'noteIndex'],
    ]);
  });

  test('an edit writes only that note and its lines', async () => {
    const {repository, storage} = await createLoadedRepository([
      createNote('a'),
      createNote('b'),
    ]);

    await repository.save([createNote('a', 'tea')], {});

    expect(listTransactionKeys(storage)).toEqual([['lines:a', 'note:a']]);
  });

  test('the retry of a failed save still adds the note to the index', async () => {
    const {repository, storage, values} = await createLoadedRepository();
    storage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
    await expect(repository.save([createNote('a')], {})).rejects.toThrow();

    await repository.save([createNote('a')], {});

    expect(values.get('noteIndex')).toBe('["a"]');
  });

  test('an unreadable value is copied in the transaction that replaces it', async () => {
    const {values} = await createLoadedRepository([createNote('a')]);
    values.set('lines:a', '[{');
    const storage = createSpiedStorage(values);
    const repository = createRepository(storage);
    const {notes} = await repository.load();

    await repository.save(notes, {});

    expect(storage.multiSet).toHaveBeenCalledTimes(1);
    expect(values.get('unreadable:lines:a')).toBe('[{');
  });

  test('is refused after a failed load', async () => {
    const storage = createSpiedStorage();
    storage.getAllKeys.mockRejectedValueOnce(new Error('read failed'));
    const repository = createRepository(storage);
    await expect(repository.load()).rejects.toThrow();

    await expect(repository.save([createNote('a')], {})).rejects.toThrow();
    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  test('20,000 newlines under the longest id stay below 2 MB per value', async () => {
    const lines = Array(20001).fill({text: '', crossedOut: false});
    const backup = createBackup([createBackupNote('i'.repeat(21), {lines})]);
    const {notes} = parseBackup(encodeBackup(backup));

    const {values} = await createLoadedRepository(notes);

    const byteCounts = [...values.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
    expect((await loadValues(values)).notes[0].lines).toHaveLength(20001);
  });
});

describe('deleteNote', () => {
  test('removes the note and its lines in one transaction', async () => {
    const {repository, storage} = await createLoadedRepository([
      createNote('a'),
    ]);

    await repository.deleteNote('a');

    expect(storage.multiRemove.mock.calls).toEqual([
      [expect.arrayContaining(['note:a', 'lines:a'])],
    ]);
  });

  test('leaves no text of the note, not even an unreadable copy', async () => {
    const {repository, values} = await createLoadedRepository([
      createNote('a', 'secret'),
    ]);
    values.set('unreadable:lines:a', '[{"text":"secret');

    await repository.deleteNote('a');

    expect([...values.values()].join()).not.toContain('secret');
  });

  test('succeeds if only the index update fails; the next save corrects it', async () => {
    const {repository, storage, values} = await createLoadedRepository([
      createNote('a'),
      createNote('b'),
    ]);
    storage.multiSet.mockRejectedValueOnce(new Error('disk is full'));

    await repository.deleteNote('a');
    await repository.save([createNote('b', 'tea')], {});

    expect(values.get('noteIndex')).toBe('["b"]');
  });

  test('rejects and changes nothing if the removal fails', async () => {
    const {repository, storage, values} = await createLoadedRepository([
      createNote('a'),
    ]);
    const previousValues = new Map(values);
    storage.multiRemove.mockRejectedValueOnce(new Error('disk is full'));

    await expect(repository.deleteNote('a')).rejects.toThrow();
    expect(values).toEqual(previousValues);
  });
});
