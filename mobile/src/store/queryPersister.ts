import { timeoutManager } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { setQuerySnapshot } from './queryCacheSlice';
import type { AppStore } from './store';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const MAX_SNAPSHOT_LENGTH = 2_000_000;
const THROTTLE_INTERVAL_MS = 500;

/** Orders essential queries first, then the most recently loaded. */
function compareByRetention(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery): number => Number(query.meta?.retention === 'essential');
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function selectQueriesWithinLimit(queries: StoredQuery[], maxLength: number): StoredQuery[] {
  const selected: StoredQuery[] = [];
  let remainingLength = maxLength;
  for (const query of [...queries].sort(compareByRetention)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    selected.push(query);
    remainingLength -= length;
  }
  return selected;
}

/** A failed refresh is not stored: only the data that was loaded before it. */
function clearFailure(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps one session's query cache in the store, which redux-persist writes to storage. */
export function createQueryPersister(store: AppStore, sessionToken: string): Persister {
  let unsavedClient: PersistedClient | undefined;

  function saveSnapshot(): void {
    const client = unsavedClient;
    unsavedClient = undefined;
    // The session can end during the throttle interval.
    if (!client || store.getState().session.current?.token !== sessionToken) return;
    const loadedQueries = client.clientState.queries.map(clearFailure);
    const queries = selectQueriesWithinLimit(loadedQueries, MAX_SNAPSHOT_LENGTH);
    const snapshot: PersistedClient = { ...client, clientState: { queries, mutations: [] } };
    store.dispatch(setQuerySnapshot(JSON.stringify(snapshot)));
  }

  return {
    persistClient(client) {
      if (!unsavedClient) timeoutManager.setTimeout(saveSnapshot, THROTTLE_INTERVAL_MS);
      unsavedClient = client;
    },
    restoreClient() {
      const { snapshot } = store.getState().queryCache;
      return snapshot ? JSON.parse(snapshot) : undefined;
    },
    removeClient() {
      store.dispatch(setQuerySnapshot(null));
    },
  };
}
