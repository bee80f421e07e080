import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortMeetings } from '@core/courses';
import type { CourseTab } from '@core/routes/courses';
import { useAssignmentsQuery } from '@hooks/assignments/assignmentQueries';
import { useSession } from '@hooks/auth/useSession';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import {
  IconTile,
  ListRow,
  Notice,
  RowCard,
  ScrollContent,
  TitledBlock,
} from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { PendingAssignments } from '../assignments/PendingAssignments';
import { RosterPreview } from '../enrollments/RosterPreview';
import { NextClassCard } from './NextClassCard';
import { describeMeetingTime } from './sectionLabels';
import { TabShortcuts } from './TabShortcuts';

function Schedule({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { member } = useSession();
  const hue = useCourseHue(section.courseId);
  const editAction = {
    label: t('common.actions.edit'),
    onPress: (): void => navigation.navigate('SectionForm', { sectionId: section.id }),
  };

  return (
    <TitledBlock
      title={t('courses.schedule')}
      action={member.role === 'admin' ? editAction : undefined}
    >
      <RowCard>
        {sortMeetings(section.meetings).map(meeting => (
          <ListRow
            key={`${meeting.weekday} ${meeting.start}`}
            leading={<IconTile icon="clock-outline" hue={hue} />}
            title={describeMeetingTime(formatter, meeting)}
            subtitle={meeting.room || t('courses.noRoom')}
          />
        ))}
        {section.meetings.length === 0 && (
          <ListRow
            leading={<IconTile icon="clock-outline" hue="gray" />}
            title={t('courses.noMeetings')}
          />
        )}
      </RowCard>
    </TitledBlock>
  );
}

function About({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const hue = useCourseHue(section.courseId);

  return (
    <TitledBlock title={t('courses.about')}>
      <RowCard>
        <ListRow
          leading={<IconTile icon="human-male-board" hue={hue} />}
          title={section.lecturerName}
          subtitle={t('common.roles.lecturer')}
          onPress={() => navigation.navigate('MemberProfile', { memberId: section.lecturerId })}
        />
        <ListRow
          leading={<IconTile icon="calendar-range-outline" hue={hue} />}
          title={section.termName}
          subtitle={`${formatDate(section.termStartDate, 'medium')} – ${formatDate(section.termEndDate, 'medium')}`}
        />
      </RowCard>
    </TitledBlock>
  );
}

interface OverviewTabProps {
  section: SectionDetail;
  onSelectTab(tab: CourseTab): void;
}

export function OverviewTab({ section, onSelectTab }: OverviewTabProps): ReactNode {
  const { t } = useTranslation();
  const sectionQuery = useSectionQuery(section.id);
  const assignmentsQuery = useAssignmentsQuery(section.id);
  const { member } = useSession();
  const isParticipant = member.role === 'student' || member.id === section.lecturerId;
  const refetchOverview = (): Promise<unknown> =>
    Promise.all([sectionQuery.refetch(), assignmentsQuery.refetch()]);

  return (
    <ScrollContent query={{ ...sectionQuery, refetch: refetchOverview }}>
      {section.isArchived ? (
        <Notice tone="neutral" icon="archive-outline" message={t('courses.archivedNotice')} />
      ) : (
        <NextClassCard section={section} />
      )}
      <TabShortcuts courseId={section.courseId} onSelectTab={onSelectTab} />
      {isParticipant && !section.isArchived && (
        <PendingAssignments
          section={section}
          assignments={assignmentsQuery.data ?? []}
          onSeeAll={() => onSelectTab('assignments')}
        />
      )}
      <Schedule section={section} />
      {section.canManage && <RosterPreview section={section} />}
      <About section={section} />
    </ScrollContent>
  );
}
