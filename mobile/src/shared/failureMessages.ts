import { fieldDetailsSchema, type FieldIssue } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import { ApiError, getFailureCode } from '@core/apiError';

export function describeFieldIssue(t: TFunction, { reason, limit = 0 }: FieldIssue): string {
  return t(`errors.fields.${reason}`, { limit });
}

/** The issues that the server reported, by field path. */
export function getFieldIssues(error: unknown): Record<string, FieldIssue> {
  if (!(error instanceof ApiError)) return {};
  return fieldDetailsSchema.safeParse(error.details).data?.fields ?? {};
}

/** One sentence for the member about any failed request. */
export function describeFailure(t: TFunction, error: unknown): string {
  const [issue] = Object.values(getFieldIssues(error));
  return issue ? describeFieldIssue(t, issue) : t(`errors.codes.${getFailureCode(error)}`);
}
