import {
  submissionUpdateSchema,
  type MemberSummary,
  type Submission,
  type SubmissionUpdate,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextUnscored, joinRosterWithSubmissions } from '@core/assignments';
import type { ScreenProps } from '@core/routes';
import {
  useAssignmentsQuery,
  useScoreSubmissionMutation,
  useSubmissionsQuery,
} from '@hooks/assignments/assignmentQueries';
import { useRosterQuery, useSectionQuery } from '@hooks/courses/sectionQueries';
import {
  Card,
  FormNumberField,
  FormScreen,
  MemberRow,
  MissingRecordScreen,
  RowCard,
  useValidatedForm,
} from '@presentation/components';
import type { AssignmentProps } from './AssignmentSummary';
import { ClassProgress } from './ClassProgress';
import { SubmissionFileRow } from './SubmissionFileRow';

interface ScoreFormProps extends AssignmentProps {
  student: MemberSummary;
  submission: Submission;
  /** Undefined when no other submission needs a score. */
  onShowNext: (() => void) | undefined;
}

function ScoreForm({
  section,
  assignment,
  student,
  submission,
  onShowNext,
}: ScoreFormProps): ReactNode {
  const { t } = useTranslation();
  const scoreSubmission = useScoreSubmissionMutation(assignment.sectionId);
  const form = useValidatedForm(submissionUpdateSchema, { score: submission.score });

  // The form starts from a cached score, so an unchanged one may be outdated and is not sent.
  async function saveScore({ score }: Partial<SubmissionUpdate>): Promise<void> {
    if (score !== undefined) await scoreSubmission.mutateAsync({ id: submission.id, score });
  }
  return (
    <FormScreen
      title={t('assignments.submission')}
      subtitle={assignment.title}
      submitLabel={t(onShowNext ? 'assignments.saveAndNext' : 'assignments.saveScore')}
      successMessage={t('assignments.scoreSaved')}
      form={form}
      onSubmit={(_values, changes) => saveScore(changes)}
      onSaved={onShowNext}
    >
      <RowCard>
        <MemberRow member={student} />
        <SubmissionFileRow submission={submission} />
      </RowCard>
      <FormNumberField
        control={form.control}
        name="score"
        label={t('assignments.score')}
        hint={t(
          section.gradesPublished ? 'assignments.publishedScoreHint' : 'assignments.scoreHint',
        )}
        placeholder="0 – 100"
        allowsDecimals
        selectTextOnFocus
      />
      <Card>
        <ClassProgress section={section} assignment={assignment} />
      </Card>
    </FormScreen>
  );
}

export function SubmissionScreen({ route, navigation }: ScreenProps<'Submission'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, assignmentId, studentId } = route.params;
  const sectionQuery = useSectionQuery(sectionId);
  const rosterQuery = useRosterQuery(sectionId);
  const assignmentsQuery = useAssignmentsQuery(sectionId);
  const submissionsQuery = useSubmissionsQuery(sectionId, assignmentId);
  const assignment = assignmentsQuery.data?.find(({ id }) => id === assignmentId);
  const rows = joinRosterWithSubmissions(rosterQuery.data ?? [], submissionsQuery.data ?? []);
  const row = rows.find(({ student }) => student.id === studentId);
  if (!sectionQuery.data || !assignment || !row?.submission) {
    return (
      <MissingRecordScreen
        title={t('assignments.submission')}
        skeleton="form"
        queries={[sectionQuery, rosterQuery, assignmentsQuery, submissionsQuery]}
      />
    );
  }

  const nextRow = findNextUnscored(rows, studentId);
  return (
    <ScoreForm
      key={row.submission.id}
      section={sectionQuery.data}
      assignment={assignment}
      student={row.student}
      submission={row.submission}
      onShowNext={nextRow && (() => navigation.setParams({ studentId: nextRow.student.id }))}
    />
  );
}
