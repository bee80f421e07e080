import {
  calculateWeightTotal,
  gradeComponentsInputSchema,
  MAX_GRADE_COMPONENT_COUNT,
  type Gradebook,
  type GradeComponentsInput,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countScoredStudents, getGradebookTitle } from '@core/gradebook';
import type { ScreenProps } from '@core/routes';
import { useGradebookQuery, useSaveComponentsMutation } from '@hooks/grades/gradeQueries';
import { useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import {
  Button,
  Card,
  EditLoader,
  FormNumberField,
  FormScreen,
  FormTextField,
  getNextFieldProps,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Text,
  useValidatedForm,
  type ValidatedForm,
} from '@presentation/components';
import { spacing } from '@presentation/theme';
import { WeightTotalBadge } from './GradeBadges';

/** The usual components of an Indonesian course, offered to a section that has none. */
const SUGGESTED_COMPONENTS = [
  { nameKey: 'assignments', weightPct: 20 },
  { nameKey: 'quizzes', weightPct: 10 },
  { nameKey: 'midterm', weightPct: 30 },
  { nameKey: 'finalExam', weightPct: 40 },
] as const;

interface ComponentFieldsProps {
  form: ValidatedForm<GradeComponentsInput>;
  index: number;
  canRemove: boolean;
  onRemove(): void;
}

function ComponentFields({ form, index, canRemove, onRemove }: ComponentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const number = index + 1;
  return (
    <Row gap="sm" align="flex-start">
      <FormTextField
        fill
        control={control}
        name={`components.${index}.name`}
        label={t('grades.form.name', { number })}
        autoCapitalize="sentences"
        {...getNextFieldProps(form, `components.${index}.weightPct`)}
      />
      <View style={styles.weight}>
        <FormNumberField
          allowsDecimals
          selectTextOnFocus
          control={control}
          name={`components.${index}.weightPct`}
          label={t('grades.form.weight')}
          aria-label={t('grades.form.weightOf', { number })}
          trailing={<Text variant="secondary">%</Text>}
        />
      </View>
      <View style={styles.removal}>
        <IconButton
          variant="plain"
          icon={canRemove ? 'trash-can-outline' : 'lock-outline'}
          label={t('grades.form.remove', { number })}
          isDisabled={!canRemove}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

function WeightProgress({ weightTotal }: { weightTotal: number }): ReactNode {
  const { t } = useTranslation();
  const difference = Math.abs(100 - weightTotal);
  const advice = t(weightTotal < 100 ? 'grades.form.remaining' : 'grades.form.excess', {
    difference,
  });
  return (
    <Card gap="sm">
      <Text variant="label" aria-live="polite">
        {difference === 0 ? t('grades.form.complete') : advice}
      </Text>
      <ProgressBar fraction={weightTotal / 100} hue={difference === 0 ? 'green' : 'amber'} />
    </Card>
  );
}

function ComponentsForm({ gradebook }: { gradebook: Gradebook }): ReactNode {
  const { t } = useTranslation();
  const { sectionId, components, gradesPublished } = gradebook;
  const saveComponents = useSaveComponentsMutation(sectionId);
  const suggestedComponents = SUGGESTED_COMPONENTS.map(({ nameKey, weightPct }) => ({
    name: t(`grades.form.suggestedNames.${nameKey}`),
    weightPct,
  }));
  const form = useValidatedForm(gradeComponentsInputSchema, {
    components: components.length > 0 ? components : suggestedComponents,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'components', keyName: 'key' });
  // A blank or unreadable weight adds nothing to the running total.
  const weightTotal = calculateWeightTotal(
    useWatch({ control, name: 'components' }).filter(({ weightPct }) => weightPct > 0),
  );
  const scoredComponents = [
    ...components.filter(component => countScoredStudents(gradebook, component) > 0),
    ...useUnsavedScores(gradebook).map(draft => draft.component),
  ];

  return (
    <FormScreen
      title={t('grades.components')}
      subtitle={getGradebookTitle(gradebook)}
      headerActions={<WeightTotalBadge weightTotal={weightTotal} />}
      submitLabel={t('grades.form.save')}
      successMessage={t('grades.form.saved')}
      form={form}
      onSubmit={input => saveComponents.mutateAsync(input)}
    >
      <WeightProgress weightTotal={weightTotal} />
      {gradesPublished && <Notice tone="warning" message={t('grades.form.publishedNotice')} />}
      {components.length === 0 && <Notice message={t('grades.form.suggestionNotice')} />}
      {fields.map((field, index) => (
        <ComponentFields
          key={field.key}
          form={form}
          index={index}
          canRemove={!scoredComponents.some(({ id }) => id === field.id)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="tonal"
        size="medium"
        icon="plus"
        label={t('grades.form.add')}
        isDisabled={fields.length >= MAX_GRADE_COMPONENT_COUNT}
        onPress={() => append({ name: '', weightPct: 0 })}
      />
      {scoredComponents.length > 0 && (
        <Notice tone="neutral" icon="lock-outline" message={t('grades.form.scoredNotice')} />
      )}
    </FormScreen>
  );
}

export function GradeComponentsScreen({ route }: ScreenProps<'GradeComponents'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('grades.components')} query={useGradebookQuery(route.params.sectionId)}>
      {gradebook => <ComponentsForm gradebook={gradebook} />}
    </EditLoader>
  );
}

const styles = StyleSheet.create({
  weight: { width: 104 },
  removal: { marginTop: spacing.xxl + spacing.xxs, marginHorizontal: -spacing.xs },
});
