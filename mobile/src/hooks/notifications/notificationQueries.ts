import type { Notification } from '@sivitas/contract';
import { listNotifications, markAllNotificationsRead } from '@data/api/notifications';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { usePagedQuery, type PagedQuery } from '../api/useApiQuery';

export function useNotificationsQuery(): PagedQuery<Notification> {
  return usePagedQuery({ queryKey: ['notifications'], fetchPage: listNotifications });
}

export function useMarkAllNotificationsReadMutation(): ApiMutation<void, void> {
  return useApiMutation(markAllNotificationsRead);
}
