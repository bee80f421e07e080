import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS, type Page } from '@sivitas/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { HttpClient } from '@data/http/httpClient';
import type { PageRequest } from '@data/http/pagination';
import { useServices } from '../useServices';

export type ApiQuery<Data> = UseQueryResult<Data>;
/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The age in milliseconds under which a subtree's queries do not reload when they are shown. */
export const StaleTimeContext = createContext(0);

interface CacheOptions {
  /** Keys of a section's or group's content start with `['section', id]` or `['group', id]`. */
  queryKey: QueryKey;
  /** `essential` data is the last to leave a full offline cache. `transient` never enters it. */
  retention?: 'essential' | 'transient';
  refetchInterval?: number;
}

interface CommonOptions extends Omit<CacheOptions, 'retention'> {
  meta: Pick<CacheOptions, 'retention'>;
  gcTime: number;
  staleTime: number;
  subscribed: boolean;
}

function useCommonOptions({ retention, ...options }: CacheOptions): CommonOptions {
  return {
    ...options,
    meta: { retention },
    gcTime: retention === 'transient' ? MINUTE_MS : Infinity,
    staleTime: useContext(StaleTimeContext),
    // A hidden screen neither reloads nor polls. It reloads when it is shown again.
    subscribed: useIsFocused(),
  };
}

/** Without `fetchData`, the query is disabled. */
export function useApiQuery<Data>({
  fetchData,
  ...options
}: CacheOptions & {
  fetchData: ((http: HttpClient) => Promise<Data>) | undefined;
}): ApiQuery<Data> {
  const { http } = useServices();
  return useQuery({
    ...useCommonOptions(options),
    queryFn: fetchData ? () => fetchData(http) : skipToken,
  });
}

function listPageItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Without `fetchPage`, the query is disabled. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: CacheOptions & {
  fetchPage: ((http: HttpClient, pageRequest: PageRequest) => Promise<Page<Item>>) | undefined;
}): PagedQuery<Item> {
  const { http } = useServices();
  return useInfiniteQuery({
    ...useCommonOptions(options),
    queryFn: fetchPage
      ? ({ pageParam }) => fetchPage(http, { cursor: pageParam || undefined })
      : skipToken,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: listPageItems<Item>,
  });
}
