import {
  sectionInputSchema,
  type SectionDetail,
  type SectionInput,
  type SectionUpdate,
  type Term,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useSaveSectionMutation, useSectionQuery } from '@hooks/courses/sectionQueries';
import { useTermsQuery } from '@hooks/terms/termQueries';
import {
  EditLoader,
  FormChoiceField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getNextFieldProps,
  pickChangedFields,
  QueryFallbackScreen,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  useConfirmation,
  useValidatedForm,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { getScheduleConflicts, ScheduleConflictList } from '../enrollments/ScheduleConflictList';
import { MeetingsEditor } from './MeetingsEditor';
import { CourseField, LecturerField } from './SectionPickerFields';

interface SectionFormProps {
  terms: Term[];
  section?: SectionDetail;
  /** The preselected course of a new section. */
  courseId?: string;
}

function SectionForm({ terms, section, courseId = '' }: SectionFormProps): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveSectionMutation();
  const showConfirmation = useConfirmation();
  const termId = terms.find(term => term.isActive)?.id;
  const form = useValidatedForm(
    sectionInputSchema,
    section ?? { courseId, termId, lecturerId: '', name: '', meetings: [] },
  );
  const { control } = form;

  function saveSection(input: SectionInput, changes: SectionUpdate): Promise<SectionDetail> {
    return saveMutation.mutateAsync({ id: section?.id, input, changes });
  }

  function offerOverride(error: unknown, markSaved: (saved: SectionDetail) => void): boolean {
    const conflicts = getScheduleConflicts(error);
    if (!conflicts) return false;
    const input = sectionInputSchema.parse(form.getValues());
    const changes = {
      ...pickChangedFields(form.formState.defaultValues, input),
      overrideConflict: true,
    };
    showConfirmation({
      icon: 'calendar-alert-outline',
      tone: 'warning',
      title: t('enrollments.conflictTitle'),
      message: t('catalog.section.conflictMessage'),
      details: <ScheduleConflictList conflicts={conflicts} showsStudentCount />,
      action: {
        label: t('catalog.section.saveAnyway'),
        onConfirm: () => saveSection(input, changes).then(markSaved),
      },
      cancelLabel: t('common.form.keepEditing'),
    });
    return true;
  }

  return (
    <FormScreen
      title={t(section ? 'catalog.section.editTitle' : 'catalog.section.newTitle')}
      subtitle={section && joinDetails(section.courseTitle, section.termName)}
      submitLabel={section ? undefined : t('catalog.section.create')}
      successMessage={section ? undefined : t('catalog.section.created')}
      form={form}
      onSubmit={saveSection}
      onFailure={offerOverride}
    >
      {!section && (
        <>
          <CourseField control={control} />
          <FormChoiceField
            control={control}
            name="termId"
            variant="dropdown"
            label={t('courses.term')}
            choices={terms.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </>
      )}
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="name"
          label={t('catalog.section.name')}
          hint={t('catalog.section.nameHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextFieldProps(form, 'capacity')}
        />
        <FormNumberField
          fill
          control={control}
          name="capacity"
          label={t('catalog.section.capacity')}
          hint={t('catalog.section.capacityHint')}
        />
      </Row>
      <LecturerField control={control} initialName={section?.lecturerName} />
      <MeetingsEditor form={form} />
    </FormScreen>
  );
}

function SectionEditor({ sectionId, terms }: { sectionId: string; terms: Term[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('catalog.section.editTitle')} query={useSectionQuery(sectionId)}>
      {section => <SectionForm terms={terms} section={section} />}
    </EditLoader>
  );
}

export function SectionFormScreen({ route, navigation }: ScreenProps<'SectionForm'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, courseId } = route.params;
  const termsQuery = useTermsQuery();
  const terms = termsQuery.data;
  const title = t(sectionId ? 'catalog.section.editTitle' : 'catalog.section.newTitle');

  if (!terms) return <QueryFallbackScreen title={title} query={termsQuery} skeleton="form" />;
  if (sectionId) return <SectionEditor sectionId={sectionId} terms={terms} />;
  if (terms.length > 0) return <SectionForm terms={terms} courseId={courseId} />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <StateView
          icon="calendar-range-outline"
          title={t('terms.emptyTitle')}
          message={t('terms.emptyMessage')}
          action={{
            label: t('terms.newTitle'),
            onPress: () => navigation.navigate('TermForm', {}),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
