import { runWithTimeout } from './timeout';

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects with timeout after 15 s', async () => {
  const request = runWithTimeout(waitForAbort);

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

it('lets a transfer that reports progress run for longer than 15 s', async () => {
  const wasAborted = await runWithTimeout(async (signal, restartTimer) => {
    jest.advanceTimersByTime(14_999);
    restartTimer();
    jest.advanceTimersByTime(14_999);
    return signal.aborted;
  });

  expect(wasAborted).toBe(false);
});

it('rejects with cancelled when cancelSignal aborts', async () => {
  const controller = new AbortController();
  const request = runWithTimeout(waitForAbort, controller.signal);

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
