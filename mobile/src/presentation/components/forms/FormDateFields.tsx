import { fromCampusTime, toCampusTime } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useFormatter } from '@hooks/useFormatter';
import { DateTimePrompt } from './DateTimePrompt';
import { PickerField, type FormFieldProps } from './Field';

interface DateFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  /** Where the picker starts while the field is empty. The default is the current campus time. */
  suggestedValue?: string;
  /** Called after the form's value has changed. */
  onPicked?(value: string, previousValue: string | undefined): void;
}

/** The form's value is `YYYY-MM-DD` for the mode `date`, and `HH:mm` for the mode `time`. */
export function FormWallClockField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  suggestedValue,
  onPicked,
  ...fieldProps
}: DateFieldProps<Values, Output> & { mode: 'date' | 'time' }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { timezone } = useSession().institution;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (value: string): string =>
    mode === 'date' ? formatDate(value, 'medium') : formatTime(value);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        valueText={field.value ? formatValue(field.value) : undefined}
        placeholder={t('common.form.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          title={fieldProps.label}
          mode={mode}
          initialValue={field.value || suggestedValue || toCampusTime(new Date(), timezone)[mode]}
          onClose={() => setIsOpen(false)}
          onConfirm={value => {
            setIsOpen(false);
            field.onChange(value);
            onPicked?.(value, field.value);
          }}
        />
      )}
    </>
  );
}

type TimestampStep = { mode: 'date' } | { mode: 'time'; date: string };

/** Asks for a date and then a time, both in campus time. The form's value is a UTC timestamp. */
export function FormTimestampField<Values extends FieldValues, Output>({
  control,
  name,
  suggestedValue,
  onPicked,
  ...fieldProps
}: DateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, timezoneLabel } = useFormatter();
  const { timezone } = useSession().institution;
  const { field, fieldState } = useController({ control, name });
  const [step, setStep] = useState<TimestampStep | null>(null);
  const label = `${fieldProps.label} (${timezoneLabel})`;

  function finishStep(currentStep: TimestampStep, value: string): void {
    if (currentStep.mode === 'date') {
      setStep({ mode: 'time', date: value });
      return;
    }
    const timestamp = fromCampusTime(
      { date: currentStep.date, time: value },
      timezone,
    ).toISOString();
    setStep(null);
    field.onChange(timestamp);
    onPicked?.(timestamp, field.value);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        icon="calendar-outline"
        valueText={field.value ? formatDateTime(field.value, 'short') : undefined}
        placeholder={t('common.form.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setStep({ mode: 'date' })}
      />
      {step && (
        <DateTimePrompt
          key={step.mode}
          title={label}
          mode={step.mode}
          initialValue={
            toCampusTime(field.value || suggestedValue || new Date(), timezone)[step.mode]
          }
          confirmLabel={step.mode === 'date' ? t('common.actions.next') : undefined}
          onClose={() => setStep(null)}
          onConfirm={value => finishStep(step, value)}
        />
      )}
    </>
  );
}
