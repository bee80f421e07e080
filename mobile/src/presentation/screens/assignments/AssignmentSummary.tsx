import { isPastDue, type Assignment, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeLeft } from '@core/assignments';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Badge, Card, Column, DateTile, LinkedText, Row, Text } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { ClassProgress } from './ClassProgress';
import { SubmissionBadge } from './SubmissionBadge';

export interface AssignmentProps {
  section: SectionDetail;
  assignment: Assignment;
}

function TimeLeftBadge({ assignment }: Pick<AssignmentProps, 'assignment'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (isPastDue(assignment, now)) return <SubmissionBadge state="missing" />;
  const { unit, count } = getTimeLeft(assignment, now);
  return (
    <Badge
      hue={unit === 'day' ? 'gray' : 'orange'}
      icon="timer-sand"
      label={t(`assignments.timeLeft.${unit}`, { count })}
    />
  );
}

export function AssignmentSummary({ section, assignment }: AssignmentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, timezoneLabel } = useFormatter();
  const { title, description, dueAt } = assignment;
  return (
    <>
      <Text role="heading" variant={title.length > 40 ? 'title' : 'headline'}>
        {title}
      </Text>
      {!section.canManage && !assignment.mySubmission && (
        <Row>
          <TimeLeftBadge assignment={assignment} />
        </Row>
      )}
      <Card gap="lg">
        <Row gap="md">
          <DateTile date={dueAt} hue={useCourseHue(section.courseId)} />
          <Column fill>
            <Text variant="bodyStrong">{formatDate(dueAt, 'full')}</Text>
            <Text variant="secondary">
              {t('assignments.dueAtTime', { time: `${formatTime(dueAt)} ${timezoneLabel}` })}
            </Text>
          </Column>
        </Row>
        {description ? <LinkedText>{description}</LinkedText> : null}
        <ClassProgress section={section} assignment={assignment} />
      </Card>
    </>
  );
}
