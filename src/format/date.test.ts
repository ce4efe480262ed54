import { formatDayLabel, formatFullMarketDate, formatMarketDate, formatTimestamp } from './date';

const NOW = new Date(2027, 0, 9, 0, 30);

/** Jest cannot change the process's time zone, so this supplies the default that a phone would. */
function setDefaultTimeZone(timeZone) {
  jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(function (locale, options) {
    return new Intl.DateTimeFormat(locale, { timeZone, ...options }).format(this);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each(['Pacific/Honolulu', 'Asia/Seoul', 'Pacific/Kiritimati'])(
  'a market date keeps its day in %s',
  (timeZone) => {
    setDefaultTimeZone(timeZone);
    expect(formatMarketDate('2027-01-01')).toBe('Jan 1');
  },
);

test('a full market date has the weekday and the year', () => {
  expect(formatFullMarketDate('2027-01-08')).toBe('Fri, Jan 8, 2027');
});

test('a timestamp of today has no date', () => {
  expect(formatTimestamp(new Date(2027, 0, 9, 0, 5).getTime(), NOW)).toBe('12:05 AM');
});

test('a timestamp of another day has its date', () => {
  expect(formatTimestamp(new Date(2027, 0, 8, 23, 55).toISOString(), NOW)).toBe('Jan 8, 11:55 PM');
});

test.each([
  [new Date(2027, 0, 9, 0, 0), 'Today'],
  [new Date(2027, 0, 8, 0, 0), 'Yesterday'],
  [new Date(2027, 0, 7, 23, 59), 'Jan 7'],
  [new Date(2026, 11, 30), 'Dec 30, 2026'],
])('labels the day of %p as %s', (date, expected) => {
  expect(formatDayLabel(date.getTime(), NOW)).toBe(expected);
});
