const DAY_MS = 24 * 60 * 60 * 1000;
// A later time has a six-digit year, which the stored format does not allow.
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

export function getStartOfDay(date) {
  return new Date(date).setHours(0, 0, 0, 0);
}

/** Intl formatters are expensive on Hermes: create these once per locale. */
export function createDateFormats(locale, uses24HourClock) {
  const createFormat = options => new Intl.DateTimeFormat(locale, options);
  return {
    time: createFormat({
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    weekday: createFormat({weekday: 'short'}),
    day: createFormat({day: 'numeric', month: 'short'}),
    date: createFormat({day: 'numeric', month: 'short', year: 'numeric'}),
  };
}

/** Formats `timestamp` as briefly as its distance from `today` allows. */
export function formatRecentDate(timestamp, {today, formats, yesterdayLabel}) {
  const date = new Date(timestamp);
  // Rounded, because a day with a clock change has 23 or 25 hours.
  const dayCount = Math.round((today - getStartOfDay(date)) / DAY_MS);
  if (dayCount === 0) {
    return formats.time.format(date);
  }
  if (dayCount === 1) {
    return yesterdayLabel;
  }
  if (dayCount > 1 && dayCount < 7) {
    return formats.weekday.format(date);
  }
  const isThisYear = date.getFullYear() === new Date(today).getFullYear();
  return (isThisYear ? formats.day : formats.date).format(date);
}

/** Later than `previousTimestamp` even after a clock change: a restore compares these. */
export function createLaterTimestamp(previousTimestamp) {
  const time = Math.max(Date.now(), Date.parse(previousTimestamp) + 1);
  return new Date(Math.min(time, MAX_TIME)).toISOString();
}

/** Returns the local date as YYYY-MM-DD. */
export function formatIsoDate(date) {
  const localTime = date.getTime() - date.getTimezoneOffset() * 60 * 1000;
  return new Date(localTime).toISOString().slice(0, 10);
}
