import { activityCategorySchema, addDays, fromCampusTime, toCampusTime } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateEndAt } from '@core/activities';
import { useSession } from '@hooks/auth/useSession';
import {
  FormChoiceField,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  FormTimestampField,
  getNextFieldProps,
  Notice,
  Row,
  type ValidatedForm,
} from '@presentation/components';
import type { ActivityFormValues } from './formValues';
import { PosterField } from './PosterField';

type ActivityForm = ValidatedForm<ActivityFormValues>;

function ScheduleFields({ form }: { form: ActivityForm }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().institution;
  const tomorrow = addDays(toCampusTime(new Date(), timezone).date, 1);
  const suggestedValue = fromCampusTime({ date: tomorrow, time: '09:00' }, timezone).toISOString();
  const fieldProps = { fill: true, control: form.control, suggestedValue };

  function moveEndAt(startAt: string, previousStartAt = ''): void {
    const previous = { startAt: previousStartAt, endAt: form.getValues('endAt') };
    form.setValue('endAt', calculateEndAt(startAt, previous), { shouldValidate: true });
  }

  return (
    <Row gap="md" align="flex-start">
      <FormTimestampField
        {...fieldProps}
        name="startAt"
        label={t('activities.form.startAt')}
        onPicked={moveEndAt}
      />
      <FormTimestampField {...fieldProps} name="endAt" label={t('activities.form.endAt')} />
    </Row>
  );
}

interface ActivityFormFieldsProps {
  form: ActivityForm;
  hasRegistrants: boolean;
}

export function ActivityFormFields({ form, hasRegistrants }: ActivityFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const poster = useController({ control, name: 'poster' }).field;

  return (
    <>
      <PosterField category={category} value={poster.value} onChange={poster.onChange} />
      <FormTextField
        control={control}
        name="title"
        label={t('activities.form.title')}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'place')}
      />
      <FormChoiceField
        control={control}
        name="category"
        variant="segmented"
        label={t('activities.form.category')}
        choices={activityCategorySchema.options.map(value => ({
          value,
          label: t(`activities.categories.${value}`),
        }))}
      />
      <ScheduleFields form={form} />
      <FormTextField
        control={control}
        name="place"
        icon="map-marker-outline"
        label={t('activities.form.place')}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'capacity')}
      />
      <FormNumberField
        control={control}
        name="capacity"
        icon="seat-outline"
        label={t('activities.form.capacity')}
        placeholder={t('activities.seats.unlimited')}
        {...getNextFieldProps(form, 'description')}
      />
      {hasRegistrants && <Notice message={t('activities.form.changeNotice')} />}
      <FormTextField
        control={control}
        name="description"
        label={t('common.form.optional', { label: t('activities.form.description') })}
        multiline
      />
      <FormSwitchField
        control={control}
        name="certificatesEnabled"
        label={t('activities.form.certificates')}
        hint={t('activities.form.certificatesHint')}
      />
    </>
  );
}
