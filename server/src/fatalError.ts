import { ConfigError } from './config';
import { AppError } from './errors';

function formatErrorChain(error: Error): string {
  // A failed connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join(', ');
  const { message, cause } = error;
  return cause instanceof Error ? `${message}: ${formatErrorChain(cause)}` : message;
}

/** Ends an entry point. An expected failure prints its message, and a fault its stack. */
export function exitWithError(error: unknown): never {
  if (error instanceof ConfigError || error instanceof AppError) {
    console.error(formatErrorChain(error));
  } else {
    console.error(error);
  }
  process.exit(1);
}
