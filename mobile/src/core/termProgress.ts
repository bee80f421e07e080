import { countDaysBetween, type Term } from '@sivitas/contract';

type TermProgress =
  { phase: 'upcoming' | 'ended' } | { phase: 'running'; weekNumber: number; weekCount: number };

/** Weeks are counted from `startDate`. `today` is a campus date. */
export function getTermProgress({ startDate, endDate }: Term, today: string): TermProgress {
  if (today < startDate) return { phase: 'upcoming' };
  if (today > endDate) return { phase: 'ended' };
  const getWeekNumber = (date: string): number =>
    Math.floor(countDaysBetween(startDate, date) / 7) + 1;
  return { phase: 'running', weekNumber: getWeekNumber(today), weekCount: getWeekNumber(endDate) };
}
