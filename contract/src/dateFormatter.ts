import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { addDays, getTimezoneLabel, toCampusTime } from './campusTime';
import type { Language } from './primitives';

const localeByLanguage = { en: enUS, id };

const patternByDateStyle = {
  /** Friday, 12 March 2027 */
  full: 'EEEE, d MMMM yyyy',
  /** 12 March 2027 */
  long: 'd MMMM yyyy',
  /** 12 Mar 2027 */
  medium: 'd MMM yyyy',
  /** 12 Mar */
  short: 'd MMM',
  /** 12 March */
  dayMonth: 'd MMMM',
  /** Friday, 12 March */
  weekdayDayMonth: 'EEEE, d MMMM',
  /** Fri, 12 Mar */
  weekdayShort: 'EEE, d MMM',
  /** Friday */
  weekday: 'EEEE',
  /** Fri */
  weekdayAbbreviation: 'EEE',
  /** March 2027 */
  monthYear: 'MMMM yyyy',
  /** Mar */
  monthAbbreviation: 'MMM',
  /** 12 */
  day: 'd',
};
type DateStyle = keyof typeof patternByDateStyle;

const REFERENCE_SUNDAY = '2023-12-31';

/** Formats in campus time, for screens, email and documents alike. */
export interface DateFormatter {
  /** WIB, WITA or WIT. */
  timezoneLabel: string;
  /** Takes a `YYYY-MM-DD` date or a timestamp. */
  formatDate(dateOrTimestamp: string, style: DateStyle): string;
  /** Takes an `HH:mm` time or a timestamp. Returns `09.00`. */
  formatTime(timeOrTimestamp: string): string;
  /** Returns `09.00 – 12.00`. */
  formatTimeRange(start: string, end: string): string;
  /** Returns `12 Mar, 09.00` for the style `short`. */
  formatDateTime(timestamp: string, style: DateStyle): string;
  /** Takes 1 for Monday through 7 for Sunday. */
  formatWeekday(weekday: number, style: 'weekday' | 'weekdayAbbreviation'): string;
}

function isTimestamp(value: string): boolean {
  return value.includes('T');
}

export function createDateFormatter(language: Language, timezone: string): DateFormatter {
  function formatDate(value: string, style: DateStyle): string {
    const date = isTimestamp(value) ? toCampusTime(value, timezone).date : value;
    // date-fns reads local fields. Local noon has this date in every device timezone.
    const localNoon = new Date(`${date}T12:00:00`);
    return format(localNoon, patternByDateStyle[style], { locale: localeByLanguage[language] });
  }

  function formatTime(value: string): string {
    return (isTimestamp(value) ? toCampusTime(value, timezone).time : value).replace(':', '.');
  }

  return {
    timezoneLabel: getTimezoneLabel(timezone),
    formatDate,
    formatTime,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatDateTime: (value, style) => `${formatDate(value, style)}, ${formatTime(value)}`,
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
  };
}
