import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Dependencies } from '../context';
import type { MemberEnvironment } from './router';

export type RequestObserver = (
  labels: { method: string; route: string; status: number },
  durationMs: number,
) => void;

/** Gives each request its dependencies, an id, the common headers and one log line. */
export function trackRequests(
  dependencies: Dependencies,
  observeRequest?: RequestObserver,
): MiddlewareHandler<MemberEnvironment> {
  return async (c, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    c.set('dependencies', dependencies);
    c.set('requestId', requestId);
    c.header('X-Request-Id', requestId);
    c.header('X-Content-Type-Options', 'nosniff');
    // Android's HTTP client would otherwise write responses to an unencrypted disk cache.
    c.header('Cache-Control', 'no-store');

    await next();

    // The route pattern is logged, because a URL can hold a sign-in code or a signature.
    const route = matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path ?? 'unmatched';
    const labels = { method: c.req.method, route, status: c.res.status };
    const durationMs = performance.now() - startTime;
    dependencies.logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) });
    observeRequest?.(labels, durationMs);
  };
}
