import type { ErrorCode, FieldReason } from '@sivitas/contract';

/** A refusal that the caller is told about. Any other error is a fault, reported as a 500. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function createFieldError(field: string, reason: FieldReason, message: string): AppError {
  const code = reason === 'duplicate' ? 'duplicate_value' : 'validation_failed';
  return new AppError(code, message, { fields: { [field]: { reason } } });
}

/** Returns `record`, or throws not_found. `description` is, for example, `term ${termId}`. */
export function requireFound<Found>(record: Found | undefined, description: string): Found {
  if (record === undefined) throw new AppError('not_found', `${description} does not exist`);
  return record;
}
