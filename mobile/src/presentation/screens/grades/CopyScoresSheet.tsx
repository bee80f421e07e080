import type { Assignment, Gradebook, GradeComponent } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignmentsQuery } from '@hooks/assignments/assignmentQueries';
import { useCopyScoresMutation } from '@hooks/grades/useCopyScoresMutation';
import { DateTile, ListRow, QueryList, Sheet, Spinner, useToast } from '@presentation/components';

interface CopyScoresSheetProps {
  gradebook: Gradebook;
  component: GradeComponent;
  onClose(): void;
}

export function CopyScoresSheet({
  gradebook,
  component,
  onClose,
}: CopyScoresSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useToast();
  const assignmentsQuery = useAssignmentsQuery(gradebook.sectionId);
  const copyScores = useCopyScoresMutation(gradebook.students, component.id);
  const studentCount = gradebook.students.length;

  function copyAssignment(assignmentId: string): void {
    copyScores.mutate(assignmentId, {
      onError: showFailure,
      onSuccess: count => {
        onClose();
        showSuccess(t('grades.copy.done', { count }));
      },
    });
  }

  function renderAssignment({ id, title, dueAt, progress }: Assignment): ReactNode {
    const scoredCount = progress ? progress.submittedCount - progress.unscoredCount : 0;
    const isCopying = copyScores.isPending && copyScores.variables === id;
    return (
      <ListRow
        leading={<DateTile date={dueAt} hue={scoredCount > 0 ? 'indigo' : 'gray'} />}
        title={title}
        subtitle={
          scoredCount > 0
            ? t('grades.scoredCount', { scoredCount, studentCount })
            : t('grades.copy.noScores')
        }
        trailing={isCopying ? <Spinner /> : undefined}
        onPress={scoredCount > 0 && !copyScores.isPending ? () => copyAssignment(id) : undefined}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={t('grades.copy.title', { component: component.name })}
      subtitle={t('grades.copy.subtitle')}
      onClose={onClose}
    >
      <QueryList
        query={assignmentsQuery}
        items={assignmentsQuery.data}
        getKey={assignment => assignment.id}
        renderItem={renderAssignment}
        empty={{
          icon: 'clipboard-text-outline',
          title: t('grades.copy.emptyTitle'),
          message: t('grades.copy.emptyMessage'),
        }}
      />
    </Sheet>
  );
}
