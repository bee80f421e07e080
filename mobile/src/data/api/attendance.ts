import type {
  AttendanceMark,
  AttendanceMarkInput,
  AttendanceSession,
  AttendanceSessionInput,
  AttendanceTotal,
  Language,
  Page,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listSessions(http: HttpClient, sectionId: string): Promise<AttendanceSession[]> {
  return fetchAllPages(pageRequest =>
    http.get(`/sections/${sectionId}/attendance/sessions`, pageRequest),
  );
}

export function createSession(
  http: HttpClient,
  input: AttendanceSessionInput,
): Promise<AttendanceSession> {
  return http.post('/attendance/sessions', input);
}

export function removeSession(http: HttpClient, sessionId: string): Promise<void> {
  return http.delete(`/attendance/sessions/${sessionId}`);
}

export function listMarks(http: HttpClient, sessionId: string): Promise<AttendanceMark[]> {
  return fetchAllPages(pageRequest =>
    http.get(`/attendance/sessions/${sessionId}/marks`, pageRequest),
  );
}

export function saveMarks(
  http: HttpClient,
  sessionId: string,
  marks: AttendanceMarkInput[],
): Promise<Page<AttendanceMark>> {
  return http.post(`/attendance/sessions/${sessionId}/marks`, { marks });
}

export function listTotals(http: HttpClient, sectionId: string): Promise<AttendanceTotal[]> {
  return fetchAllPages(pageRequest =>
    http.get(`/sections/${sectionId}/attendance/totals`, pageRequest),
  );
}

export function getAttendanceExportUrl(sectionId: string, language: Language): string {
  return `/sections/${sectionId}/attendance/export?language=${language}`;
}
