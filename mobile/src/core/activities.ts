import {
  countDaysBetween,
  getWeekStart,
  hasActivityEnded,
  hasActivityStarted,
  HOUR_MS,
  toCampusTime,
  type Activity,
} from '@sivitas/contract';

const NEARLY_FULL_FRACTION = 0.8;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;

export type SeatAvailability = 'available' | 'nearlyFull' | 'full';

export function getSeatAvailability(
  registrationCount: number,
  capacity: number | null,
): SeatAvailability {
  if (capacity === null || registrationCount < capacity * NEARLY_FULL_FRACTION) return 'available';
  return registrationCount < capacity ? 'nearlyFull' : 'full';
}

export function isActivityInProgress(
  activity: Pick<Activity, 'status' | 'startAt' | 'endAt'>,
  now: Date,
): boolean {
  return (
    activity.status === 'closed' &&
    hasActivityStarted(activity, now) &&
    !hasActivityEnded(activity, now)
  );
}

type ActivityPeriod = 'inProgress' | 'thisWeek' | 'nextWeek' | 'later' | 'past';

/** Weeks run from Monday to Sunday in campus time. */
export function getActivityPeriod(
  activity: Pick<Activity, 'startAt' | 'endAt'>,
  now: Date,
  timezone: string,
): ActivityPeriod {
  if (hasActivityEnded(activity, now)) return 'past';
  if (hasActivityStarted(activity, now)) return 'inProgress';
  const weekStart = getWeekStart(toCampusTime(now, timezone).date);
  const dayCount = countDaysBetween(weekStart, toCampusTime(activity.startAt, timezone).date);
  if (dayCount < 7) return 'thisWeek';
  return dayCount < 14 ? 'nextWeek' : 'later';
}

/** Keeps the previous duration, or uses the default one while the previous times are incomplete. */
export function calculateEndAt(
  startAt: string,
  previous: Pick<Activity, 'startAt' | 'endAt'>,
): string {
  const previousDurationMs = Date.parse(previous.endAt) - Date.parse(previous.startAt);
  const durationMs = previousDurationMs > 0 ? previousDurationMs : DEFAULT_DURATION_MS;
  return new Date(Date.parse(startAt) + durationMs).toISOString();
}
