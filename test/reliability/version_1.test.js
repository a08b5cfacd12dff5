import {Buffer} from 'node:buffer';
import {FakePhone} from '../fakes/phone';
import {
  BACKUP_BYTES,
  CUSTOM_FONT,
  NOTE_IDS,
  SHOPPING_NOTE_ID,
  STORED_VALUES,
  createVersion1Phone,
} from '../fixtures/version_1';
import {
  getRecordsById,
  restoreBackup,
  runPromises,
  startStore,
} from './headless_app';

const FIXTURE_BACKUP = JSON.parse(BACKUP_BYTES);

/** The note `noteId` of the fixture, without the fields derived on save. */
function getFixtureRecord(noteId) {
  const record = JSON.parse(STORED_VALUES[`note:${noteId}`]);
  delete record.body;
  record.lines = JSON.parse(STORED_VALUES[`lines:${noteId}`]).map(
    ({id, text, crossedOut}) => ({id, text, crossedOut}),
  );
  return record;
}

function parseValues(entries) {
  return Object.fromEntries(
    Array.from(entries, ([key, value]) => [key, JSON.parse(value)]),
  );
}

describe('stored data of version 1', () => {
  test.each(NOTE_IDS)('note %s opens with every field', async noteId => {
    const store = await startStore(createVersion1Phone());

    expect(store.notes.getNote(noteId)).toMatchObject(getFixtureRecord(noteId));
  });

  test('the settings open with every field', async () => {
    const store = await startStore(createVersion1Phone());

    expect(store.settings).toMatchObject(JSON.parse(STORED_VALUES.settings));
  });

  test('a note keeps its custom font', async () => {
    const phone = createVersion1Phone();
    const {fonts, notes} = await startStore(phone);

    const {fontId} = notes.getNote(SHOPPING_NOTE_ID);
    expect(fonts.resolveFont(fontId)).toMatchObject(CUSTOM_FONT);
    expect(phone.registeredFamilies).toContain(CUSTOM_FONT.family);
  });

  test('no value is reported as unreadable', async () => {
    const store = await startStore(createVersion1Phone());

    expect(store.unreadableCount).toBe(0);
  });
});

describe('a backup of version 1', () => {
  test('restores every note with every field', async () => {
    const phone = createVersion1Phone();
    for (const noteId of NOTE_IDS) {
      phone.storedValues.delete(`note:${noteId}`);
      phone.storedValues.delete(`lines:${noteId}`);
    }
    await restoreBackup(await startStore(phone), phone, BACKUP_BYTES);

    const {notes} = await startStore(phone);
    expect(notes.listNotes()).toMatchObject(FIXTURE_BACKUP.notes);
  });

  test('restores the settings, with the initial font for a missing one', async () => {
    const phone = new FakePhone();
    await restoreBackup(await startStore(phone), phone, BACKUP_BYTES);

    const {settings} = await startStore(phone);
    expect(settings).toMatchObject({
      ...FIXTURE_BACKUP.settings,
      defaultFontId: 'patrick-hand',
    });
  });

  test('keeps the text of a note whose font is missing', async () => {
    const phone = new FakePhone();
    await restoreBackup(await startStore(phone), phone, BACKUP_BYTES);

    const records = getRecordsById(await startStore(phone));
    expect(records[SHOPPING_NOTE_ID]).toMatchObject({
      ...FIXTURE_BACKUP.notes.find(note => note.id === SHOPPING_NOTE_ID),
      fontId: 'patrick-hand',
    });
  });
});

// A failure here is a format change: see "Compatibility" in docs/formats.md.
describe('the written format', () => {
  test('notes, index, settings and version equal those of version 1', async () => {
    const source = await startStore(createVersion1Phone());
    const phone = new FakePhone();
    const {notes, settings} = await startStore(phone);

    notes.putNotes(NOTE_IDS.map(noteId => source.notes.getNote(noteId)));
    settings.updateSettings(source.settings.record);
    await runPromises();

    expect(parseValues(phone.storedValues)).toEqual({
      ...parseValues(Object.entries(STORED_VALUES)),
      fonts: [],
    });
  });

  test('a new note has the fields of version 1', async () => {
    const phone = new FakePhone();
    const noteId = (await startStore(phone)).notes.addNote({});
    await runPromises();

    const listFields = value => Object.keys(JSON.parse(value)).sort();
    expect(listFields(phone.storedValues.get(`note:${noteId}`))).toEqual(
      listFields(STORED_VALUES[`note:${SHOPPING_NOTE_ID}`]),
    );
  });

  test('a new font record has the fields of version 1', async () => {
    const phone = createVersion1Phone();
    (await startStore(phone)).fonts.addFont();
    const bytes = phone.files.get(CUSTOM_FONT.fileUri);
    phone.answerPicker({name: 'Second.ttf', bytes});
    await runPromises();

    const [, addedFont] = JSON.parse(phone.storedValues.get('fonts'));
    expect(Object.keys(addedFont).sort()).toEqual(
      Object.keys(CUSTOM_FONT).sort(),
    );
  });

  test('a backup equals that of version 1', async () => {
    const phone = createVersion1Phone();
    jest.setSystemTime(new Date(FIXTURE_BACKUP.createdAt));
    (await startStore(phone)).backup.saveBackup();
    await runPromises();
    phone.answerPicker(true);
    await runPromises();

    const [{bytes}] = phone.savedFiles;
    expect(JSON.parse(Buffer.from(bytes))).toEqual(FIXTURE_BACKUP);
  });
});
