import type { PendingWrite } from '@core/pendingWrites';
import type { SenderContext } from '../pendingWrites/senderContext';

export async function sendThread(
  { http }: SenderContext,
  { id, payload }: PendingWrite<'createThread'>,
): Promise<void> {
  await http.post('/threads', { id, ...payload });
}

export async function sendPost(
  { http }: SenderContext,
  { id, payload }: PendingWrite<'createPost'>,
): Promise<void> {
  await http.post(`/threads/${payload.threadId}/posts`, { id, body: payload.body });
}
