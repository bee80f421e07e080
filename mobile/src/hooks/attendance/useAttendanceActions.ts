import type { AttendanceStatus, MemberSummary, Section } from '@sivitas/contract';
import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { getSectionTitle } from '@core/names';
import { usePendingWriteActions } from '../pendingWrites/usePendingWrites';

interface AttendanceActions {
  /** Returns the new session's id. */
  openSession(date: string): string;
  markStudents(sessionId: string, students: MemberSummary[], status: AttendanceStatus): void;
}

/** Both actions go through the pending queue, with or without a connection. */
export function useAttendanceActions(section: Section): AttendanceActions {
  const { enqueueWrite } = usePendingWriteActions();
  const sectionId = section.id;
  const contextLabel = getSectionTitle(section);

  return useMemo(
    () => ({
      openSession(date) {
        const id = createUuid();
        const payload = { sectionId, date };
        enqueueWrite({ id, kind: 'openAttendanceSession', payload, contextLabel, parentId: null });
        return id;
      },
      markStudents(sessionId, students, status) {
        const marks = students.map(student => ({
          idempotencyKey: createUuid(),
          studentId: student.id,
          studentName: student.fullName,
          status,
        }));
        enqueueWrite({
          id: createUuid(),
          kind: 'markAttendance',
          payload: { sectionId, sessionId, marks },
          contextLabel,
          parentId: sessionId,
        });
      },
    }),
    [contextLabel, enqueueWrite, sectionId],
  );
}
