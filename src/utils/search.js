const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

// Characters that canonical decomposition does not reduce to what users type.
const REPLACEMENTS = {
  ß: 'ss',
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
  '\u00A0': ' ',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case and accents. A match is a substring of the normalized text. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character]);
}

const LEADING_CONTEXT_LENGTH = 12;

/**
 * Returns the first line that contains `normalizedQuery`, or null. A match far
 * into the line moves to its start, where a single-line row still shows it.
 */
export function findMatchingLine(lines, normalizedQuery) {
  const line = lines.find(({text}) =>
    normalizeSearchText(text).includes(normalizedQuery),
  );
  if (!line) {
    return null;
  }
  const matchIndex = normalizeSearchText(line.text).indexOf(normalizedQuery);
  const wordStart =
    line.text.lastIndexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH) + 1;
  return wordStart > 1
    ? {...line, text: `…${line.text.slice(wordStart)}`}
    : line;
}
