import { isPastDue, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortAssignments } from '@core/assignments';
import { useAssignmentsQuery } from '@hooks/assignments/assignmentQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { FooterLayout, OnlineButton, QueryList, SectionHeading } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { AssignmentCard } from './AssignmentCard';

export function AssignmentsTab({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const hue = useCourseHue(section.courseId);
  const assignmentsQuery = useAssignmentsQuery(section.id);
  const assignments = assignmentsQuery.data && sortAssignments(assignmentsQuery.data, now);
  const firstPastAssignment = assignments?.find(assignment => isPastDue(assignment, now));

  return (
    <FooterLayout
      footer={
        section.canManage && (
          <OnlineButton
            icon="plus"
            label={t('assignments.newTitle')}
            onPress={() => navigation.navigate('AssignmentForm', { sectionId: section.id })}
          />
        )
      }
    >
      <QueryList
        layout="cards"
        query={assignmentsQuery}
        items={assignments}
        getKey={assignment => assignment.id}
        renderItem={assignment => (
          <>
            {assignment === firstPastAssignment && <SectionHeading title={t('assignments.past')} />}
            <AssignmentCard section={section} assignment={assignment} now={now} />
          </>
        )}
        empty={{
          hue,
          icon: 'clipboard-text-outline',
          title: t('assignments.emptyTitle'),
          message: t(section.canManage ? 'assignments.emptyLecturer' : 'assignments.emptyStudent'),
        }}
      />
    </FooterLayout>
  );
}
