import {
  DAY_MS,
  toCampusTime,
  type Section,
  type SectionDueCount,
  type Term,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSectionInProgress, sortMeetings } from '@core/courses';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Card, Column, Icon, Row, Text, type IconName } from '@presentation/components';
import { spacing } from '@presentation/theme';
import { CourseTile } from './CourseTile';
import { describeSection, summarizeMeetings } from './sectionLabels';

interface CourseCardProps {
  section: Section;
  term: Term;
  due: SectionDueCount | undefined;
  now: Date;
}

function StatusBadges({ section, term, due, now }: CourseCardProps): ReactNode {
  const { t } = useTranslation();
  const campusTime = toCampusTime(now, useSession().institution.timezone);
  const isInProgress = isSectionInProgress(section, term, campusTime);
  const isDueSoon = due && Date.parse(due.nextDueAt) - now.getTime() < DAY_MS;
  return (
    <Column gap="xs" align="flex-end">
      {isInProgress && <Badge hue="amber" label={t('courses.now')} />}
      {due && (
        <Badge
          hue={isDueSoon ? 'rose' : 'gray'}
          label={t('courses.due', { dueCount: due.dueCount })}
        />
      )}
    </Column>
  );
}

function IconLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={16} />
      <Text variant="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

export function CourseCard(props: CourseCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { section } = props;
  const rooms = new Set(sortMeetings(section.meetings).map(meeting => meeting.room));
  const roomsText = Array.from(rooms).filter(Boolean).join(', ');

  return (
    <Card
      gap="md"
      padding="md"
      onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}
    >
      <Row gap="md">
        <CourseTile courseId={section.courseId} title={section.courseTitle} />
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {section.courseTitle}
          </Text>
          <Text variant="secondary">{describeSection(t, section)}</Text>
        </Column>
        <StatusBadges {...props} />
      </Row>
      <Row wrap gap="xs" style={{ columnGap: spacing.lg }}>
        <IconLabel
          icon="clock-outline"
          text={summarizeMeetings(formatter, section.meetings) || t('courses.noMeetings')}
        />
        {roomsText ? <IconLabel icon="map-marker-outline" text={roomsText} /> : null}
      </Row>
    </Card>
  );
}
