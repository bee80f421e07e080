import {
  addDays,
  assignmentInputSchema,
  fromCampusTime,
  type Assignment,
  type Section,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSectionTitle } from '@core/names';
import type { ScreenProps } from '@core/routes';
import {
  useAssignmentQuery,
  useSaveAssignmentMutation,
} from '@hooks/assignments/assignmentQueries';
import { useSession } from '@hooks/auth/useSession';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import { useCampusDate } from '@hooks/useCampusDate';
import { useClientId } from '@hooks/useClientId';
import {
  EditLoader,
  FormScreen,
  FormTextField,
  FormTimestampField,
  getNextFieldProps,
  Notice,
  QueryFallbackScreen,
  RefusalScreen,
  useValidatedForm,
} from '@presentation/components';

const USUAL_DURATION_DAY_COUNT = 7;

function AssignmentForm({
  section,
  assignment,
}: {
  section: Section;
  assignment?: Assignment;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().institution;
  const saveAssignment = useSaveAssignmentMutation();
  const id = useClientId();
  const form = useValidatedForm(
    assignmentInputSchema,
    assignment ?? { id, title: '', description: '', dueAt: '' },
  );
  const { control } = form;
  const suggestedDate = addDays(useCampusDate(), USUAL_DURATION_DAY_COUNT);

  return (
    <FormScreen
      title={t(assignment ? 'assignments.editTitle' : 'assignments.newTitle')}
      subtitle={getSectionTitle(section)}
      submitLabel={assignment ? undefined : t('assignments.create')}
      successMessage={assignment ? undefined : t('assignments.created')}
      form={form}
      onSubmit={(input, changes) =>
        saveAssignment.mutateAsync({ sectionId: section.id, id: assignment?.id, input, changes })
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('assignments.title')}
        autoCapitalize="sentences"
        {...getNextFieldProps(form, 'description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('common.form.optional', { label: t('assignments.instructions') })}
        autoCapitalize="sentences"
        multiline
      />
      <FormTimestampField
        control={control}
        name="dueAt"
        label={t('assignments.dueDate')}
        suggestedValue={fromCampusTime(
          { date: suggestedDate, time: '23:59' },
          timezone,
        ).toISOString()}
      />
      <Notice message={t(assignment ? 'assignments.movedDueNotice' : 'assignments.dueNotice')} />
    </FormScreen>
  );
}

function AssignmentEditor({
  section,
  assignmentId,
}: {
  section: Section;
  assignmentId: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('assignments.editTitle')} query={useAssignmentQuery(assignmentId)}>
      {assignment => <AssignmentForm section={section} assignment={assignment} />}
    </EditLoader>
  );
}

export function AssignmentFormScreen({ route }: ScreenProps<'AssignmentForm'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, assignmentId } = route.params;
  const sectionQuery = useSectionQuery(sectionId);
  const section = sectionQuery.data;
  if (!section) {
    return (
      <QueryFallbackScreen
        title={t('assignments.assignment')}
        query={sectionQuery}
        skeleton="form"
      />
    );
  }
  if (!section.canManage) return <RefusalScreen code="forbidden" />;
  return assignmentId ? (
    <AssignmentEditor section={section} assignmentId={assignmentId} />
  ) : (
    <AssignmentForm section={section} />
  );
}
