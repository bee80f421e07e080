import { v4 as createUuid } from 'uuid';
import type { ThreadReference } from '@core/discussions';
import type { PendingPayloads } from '@core/pendingWrites';
import { usePendingWriteActions } from '../pendingWrites/usePendingWrites';

interface DiscussionQueue {
  enqueueThread(payload: PendingPayloads['createThread'], scopeName: string): ThreadReference;
  enqueuePost(payload: PendingPayloads['createPost'], threadTitle: string): void;
}

/** New threads and posts go through the pending queue, online as well as offline. */
export function useDiscussionQueue(): DiscussionQueue {
  const { enqueueWrite } = usePendingWriteActions();
  return {
    enqueueThread(payload, scopeName) {
      const id = createUuid();
      enqueueWrite({ id, kind: 'createThread', payload, contextLabel: scopeName, parentId: null });
      return { scope: payload.scope, scopeId: payload.scopeId, threadId: id };
    },
    enqueuePost(payload, threadTitle) {
      enqueueWrite({
        id: createUuid(),
        kind: 'createPost',
        payload,
        contextLabel: threadTitle,
        parentId: payload.threadId,
      });
    },
  };
}
