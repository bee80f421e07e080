import type { Assignment, SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Card, Column, DateTile, LinkedText, Row, Text } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { ClassProgress } from './ClassProgress';

export interface AssignmentProps {
  section: SectionDetail;
  assignment: Assignment;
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
