import { ConfigError } from './config';
import { AppError } from './errors';

/** Ends an entry point. An expected failure prints its message, and a fault its stack. */
export function exitWithError(error: unknown): never {
  if (error instanceof ConfigError || error instanceof AppError) {
    const cause = error.cause instanceof Error ? `: ${error.cause.message}` : '';
    console.error(error.message + cause);
  } else {
    console.error(error);
  }
  process.exit(1);
}
