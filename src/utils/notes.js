import {nanoid} from 'nanoid/non-secure';
import {DEFAULT_NOTE_SIZE} from './geometry';
import {createLines} from './lines';
import {findMatchingLine} from './search';
import {createTitle, isBlank, truncateText} from './text';

const NOTE_ID_LENGTH = 12;
const SCANNED_LINE_COUNT = 32;
const MAX_PREVIEW_LINE_COUNT = 8;
const MAX_PREVIEW_LINE_LENGTH = 120;

/** The window fields of a note that has never floated; a zOrder of 0 marks it. */
export const INITIAL_WINDOW_FIELDS = {
  state: 'closed',
  x: 0,
  y: 0,
  ...DEFAULT_NOTE_SIZE,
  bubbleX: 0,
  bubbleY: 0,
  zOrder: 0,
};

/** `content` holds the style fields and, optionally, title and lines. */
export function createNoteRecord(content) {
  const timestamp = new Date().toISOString();
  return {
    title: '',
    lines: createLines(''),
    ...content,
    ...INITIAL_WINDOW_FIELDS,
    id: nanoid(NOTE_ID_LENGTH),
    locked: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns the title, else the first non-empty line, else an empty string. */
export function getHeading({title, lines}) {
  return (
    title || createTitle(lines.find(line => !isBlank(line.text))?.text ?? '')
  );
}

function shortenLine(line) {
  const text = truncateText(line.text.trim(), MAX_PREVIEW_LINE_LENGTH);
  return {...line, text};
}

/** Returns the line that matches a search, else the first lines after the heading. */
export function getPreviewLines(note, normalizedQuery) {
  const matchingLine =
    normalizedQuery && findMatchingLine(note, normalizedQuery);
  if (matchingLine) {
    return [shortenLine(matchingLine)];
  }
  return note.lines
    .slice(0, SCANNED_LINE_COUNT)
    .filter(line => !isBlank(line.text))
    .slice(note.title ? 0 : 1, MAX_PREVIEW_LINE_COUNT)
    .map(shortenLine);
}
