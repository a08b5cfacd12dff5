import {Buffer} from 'node:buffer';
import {parseBackup, serializeBackup} from '../../src/storage/backup_format';
import {
  DEFAULT_PREFERENCES,
  createBackup,
  createBackupNote,
  createNote,
  encodeBackup,
} from '../fixtures/records';
import {BACKUP_BYTES} from '../fixtures/version_1';

const BYTE_ORDER_MARK = '\uFEFF';

function getRefusal(bytes) {
  try {
    parseBackup(bytes);
  } catch ({code, messageValues}) {
    return {code, ...messageValues};
  }
  return null;
}

function encodeNote(fields) {
  return encodeBackup(createBackup([createBackupNote('a', fields)]));
}

function createLines(...texts) {
  return texts.map(text => ({text, crossedOut: false}));
}

describe('serializeBackup', () => {
  test('omits window fields, line ids and hasCompletedFirstRun', () => {
    const text = serializeBackup([{...createNote('a'), state: 'open'}], {
      ...DEFAULT_PREFERENCES,
      hasCompletedFirstRun: true,
    });

    expect(JSON.parse(text)).toEqual(
      createBackup([createBackupNote('a')], {createdAt: expect.any(String)}),
    );
  });

  test.each([
    ['emoji', '👩‍👩‍👧'],
    ['a lone surrogate', '\uD83D'],
    ['control characters', '\0\t\u2028'],
    ['a byte-order mark', BYTE_ORDER_MARK],
  ])('a line with %s survives the round trip', (_, body) => {
    const text = serializeBackup([createNote('a', body)], DEFAULT_PREFERENCES);

    const [note] = parseBackup(Buffer.from(text)).notes;
    expect(note.lines).toMatchObject(createLines(body));
  });

  test('refuses more than 50 MB, counted in bytes', () => {
    // 18 million characters of 3 bytes each.
    const notes = Array(900).fill(createNote('a', '語'.repeat(20000)));

    expect(() => serializeBackup(notes, DEFAULT_PREFERENCES)).toThrow(
      expect.objectContaining({code: 'tooLarge'}),
    );
  });
});

describe('parseBackup', () => {
  test('returns closed notes, whatever state the file gives', () => {
    const [note] = parseBackup(encodeNote({state: 'open'})).notes;

    expect(note.state).toBe('closed');
  });

  test('gives each line its own id', () => {
    const [note] = parseBackup(
      encodeNote({lines: createLines('a', 'a')}),
    ).notes;

    expect(new Set(note.lines.map(line => line.id)).size).toBe(2);
  });

  test('drops unknown fields', () => {
    const [note] = parseBackup(encodeNote({pinned: true})).notes;

    expect(note).not.toHaveProperty('pinned');
  });

  test('accepts a backup without notes', () => {
    expect(parseBackup(encodeBackup(createBackup([]))).notes).toEqual([]);
  });

  test('accepts a byte-order mark and CRLF, as a text editor saves them', () => {
    const backup = JSON.parse(BACKUP_BYTES);
    const text = JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n');

    expect(
      parseBackup(Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`)),
    ).toMatchObject({settings: backup.settings, notes: backup.notes});
  });

  test.each([
    ['the longest id', {id: 'i'.repeat(21)}],
    ['the longest title', {title: 't'.repeat(60)}],
    ['the lowest values', {fontSize: 10, transparency: 0}],
    ['the highest values', {fontSize: 32, transparency: 80}],
    ['the longest body', {lines: createLines('x'.repeat(19999), '')}],
  ])('accepts %s', (_, fields) => {
    expect(parseBackup(encodeNote(fields)).notes).toMatchObject([fields]);
  });
});

describe('refusals', () => {
  test.each([
    ['empty', 'no bytes', Buffer.alloc(0)],
    ['foreign', 'plain text', Buffer.from('milk')],
    ['foreign', 'an image', Buffer.from([0x89, 0x50, 0x4e, 0x47])],
    ['foreign', 'JSON null', Buffer.from('null')],
    ['foreign', 'a JSON array', Buffer.from('[]')],
    ['foreign', 'another format', encodeBackup({format: 'other', version: 1})],
    [
      'damaged',
      'bytes that are not UTF-8',
      Buffer.from(encodeNote({title: 'Käse'}).toString(), 'latin1'),
    ],
    [
      'newerVersion',
      'version 2 in any structure',
      encodeBackup({format: 'perch-backup', version: 2}),
    ],
  ])('%s: %s', (code, _, bytes) => {
    expect(getRefusal(bytes)).toEqual({code});
  });

  test('damaged: a backup cut at any byte after its format name', () => {
    const codes = new Set();
    const firstLength = '{"format":"perch-backup'.length;
    for (let length = firstLength; length < BACKUP_BYTES.length; length += 1) {
      codes.add(getRefusal(BACKUP_BYTES.subarray(0, length))?.code);
    }

    expect([...codes]).toEqual(['damaged']);
  });

  test.each([
    ['id', ''],
    ['id', 'i'.repeat(22)],
    ['id', 'a:b'],
    ['title', 't'.repeat(61)],
    ['title', undefined],
    ['paperColor', '#FC0'],
    ['fontId', '../font'],
    ['fontSize', 9],
    ['fontSize', 33],
    ['fontSize', '19'],
    ['transparency', -1],
    ['transparency', 81],
    ['bold', 1],
    ['italic', null],
    ['locked', 'false'],
    ['createdAt', '2027-01-10'],
    ['updatedAt', '2027-13-01T00:00:00.000Z'],
    ['lines', []],
    ['lines', 'milk'],
  ])('invalid: %s of %p', (field, value) => {
    expect(getRefusal(encodeNote({[field]: value}))).toEqual({
      code: 'invalid',
      path: `notes.0.${field}`,
    });
  });

  test.each([
    ['a body of 20,001 characters', createLines('x'.repeat(20000), '')],
    ['a newline inside a line', createLines('a\nb')],
    ['a line without crossedOut', [{text: 'a'}]],
  ])('invalid: %s', (_, lines) => {
    expect(getRefusal(encodeNote({lines}))).toEqual({
      code: 'invalid',
      path: expect.stringMatching(/^notes\.0\.lines/),
    });
  });

  test.each([
    ['defaultPaperColor', 'yellow'],
    ['defaultFontSize', 33],
    ['defaultTransparency', 81],
    ['startAtBoot', 'yes'],
    ['theme', 'sepia'],
    ['language', 'fr'],
    ['shareCrossoutStyle', 'none'],
  ])('invalid: the setting %s of %p', (field, value) => {
    const settings = {...DEFAULT_PREFERENCES, [field]: value};

    expect(getRefusal(encodeBackup(createBackup([], {settings})))).toEqual({
      code: 'invalid',
      path: `settings.${field}`,
    });
  });

  test.each([0, 1.5, '1', undefined])('invalid: version %p', version => {
    expect(getRefusal(encodeBackup(createBackup([], {version})))).toEqual({
      code: 'invalid',
      path: 'version',
    });
  });

  test('invalid: two notes with one id', () => {
    const backup = createBackup([createBackupNote('a'), createBackupNote('a')]);

    expect(getRefusal(encodeBackup(backup))).toEqual({
      code: 'invalid',
      path: 'notes',
    });
  });
});
