import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { parseDecimal } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '../controls/Input';
import { Field, type FormFieldProps } from './Field';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'isInvalid' | 'ref'>;

/** Props for a field whose return key focuses `nextName` and keeps the keyboard open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setFocus'>,
  nextName: NoInfer<FieldPath<Values>>,
): Pick<InputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  fill,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={inputProps.label}
      hint={hint}
      fill={fill}
      errorMessage={fieldState.error?.message}
    >
      <Input
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...inputProps}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}

function parseWholeNumber(text: string): number | null {
  // "1.000" means one thousand in Indonesian, so it must not be read as 1.
  return /[.,]/.test(text) ? NaN : parseDecimal(text);
}

/** The form's value is a number, null while the field is blank, and NaN for any other text. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  fill,
  allowsDecimals,
  ...inputProps
}: FormTextFieldProps<Values, Output> & { allowsDecimals?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const parseText = allowsDecimals ? parseDecimal : parseWholeNumber;
  // The typed text, such as "85,", stays for as long as it stands for the form's value.
  const text = Object.is(parseText(typedText), field.value) ? typedText : String(field.value ?? '');

  return (
    <Field
      label={inputProps.label}
      hint={hint}
      fill={fill}
      errorMessage={fieldState.error?.message}
    >
      <Input
        keyboardType={allowsDecimals ? 'decimal-pad' : 'number-pad'}
        returnKeyType="done"
        // iOS shows a number pad's return key as a toolbar button, in English unless it has a label.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.actions.next' : 'common.actions.done',
        )}
        {...inputProps}
        ref={field.ref}
        value={text}
        onChangeText={newText => {
          setTypedText(newText);
          field.onChange(parseText(newText));
        }}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
