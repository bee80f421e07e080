import {
  countDaysBetween,
  createDateFormatter,
  toCampusTime,
  type DateFormatter,
  type Language,
} from '@sivitas/contract';
import type { TFunction } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface Formatter extends DateFormatter {
  /** `18,420` or `85.5` in English; `18.420` or `85,5` in Indonesian. */
  formatNumber(value: number): string;
  /** Always two decimal places: `3.50`. */
  formatFixedDecimal(value: number): string;
  formatFileSize(sizeBytes: number): string;
  /** `Today 23.59`, `Yesterday 20.14`, `Tomorrow 08.00`, or else the date and time. */
  formatRelativeTime(timestamp: string, now: Date): string;
  /** Like `formatRelativeTime`, but shorter beyond one day: `In 3 days`, `3 days ago`, `12 Mar`. */
  formatRelativeDay(timestamp: string, now: Date): string;
}

export function createFormatter(t: TFunction, language: Language, timezone: string): Formatter {
  const dates = createDateFormatter(language, timezone);
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const fixedDecimals = new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function compareToToday(
    timestamp: string,
    now: Date,
  ): { dayOffset: number; style: 'short' | 'medium' } {
    const today = toCampusTime(now, timezone).date;
    const { date } = toCampusTime(timestamp, timezone);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return { dayOffset: countDaysBetween(today, date), style: isThisYear ? 'short' : 'medium' };
  }

  function formatRelativeTime(timestamp: string, now: Date): string {
    const { dayOffset, style } = compareToToday(timestamp, now);
    const time = dates.formatTime(timestamp);
    if (dayOffset === -1) return t('common.time.yesterdayAt', { time });
    if (dayOffset === 0) return t('common.time.todayAt', { time });
    if (dayOffset === 1) return t('common.time.tomorrowAt', { time });
    return dates.formatDateTime(timestamp, style);
  }

  function formatRelativeDay(timestamp: string, now: Date): string {
    const { dayOffset, style } = compareToToday(timestamp, now);
    const dayCount = Math.abs(dayOffset);
    if (dayCount <= 1) return formatRelativeTime(timestamp, now);
    if (dayCount > 14) return dates.formatDate(timestamp, style);
    return t(dayOffset > 0 ? 'common.time.inDays' : 'common.time.daysAgo', { dayCount });
  }

  return {
    ...dates,
    formatRelativeTime,
    formatRelativeDay,
    formatNumber: value => numbers.format(value),
    formatFixedDecimal: value => fixedDecimals.format(value),
    formatFileSize: sizeBytes =>
      sizeBytes < MEGABYTE
        ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
        : `${numbers.format(Math.ceil((sizeBytes / MEGABYTE) * 10) / 10)} MB`,
  };
}

/** Joins the non-empty parts of a subtitle: `IF2140 · Class B · 4 SKS`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
