import {
  calculateAttendanceRatePct,
  isAttendanceRateLow,
  MIN_ATTENDANCE_RATE_PCT,
  type Section,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countMarks, sumCounts, type NumberedSession } from '@core/attendance';
import {
  useAttendanceSessions,
  useAttendanceTotalsQuery,
} from '@hooks/attendance/attendanceQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Badge,
  Card,
  FooterLayout,
  Icon,
  QueryList,
  Row,
  Stat,
  Text,
} from '@presentation/components';
import { spacing, useCourseHue } from '@presentation/theme';
import { WriteStatusBadge } from '../pendingWrites/WriteStatus';
import { OpenSessionButtons } from './OpenSessionButtons';
import { formatRate } from './formatRate';
import { SessionRow } from './SessionRow';

function ClassSummary({
  sectionId,
  sessions,
}: {
  sectionId: string;
  sessions: NumberedSession[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const totals = useAttendanceTotalsQuery(sectionId).data;
  const lowRateCount = totals?.filter(total => isAttendanceRateLow(total.ratePct)).length;
  return (
    <Card gap="sm" onPress={() => navigation.navigate('AttendanceReport', { sectionId })}>
      <Row>
        <Text variant="bodyStrong" fill>
          {t('attendance.report')}
        </Text>
        <Icon name="chevron-right" />
      </Row>
      <Row gap="sm">
        <Stat
          value={formatRate(calculateAttendanceRatePct(sumCounts(sessions)))}
          label={t('attendance.classRate')}
        />
        <Stat
          value={String(lowRateCount ?? '–')}
          label={t('attendance.studentsUnderMinimum', { minimum: MIN_ATTENDANCE_RATE_PCT })}
        />
      </Row>
    </Card>
  );
}

function SessionBadge({
  session: { writes },
  unmarkedCount,
}: {
  session: NumberedSession;
  unmarkedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  if (writes.length > 0) return <WriteStatusBadge writes={writes} />;
  return <Badge label={t('attendance.unmarkedCount', { unmarkedCount })} />;
}

function ClassSessionRow({
  section,
  session,
}: {
  section: Section;
  session: NumberedSession;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: sessionId, counts } = session;
  const studentCount = section.enrollmentCount;
  const unmarkedCount = studentCount - countMarks(counts);
  // `counts` does not include queued marks.
  const isSaved = session.writes.length === 0;
  const summary = t('attendance.attendedCount', {
    attendedCount: counts.present + counts.late,
    studentCount,
  });

  return (
    <SessionRow
      session={session}
      hue={useCourseHue(section.courseId)}
      detail={isSaved ? summary : undefined}
      onPress={() => navigation.navigate('AttendanceSession', { sectionId: section.id, sessionId })}
    >
      {(!isSaved || unmarkedCount > 0) && (
        <Row style={{ marginTop: spacing.xs }}>
          <SessionBadge session={session} unmarkedCount={unmarkedCount} />
        </Row>
      )}
    </SessionRow>
  );
}

export function ClassAttendance({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  const { query, sessions } = useAttendanceSessions(section.id);
  return (
    <FooterLayout footer={sessions && <OpenSessionButtons section={section} sessions={sessions} />}>
      <QueryList
        query={query}
        items={sessions}
        getKey={session => session.id}
        renderItem={session => <ClassSessionRow section={section} session={session} />}
        header={
          sessions?.length ? <ClassSummary sectionId={section.id} sessions={sessions} /> : null
        }
        empty={{
          hue,
          icon: 'account-check-outline',
          title: t('attendance.emptyTitle'),
          message: t('attendance.emptyLecturer'),
        }}
      />
    </FooterLayout>
  );
}
