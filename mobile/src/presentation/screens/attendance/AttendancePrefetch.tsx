import { canEditAttendance } from '@sivitas/contract';
import type { ReactNode } from 'react';
import type { NumberedSession } from '@core/attendance';
import { useAttendanceSessions, useMarksQuery } from '@hooks/attendance/attendanceQueries';
import { useRosterQuery } from '@hooks/courses/sectionQueries';
import { useCampusDate } from '@hooks/useCampusDate';

function MarksPrefetch(props: { sectionId: string; session: NumberedSession }): ReactNode {
  useMarksQuery(props.sectionId, props.session);
  return null;
}

/** Shows nothing. It caches what a lecturer needs to take or correct attendance offline. */
export function AttendancePrefetch({ sectionId }: { sectionId: string }): ReactNode {
  const today = useCampusDate();
  const { sessions = [] } = useAttendanceSessions(sectionId);
  useRosterQuery(sectionId);
  return sessions
    .filter(session => canEditAttendance('lecturer', session.date, today))
    .map(session => <MarksPrefetch key={session.id} sectionId={sectionId} session={session} />);
}
