import fc from 'fast-check';
import {
  appendLines,
  applyTextChange,
  createLine,
  getLineEndIndex,
  joinLines,
} from '../../src/utils/lines';
import {findTextChange} from '../../src/utils/text_change';
import {formatNotation, parseNotation} from '../helpers/notation';

/** `textWithCaret` is the editor's new text, with "|" at the caret. */
function editLines(notation, textWithCaret) {
  const text = textWithCaret.replace('|', '');
  const caretIndex = textWithCaret.indexOf('|');
  return formatNotation(
    applyTextChange(parseNotation(notation), text, caretIndex),
  );
}

describe('applyTextChange', () => {
  test.each([
    [
      'editing a line keeps its flag',
      'eggs / [x]bread',
      'eggs\nrye |bread',
      'eggs / [x]rye bread',
    ],
    [
      'a split gives the flag to the first part',
      '[x]rye bread',
      'rye\n| bread',
      '[x]rye /  bread',
    ],
    [
      'Enter at the start leaves the flag with the text',
      '[x]bread',
      '\n|bread',
      ' / [x]bread',
    ],
    [
      'Enter at the end adds a line without the flag',
      '[x]bread',
      'bread\n|',
      '[x]bread / ',
    ],
    [
      'Enter after leading spaces leaves the flag with the text',
      '[x]  tea',
      '  \n|tea',
      '   / [x]tea',
    ],
    [
      'Backspace on an empty line keeps the flag above',
      '[x]bread / ',
      'bread|',
      '[x]bread',
    ],
    [
      'Backspace into an empty line keeps the flag below',
      ' / [x]bread',
      '|bread',
      '[x]bread',
    ],
    [
      'a merge drops a flag that only the first line has',
      '[x]rye / bread',
      'rye|bread',
      'ryebread',
    ],
    [
      'a merge drops a flag that only the second line has',
      'rye / [x]bread',
      'rye|bread',
      'ryebread',
    ],
    [
      'a merge keeps a flag that both lines have',
      '[x]rye / [x]bread',
      'rye|bread',
      '[x]ryebread',
    ],
    [
      'the caret shows that the first of two equal lines was deleted',
      'tea / [x]tea',
      '|tea',
      '[x]tea',
    ],
    [
      'the caret shows that the second of two equal lines was deleted',
      'tea / [x]tea',
      'tea|',
      'tea',
    ],
    [
      'deleting a crossed-out line shifts no flag',
      'eggs / [x]bread / tea',
      'eggs\n|tea',
      'eggs / tea',
    ],
    [
      'lines pasted at the end of a line have no flag',
      '[x]x',
      'xa\nb\nc|',
      '[x]xa / b / c',
    ],
    [
      'lines pasted above a line leave it its flag',
      '[x]x',
      'a\nb\n|x',
      'a / b / [x]x',
    ],
    [
      'deleting everything leaves one line without a flag',
      '[x]a / [x]b',
      '|',
      '',
    ],
    [
      'a correction behind the caret keeps all flags',
      '[x]bred / tea',
      'bread\ntea|',
      '[x]bread / tea',
    ],
    [
      'a correction that ends in Enter keeps the flag',
      '[x]bred',
      'bread\n|',
      '[x]bread / ',
    ],
    [
      'replacing a range across lines keeps the flags at both ends',
      '[x]ab / c / [x]de',
      'a1\n2|e',
      '[x]a1 / [x]2e',
    ],
  ])('%s', (_, notation, textWithCaret, expectedNotation) => {
    expect(editLines(notation, textWithCaret)).toBe(expectedNotation);
  });

  test('unchanged text returns the same lines', () => {
    const lines = parseNotation('a / [x]b');
    expect(applyTextChange(lines, 'a\nb', 1)).toBe(lines);
  });
});

describe('applyTextChange for any edit', () => {
  const SEEDED = {seed: 20270110, numRuns: 3000};
  // A small alphabet makes equal lines, and so ambiguous edits, common.
  const textOf = (...units) =>
    fc.string({unit: fc.constantFrom(...units), maxLength: 3});
  const anyLines = fc.array(
    fc
      .tuple(textOf('a', 'b', ' '), fc.boolean())
      .map(fields => createLine(...fields)),
    {minLength: 1, maxLength: 7},
  );

  function createEdit([lines, indexA, indexB, insertedText]) {
    const previousText = joinLines(lines);
    const [start, end] = [indexA, indexB ?? indexA]
      .map(index => index % (previousText.length + 1))
      .sort((a, b) => a - b);
    const text =
      previousText.slice(0, start) + insertedText + previousText.slice(end);
    const result = applyTextChange(lines, text, start + insertedText.length);
    return {lines, start, end, text, result};
  }

  const anyEdit = fc
    .tuple(
      anyLines,
      fc.nat(),
      fc.option(fc.nat(), {freq: 2}),
      textOf('a', 'b', ' ', '\n'),
    )
    .map(createEdit);

  test('the lines join to the new text', () => {
    fc.assert(
      fc.property(anyEdit, ({text, result}) => {
        expect(joinLines(result)).toBe(text);
      }),
      SEEDED,
    );
  });

  test('line ids stay unique', () => {
    fc.assert(
      fc.property(anyEdit, ({result}) => {
        expect(new Set(result.map(line => line.id)).size).toBe(result.length);
      }),
      SEEDED,
    );
  });

  test('a line outside the edited range keeps its id and flag', () => {
    fc.assert(
      fc.property(anyEdit, ({lines, start, end, result}) => {
        const untouchedLines = lines.filter(line => {
          const lineEnd = getLineEndIndex(lines, line.id);
          return lineEnd < start || lineEnd - line.text.length > end;
        });
        expect(result).toEqual(expect.arrayContaining(untouchedLines));
      }),
      SEEDED,
    );
  });
});

describe('findTextChange', () => {
  test('a replaced emoji is not split at the surrogate that both share', () => {
    expect(findTextChange('a👍', 'a👎', 3)).toEqual({
      start: 1,
      end: 3,
      insertedText: '👎',
    });
  });
});

describe('appendLines', () => {
  test.each([
    ['adds after the last line', 'a', 'a / [x]b'],
    ['fills an empty note', '', '[x]b'],
    ['fills a final empty line', 'a / ', 'a / [x]b'],
  ])('%s', (_, notation, expectedNotation) => {
    const lines = appendLines(parseNotation(notation), parseNotation('[x]b'));
    expect(formatNotation(lines)).toBe(expectedNotation);
  });
});
