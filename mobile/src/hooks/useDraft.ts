import { useCallback } from 'react';
import { updateDrafts } from '@store/draftsSlice';
import { selectDrafts, selectMemberId } from '@store/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns a function that stores drafts by key. An undefined text removes its draft. */
export function useUpdateDrafts(): (texts: Record<string, string | undefined>) => void {
  const dispatch = useAppDispatch();
  const memberId = useAppSelector(selectMemberId);
  return useCallback(
    texts => {
      if (memberId) dispatch(updateDrafts({ memberId, texts }));
    },
    [dispatch, memberId],
  );
}

/** Typed text that survives a restart and that only the signed-in member sees. */
export function useDraft(key: string): [string | undefined, (text: string | undefined) => void] {
  const text = useAppSelector(state => selectDrafts(state)[key]);
  const saveDrafts = useUpdateDrafts();
  return [text, newText => saveDrafts({ [key]: newText })];
}
