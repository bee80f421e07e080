import { toCampusTime, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMeetingInProgress, sortMeetings } from '@core/courses';
import { useSession } from '@hooks/auth/useSession';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  Badge,
  IconTile,
  ListRow,
  Notice,
  RowCard,
  ScrollContent,
  TitledBlock,
} from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { RosterPreview } from '../enrollments/RosterPreview';
import { describeMeetingTime } from './sectionLabels';

function Schedule({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { member, institution } = useSession();
  const hue = useCourseHue(section.courseId);
  const now = toCampusTime(useNow(), institution.timezone);
  const term = { startDate: section.termStartDate, endDate: section.termEndDate };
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
            trailing={
              isMeetingInProgress(meeting, term, now) && (
                <Badge hue="amber" label={t('courses.now')} />
              )
            }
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

export function OverviewTab({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const hue = useCourseHue(section.courseId);

  return (
    <ScrollContent query={useSectionQuery(section.id)}>
      {section.isArchived && (
        <Notice tone="neutral" icon="archive-outline" message={t('courses.archivedNotice')} />
      )}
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
      <Schedule section={section} />
      {section.canManage && <RosterPreview section={section} />}
    </ScrollContent>
  );
}
