import {
  XLSX_MIME_TYPE,
  type Activity,
  type ActivityHistoryEntry,
  type Certificate,
  type CheckIn,
  type CheckInCode,
  type CheckInInput,
  type Language,
  type Registrant,
  type RegistrantMessage,
  type RegistrantMessageInput,
  type WaitlistEntry,
} from '@sivitas/contract';
import type { HttpClient, RemoteFile } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listRegistrants(http: HttpClient, activityId: string): Promise<Registrant[]> {
  return fetchAllPages(pageRequest =>
    http.get(`/activities/${activityId}/registrations`, pageRequest),
  );
}

export function listWaitlist(http: HttpClient, activityId: string): Promise<WaitlistEntry[]> {
  return fetchAllPages(pageRequest => http.get(`/activities/${activityId}/waitlist`, pageRequest));
}

export function getRegistrantWorkbook({ id, title }: Activity, language: Language): RemoteFile {
  return {
    fileUrl: `/activities/${id}/registrations/export?language=${language}`,
    fileName: `${title}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
}

export function listMessages(http: HttpClient, activityId: string): Promise<RegistrantMessage[]> {
  return fetchAllPages(pageRequest => http.get(`/activities/${activityId}/messages`, pageRequest));
}

export function sendMessage(
  http: HttpClient,
  activityId: string,
  input: RegistrantMessageInput,
): Promise<RegistrantMessage> {
  return http.post(`/activities/${activityId}/messages`, input);
}

export function markCheckIn(
  http: HttpClient,
  { activityId, memberId }: Pick<CheckIn, 'activityId' | 'memberId'>,
  input: CheckInInput,
): Promise<CheckIn> {
  return http.put(`/activities/${activityId}/check-ins/${memberId}`, input);
}

export function getCheckInCode(http: HttpClient, activityId: string): Promise<CheckInCode> {
  return http.get(`/activities/${activityId}/check-in-code`);
}

export function checkInWithCode(
  http: HttpClient,
  activityId: string,
  code: string,
): Promise<CheckIn> {
  return http.post(`/activities/${activityId}/check-ins`, { code });
}

export function getCertificate(http: HttpClient, activityId: string): Promise<Certificate> {
  return http.get(`/activities/${activityId}/certificate`);
}

export function listActivityHistory(http: HttpClient): Promise<ActivityHistoryEntry[]> {
  return fetchAllPages(pageRequest => http.get('/me/activity-history', pageRequest));
}
