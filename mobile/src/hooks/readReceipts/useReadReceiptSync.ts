import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isAccessRefusal } from '@core/apiError';
import { calculateRetryDelayMs } from '@core/pendingWrites';
import { markAnnouncementRead } from '@data/api/announcements';
import { markNotificationRead } from '@data/api/notifications';
import { completeReadReceipt, type ReadReceipt } from '@store/readReceiptsSlice';
import { useAppSelector, useIsOffline } from '../useAppStore';
import { useServices } from '../useServices';

const senderByKind = { announcement: markAnnouncementRead, notification: markNotificationRead };

/**
 * Tells the server what has been read, whenever there is a connection. Receipts stay out of the
 * pending queue, because a member has no reason to review, retry or discard one.
 */
export function useReadReceiptSync(): void {
  const { http, store } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const nextReceipt = useAppSelector(state =>
    state.readReceipts.receipts.find(({ isSent }) => !isSent),
  );

  useEffect(() => {
    if (!nextReceipt || isOffline) return undefined;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendReceipt(receipt: ReadReceipt, retryCount: number): Promise<void> {
      // An item that was withdrawn meanwhile needs no receipt.
      const isComplete = await senderByKind[receipt.kind](http, receipt.id).then(
        () => true,
        isAccessRefusal,
      );
      if (isComplete) {
        store.dispatch(completeReadReceipt(receipt.id));
        void queryClient.invalidateQueries();
      } else if (isActive) {
        retryTimer = setTimeout(
          () => sendReceipt(receipt, retryCount + 1),
          calculateRetryDelayMs(retryCount),
        );
      }
    }

    void sendReceipt(nextReceipt, 0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [nextReceipt, isOffline, http, store, queryClient]);
}
