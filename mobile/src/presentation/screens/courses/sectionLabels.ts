import type { Meeting, Section } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import { sortMeetings } from '@core/courses';
import { abbreviateRoom } from '@core/timetable';
import { joinDetails, type Formatter } from '@shared/formatter';

/** `IF2140 · Class B · 4 SKS` */
export function describeSection(t: TFunction, { courseCode, name, credits }: Section): string {
  return joinDetails(
    courseCode,
    t('courses.className', { name }),
    t('courses.credits', { credits }),
  );
}

/** `38 of 42 seats taken` */
export function describeSeats(t: TFunction, { enrollmentCount, capacity }: Section): string {
  return t('enrollments.seats', { enrollmentCount, capacity });
}

/** `Tue 13.00, Thu 08.00` */
export function summarizeMeetings(
  { formatWeekday, formatTime }: Formatter,
  meetings: Meeting[],
): string {
  return sortMeetings(meetings)
    .map(
      ({ weekday, start }) =>
        `${formatWeekday(weekday, 'weekdayAbbreviation')} ${formatTime(start)}`,
    )
    .join(', ');
}

/** `Gedung B 204`, or `Lab 2, B 201` for several rooms. */
export function summarizeRooms(meetings: Meeting[]): string {
  const rooms = Array.from(new Set(sortMeetings(meetings).map(({ room }) => room))).filter(Boolean);
  return (rooms.length > 1 ? rooms.map(abbreviateRoom) : rooms).join(', ');
}

/** `Tuesday, 13.00 – 14.40 WIB` */
export function describeMeetingTime(
  { formatWeekday, formatTimeRange, timezoneLabel }: Formatter,
  { weekday, start, end }: Meeting,
): string {
  return `${formatWeekday(weekday, 'weekday')}, ${formatTimeRange(start, end)} ${timezoneLabel}`;
}
