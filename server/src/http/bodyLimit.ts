import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { AppError } from '../errors';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

const enforceLimit = bodyLimit({
  maxSize: MAX_JSON_BODY_BYTES,
  onError: () => {
    throw new AppError('file_too_large', `the request body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  },
});

/** Multipart bodies are exempt, because `readUpload` limits them while it streams. */
export const limitJsonBody: MiddlewareHandler = (c, next) => {
  const isMultipart = c.req.header('Content-Type')?.startsWith('multipart/form-data');
  return c.req.method === 'GET' || isMultipart ? next() : enforceLimit(c, next);
};
