import type { AttendanceSession } from '@sivitas/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { countStatuses, indexStatuses, type StatusByStudentId } from '@core/attendance';
import type { PendingWrite } from '@core/pendingWrites';
import { createSession, saveMarks } from '@data/api/attendance';
import type { SenderContext } from '../pendingWrites/senderContext';
import { getMarksKey, getSessionsKey, getTotalsKey } from './attendanceQueries';

/** Restarts a load that is in progress, because its answer can predate the write. */
async function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): Promise<Data | undefined> {
  const wasLoading = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const data = queryClient.setQueryData<Data>(queryKey, update);
  if (wasLoading) void queryClient.invalidateQueries({ queryKey });
  return data;
}

export async function sendAttendanceSession(
  { http, queryClient }: SenderContext,
  { id, payload }: PendingWrite<'openAttendanceSession'>,
): Promise<void> {
  const { sectionId } = payload;
  const saved = await createSession(http, { id, ...payload });
  // Home hides its attendance task only while this write is in the queue.
  void queryClient.invalidateQueries({ queryKey: ['home'] });
  queryClient.setQueryData<StatusByStudentId>(
    getMarksKey(sectionId, id),
    statuses => statuses ?? {},
  );
  await updateQueryData<AttendanceSession[]>(
    queryClient,
    getSessionsKey(sectionId),
    sessions => sessions && [saved, ...sessions.filter(session => session.id !== id)],
  );
}

export async function sendAttendanceMarks(
  { http, queryClient }: SenderContext,
  { payload, createdAt }: PendingWrite<'markAttendance'>,
): Promise<void> {
  const { sectionId, sessionId } = payload;
  const marks = payload.marks.map(({ studentName, ...mark }) => ({ ...mark, markedAt: createdAt }));
  const { items } = await saveMarks(http, sessionId, marks);

  void queryClient.invalidateQueries({ queryKey: getTotalsKey(sectionId) });
  const statuses = await updateQueryData<StatusByStudentId>(
    queryClient,
    getMarksKey(sectionId, sessionId),
    cached => cached && { ...cached, ...indexStatuses(items) },
  );
  if (!statuses) {
    void queryClient.invalidateQueries({ queryKey: getSessionsKey(sectionId) });
    return;
  }
  const counts = countStatuses(Object.values(statuses));
  await updateQueryData<AttendanceSession[]>(queryClient, getSessionsKey(sectionId), sessions =>
    sessions?.map(session => (session.id === sessionId ? { ...session, counts } : session)),
  );
}
