import { useMemo } from 'react';
import type { PendingWrite, PendingWriteInput } from '@core/pendingWrites';
import { addWrite, discardWrite, setWriteRefusal } from '@store/pendingWritesSlice';
import { selectPendingWrites } from '@store/selectors';
import { useSession } from '../auth/useSession';
import { useAppDispatch, useAppSelector } from '../useAppStore';

interface PendingWriteActions {
  enqueueWrite(input: PendingWriteInput): void;
  retryWrite(writeId: string): void;
  discardWrite(writeId: string): void;
}

/** The signed-in member's unsent and refused writes, oldest first. */
export function usePendingWrites(): PendingWrite[] {
  return useAppSelector(selectPendingWrites);
}

export function usePendingWriteActions(): PendingWriteActions {
  const dispatch = useAppDispatch();
  const memberId = useSession().member.id;
  return useMemo(
    () => ({
      enqueueWrite(input) {
        const createdAt = new Date().toISOString();
        dispatch(addWrite({ ...input, memberId, createdAt, refusalCode: null }));
      },
      retryWrite: id => void dispatch(setWriteRefusal({ id, refusalCode: null })),
      discardWrite: id => void dispatch(discardWrite(id)),
    }),
    [dispatch, memberId],
  );
}
