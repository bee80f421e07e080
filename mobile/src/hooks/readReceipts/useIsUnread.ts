import { useAppSelector } from '../useAppStore';

/** False as soon as the item has been opened on this phone, with or without a connection. */
export function useIsUnread({ id, readAt }: { id: string; readAt: string | null }): boolean {
  return useAppSelector(
    state => readAt === null && !state.readReceipts.receipts.some(receipt => receipt.id === id),
  );
}
