import type {
  Announcement,
  AnnouncementInput,
  AnnouncementListQuery,
  EmailDelivery,
  ListFilter,
} from '@sivitas/contract';
import { useQueryClient } from '@tanstack/react-query';
import { isAccessRefusal } from '@core/apiError';
import {
  getAnnouncement,
  getEmailDelivery,
  listAnnouncements,
  markFeedRead,
  retryEmailDelivery,
  saveAnnouncement,
  withdrawAnnouncement,
} from '@data/api/announcements';
import type { SaveRequest } from '@data/http/saveRecord';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';
import { findCachedAnnouncement } from './announcementCache';

const DELIVERY_POLL_INTERVAL_MS = 3000;

export function useAnnouncementsQuery(
  filter: ListFilter<AnnouncementListQuery>,
): PagedQuery<Announcement> {
  const scopeKey = filter.scopeId ? [filter.scope, filter.scopeId] : [];
  return usePagedQuery({
    queryKey: [...scopeKey, 'announcements', filter],
    retention: 'essential',
    fetchPage: (http, pageRequest) => listAnnouncements(http, { ...filter, ...pageRequest }),
  });
}

export function useAnnouncementQuery(announcementId: string): ApiQuery<Announcement> {
  return useApiQuery({
    queryKey: ['announcement', announcementId],
    // The lists already store the whole announcement for offline use.
    retention: 'transient',
    fetchData: http => getAnnouncement(http, announcementId),
  });
}

/** Falls back to a cached list's copy while the announcement is loading or cannot be loaded. */
export function useCachedAnnouncementQuery(
  announcementId: string,
): Pick<ApiQuery<Announcement>, 'data' | 'dataUpdatedAt' | 'error' | 'refetch'> {
  const queryClient = useQueryClient();
  const query = useAnnouncementQuery(announcementId);
  if (query.data || isAccessRefusal(query.error)) return query;
  const cached = findCachedAnnouncement(queryClient, announcementId);
  return cached ? { ...cached, error: query.error, refetch: query.refetch } : query;
}

export function useSaveAnnouncementMutation(): ApiMutation<
  Announcement,
  SaveRequest<AnnouncementInput>
> {
  return useApiMutation(saveAnnouncement, (queryClient, announcement) =>
    queryClient.setQueryData(['announcement', announcement.id], announcement),
  );
}

export function useWithdrawAnnouncementMutation(): ApiMutation<void, string> {
  return useApiMutation(withdrawAnnouncement);
}

export function useMarkFeedReadMutation(): ApiMutation<void, void> {
  return useApiMutation(markFeedRead);
}

export function useEmailDeliveryQuery(announcementId: string): ApiQuery<EmailDelivery> {
  return useApiQuery({
    queryKey: ['announcement', announcementId, 'email'],
    retention: 'transient',
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
    fetchData: http => getEmailDelivery(http, announcementId),
  });
}

export function useRetryEmailDeliveryMutation(): ApiMutation<EmailDelivery, string> {
  return useApiMutation(retryEmailDelivery);
}
