import {
  DAY_MS,
  toCampusTime,
  type Section,
  type SectionDueCount,
  type Term,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSectionInProgress } from '@core/courses';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Badge, Card, Column, Row, Text } from '@presentation/components';
import { CourseTile } from './CourseTile';
import { MeetingSummary } from './MeetingSummary';
import { describeSection } from './sectionLabels';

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

export function CourseCard(props: CourseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { section } = props;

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
      <MeetingSummary meetings={section.meetings} />
    </Card>
  );
}
