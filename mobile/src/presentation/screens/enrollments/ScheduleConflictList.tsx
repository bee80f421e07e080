import { scheduleConflictDetailsSchema, type ScheduleConflict } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@core/apiError';
import { getSectionTitle } from '@core/names';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, ListRow, RowCard } from '@presentation/components';
import { describeMeetingTime } from '../courses/sectionLabels';

/** Returns undefined for any error other than `schedule_conflict`. */
export function getScheduleConflicts(error: unknown): ScheduleConflict[] | undefined {
  if (!(error instanceof ApiError)) return undefined;
  return scheduleConflictDetailsSchema.safeParse(error.details).data?.conflicts;
}

interface ScheduleConflictListProps {
  conflicts: ScheduleConflict[];
  showsStudentCount?: boolean;
}

export function ScheduleConflictList({
  conflicts,
  showsStudentCount,
}: ScheduleConflictListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowCard>
      {conflicts.map(({ sectionId, courseTitle, sectionName, meeting, studentCount }) => (
        <ListRow
          key={sectionId}
          title={getSectionTitle({ courseTitle, name: sectionName })}
          subtitle={describeMeetingTime(formatter, meeting)}
          trailing={
            showsStudentCount && (
              <Badge hue="amber" label={t('enrollments.studentCount', { count: studentCount })} />
            )
          }
        />
      ))}
    </RowCard>
  );
}
