import type { Assignment, SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAssignmentPending, sortAssignments, sortByDueDate } from '@core/assignments';
import { useNow } from '@hooks/useNow';
import { TitledBlock } from '@presentation/components';
import { AssignmentCard } from './AssignmentCard';

const PREVIEW_CARD_COUNT = 2;

interface PendingAssignmentsProps {
  section: SectionDetail;
  assignments: Assignment[];
  onSeeAll(): void;
}

/** What a student has yet to submit, or a lecturer to score. It renders nothing without any. */
export function PendingAssignments({
  section,
  assignments,
  onSeeAll,
}: PendingAssignmentsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const pendingAssignments = assignments.filter(isAssignmentPending);
  if (pendingAssignments.length === 0) return null;
  // A lecturer scores the oldest work first, and a student starts with the next due date.
  const sortedAssignments = section.canManage
    ? sortByDueDate(pendingAssignments)
    : sortAssignments(pendingAssignments, now);

  return (
    <TitledBlock
      title={t(section.canManage ? 'assignments.toScore' : 'assignments.toSubmit')}
      action={{ label: t('common.actions.seeAll'), onPress: onSeeAll }}
    >
      {sortedAssignments.slice(0, PREVIEW_CARD_COUNT).map(assignment => (
        <AssignmentCard key={assignment.id} section={section} assignment={assignment} now={now} />
      ))}
    </TitledBlock>
  );
}
