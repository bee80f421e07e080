import { isPastDue } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  filterSubmissions,
  joinRosterWithSubmissions,
  SUBMISSION_FILTERS,
  type StudentSubmission,
  type SubmissionFilter,
} from '@core/assignments';
import { useSubmissionsQuery } from '@hooks/assignments/assignmentQueries';
import { useRosterQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Badge, FilterChips, MemberRow, QueryList, Row, Text } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { AssignmentSummary, type AssignmentProps } from './AssignmentSummary';
import { SubmissionBadge } from './SubmissionBadge';

type SubmissionRowProps = StudentSubmission & Pick<AssignmentProps, 'assignment'> & { now: Date };

function SubmissionRow({ assignment, student, submission, now }: SubmissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeTime } = useFormatter();
  const navigation = useAppNavigation();
  if (!submission) {
    const isMissing = isPastDue(assignment, now);
    return (
      <MemberRow
        member={student}
        subtitle={joinDetails(student.memberNumber, !isMissing && t('assignments.states.open'))}
        trailing={isMissing && <SubmissionBadge state="missing" />}
      />
    );
  }

  const { assignmentId, studentId, score } = submission;
  return (
    <MemberRow
      member={student}
      subtitle={formatRelativeTime(submission.submittedAt, now)}
      trailing={
        score === null ? (
          <Badge hue="indigo" icon="pencil-outline" label={t('assignments.addScore')} />
        ) : (
          <Text variant="heading">{formatNumber(score)}</Text>
        )
      }
      onPress={() =>
        navigation.navigate('Submission', {
          sectionId: assignment.sectionId,
          assignmentId,
          studentId,
        })
      }
    >
      {submission.late && (
        <Row paddingY="xs">
          <SubmissionBadge state="late" />
        </Row>
      )}
    </MemberRow>
  );
}

/** The whole roster under the assignment, so that the lecturer also sees who has not submitted. */
export function SubmissionList({ section, assignment }: AssignmentProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const rosterQuery = useRosterQuery(section.id);
  const submissionsQuery = useSubmissionsQuery(section.id, assignment.id);
  const [filter, setFilter] = useState<SubmissionFilter>('all');
  const rows =
    rosterQuery.data &&
    submissionsQuery.data &&
    joinRosterWithSubmissions(rosterQuery.data, submissionsQuery.data);

  return (
    <QueryList
      query={rosterQuery.data ? submissionsQuery : rosterQuery}
      items={rows && filterSubmissions(rows, filter)}
      getKey={row => row.student.id}
      renderItem={row => <SubmissionRow {...row} assignment={assignment} now={now} />}
      header={
        <>
          <AssignmentSummary section={section} assignment={assignment} />
          {rows && (
            <FilterChips
              choices={SUBMISSION_FILTERS.map(value => ({
                value,
                label: t(`assignments.filters.${value}`, {
                  studentCount: filterSubmissions(rows, value).length,
                }),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      empty={{
        icon: 'clipboard-check-outline',
        title: t('assignments.noStudentsTitle'),
        message: t(`assignments.noStudents.${filter}`),
      }}
    />
  );
}
