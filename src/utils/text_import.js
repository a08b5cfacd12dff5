import {parseMarkedLine} from './crossout_markers';
import {InputError} from './errors';
import {MAX_BODY_LENGTH, MAX_TEXT_FILE_BYTES} from './limits';
import {joinLines} from './lines';
import {isBlank, normalizeLineEndings} from './text';
import {decodeUtf8} from './utf8';

function assertLength(name, length, maxLength) {
  if (length > maxLength) {
    throw new InputError('tooLong', `${name} ${length} exceeds ${maxLength}`);
  }
}

/** Returns the lines of received text, or throws `empty` or `tooLong`. */
export function parseText(text) {
  assertLength('text length', text.length, MAX_TEXT_FILE_BYTES);
  if (isBlank(text)) {
    throw new InputError('empty', 'text contains only whitespace');
  }
  const lines = normalizeLineEndings(text)
    .replace(/\n$/, '')
    .split('\n')
    .map(parseMarkedLine);
  assertLength('body length', joinLines(lines).length, MAX_BODY_LENGTH);
  return lines;
}

/** Like parseText for a file's bytes. Also throws `notUtf8`. */
export function parseTextFile(bytes) {
  if (bytes.includes(0)) {
    throw new InputError('notUtf8', 'bytes contain NUL');
  }
  // Precedes decoding, because an oversized file arrives cut inside a character.
  assertLength('byte count', bytes.length, MAX_TEXT_FILE_BYTES);
  return parseText(decodeUtf8(bytes, 'notUtf8'));
}
