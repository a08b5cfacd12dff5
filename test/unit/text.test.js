import {
  createTitle,
  estimateTappedColumn,
  getInitials,
  isRightToLeft,
  splitFileName,
  truncateText,
} from '../../src/utils/text';

describe('truncateText', () => {
  test.each([
    ['keeps text that fits', 'milk', 4, 'milk'],
    ['cuts at the limit', 'milk', 2, 'mi'],
    ['returns nothing for a limit of 0', 'milk', 0, ''],
    ['returns nothing for a negative limit', '', -1, ''],
    ['keeps a skin tone with its emoji', 'a👍🏽', 3, 'a'],
    ['keeps a combining accent with its letter', 'cafe\u0301', 4, 'caf'],
    ['keeps both halves of a flag', '🇩🇪🇦🇹', 6, '🇩🇪'],
    ['keeps a joined emoji whole', '👩‍👩‍👧', 5, ''],
  ])('%s', (_, text, maxLength, expectedText) => {
    expect(truncateText(text, maxLength)).toBe(expectedText);
  });
});

describe('getInitials', () => {
  test.each([
    ['Packing list', 'Pa'],
    ['  Gifts', 'Gi'],
    ['A', 'A'],
    ['A list', 'A'],
    ['A\u0308pfel', 'A\u0308p'],
    ['12 eggs', '12'],
    ['买菜清单', '买菜'],
    ['🛒 Shopping', '🛒'],
    ['👍🏽👍🏽', '👍🏽'],
    ['🇩🇪Trip', '🇩🇪'],
    ['1️⃣st', '1️⃣'],
    ['   ', ''],
  ])('%j gives %j', (title, expectedInitials) => {
    expect(getInitials(title)).toBe(expectedInitials);
  });
});

describe('createTitle', () => {
  test('joins lines', () => {
    expect(createTitle(' Trip\r\nplan ')).toBe('Trip plan');
  });

  test('cuts to 60 units', () => {
    expect(createTitle('a'.repeat(61))).toHaveLength(60);
  });
});

describe('isRightToLeft', () => {
  test.each([
    ['חלב', true],
    ['2 × خبز', true],
    ['milk חלב', false],
    ['123', false],
  ])('%j gives %j', (text, expectedResult) => {
    expect(isRightToLeft(text)).toBe(expectedResult);
  });
});

describe('splitFileName', () => {
  test.each([
    ['Einkauf.v2.TXT', 'Einkauf.v2', 'txt'],
    ['README', 'README', ''],
    ['.notes', '.notes', ''],
  ])('%j gives %j and %j', (fileName, baseName, extension) => {
    expect(splitFileName(fileName)).toEqual({baseName, extension});
  });
});

describe('estimateTappedColumn', () => {
  test('is the end of a short line', () => {
    expect(estimateTappedColumn('rye bread', 0.1)).toBe(9);
  });

  test('is the end of a word near the tap in a paragraph', () => {
    expect(estimateTappedColumn('word '.repeat(100), 0.5)).toBe(254);
  });
});
