import type { PendingWrite } from '@core/pendingWrites';
import type { SenderContext } from '../pendingWrites/senderContext';

export async function sendAttendanceSession(
  { http }: SenderContext,
  { id, payload }: PendingWrite<'openAttendanceSession'>,
): Promise<void> {
  await http.post('/attendance/sessions', { id, ...payload });
}

export async function sendAttendanceMarks(
  { http }: SenderContext,
  { payload, createdAt }: PendingWrite<'markAttendance'>,
): Promise<void> {
  const marks = payload.marks.map(({ studentName, ...mark }) => ({ ...mark, markedAt: createdAt }));
  await http.post(`/attendance/sessions/${payload.sessionId}/marks`, { marks });
}
