import type { Activity } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { Formatter } from '@shared/formatter';

export function describeTurnout(t: TFunction, activity: Activity): string {
  const { registrationCount, checkInCount, capacity } = activity;
  if (checkInCount) return t('activities.seats.attended', { checkInCount, registrationCount });
  return capacity === null
    ? t('activities.seats.registered', { registrationCount })
    : t('activities.seats.registeredOf', { registrationCount, capacity });
}

/** `Friday, 12 March 2027`, or `Fri, 12 Mar – Sun, 14 Mar` for an activity of several days. */
export function describeDates({ formatDate }: Formatter, { startAt, endAt }: Activity): string {
  const startDate = formatDate(startAt, 'full');
  if (startDate === formatDate(endAt, 'full')) return startDate;
  return `${formatDate(startAt, 'weekdayShort')} – ${formatDate(endAt, 'weekdayShort')}`;
}

/** `09.00 – 12.00 WIB`. */
export function describeTimes(formatter: Formatter, { startAt, endAt }: Activity): string {
  return `${formatter.formatTimeRange(startAt, endAt)} ${formatter.timezoneLabel}`;
}
