import createLimiter, { type LimitFunction } from 'p-limit';

const MAX_CONCURRENT_REQUESTS = 5;

const queueByActivityId = new Map<string, { runLimited: LimitFunction; requestCount: number }>();

/**
 * Requests for one activity all wait for the same row lock. Queueing them here, instead of on
 * database connections, leaves the pool to other routes during a registration burst.
 */
export async function runWithActivityLimit<Result>(
  activityId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const queue = queueByActivityId.get(activityId) ?? {
    runLimited: createLimiter(MAX_CONCURRENT_REQUESTS),
    requestCount: 0,
  };
  queueByActivityId.set(activityId, queue);
  queue.requestCount += 1;
  try {
    return await queue.runLimited(work);
  } finally {
    queue.requestCount -= 1;
    if (queue.requestCount === 0) queueByActivityId.delete(activityId);
  }
}
