import type { GradebookStudent } from '@sivitas/contract';
import { getScoreDraftKey } from '@core/scoreDrafts';
import { listSubmissions } from '@data/api/assignments';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useUpdateDrafts } from '../useDraft';
import { useFormatter } from '../useFormatter';

/**
 * Takes an assignment's id, copies its scores into the component's drafts for review, and resolves
 * to their number. A missing or unscored submission leaves that student's score as it is.
 */
export function useCopyScoresMutation(
  students: GradebookStudent[],
  componentId: string,
): ApiMutation<number, string> {
  const updateDrafts = useUpdateDrafts();
  const { formatNumber } = useFormatter();
  return useApiMutation(async (http, assignmentId: string) => {
    const studentIds = new Set(students.map(({ id }) => id));
    const texts: Record<string, string> = {};
    for (const { studentId, score } of await listSubmissions(http, assignmentId)) {
      if (score === null || !studentIds.has(studentId)) continue;
      texts[getScoreDraftKey(studentId, componentId)] = formatNumber(score);
    }
    updateDrafts(texts);
    return Object.keys(texts).length;
  });
}
