import {
  createDateFormats,
  createLaterTimestamp,
  formatIsoDate,
  formatRecentDate,
  getStartOfDay,
} from '../../src/utils/dates';

const NOW = new Date(2027, 0, 10, 9, 41);

function formatDate(date, locale, uses24HourClock = true) {
  return formatRecentDate(date.toISOString(), {
    today: getStartOfDay(NOW),
    formats: createDateFormats(locale, uses24HourClock),
    yesterdayLabel: 'Yesterday',
  });
}

describe('formatRecentDate', () => {
  test.each([
    ['today', new Date(2027, 0, 10, 0, 5), 'en', '00:05'],
    ['yesterday', new Date(2027, 0, 9, 23, 59), 'en', 'Yesterday'],
    ['six days ago', new Date(2027, 0, 4), 'en', 'Mon'],
    ['a week ago', new Date(2027, 0, 3), 'en', 'Jan 3'],
    ['a week ago in German', new Date(2027, 0, 3), 'de', '3. Jan.'],
    ['last year', new Date(2026, 11, 28), 'en', 'Dec 28, 2026'],
    ['a future day', new Date(2027, 0, 12), 'en', 'Jan 12'],
  ])('%s', (_, date, locale, expectedText) => {
    expect(formatDate(date, locale)).toBe(expectedText);
  });

  test('follows a 12-hour clock', () => {
    expect(formatDate(new Date(2027, 0, 10, 21, 5), 'en', false)).toMatch(
      /^9:05\sPM$/,
    );
  });
});

test('createLaterTimestamp passes a timestamp from the future', () => {
  expect(createLaterTimestamp('2999-01-01T00:00:00.000Z')).toBe(
    '2999-01-01T00:00:00.001Z',
  );
});

test('formatIsoDate gives the local date', () => {
  expect(formatIsoDate(new Date(2027, 0, 10, 23, 59))).toBe('2027-01-10');
});
