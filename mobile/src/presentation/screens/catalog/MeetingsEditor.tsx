import { MAX_MEETING_COUNT, type SectionInput } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shiftMeetingEnd, suggestNextMeeting } from '@core/courses';
import { useFormatter } from '@hooks/useFormatter';
import {
  Button,
  Card,
  Column,
  Dropdown,
  Field,
  FormTextField,
  FormWallClockField,
  IconButton,
  Row,
  Text,
  TitledBlock,
  type ValidatedForm,
} from '@presentation/components';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface MeetingCardProps {
  form: ValidatedForm<SectionInput>;
  index: number;
  onRemove(): void;
}

function MeetingCard({ form, index, onRemove }: MeetingCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, timezoneLabel } = useFormatter();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const { field: weekdayField } = useController({ control, name: `meetings.${index}.weekday` });

  // A change to one meeting can resolve an overlap that is reported on another.
  function revalidateMeetings(): void {
    if (isSubmitted) void form.trigger('meetings');
  }

  function moveEnd(newStart: string, previousStart = newStart): void {
    const end = form.getValues(`meetings.${index}.end`);
    form.setValue(
      `meetings.${index}.end`,
      shiftMeetingEnd({ start: previousStart, end }, newStart),
    );
    revalidateMeetings();
  }

  return (
    <Card gap="md" padding="md">
      <Field label={t('catalog.meeting.day')}>
        <Row gap="sm">
          <Column fill>
            <Dropdown
              label={t('catalog.meeting.day')}
              choices={WEEKDAYS.map(weekday => ({
                value: String(weekday),
                label: formatWeekday(weekday, 'weekday'),
              }))}
              value={String(weekdayField.value)}
              onChange={weekday => {
                weekdayField.onChange(Number(weekday));
                revalidateMeetings();
              }}
            />
          </Column>
          <IconButton
            icon="trash-can-outline"
            label={t('catalog.meeting.remove', { number: index + 1 })}
            onPress={onRemove}
          />
        </Row>
      </Field>
      <Row gap="md" align="flex-start">
        <FormWallClockField
          fill
          control={control}
          name={`meetings.${index}.start`}
          mode="time"
          label={t('catalog.meeting.start', { timezoneLabel })}
          onPicked={moveEnd}
        />
        <FormWallClockField
          fill
          control={control}
          name={`meetings.${index}.end`}
          mode="time"
          label={t('catalog.meeting.end', { timezoneLabel })}
          onPicked={revalidateMeetings}
        />
      </Row>
      <FormTextField
        control={control}
        name={`meetings.${index}.room`}
        label={t('common.form.optional', { label: t('catalog.meeting.room') })}
        icon="map-marker-outline"
        autoCapitalize="words"
      />
    </Card>
  );
}

export function MeetingsEditor({ form }: { form: ValidatedForm<SectionInput> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'meetings' });
  return (
    <TitledBlock title={t('catalog.meeting.heading')}>
      {fields.length === 0 && <Text variant="secondary">{t('catalog.meeting.emptyHint')}</Text>}
      {fields.map(({ id }, index) => (
        <MeetingCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_MEETING_COUNT && (
        <Button
          variant="tonal"
          size="medium"
          icon="plus"
          label={t('catalog.meeting.add')}
          onPress={() =>
            append(suggestNextMeeting(form.getValues('meetings')), { shouldFocus: false })
          }
        />
      )}
    </TitledBlock>
  );
}
