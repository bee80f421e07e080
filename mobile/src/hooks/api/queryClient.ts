import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { isAccessRefusal } from '@core/apiError';

/** A query that failed to refresh still has data worth keeping for offline use. */
export function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.retention !== 'transient';
}

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    // A refused record leaves the cache, together with every query whose key extends its key.
    onError(error, { queryKey }): void {
      if (!isAccessRefusal(error)) return;
      for (const query of queryCache.findAll({ queryKey })) {
        query.setState({ data: undefined, status: 'error', error });
      }
    },
  });

  const queryClient: QueryClient = new QueryClient({
    queryCache,
    // Any write marks everything stale. Only the visible screen reloads now; others do on focus.
    mutationCache: new MutationCache({
      onSettled: (): void => void queryClient.invalidateQueries(),
    }),
    defaultOptions: {
      // The persister bounds the cache by size, not by age.
      queries: { gcTime: Infinity, retry: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  return queryClient;
}
