import {nanoid} from 'nanoid/non-secure';
import {isBlank} from './text';
import {findTextChange} from './text_change';

// Short, so that the stored value of 20,001 lines stays under Android's 2 MB row limit.
const LINE_ID_LENGTH = 8;

export function createLine(text, crossedOut = false) {
  return {id: nanoid(LINE_ID_LENGTH), text, crossedOut};
}

export function createLines(text) {
  return text.split('\n').map(lineText => createLine(lineText));
}

export function joinLines(lines) {
  return lines.map(line => line.text).join('\n');
}

export function isEmptyBody(lines) {
  return lines.length === 1 && lines[0].text === '' && !lines[0].crossedOut;
}

/** Returns the index, in the joined text, of the end of the line `lineId`. */
export function getLineEndIndex(lines, lineId) {
  const lineIndex = lines.findIndex(line => line.id === lineId);
  return joinLines(lines.slice(0, lineIndex + 1)).length;
}

function findLinePosition(lines, textIndex) {
  let lineIndex = 0;
  let column = textIndex;
  while (column > lines[lineIndex].text.length) {
    column -= lines[lineIndex].text.length + 1;
    lineIndex += 1;
  }
  return {lineIndex, column};
}

// Of the first and last line of a change, a `remainder` lies outside the changed
// range. These ranks decide which line passes on its id and flag.
const REMOVED = 0;
const BLANK_BUT_INTACT = 1;
const HAS_TEXT = 2;

function rankRemainder({line, remainder}) {
  if (!isBlank(remainder)) {
    return HAS_TEXT;
  }
  return remainder === line.text ? BLANK_BUT_INTACT : REMOVED;
}

function inheritLine(boundary, text) {
  return rankRemainder(boundary) === REMOVED
    ? createLine(text)
    : {...boundary.line, text};
}

function mergeLines(head, tail, text) {
  const rankDelta = rankRemainder(head) - rankRemainder(tail);
  if (rankDelta !== 0) {
    return inheritLine(rankDelta > 0 ? head : tail, text);
  }
  const line = inheritLine(head, text);
  return {...line, crossedOut: line.crossedOut && tail.line.crossedOut};
}

function createChangedLines(head, tail, insertedText) {
  const texts = (head.remainder + insertedText + tail.remainder).split('\n');
  const lastIndex = texts.length - 1;
  if (head.line === tail.line) {
    const hasTextOnlyInTail =
      isBlank(head.remainder) && !isBlank(tail.remainder);
    const ownerIndex = hasTextOnlyInTail ? lastIndex : 0;
    return texts.map((text, index) =>
      index === ownerIndex ? {...head.line, text} : createLine(text),
    );
  }
  if (texts.length === 1) {
    return [mergeLines(head, tail, texts[0])];
  }
  return [
    inheritLine(head, texts[0]),
    ...texts.slice(1, lastIndex).map(text => createLine(text)),
    inheritLine(tail, texts[lastIndex]),
  ];
}

/** Applies a text change. Lines outside its range keep their identity. */
export function replaceTextRange(lines, {start, end, insertedText}) {
  if (start === end && insertedText === '') {
    return lines;
  }
  const from = findLinePosition(lines, start);
  const to = findLinePosition(lines, end);
  const firstLine = lines[from.lineIndex];
  const lastLine = lines[to.lineIndex];
  const changedLines = createChangedLines(
    {line: firstLine, remainder: firstLine.text.slice(0, from.column)},
    {line: lastLine, remainder: lastLine.text.slice(to.column)},
    insertedText,
  );
  return lines
    .slice(0, from.lineIndex)
    .concat(changedLines, lines.slice(to.lineIndex + 1));
}

/** Returns the lines after the editor's text became `text`. */
export function applyTextChange(lines, text, caretIndex) {
  const change = findTextChange(joinLines(lines), text, caretIndex);
  return replaceTextRange(lines, change);
}

/** A final empty line is filled, so that appending leaves no gap. */
export function appendLines(lines, addedLines) {
  const keptLines = isEmptyBody(lines.slice(-1)) ? lines.slice(0, -1) : lines;
  return keptLines.concat(addedLines);
}
