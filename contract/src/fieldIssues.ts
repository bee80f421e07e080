import { z } from 'zod';

export const fieldReasonSchema = z.enum([
  'required',
  'invalid',
  'invalid_email',
  'too_long',
  'too_small',
  'too_large',
  'not_a_number',
  'not_an_integer',
  'too_many_decimals',
  'duplicate',
  'empty_file',
  'end_before_start',
  'in_the_past',
  'overlapping',
  'inactive_member',
  'not_a_lecturer',
  'not_a_student',
  'not_enrolled',
]);
export type FieldReason = z.infer<typeof fieldReasonSchema>;

const fieldIssueSchema = z.object({ reason: fieldReasonSchema, limit: z.number().optional() });
/** Why one field was refused, in a form that the app can translate. */
export type FieldIssue = z.infer<typeof fieldIssueSchema>;

/** The `details` of an error that names fields. Keys are dotted paths such as `meetings.0.end`. */
export const fieldDetailsSchema = z.object({ fields: z.record(z.string(), fieldIssueSchema) });

/** Builds the second argument of zod's `refine`, so that the issue carries `reason`. */
export function describeRefinement(
  reason: FieldReason,
  ...path: string[]
): { path: string[]; params: { reason: FieldReason } } {
  return { path, params: { reason } };
}

export function toFieldIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): FieldIssue {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { reason: 'required' };
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? { reason: 'required' }
        : { reason: 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return {
        reason: issue.origin === 'string' ? 'too_long' : 'too_large',
        limit: Number(issue.maximum),
      };
    case 'invalid_type':
      if (issue.expected === 'int') return { reason: 'not_an_integer' };
      return { reason: issue.expected === 'number' ? 'not_a_number' : 'invalid' };
    case 'invalid_format':
      return { reason: issue.format === 'email' ? 'invalid_email' : 'invalid' };
    case 'custom':
      return fieldIssueSchema.catch({ reason: 'invalid' }).parse(issue.params);
    default:
      return { reason: 'invalid' };
  }
}
