import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Choice } from '../controls/choice';
import { Dropdown } from '../controls/Dropdown';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SwitchRow } from '../controls/SwitchRow';
import { Field, type FormFieldProps } from './Field';

interface FormChoiceFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  choices: Choice<string>[];
  variant: 'segmented' | 'dropdown';
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  variant,
  ...fieldProps
}: FormChoiceFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const choiceProps = {
    choices,
    label: fieldProps.label,
    value: field.value,
    onChange: field.onChange,
  };
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      {variant === 'segmented' ? (
        <SegmentedControl {...choiceProps} />
      ) : (
        <Dropdown {...choiceProps} isInvalid={fieldState.invalid} />
      )}
    </Field>
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />
  );
}
