import {findMatchingLine, normalizeSearchText} from '../../src/utils/search';
import {parseNotation} from './notation';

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
    expect(findMatchingLine(lines, 'apfel')).toBe(lines[1]);
  });

  test('starts a long line shortly before the match', () => {
    const lines = parseNotation(
      'on the way home from work remember to buy milk',
    );
    expect(findMatchingLine(lines, 'milk').text).toBe('…remember to buy milk');
  });

  test('returns null without a match', () => {
    expect(findMatchingLine(parseNotation('tea'), 'milk')).toBeNull();
  });
});
