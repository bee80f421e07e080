import type {
  Gradebook,
  GradeComponent,
  GradeComponentsInput,
  GradeEntry,
  GradePublication,
  Page,
  StudentGrades,
  Transcript,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';

export function getGradebook(http: HttpClient, sectionId: string): Promise<Gradebook> {
  return http.get(`/sections/${sectionId}/grades`);
}

export function saveGradeComponents(
  http: HttpClient,
  sectionId: string,
  input: GradeComponentsInput,
): Promise<Page<GradeComponent>> {
  return http.put(`/sections/${sectionId}/grade-components`, input);
}

export function saveGradeEntries(
  http: HttpClient,
  entries: GradeEntry[],
): Promise<{ entries: GradeEntry[] }> {
  return http.put('/grades', { entries });
}

export function publishGrades(http: HttpClient, sectionId: string): Promise<GradePublication> {
  return http.post(`/sections/${sectionId}/grades/publish`);
}

export function getOwnGrades(http: HttpClient, sectionId: string): Promise<StudentGrades> {
  return http.get(`/sections/${sectionId}/grades/me`);
}

export function getTranscript(http: HttpClient): Promise<Transcript> {
  return http.get('/me/transcript');
}
