import { errorResponseSchema, isErrorCode, type ErrorCode } from '@sivitas/contract';

/** The server's error codes, and the failures that happen without an answer from it. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly details: Record<string, unknown>;

  constructor(code: FailureCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** Whether the server said that the record is not, or is no longer, available to this member. */
export function isAccessRefusal(error: unknown): boolean {
  const code = getFailureCode(error);
  return code === 'forbidden' || code === 'not_found';
}

/** A body that is not in the API's error format came from a proxy or a Wi-Fi login page. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { data: error } = errorResponseSchema.safeParse(body);
  if (error) {
    const code = isErrorCode(error.code) ? error.code : 'internal_error';
    return new ApiError(code, error.message, error.details);
  }
  const message = `status ${status} did not come from the API`;
  if (status === 413) return new ApiError('file_too_large', message);
  if (status === 429) return new ApiError('rate_limited', message);
  return new ApiError(status >= 500 && status <= 504 ? 'unavailable' : 'offline', message);
}
