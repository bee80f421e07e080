import { zodResolver } from '@hookform/resolvers/zod';
import { toFieldIssue } from '@sivitas/contract';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeFailure, describeFieldIssue, getFieldIssues } from '@shared/failureMessages';

export type ValidatedForm<Values extends FieldValues, Output = Values> = UseFormReturn<
  Values,
  unknown,
  Output
>;

/** A form that validates with a contract schema and words its errors in the app's language. */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): ValidatedForm<Values, Output> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeFieldIssue(t, toFieldIssue(issue)) }),
  });
}

function isFieldOf<Values extends FieldValues>(
  values: Values,
  path: string,
): path is FieldPath<Values> {
  return path.replace(/\..*/, '') in values;
}

/**
 * Returns a function that validates the form and calls `saveValues`. If that rejects, each refused
 * field gets its error, and any other failure becomes `formState.errors.root`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: ValidatedForm<Values, Output>,
  saveValues: (values: Output) => Promise<void>,
): () => Promise<void> {
  const { t } = useTranslation();

  function showFailure(error: unknown): void {
    let hasFieldError = false;
    for (const [path, issue] of Object.entries(getFieldIssues(error))) {
      if (!isFieldOf(form.getValues(), path)) continue;
      form.setError(
        path,
        { message: describeFieldIssue(t, issue) },
        { shouldFocus: !hasFieldError },
      );
      hasFieldError = true;
    }
    if (!hasFieldError) form.setError('root', { message: describeFailure(t, error) });
  }

  return async () => {
    await form.handleSubmit(values => saveValues(values).catch(showFailure))();
  };
}
