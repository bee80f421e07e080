import type { Assignment, Section } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, ProgressBar, Row, Text } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';

interface ClassProgressProps {
  section: Section;
  assignment: Assignment;
}

/** How much of the class has submitted. Students see nothing. */
export function ClassProgress({
  section,
  assignment: { progress },
}: ClassProgressProps): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  if (!progress) return null;
  const { submittedCount, unscoredCount } = progress;
  return (
    <Column gap="sm">
      <ProgressBar hue={hue} fraction={submittedCount / section.enrollmentCount} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">
          {t('assignments.submittedCount', {
            submittedCount,
            studentCount: section.enrollmentCount,
          })}
        </Text>
        {unscoredCount > 0 && (
          <Badge hue="amber" label={t('assignments.unscoredCount', { unscoredCount })} />
        )}
      </Row>
    </Column>
  );
}
