import {
  createSearch,
  findMatchingLine,
  normalizeSearchText,
} from '../../src/utils/search';
import {parseNotation} from '../helpers/notation';

function isMatch(query, text) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

test.each([
  ['apfel', 'Äpfel'],
  ['ÄPFEL', 'A\u0308pfel'],
  ['strasse', 'Hauptstraße'],
  ['straße', 'HAUPTSTRASSE'],
  ['cafe', 'Café'],
  ['istanbul', 'İstanbul'],
  ['lodz', 'Łódź'],
  ['ΟΔΟΣ', 'οδοσήμανση'],
  ['молоко', 'МОЛОКО'],
  ["don't", 'Don’t forget'],
  ['12 kg', '12\u00A0kg'],
  ['(1+1)', 'sum (1+1)'],
])('%j finds %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['.*', 'milk'],
  ['[a-z]', 'milk'],
  ['कु', 'कि'],
])('%j does not find %j', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

describe('findMatchingLine', () => {
  test('returns the first line that matches', () => {
    const lines = parseNotation('tea / [x]Äpfel / Apfelsaft');
    expect(findMatchingLine({title: '', lines}, 'apfel')).toBe(lines[1]);
  });

  test('starts a long line shortly before the match', () => {
    const lines = parseNotation(
      'on the way home from work remember to buy milk',
    );
    expect(findMatchingLine({title: '', lines}, 'milk').text).toBe(
      '…remember to buy milk',
    );
  });

  test('returns null if only the title matches', () => {
    const note = {title: 'Milk', lines: parseNotation('tea')};
    expect(findMatchingLine(note, 'milk')).toBeNull();
  });

  test('returns null without a match', () => {
    expect(
      findMatchingLine({title: '', lines: parseNotation('tea')}, 'milk'),
    ).toBeNull();
  });
});

test('a search gives the same ids whichever queries preceded it', () => {
  const findIds = createSearch(
    ['tea', 'team', 'milk'].map(text => ({
      id: text,
      title: '',
      lines: parseNotation(text),
    })),
  );
  expect(['te', 'team', 'tea', 'm', 'team'].map(findIds)).toEqual([
    ['tea', 'team'],
    ['team'],
    ['tea', 'team'],
    ['team', 'milk'],
    ['team'],
  ]);
});
