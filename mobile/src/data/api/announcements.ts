import type {
  Announcement,
  AnnouncementInput,
  AnnouncementListQuery,
  EmailDelivery,
  ListFilter,
  Page,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';
import { saveRecord, type SaveRequest } from '../http/saveRecord';

export function listAnnouncements(
  http: HttpClient,
  query: ListFilter<AnnouncementListQuery> & PageRequest,
): Promise<Page<Announcement>> {
  return http.get('/announcements', query);
}

export function getAnnouncement(http: HttpClient, announcementId: string): Promise<Announcement> {
  return http.get(`/announcements/${announcementId}`);
}

export function saveAnnouncement(
  http: HttpClient,
  request: SaveRequest<AnnouncementInput>,
): Promise<Announcement> {
  return saveRecord(http, '/announcements', request);
}

export function withdrawAnnouncement(http: HttpClient, announcementId: string): Promise<void> {
  return http.delete(`/announcements/${announcementId}`);
}

export function markAnnouncementRead(
  http: HttpClient,
  announcementId: string,
): Promise<Announcement> {
  return http.post(`/announcements/${announcementId}/read`);
}

export function markFeedRead(http: HttpClient): Promise<void> {
  return http.post('/announcements/read');
}

export function getEmailDelivery(http: HttpClient, announcementId: string): Promise<EmailDelivery> {
  return http.get(`/announcements/${announcementId}/email`);
}

export function retryEmailDelivery(
  http: HttpClient,
  announcementId: string,
): Promise<EmailDelivery> {
  return http.post(`/announcements/${announcementId}/email/retry`);
}
