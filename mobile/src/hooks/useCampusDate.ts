import { toCampusTime } from '@sivitas/contract';
import { useSession } from './auth/useSession';
import { useNow } from './useNow';

/** Today's `YYYY-MM-DD` date in the institution's timezone. */
export function useCampusDate(): string {
  return toCampusTime(useNow(), useSession().institution.timezone).date;
}
