import {Buffer} from 'node:buffer';
import {getDialog, pressButton} from '../helpers/controls';
import {
  IMAGE_FILE,
  answerPicker,
  createFile,
  importFile,
  listFilePaths,
} from '../helpers/files';
import {getScreenTitle, listRowLabels} from '../helpers/manager';
import {chooseMoreItem, getLines} from '../helpers/note';
import {launchWithNotes} from '../helpers/seed';
import {getStoredNote, listStoredNotes} from '../helpers/stored_data';
import {NOTE_SURFACES} from '../helpers/surfaces';
import {listNoteLabels} from '../helpers/windows';

const ERROR_TITLE = "This file can't be imported";

const createTextFile = content => createFile('List.txt', content);

const REFUSED_ANSWERS = [
  ['Windows-1252', createTextFile([0x4b, 0xe4, 0x73, 0x65]), /not UTF-8/],
  ['UTF-16', createTextFile(Buffer.from('\uFEFFa', 'utf16le')), /not UTF-8/],
  ['a NUL byte', createTextFile('a\0b'), /not UTF-8/],
  ['a renamed image', {...IMAGE_FILE, name: 'List.txt'}, /not UTF-8/],
  ['20,001 characters', createTextFile('a'.repeat(20001)), /too long/],
  ['an empty file', createTextFile(''), /empty/],
  ['only a byte-order mark', createTextFile('\uFEFF\r\n'), /empty/],
  ['an unreadable file', {errorCode: 'unreadable'}, /couldn't be read/],
  [
    'a missing picker',
    {errorCode: 'unavailable'},
    /didn't open the file picker/,
  ],
];

describe('importing from the Manager', () => {
  test.each([
    ['LF', 'Äpfel\n牛乳\n🍞\n'],
    ['a byte-order mark and CRLF', '\uFEFFÄpfel\r\n牛乳\r\n🍞\r\n'],
    ['CR and no final newline', 'Äpfel\r牛乳\r🍞'],
  ])('a file with %s floats as a note named after it', async (_, content) => {
    const phone = await launchWithNotes();

    await importFile(phone, createFile('Einkauf.v2.TXT', content));

    expect(listNoteLabels()).toEqual(['Einkauf.v2']);
    expect(getStoredNote(phone).lines).toBe('Äpfel / 牛乳 / 🍞');
    expect(listFilePaths(phone)).toEqual([]);
  });

  test('cross-out markers become crossed-out lines', async () => {
    const phone = await launchWithNotes();

    await importFile(phone, createTextFile('✓ eggs\n~~tea~~\n~~a~~ ~~b~~'));

    expect(getLines()).toBe('[x]eggs / [x]tea / ~~a~~ ~~b~~');
  });

  test('all other text stays literal', async () => {
    const phone = await launchWithNotes();

    await importFile(phone, createTextFile('- [ 1 ] Äpfel\n[{"a":1}]'));

    expect(getLines()).toBe('- [ 1 ] Äpfel / [{"a":1}]');
  });

  test('the title is cut to 60 characters', async () => {
    const phone = await launchWithNotes();

    await importFile(phone, createFile(`${'n'.repeat(70)}.txt`, 'milk'));

    expect(listRowLabels()).toEqual(['n'.repeat(60)]);
  });

  test('the length is checked after the mark, markers and final newline are dropped', async () => {
    const phone = await launchWithNotes();
    const text = '牛'.repeat(20000);

    await importFile(phone, createTextFile(`\uFEFF✓ ${text}\r\n`));

    expect(getStoredNote(phone).lines).toBe(`[x]${text}`);
  });

  test.each(REFUSED_ANSWERS)(
    '%s is refused with the cause',
    async (_, answer, message) => {
      const phone = await launchWithNotes();

      await importFile(phone, answer);

      expect(getDialog()).toEqual({
        title: ERROR_TITLE,
        message: expect.stringMatching(message),
      });
      expect(listStoredNotes(phone)).toEqual([]);
      expect(listFilePaths(phone)).toEqual([]);
    },
  );

  test('20 MB of text is refused after 128 kB', async () => {
    const phone = await launchWithNotes();

    await importFile(phone, createTextFile('ä'.repeat(10 * 1024 * 1024)));

    expect(getDialog().message).toMatch(/too long/);
    expect(phone.pickRequests).toEqual([
      {mimeTypes: ['text/*', 'application/octet-stream'], maxBytes: 128 * 1024},
    ]);
  });

  test('notes are hidden until the picker is cancelled, and nothing changes', async () => {
    const phone = await launchWithNotes(['milk']);

    await pressButton('Import text');
    expect(listNoteLabels()).toEqual([]);

    await answerPicker(phone, null);
    expect(listNoteLabels()).toEqual(['milk']);
    expect(getDialog()).toBeNull();
  });

  test('without the overlay permission the note opens full screen', async () => {
    const phone = await launchWithNotes([], {
      deviceState: {canDrawOverlays: false},
    });

    await importFile(phone, createTextFile('milk'));

    expect(getScreenTitle()).toBe('List');
    expect(getLines()).toBe('milk');
  });
});

describe.each(NOTE_SURFACES)('importing %s', (_, showNote) => {
  async function importIntoNote(phone, answer) {
    await chooseMoreItem('Import text');
    await answerPicker(phone, answer);
  }

  test('appends the lines and keeps the title', async () => {
    const phone = await showNote({title: 'Shop', lines: '[x]eggs'});

    await importIntoNote(phone, createTextFile('bread\n✓ tea\n'));

    expect(getLines()).toBe('[x]eggs / bread / [x]tea');
    expect(getStoredNote(phone).title).toBe('Shop');
  });

  test('accepts a file that fills the note exactly', async () => {
    const phone = await showNote('eggs');

    await importIntoNote(phone, createTextFile('a'.repeat(19995)));

    expect(getStoredNote(phone).body).toHaveLength(20000);
  });

  test.each([
    ['a file that does not fit', createTextFile('a'.repeat(19996)), /to fit/],
    ['an image', IMAGE_FILE, /not UTF-8/],
  ])('refuses %s whole', async (__, file, message) => {
    const phone = await showNote('eggs');

    await importIntoNote(phone, file);

    expect(getDialog()).toEqual({
      title: ERROR_TITLE,
      message: expect.stringMatching(message),
    });
    expect(getStoredNote(phone).body).toBe('eggs');
  });

  test('changes nothing when the picker is cancelled', async () => {
    const phone = await showNote('eggs');

    await importIntoNote(phone, null);

    expect(getLines()).toBe('eggs');
    expect(getDialog()).toBeNull();
  });
});
