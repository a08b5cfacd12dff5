import chunk from 'lodash/chunk';
import {InputError} from '../utils/errors';
import {createLines} from '../utils/lines';
import {
  FONTS_KEY,
  LINES_PREFIX,
  NOTE_INDEX_KEY,
  NOTE_PREFIX,
  NOTICE_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
  getLinesKey,
  getNoteKey,
  getUnreadableKey,
} from './keys';
import {
  SCHEMA_VERSION,
  fontsSchema,
  settingsSchema,
  stringListSchema,
  versionSchema,
} from './schema';
import {parseLines, parseNote, parseValue} from './serialization';

// AsyncStorage's multiGet is quadratic in its key count.
const READ_BATCH_SIZE = 500;

async function readRawValues(storage) {
  const rawValues = new Map();
  for (const keys of chunk(await storage.getAllKeys(), READ_BATCH_SIZE)) {
    const entries = await storage.multiGet(keys);
    entries.forEach(entry => rawValues.set(entry[0], entry[1]));
  }
  return rawValues;
}

/** The keys decide which notes exist; the index may be outdated or unreadable. */
function findNoteIds(rawValues) {
  const noteIds = new Set();
  rawValues.forEach((_, key) => {
    if (key.startsWith(NOTE_PREFIX)) {
      noteIds.add(key.slice(NOTE_PREFIX.length));
    } else if (key.startsWith(LINES_PREFIX)) {
      noteIds.add(key.slice(LINES_PREFIX.length));
    }
  });
  return noteIds;
}

/**
 * Reads everything and writes nothing. `version`, `noteIndex`, `settings` and
 * `fonts` are null when missing or unreadable. `unreadableValues` maps each such
 * key that has no copy yet to its raw value, which is empty for a missing key.
 * It also holds the lines of a skipped note. `noticeKeys` lists the keys that the
 * user has yet to be told about.
 */
export async function readStoredData(storage) {
  const rawValues = await readRawValues(storage);
  const unreadableValues = new Map();
  const noticeKeys = new Set(
    parseValue(stringListSchema, rawValues.get(NOTICE_KEY)),
  );

  function keepRawValue(key) {
    const rawValue = rawValues.get(key) ?? '';
    const isFreshInstall = rawValues.size === 0;
    if (!isFreshInstall && rawValues.get(getUnreadableKey(key)) !== rawValue) {
      unreadableValues.set(key, rawValue);
    }
  }

  function reportUnreadable(key) {
    keepRawValue(key);
    if (unreadableValues.has(key)) {
      noticeKeys.add(key);
    }
  }

  function readValue(key, schema) {
    const value = parseValue(schema, rawValues.get(key));
    if (value === null) {
      reportUnreadable(key);
    }
    return value;
  }

  function readNote(noteId) {
    const note = parseNote(noteId, rawValues.get(getNoteKey(noteId)));
    if (!note) {
      reportUnreadable(getNoteKey(noteId));
      // Its lines may be the only intact text, and a restore would overwrite them.
      keepRawValue(getLinesKey(noteId));
      return null;
    }
    const lines = parseLines(note.body, rawValues.get(getLinesKey(noteId)));
    if (!lines) {
      reportUnreadable(getLinesKey(noteId));
    }
    note.fields.lines = lines ?? createLines(note.body);
    return note.fields;
  }

  const version = readValue(SCHEMA_VERSION_KEY, versionSchema);
  if (version > SCHEMA_VERSION) {
    throw new InputError(
      'newerVersion',
      `schema version ${version} is newer than ${SCHEMA_VERSION}`,
    );
  }
  const noteIds = findNoteIds(rawValues);
  return {
    version,
    noteIds,
    noteIndex: readValue(NOTE_INDEX_KEY, stringListSchema),
    settings: readValue(SETTINGS_KEY, settingsSchema),
    fonts: readValue(FONTS_KEY, fontsSchema),
    notes: Array.from(noteIds, readNote).filter(Boolean),
    unreadableValues,
    noticeKeys: [...noticeKeys],
    hasFontsCopy: Boolean(rawValues.get(getUnreadableKey(FONTS_KEY))),
  };
}
