import * as v from 'valibot';
import {joinLines} from '../utils/lines';
import {getLinesKey, getNoteKey} from './keys';
import {noteSchema} from './schema';

// Each parse function returns null for a missing or unreadable value.

function parseJson(rawValue) {
  try {
    return JSON.parse(rawValue);
  } catch {
    return null;
  }
}

function validateValue(schema, value) {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : null;
}

export function parseValue(schema, rawValue) {
  return validateValue(schema, parseJson(rawValue));
}

export function parseNote(noteId, rawValue) {
  const storedNote = parseJson(rawValue);
  if (storedNote?.id !== noteId || typeof storedNote.body !== 'string') {
    return null;
  }
  const fields = validateValue(noteSchema, storedNote);
  return fields && {fields, body: storedNote.body};
}

// Checked without a schema: lines outnumber notes, and dominate the load time.
function isStoredLine(line) {
  return (
    typeof line?.id === 'string' &&
    typeof line.text === 'string' &&
    typeof line.crossedOut === 'boolean'
  );
}

/** Lines that disagree with `body` are unreadable too. */
export function parseLines(body, rawValue) {
  const storedLines = parseJson(rawValue);
  const isReadable =
    Array.isArray(storedLines) &&
    storedLines.length > 0 &&
    storedLines.every(isStoredLine) &&
    joinLines(storedLines) === body;
  return isReadable
    ? storedLines.map(({id, text, crossedOut}) => ({id, text, crossedOut}))
    : null;
}

/** Returns the [key, value] entries of a note and its lines. */
export function serializeNote({lines, ...fields}) {
  const storedLines = lines.map(({id, text, crossedOut}, index) => ({
    id,
    noteId: fields.id,
    index,
    text,
    crossedOut,
  }));
  return [
    [
      getNoteKey(fields.id),
      JSON.stringify({...fields, body: joinLines(lines)}),
    ],
    [getLinesKey(fields.id), JSON.stringify(storedLines)],
  ];
}
