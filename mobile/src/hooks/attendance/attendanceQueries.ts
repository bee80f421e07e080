import type { AttendanceSession, AttendanceTotal } from '@sivitas/contract';
import type { QueryKey } from '@tanstack/react-query';
import {
  indexStatuses,
  numberSessions,
  type NumberedSession,
  type StatusByStudentId,
} from '@core/attendance';
import { listMarks, listSessions, listTotals, removeSession } from '@data/api/attendance';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePendingWrites } from '../pendingWrites/usePendingWrites';

export function getSessionsKey(sectionId: string): QueryKey {
  return ['section', sectionId, 'attendanceSessions'];
}

export function getMarksKey(sectionId: string, sessionId: string): QueryKey {
  return ['section', sectionId, 'attendanceMarks', sessionId];
}

export function getTotalsKey(sectionId: string): QueryKey {
  return ['section', sectionId, 'attendanceTotals'];
}

/** `sessions` adds those that are still in the pending queue to the saved ones of `query`. */
export function useAttendanceSessions(sectionId: string): {
  query: ApiQuery<AttendanceSession[]>;
  sessions: NumberedSession[] | undefined;
} {
  const writes = usePendingWrites();
  const query = useApiQuery({
    queryKey: getSessionsKey(sectionId),
    retention: 'essential',
    fetchData: http => listSessions(http, sectionId),
  });
  return { query, sessions: query.data && numberSessions(sectionId, query.data, writes) };
}

/** Disabled until the server has the session. */
export function useMarksQuery(
  sectionId: string,
  { id, isOnServer }: NumberedSession,
): ApiQuery<StatusByStudentId> {
  return useApiQuery({
    queryKey: getMarksKey(sectionId, id),
    fetchData: isOnServer ? async http => indexStatuses(await listMarks(http, id)) : undefined,
  });
}

export function useAttendanceTotalsQuery(sectionId: string): ApiQuery<AttendanceTotal[]> {
  return useApiQuery({
    queryKey: getTotalsKey(sectionId),
    fetchData: http => listTotals(http, sectionId),
  });
}

export function useRemoveSessionMutation(): ApiMutation<void, string> {
  return useApiMutation(removeSession);
}
