import type { Home } from '@sivitas/contract';
import { listPendingTasks, type PendingTask } from '@core/home';
import { getHome } from '@data/api/home';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePendingWrites } from '../pendingWrites/usePendingWrites';
import { useCampusDate } from '../useCampusDate';
import { useNow } from '../useNow';

export function useHomeQuery(): ApiQuery<Home> {
  return useApiQuery({ queryKey: ['home'], retention: 'essential', fetchData: getHome });
}

export function usePendingTasks(home: Home | undefined): PendingTask[] | undefined {
  const now = useNow();
  const today = useCampusDate();
  const writes = usePendingWrites();
  return home && listPendingTasks(home, { now, today, writes });
}
