import {createLine} from './lines';

const CHECK_PREFIX = '✓ ';
const STRIKE_MARKER = '~~';

function canStrike(text) {
  return /^[^~]/.test(text) && !/~~|~$/.test(text);
}

/** Text that strike markers cannot enclose unambiguously gets the check prefix. */
function formatLine({text, crossedOut}, crossoutStyle) {
  if (!crossedOut) {
    return text;
  }
  return crossoutStyle === 'strike' && canStrike(text)
    ? STRIKE_MARKER + text + STRIKE_MARKER
    : CHECK_PREFIX + text;
}

export function formatSharedText({title, lines}, crossoutStyle) {
  const texts = lines.map(line => formatLine(line, crossoutStyle));
  return (title ? [title, ...texts] : texts).join('\n');
}

export function parseMarkedLine(text) {
  if (text.startsWith(CHECK_PREFIX)) {
    return createLine(text.slice(CHECK_PREFIX.length), true);
  }
  const innerText = text.slice(STRIKE_MARKER.length, -STRIKE_MARKER.length);
  const isStruck =
    text.startsWith(STRIKE_MARKER) &&
    text.endsWith(STRIKE_MARKER) &&
    canStrike(innerText);
  return isStruck ? createLine(innerText, true) : createLine(text);
}
