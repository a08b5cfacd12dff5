import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {MAX_TITLE_LENGTH} from './limits';

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;
const MIN_PARAGRAPH_LENGTH = 120;

export function isBlank(text) {
  return text.trim() === '';
}

export function normalizeLineEndings(text) {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns at most `maxLength` UTF-16 units of `text`, cut between graphemes. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  for (const {index, segment} of graphemeSegments(text)) {
    if (index + segment.length > maxLength) {
      return text.slice(0, index);
    }
  }
  return '';
}

/** Converts any text to a single-line title within the length limit. */
export function createTitle(text) {
  return truncateText(text.trim().replace(/[\r\n]+/g, ' '), MAX_TITLE_LENGTH);
}

/** Returns the first two graphemes of `title`, or one if it is an emoji. */
export function getInitials(title) {
  const [first, second] = graphemeSegments(title.trim());
  if (!first) {
    return '';
  }
  if (!second || EMOJI.test(first.segment)) {
    return first.segment;
  }
  return (first.segment + second.segment).trim();
}

/** A paragraph takes the direction of its first letter. */
export function isRightToLeft(text) {
  return RIGHT_TO_LEFT_LETTER.test(text.match(LETTER)?.[0] ?? '');
}

export function splitFileName(fileName) {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex <= 0) {
    return {baseName: fileName, extension: ''};
  }
  return {
    baseName: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}

/**
 * Text does not report which character was tapped. In a paragraph, this returns
 * the end of the word at `heightFraction` of the text; in a short line, its end.
 */
export function estimateTappedColumn(text, heightFraction) {
  if (text.length < MIN_PARAGRAPH_LENGTH) {
    return text.length;
  }
  const wordEnd = text.indexOf(' ', Math.round(heightFraction * text.length));
  return wordEnd === -1 ? text.length : wordEnd;
}
