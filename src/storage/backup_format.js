import {utf8fromString} from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import {InputError} from '../utils/errors';
import {MAX_BACKUP_FILE_BYTES, MAX_BODY_LENGTH} from '../utils/limits';
import {createLine, joinLines} from '../utils/lines';
import {INITIAL_WINDOW_FIELDS} from '../utils/notes';
import {pickFields} from '../utils/records';
import {decodeUtf8} from '../utils/utf8';
import {noteContentEntries, preferenceEntries, versionSchema} from './schema';

const FORMAT_NAME = 'perch-backup';
const FORMAT_VERSION = 1;
const HEADER_LENGTH = 100;
const MAX_BYTES_PER_UTF16_UNIT = 3;

const linesSchema = v.pipe(
  v.array(
    v.object({
      text: v.pipe(v.string(), v.excludes('\n')),
      crossedOut: v.boolean(),
    }),
  ),
  v.nonEmpty(),
  v.check(lines => joinLines(lines).length <= MAX_BODY_LENGTH),
);

const backupSchema = v.object({
  version: versionSchema,
  settings: v.object(preferenceEntries),
  notes: v.pipe(
    v.array(v.object({...noteContentEntries, lines: linesSchema})),
    v.check(notes => new Set(notes.map(note => note.id)).size === notes.length),
  ),
});

const NOTE_FIELDS = Object.keys(noteContentEntries);
const PREFERENCE_FIELDS = Object.keys(preferenceEntries);

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_FILE_BYTES) {
    throw new InputError(
      'tooLarge',
      `byte count ${byteCount} exceeds ${MAX_BACKUP_FILE_BYTES}`,
    );
  }
}

/** Throws `tooLarge` instead of returning a backup that could not be restored. */
export function serializeBackup(notes, settings) {
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    settings: pickFields(settings, PREFERENCE_FIELDS),
    notes: notes.map(note => ({
      ...pickFields(note, NOTE_FIELDS),
      lines: note.lines.map(({text: lineText, crossedOut}) => ({
        text: lineText,
        crossedOut,
      })),
    })),
  });
  // Counting bytes copies the text, so it is skipped where the limit is out of reach.
  if (text.length * MAX_BYTES_PER_UTF16_UNIT > MAX_BACKUP_FILE_BYTES) {
    assertBackupSize(utf8fromString(text).length);
  }
  return text;
}

function parseBackupJson(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  const errorCode = header.includes(FORMAT_NAME) ? 'damaged' : 'foreign';
  const text = decodeUtf8(bytes, errorCode);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(errorCode, `backup is not JSON: ${error.message}`);
  }
}

/**
 * Returns {settings, notes}, with the notes as closed records. Throws `empty`,
 * `foreign`, `damaged`, `newerVersion` or `invalid`.
 */
export function parseBackup(bytes) {
  if (bytes.length === 0) {
    throw new InputError('empty', 'backup has 0 bytes');
  }
  const backup = parseBackupJson(bytes);
  if (backup?.format !== FORMAT_NAME) {
    throw new InputError('foreign', `format is not "${FORMAT_NAME}"`);
  }
  if (v.is(versionSchema, backup.version) && backup.version > FORMAT_VERSION) {
    throw new InputError(
      'newerVersion',
      `version ${backup.version} is newer than ${FORMAT_VERSION}`,
    );
  }
  const result = v.safeParse(backupSchema, backup, {abortEarly: true});
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]);
    throw new InputError('invalid', `${path} is invalid`, {path});
  }
  return {
    settings: result.output.settings,
    notes: result.output.notes.map(note => ({
      ...note,
      ...INITIAL_WINDOW_FIELDS,
      lines: note.lines.map(line => createLine(line.text, line.crossedOut)),
    })),
  };
}
