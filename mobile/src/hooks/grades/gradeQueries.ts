import type {
  Gradebook,
  GradeComponentsInput,
  GradeEntry,
  StudentGrades,
  Transcript,
} from '@sivitas/contract';
import type { QueryKey } from '@tanstack/react-query';
import { applyGradeEntries } from '@core/gradebook';
import {
  getGradebook,
  getOwnGrades,
  getTranscript,
  publishGrades,
  saveGradeComponents,
  saveGradeEntries,
} from '@data/api/grades';
import type { HttpClient } from '@data/http/httpClient';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

function getGradebookKey(sectionId: string): QueryKey {
  return ['section', sectionId, 'gradebook'];
}

export function useGradebookQuery(sectionId: string): ApiQuery<Gradebook> {
  return useApiQuery({
    queryKey: getGradebookKey(sectionId),
    retention: 'essential',
    fetchData: http => getGradebook(http, sectionId),
  });
}

export function useOwnGradesQuery(sectionId: string): ApiQuery<StudentGrades> {
  return useApiQuery({
    queryKey: ['section', sectionId, 'ownGrades'],
    retention: 'essential',
    fetchData: http => getOwnGrades(http, sectionId),
  });
}

export function useTranscriptQuery(): ApiQuery<Transcript> {
  return useApiQuery({
    queryKey: ['transcript'],
    retention: 'essential',
    fetchData: getTranscript,
  });
}

/** A write whose result shows in the cached gradebook before that has been reloaded. */
function useGradebookMutation<Result, Input = void>(
  sectionId: string,
  sendRequest: (http: HttpClient, input: Input) => Promise<Result>,
  applyResult: (gradebook: Gradebook, result: Result) => Gradebook,
): ApiMutation<Result, Input> {
  return useApiMutation(sendRequest, (queryClient, result) =>
    queryClient.setQueryData<Gradebook>(
      getGradebookKey(sectionId),
      gradebook => gradebook && applyResult(gradebook, result),
    ),
  );
}

export function useSaveComponentsMutation(
  sectionId: string,
): ApiMutation<unknown, GradeComponentsInput> {
  return useGradebookMutation(
    sectionId,
    (http, input: GradeComponentsInput) => saveGradeComponents(http, sectionId, input),
    (gradebook, { items }) => ({ ...gradebook, components: items }),
  );
}

export function useSaveScoresMutation(sectionId: string): ApiMutation<unknown, GradeEntry[]> {
  return useGradebookMutation(sectionId, saveGradeEntries, (gradebook, { entries }) =>
    applyGradeEntries(gradebook, entries),
  );
}

export function usePublishGradesMutation(sectionId: string): ApiMutation<unknown, void> {
  return useGradebookMutation(
    sectionId,
    http => publishGrades(http, sectionId),
    (gradebook, { gradesPublished, publishedAt }) => ({
      ...gradebook,
      gradesPublished,
      publishedAt,
    }),
  );
}
