import type { z } from 'zod';
import { ConfigError } from '../config';
import { AppError } from '../errors';

/** Turns commander's key `fullName` back into `--full-name`. */
export function getFlagName(key: string): string {
  return `--${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

export function parseFlags<Output>(schema: z.ZodType<Output>, flags: object): Output {
  const result = schema.safeParse(flags);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `${getFlagName(String(path[0]))}: ${message}`,
  );
  throw new ConfigError(lines.join('\n'));
}

/** Reports a duplicate value on `flagName`, by default the flag that is named like its field. */
export function rethrowWithFlagName(error: unknown, flagName?: string): never {
  if (!(error instanceof AppError) || error.code !== 'duplicate_value') throw error;
  const [field = ''] = Object.keys(error.details.fields ?? {});
  throw new ConfigError(`${flagName ?? getFlagName(field)}: is already in use`);
}
