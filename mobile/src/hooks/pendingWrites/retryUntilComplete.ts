import { calculateRetryDelayMs } from '@core/pendingWrites';

/** Calls `runAttempt`, with backoff, until it resolves to true. Returns a function that stops it. */
export function retryUntilComplete(
  runAttempt: (signal: AbortSignal) => Promise<boolean>,
): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function startAttempt(retryCount: number): Promise<void> {
    const isComplete = await runAttempt(controller.signal);
    if (isComplete || controller.signal.aborted) return;
    retryTimer = setTimeout(() => startAttempt(retryCount + 1), calculateRetryDelayMs(retryCount));
  }

  void startAttempt(0);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
