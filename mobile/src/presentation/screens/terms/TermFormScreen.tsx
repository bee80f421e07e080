import { addDays, termInputSchema, type Term } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useSaveTermMutation, useTermQuery } from '@hooks/terms/termQueries';
import {
  EditLoader,
  FormScreen,
  FormTextField,
  FormWallClockField,
  Notice,
  Row,
  useValidatedForm,
} from '@presentation/components';

const USUAL_TERM_DAY_COUNT = 16 * 7;

function TermForm({ term }: { term?: Term }): ReactNode {
  const { t } = useTranslation();
  const saveTerm = useSaveTermMutation();
  const form = useValidatedForm(termInputSchema, term ?? { name: '', startDate: '', endDate: '' });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  return (
    <FormScreen
      title={t(term ? 'terms.editTitle' : 'terms.newTitle')}
      submitLabel={term ? undefined : t('terms.create')}
      successMessage={term ? undefined : t('terms.created')}
      form={form}
      onSubmit={(input, changes) => saveTerm.mutateAsync({ id: term?.id, input, changes })}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('terms.name')}
        hint={t('terms.nameHint')}
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <FormWallClockField
          fill
          control={control}
          name="startDate"
          mode="date"
          label={t('terms.startDate')}
        />
        <FormWallClockField
          fill
          control={control}
          name="endDate"
          mode="date"
          label={t('terms.endDate')}
          suggestedValue={startDate && addDays(startDate, USUAL_TERM_DAY_COUNT - 1)}
        />
      </Row>
      <Notice message={t('terms.datesNotice')} />
    </FormScreen>
  );
}

function TermEditor({ termId }: { termId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('terms.editTitle')} query={useTermQuery(termId)}>
      {term => <TermForm term={term} />}
    </EditLoader>
  );
}

export function TermFormScreen({ route }: ScreenProps<'TermForm'>): ReactNode {
  const { termId } = route.params;
  return termId ? <TermEditor termId={termId} /> : <TermForm />;
}
