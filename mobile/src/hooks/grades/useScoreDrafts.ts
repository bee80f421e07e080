import { useFocusEffect } from '@react-navigation/native';
import type { Gradebook } from '@sivitas/contract';
import { useCallback } from 'react';
import { listScoreDrafts, type ScoreDraft } from '@core/scoreDrafts';
import { selectDrafts } from '@store/selectors';
import { useAppSelector } from '../useAppStore';
import { useUpdateDrafts } from '../useDraft';
import { useServices } from '../useServices';

/** Re-renders its caller on every keystroke, so call it from a small component. */
export function useUnsavedScores(gradebook: Gradebook): ScoreDraft[] {
  return listScoreDrafts(gradebook, useAppSelector(selectDrafts)).filter(draft => draft.isUnsaved);
}

/** Returns a function that removes the gradebook's drafts for which `shouldRemove` is true. */
export function useRemoveScoreDrafts(
  gradebook: Gradebook,
): (shouldRemove: (draft: ScoreDraft) => boolean) => void {
  const { store } = useServices();
  const updateDrafts = useUpdateDrafts();
  return useCallback(
    shouldRemove => {
      const drafts = listScoreDrafts(gradebook, selectDrafts(store.getState())).filter(
        shouldRemove,
      );
      if (drafts.length === 0) return;
      updateDrafts(Object.fromEntries(drafts.map(({ key }) => [key, undefined])));
    },
    [gradebook, store, updateDrafts],
  );
}

/**
 * Removes each draft once the server has its score. Comparing with the gradebook, and not clearing
 * after a save, keeps a score that was retyped during the request and covers a lost response.
 */
export function useSavedDraftCleanup(gradebook: Gradebook): void {
  const removeDrafts = useRemoveScoreDrafts(gradebook);
  useFocusEffect(useCallback(() => removeDrafts(draft => !draft.isUnsaved), [removeDrafts]));
}
