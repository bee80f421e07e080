import type { Assignment, AssignmentInput, Submission } from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { HttpClient, TransferControls } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';
import type { SaveRequest } from '../http/saveRecord';

export interface AssignmentSave extends SaveRequest<AssignmentInput> {
  sectionId: string;
}

export interface SubmissionUpload extends TransferControls {
  assignmentId: string;
  fields: { id: string };
  file: LocalFile;
}

export function listAssignments(http: HttpClient, sectionId: string): Promise<Assignment[]> {
  return fetchAllPages(pageRequest => http.get(`/sections/${sectionId}/assignments`, pageRequest));
}

export function getAssignment(http: HttpClient, assignmentId: string): Promise<Assignment> {
  return http.get(`/assignments/${assignmentId}`);
}

export function saveAssignment(
  http: HttpClient,
  { sectionId, id, input, changes }: AssignmentSave,
): Promise<Assignment> {
  return id
    ? http.patch(`/assignments/${id}`, changes)
    : http.post(`/sections/${sectionId}/assignments`, input);
}

export function removeAssignment(http: HttpClient, assignmentId: string): Promise<void> {
  return http.delete(`/assignments/${assignmentId}`);
}

export function listSubmissions(http: HttpClient, assignmentId: string): Promise<Submission[]> {
  return fetchAllPages(pageRequest =>
    http.get(`/assignments/${assignmentId}/submissions`, pageRequest),
  );
}

export function uploadSubmission(
  http: HttpClient,
  { assignmentId, ...upload }: SubmissionUpload,
): Promise<Submission> {
  return http.uploadFile(`/assignments/${assignmentId}/submissions`, upload);
}

export function scoreSubmission(
  http: HttpClient,
  { id, score }: Pick<Submission, 'id' | 'score'>,
): Promise<Submission> {
  return http.patch(`/submissions/${id}`, { score });
}
