import { isPastDue, type Assignment, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSubmissionState } from '@core/assignments';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Card, Column, DateTile, Icon, Row, Text } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { ClassProgress } from './ClassProgress';
import { SubmissionBadge } from './SubmissionBadge';

interface AssignmentCardProps {
  section: SectionDetail;
  assignment: Assignment;
  now: Date;
}

function OwnState({ assignment, now }: AssignmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const score = assignment.mySubmission?.score ?? null;
  return (
    <Row gap="xs" wrap>
      <SubmissionBadge state={getSubmissionState(assignment, assignment.mySubmission, now)} />
      {score !== null && (
        <Badge hue="indigo" label={t('assignments.scoreValue', { score: formatNumber(score) })} />
      )}
    </Row>
  );
}

export function AssignmentCard(props: AssignmentCardProps): ReactNode {
  const { section, assignment, now } = props;
  const { t } = useTranslation();
  const { formatRelativeTime, timezoneLabel } = useFormatter();
  const navigation = useAppNavigation();
  const hue = useCourseHue(section.courseId);
  const dueTime = `${formatRelativeTime(assignment.dueAt, now)} ${timezoneLabel}`;

  return (
    <Card
      gap="md"
      onPress={() =>
        navigation.navigate('AssignmentDetail', {
          sectionId: section.id,
          assignmentId: assignment.id,
        })
      }
    >
      <Row gap="md">
        <DateTile date={assignment.dueAt} hue={isPastDue(assignment, now) ? 'gray' : hue} />
        <Column fill gap="sm">
          <Column>
            <Text variant="bodyStrong" numberOfLines={2}>
              {assignment.title}
            </Text>
            <Text variant="secondary">{t('assignments.due', { time: dueTime })}</Text>
          </Column>
          {!section.canManage && <OwnState {...props} />}
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <ClassProgress section={section} assignment={assignment} />
    </Card>
  );
}
