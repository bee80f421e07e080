import {
  CALENDAR_MIME_TYPE,
  type Activity,
  type ActivityDetail,
  type ActivityInput,
  type ActivityListQuery,
  type ActivityRegistration,
  type ActivityStatus,
  type ActivityUpdate,
  type ListFilter,
  type Page,
} from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { HttpClient, RemoteFile, TransferControls } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export type ActivityFilter = ListFilter<ActivityListQuery>;
export type PosterUpload = TransferControls & { activityId: string; file: LocalFile };

export function listActivities(
  http: HttpClient,
  query: ActivityFilter & PageRequest,
): Promise<Page<Activity>> {
  return http.get('/activities', query);
}

export function getActivity(http: HttpClient, activityId: string): Promise<ActivityDetail> {
  return http.get(`/activities/${activityId}`);
}

export function createActivity(http: HttpClient, input: ActivityInput): Promise<ActivityDetail> {
  return http.post('/activities', input);
}

export function editActivity(
  http: HttpClient,
  activityId: string,
  update: ActivityUpdate,
): Promise<ActivityDetail> {
  return http.patch(`/activities/${activityId}`, update);
}

export function changeActivityStatus(
  http: HttpClient,
  activityId: string,
  status: ActivityStatus,
): Promise<ActivityDetail> {
  return http.patch(`/activities/${activityId}/status`, { status });
}

export function registerForActivity(
  http: HttpClient,
  activityId: string,
): Promise<ActivityRegistration> {
  return http.post(`/activities/${activityId}/registrations`);
}

export function withdrawRegistration(http: HttpClient, activityId: string): Promise<void> {
  return http.delete(`/activities/${activityId}/registrations/me`);
}

export function joinWaitlist(http: HttpClient, activityId: string): Promise<ActivityRegistration> {
  return http.post(`/activities/${activityId}/waitlist`);
}

export function leaveWaitlist(http: HttpClient, activityId: string): Promise<void> {
  return http.delete(`/activities/${activityId}/waitlist/me`);
}

export function uploadPoster(
  http: HttpClient,
  { activityId, ...upload }: PosterUpload,
): Promise<ActivityDetail> {
  return http.uploadFile(`/activities/${activityId}/poster`, { method: 'PUT', ...upload });
}

export function removePoster(http: HttpClient, activityId: string): Promise<ActivityDetail> {
  return http.delete(`/activities/${activityId}/poster`);
}

export function addCoOrganizer(
  http: HttpClient,
  activityId: string,
  memberId: string,
): Promise<ActivityDetail> {
  return http.post(`/activities/${activityId}/co-organizers`, { memberId });
}

export function removeCoOrganizer(
  http: HttpClient,
  activityId: string,
  memberId: string,
): Promise<void> {
  return http.delete(`/activities/${activityId}/co-organizers/${memberId}`);
}

export function getCalendarFile({ id, title }: Activity): RemoteFile {
  return {
    fileUrl: `/activities/${id}/calendar`,
    fileName: `${title}.ics`,
    mimeType: CALENDAR_MIME_TYPE,
  };
}
