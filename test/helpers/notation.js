import {createLine} from '../../src/utils/lines';

// In this notation " / " separates lines and "[x]" marks a crossed-out line.

export function parseNotation(notation) {
  return notation
    .split(' / ')
    .map(text =>
      createLine(text.replace(/^\[x\]/, ''), text.startsWith('[x]')),
    );
}

export function formatNotation(lines) {
  return lines
    .map(({text, crossedOut}) => (crossedOut ? `[x]${text}` : text))
    .join(' / ');
}
