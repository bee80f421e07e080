import type { Assignment, Submission } from '@sivitas/contract';
import type { QueryKey } from '@tanstack/react-query';
import {
  getAssignment,
  listAssignments,
  listSubmissions,
  removeAssignment,
  saveAssignment,
  scoreSubmission,
  uploadSubmission,
  type AssignmentSave,
  type SubmissionUpload,
} from '@data/api/assignments';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

function getAssignmentsKey(sectionId: string): QueryKey {
  return ['section', sectionId, 'assignments'];
}

function getSubmissionsKey(sectionId: string, assignmentId: string): QueryKey {
  return ['section', sectionId, 'submissions', assignmentId];
}

/** Holds each assignment whole, so that its screen opens offline once the list has loaded. */
export function useAssignmentsQuery(sectionId: string): ApiQuery<Assignment[]> {
  return useApiQuery({
    queryKey: getAssignmentsKey(sectionId),
    fetchData: http => listAssignments(http, sectionId),
  });
}

export function useAssignmentQuery(assignmentId: string): ApiQuery<Assignment> {
  return useApiQuery({
    queryKey: ['assignment', assignmentId],
    retention: 'transient',
    fetchData: http => getAssignment(http, assignmentId),
  });
}

export function useSubmissionsQuery(
  sectionId: string,
  assignmentId: string,
): ApiQuery<Submission[]> {
  return useApiQuery({
    queryKey: getSubmissionsKey(sectionId, assignmentId),
    fetchData: http => listSubmissions(http, assignmentId),
  });
}

export function useSaveAssignmentMutation(): ApiMutation<Assignment, AssignmentSave> {
  return useApiMutation(saveAssignment);
}

export function useRemoveAssignmentMutation(): ApiMutation<void, string> {
  return useApiMutation(removeAssignment);
}

export function useUploadSubmissionMutation(
  sectionId: string,
): ApiMutation<Submission, SubmissionUpload> {
  return useApiMutation(uploadSubmission, (queryClient, mySubmission) =>
    queryClient.setQueryData<Assignment[]>(getAssignmentsKey(sectionId), assignments =>
      assignments?.map(assignment =>
        assignment.id === mySubmission.assignmentId ? { ...assignment, mySubmission } : assignment,
      ),
    ),
  );
}

export function useScoreSubmissionMutation(
  sectionId: string,
): ApiMutation<Submission, Pick<Submission, 'id' | 'score'>> {
  return useApiMutation(scoreSubmission, (queryClient, scored) =>
    queryClient.setQueryData<Submission[]>(
      getSubmissionsKey(sectionId, scored.assignmentId),
      submissions =>
        submissions?.map(submission => (submission.id === scored.id ? scored : submission)),
    ),
  );
}
