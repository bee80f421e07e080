import {
  calculateAttendanceRatePct,
  isAttendanceRateLow,
  MIN_ATTENDANCE_RATE_PCT,
  type AttendanceCounts,
  type Section,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countMarks, findOwnStatus, sumCounts } from '@core/attendance';
import { useAttendanceSessions } from '@hooks/attendance/attendanceQueries';
import { Card, Column, Notice, ProgressBar, QueryList, Row, Text } from '@presentation/components';
import { useCourseHue, type Hue } from '@presentation/theme';
import { formatRate } from './formatRate';
import { SessionRow } from './SessionRow';
import { StatusBadge } from './StatusBadge';
import { StatusTotals } from './StatusTotals';

function RateCard({ counts, hue }: { counts: AttendanceCounts; hue: Hue }): ReactNode {
  const { t } = useTranslation();
  const ratePct = calculateAttendanceRatePct(counts);
  const isLow = isAttendanceRateLow(ratePct);
  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <Column fill>
            <Text variant="bodyStrong">{t('attendance.ownRate')}</Text>
            <Text variant="secondary">
              {t('attendance.attendedMeetings', {
                attendedCount: counts.present + counts.late,
                count: countMarks(counts),
              })}
            </Text>
          </Column>
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatRate(ratePct)}
          </Text>
        </Row>
        <ProgressBar fraction={(ratePct ?? 0) / 100} hue={isLow ? 'amber' : hue} />
        {isLow && (
          <Notice
            tone="warning"
            message={t('attendance.lowRateWarning', { minimum: MIN_ATTENDANCE_RATE_PCT })}
          />
        )}
      </Card>
      <StatusTotals counts={counts} />
    </>
  );
}

export function OwnAttendance({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  const { query, sessions } = useAttendanceSessions(section.id);
  return (
    <QueryList
      query={query}
      items={sessions}
      getKey={session => session.id}
      renderItem={session => (
        <SessionRow
          session={session}
          hue={hue}
          trailing={<StatusBadge status={findOwnStatus(session.counts)} />}
        />
      )}
      header={sessions?.length ? <RateCard counts={sumCounts(sessions)} hue={hue} /> : null}
      empty={{
        hue,
        icon: 'account-check-outline',
        title: t('attendance.emptyTitle'),
        message: t('attendance.emptyStudent'),
      }}
    />
  );
}
