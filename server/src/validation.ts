import { toFieldIssue, type FieldIssue } from '@sivitas/contract';
import type { z } from 'zod';
import { AppError } from './errors';

function readPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce((value, key) => Reflect.get(Object(value), key), input);
}

export function createValidationError(issues: z.core.$ZodIssue[], input: unknown): AppError {
  const fields = new Map<string, FieldIssue>();
  const messages: string[] = [];
  for (const issue of issues) {
    const field = issue.path.join('.');
    if (fields.has(field)) continue;
    // zod omits the offending value from a finished issue.
    fields.set(field, toFieldIssue(Object.assign(issue, { input: readPath(input, issue.path) })));
    messages.push(`${field || 'input'}: ${issue.message}`);
  }
  return new AppError('validation_failed', messages.join('; '), {
    fields: Object.fromEntries(fields),
  });
}

/** Validates input that no route schema has covered, such as a record merged with its update. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error.issues, input);
  return result.data;
}
