import {joinLines} from './lines';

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

// Keyed by record, so an edit normalizes that note alone.
const searchEntries = new WeakMap();

function getSearchEntry(note) {
  if (!searchEntries.has(note)) {
    const text = normalizeSearchText(`${joinLines(note.lines)}\n${note.title}`);
    searchEntries.set(note, {id: note.id, text});
  }
  return searchEntries.get(note);
}

/** `ids` keeps its identity when every entry still matches. */
function narrowResult(result, query) {
  const entries = result.entries.filter(({text}) => text.includes(query));
  const isUnchanged = entries.length === result.entries.length;
  return {
    query,
    entries,
    ids: isUnchanged ? result.ids : entries.map(({id}) => id),
  };
}

/**
 * Returns a function from a normalized query to the ids of the matching `notes`.
 * It keeps the results for the prefixes of the last query: typing narrows the
 * previous result, and deleting returns to an earlier one.
 */
export function createSearch(notes) {
  const ids = notes.map(note => note.id);
  let results = [{query: '', entries: notes.map(getSearchEntry), ids}];
  return query => {
    results = results.filter(result => query.startsWith(result.query));
    const closestResult = results[results.length - 1];
    if (closestResult.query !== query) {
      results.push(narrowResult(closestResult, query));
    }
    return results[results.length - 1].ids;
  };
}

const LEADING_CONTEXT_LENGTH = 12;

/**
 * Returns the first line of `note` that contains `normalizedQuery`, or null. A
 * match far into the line moves to its start, where a single-line row still shows it.
 */
export function findMatchingLine(note, normalizedQuery) {
  const {text} = getSearchEntry(note);
  const matchIndex = text.indexOf(normalizedQuery);
  const precedingTexts = text.slice(0, matchIndex).split('\n');
  // The title follows the last line, so a match in it has no line.
  const line = note.lines[precedingTexts.length - 1];
  if (matchIndex === -1 || !line) {
    return null;
  }
  const column = precedingTexts.pop().length;
  const wordStart =
    line.text.lastIndexOf(' ', column - LEADING_CONTEXT_LENGTH) + 1;
  return wordStart > 1
    ? {...line, text: `…${line.text.slice(wordStart)}`}
    : line;
}
