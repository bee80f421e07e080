import { isErrorCode } from '@sivitas/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findSendableWrite, type PendingWrite } from '@core/pendingWrites';
import { getFailureCode, type FailureCode } from '@core/apiError';
import { completeWrite, setWriteRefusal } from '@store/pendingWritesSlice';
import { selectPendingWrites } from '@store/selectors';
import { sendAttendanceMarks, sendAttendanceSession } from '../attendance/pendingSenders';
import { sendCheckIn } from '../checkIns/pendingSenders';
import { sendPost, sendThread } from '../discussions/pendingSenders';
import { useAppSelector, useIsOffline } from '../useAppStore';
import { useServices } from '../useServices';
import { retryUntilComplete } from './retryUntilComplete';
import type { SenderContext } from './senderContext';

/** Server answers that say nothing about the write itself. */
const RETRYABLE_CODES: FailureCode[] = [
  'unavailable',
  'rate_limited',
  'unauthenticated',
  'inactive',
];

function sendWrite(context: SenderContext, write: PendingWrite): Promise<void> {
  switch (write.kind) {
    case 'createThread':
      return sendThread(context, write);
    case 'createPost':
      return sendPost(context, write);
    case 'openAttendanceSession':
      return sendAttendanceSession(context, write);
    case 'markAttendance':
      return sendAttendanceMarks(context, write);
    case 'checkIn':
      return sendCheckIn(context, write);
  }
}

/** Sends the signed-in member's queue, one write at a time, whenever there is a connection. */
export function usePendingWriteSync(): void {
  const { http, store, flushStore } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const nextWrite = useAppSelector(state => findSendableWrite(selectPendingWrites(state)));

  useEffect(() => {
    if (!nextWrite || isOffline) return undefined;

    return retryUntilComplete(async signal => {
      // A write is in storage before it is sent, so that a restart replays the same key.
      await flushStore();
      if (signal.aborted) return false;
      try {
        await sendWrite({ http, queryClient }, nextWrite);
        store.dispatch(completeWrite(nextWrite.id));
      } catch (error) {
        const code = getFailureCode(error);
        if (!isErrorCode(code) || RETRYABLE_CODES.includes(code)) return false;
        store.dispatch(setWriteRefusal({ id: nextWrite.id, refusalCode: code }));
        void queryClient.invalidateQueries();
      }
      return true;
    });
  }, [nextWrite, isOffline, http, store, flushStore, queryClient]);
}
