import {
  countProgress,
  moveCrossedOutDown,
  removeCrossedOut,
  splitIntoRuns,
  toggleLine,
  uncheckAll,
} from '../../src/utils/checklist';
import {formatNotation, parseNotation} from '../helpers/notation';

const transformNotation = (transform, notation) =>
  formatNotation(transform(parseNotation(notation)));

test('toggleLine changes one of two equal lines', () => {
  const lines = parseNotation('tea / tea');
  expect(formatNotation(toggleLine(lines, lines[1].id))).toBe('tea / [x]tea');
});

test('uncheckAll clears every flag', () => {
  expect(transformNotation(uncheckAll, '[x]a / b / [x]c')).toBe('a / b / c');
});

test('removeCrossedOut keeps the other lines in order', () => {
  expect(transformNotation(removeCrossedOut, 'a / [x]b / c')).toBe('a / c');
});

test('removeCrossedOut leaves one empty line of a finished list', () => {
  expect(removeCrossedOut(parseNotation('[x]a / [x]b'))).toMatchObject([
    {text: '', crossedOut: false},
  ]);
});

test('moveCrossedOutDown keeps the order within both groups', () => {
  expect(transformNotation(moveCrossedOutDown, '[x]a / b / [x]c / d')).toBe(
    'b / d / [x]a / [x]c',
  );
});

test('moveCrossedOutDown leaves final blank lines at the end', () => {
  expect(transformNotation(moveCrossedOutDown, '[x]a / b / ')).toBe(
    'b / [x]a / ',
  );
});

test('countProgress ignores blank lines', () => {
  expect(countProgress(parseNotation('[x]a /  / b'))).toEqual({
    crossedOutCount: 1,
    itemCount: 2,
  });
});

test('splitIntoRuns starts a run at each crossed-out line', () => {
  const runs = splitIntoRuns(parseNotation('a / [x]b / c / [x]d'));
  expect(runs.map(formatNotation)).toEqual(['a', '[x]b / c', '[x]d']);
});
