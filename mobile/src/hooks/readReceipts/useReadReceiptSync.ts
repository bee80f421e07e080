import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isAccessRefusal } from '@core/apiError';
import { markAnnouncementRead } from '@data/api/announcements';
import { markNotificationRead } from '@data/api/notifications';
import { completeReadReceipt } from '@store/readReceiptsSlice';
import { retryUntilComplete } from '../pendingWrites/retryUntilComplete';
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

    return retryUntilComplete(async () => {
      try {
        await senderByKind[nextReceipt.kind](http, nextReceipt.id);
      } catch (error) {
        // An item that was withdrawn meanwhile needs no receipt.
        if (!isAccessRefusal(error)) return false;
      }
      store.dispatch(completeReadReceipt(nextReceipt.id));
      void queryClient.invalidateQueries();
      return true;
    });
  }, [nextReceipt, isOffline, http, store, queryClient]);
}
