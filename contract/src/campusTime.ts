import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A wall-clock reading in the institution's timezone. */
export interface CampusTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`. */
  time: string;
}

export function toCampusTime(instant: Date | string, timezone: string): CampusTime {
  const date = new Date(instant);
  const wallClock = new Date(date.getTime() + getTimezoneOffset(timezone, date)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function fromCampusTime({ date, time }: CampusTime, timezone: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timezone);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

// Intl's timeZoneName differs between Android and iOS.
const labelByTimezone: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

export function getTimezoneLabel(timezone: string): string {
  return labelByTimezone[timezone] ?? timezone;
}
