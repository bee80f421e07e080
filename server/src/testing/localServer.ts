import type { Hono } from 'hono';
import { onTestFinished } from 'vitest';
import { startHttpListener } from '../http/listen';

/** Serves `app` on loopback until the test ends, and returns its origin. */
export async function startLocalServer(app: Hono): Promise<string> {
  const listener = await startHttpListener(app.fetch, { port: 0, host: '127.0.0.1' });
  onTestFinished(listener.close);
  return `http://127.0.0.1:${listener.port}`;
}
