import { statusByErrorCode, type ErrorResponse } from '@sivitas/contract';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { AppError } from '../errors';
import type { MemberEnvironment } from './router';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

function toAppError(error: Error): AppError {
  if (error instanceof AppError) return error;
  // Hono throws these for malformed JSON and for a wrong Content-Type.
  if (error instanceof HTTPException && error.status < 500) {
    const message = `the request body must be valid application/json: ${error.message}`;
    return new AppError('validation_failed', message, { fields: {} });
  }
  return new AppError('internal_error', 'the server failed; its log has this requestId');
}

export function respondWithError(error: Error, c: Context<MemberEnvironment>): Response {
  const { code, message, details } = toAppError(error);
  const { requestId, dependencies } = c.var;
  const status = statusByErrorCode[code];
  if (status >= 500) dependencies.logger.error({ err: error, requestId }, 'request failed');
  if (status === 429 || status === 503) {
    c.header('Retry-After', String(details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS));
  }
  return c.json({ code, message, details, requestId } satisfies ErrorResponse, status);
}
