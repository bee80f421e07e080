import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { matchedRoutes } from 'hono/route';
import { AppError } from '../errors';

type Router = Pick<OpenAPIHono, 'openAPIRegistry'>;

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const enforceLimit = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw new AppError('file_too_large', `the request body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  },
});

/** Returns the routes that declare a multipart body, such as `POST /groups/:id/files`. */
function listUploadRoutes(router: Router): string[] {
  return router.openAPIRegistry.definitions
    .filter(definition => definition.type === 'route')
    .filter(({ route }) => route.request?.body?.content['multipart/form-data'])
    .map(({ route }) => `${route.method.toUpperCase()} ${route.path.replace(/{(\w+)}/g, ':$1')}`);
}

/**
 * Limits every body, whatever its Content-Type. The upload routes of `routers` are exempt, because
 * `readUpload` limits their bodies while it streams.
 */
export function limitBodySize(routers: Router[]): MiddlewareHandler {
  const uploadRoutes = new Set(routers.flatMap(listUploadRoutes));
  return (c, next) => {
    // This avoids the cost of a body stream, which `enforceLimit` would create for every request.
    const isWithinLimit = Number(c.req.header('Content-Length')) <= MAX_JSON_BODY_BYTES;
    if (c.req.method === 'GET' || isWithinLimit) return next();
    if (matchedRoutes(c).some(({ method, path }) => uploadRoutes.has(`${method} ${path}`))) {
      return next();
    }
    return enforceLimit(c, next);
  };
}
