import type { Notification, Page } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export function listNotifications(
  http: HttpClient,
  pageRequest: PageRequest,
): Promise<Page<Notification>> {
  return http.get('/notifications', pageRequest);
}

export function markNotificationRead(http: HttpClient, notificationId: string): Promise<void> {
  return http.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(http: HttpClient): Promise<void> {
  return http.post('/notifications/read');
}
