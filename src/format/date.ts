/** An ISO 8601 instant, or epoch milliseconds. */
type Timestamp = string | number;

const LOCALE = 'en-US';
const MONTH_AND_DAY = { month: 'short', day: 'numeric' } as const;

// A market date (YYYY-MM-DD) parses as UTC midnight, so formatting it in UTC keeps the day in any time zone.
function formatInUtc(marketDate: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(marketDate).toLocaleDateString(LOCALE, { ...options, timeZone: 'UTC' });
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** "Jan 8" for the market date "2027-01-08". */
export function formatMarketDate(marketDate: string): string {
  return formatInUtc(marketDate, MONTH_AND_DAY);
}

/** "Fri, Jan 8, 2027" for the market date "2027-01-08". */
export function formatFullMarketDate(marketDate: string): string {
  return formatInUtc(marketDate, { ...MONTH_AND_DAY, weekday: 'short', year: 'numeric' });
}

/** "Jan" for the market date "2027-01-08". */
export function formatMarketMonth(marketDate: string): string {
  return formatInUtc(marketDate, { month: 'short' });
}

/** "4:34 PM" in the phone's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(LOCALE, { hour: 'numeric', minute: '2-digit' });
}

/** "Jan 8, 2027" in the phone's time zone. */
export function formatDate(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, { ...MONTH_AND_DAY, year: 'numeric' });
}

/** "4:34 PM" today and "Jan 8, 4:34 PM" on any other day, in the phone's time zone. */
export function formatTimestamp(timestamp: Timestamp, now: Date = new Date()): string {
  const date = new Date(timestamp);
  if (isSameDay(date, now)) return formatTime(timestamp);
  return `${date.toLocaleDateString(LOCALE, MONTH_AND_DAY)}, ${formatTime(timestamp)}`;
}

/** "Today", "Yesterday", "Jan 8" or, in another year, "Dec 30, 2026", in the phone's time zone. */
export function formatDayLabel(timestamp: Timestamp, now: Date = new Date()): string {
  const date = new Date(timestamp);
  if (isSameDay(date, now)) return 'Today';
  if (isSameDay(date, new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1))) return 'Yesterday';
  if (date.getFullYear() !== now.getFullYear()) return formatDate(timestamp);
  return date.toLocaleDateString(LOCALE, MONTH_AND_DAY);
}
