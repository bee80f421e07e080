import { ApiError } from '@core/apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs a request and aborts it after 15 s, counted from its start or its last `restartTimer` call.
 * Rejects with `timeout`, with `cancelled` when `cancelSignal` aborts, and otherwise `offline`.
 */
export async function runWithTimeout<Result>(
  sendRequest: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abortRequest);

  try {
    return await sendRequest(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    });
  } catch (error) {
    if (cancelSignal?.aborted) throw new ApiError('cancelled', 'cancelSignal aborted the request');
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `no progress for ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new ApiError('offline', String(error));
  } finally {
    clearTimeout(timer);
  }
}
