import {
  ATTENDANCE_STATUSES,
  type AttendanceCounts,
  type AttendanceSession,
  type AttendanceStatus,
  type AttendanceTotal,
  type Enrollment,
  type MemberSummary,
} from '@sivitas/contract';
import type { PendingWrite } from './pendingWrites';

export type StatusByStudentId = Record<string, AttendanceStatus>;

/** A session as the phone shows it, whether or not the server has it yet. */
export interface NumberedSession extends Pick<AttendanceSession, 'id' | 'date' | 'counts'> {
  /** 1 for the section's earliest session. */
  number: number;
  isOnServer: boolean;
  /** The queued writes that open the session or mark its students, oldest first. */
  writes: PendingWrite[];
}

export interface StudentTotal extends AttendanceTotal {
  student: MemberSummary;
}

export function countStatuses(statuses: (AttendanceStatus | undefined)[]): AttendanceCounts {
  const counts = { present: 0, late: 0, excused: 0, absent: 0 };
  for (const status of statuses) if (status) counts[status]++;
  return counts;
}

export function countMarks({ present, late, excused, absent }: AttendanceCounts): number {
  return present + late + excused + absent;
}

export function sumCounts(records: { counts: AttendanceCounts }[]): AttendanceCounts {
  const sum = countStatuses([]);
  for (const { counts } of records) {
    for (const status of ATTENDANCE_STATUSES) sum[status] += counts[status];
  }
  return sum;
}

/** The `counts` of a session that a student loaded hold at most one mark: that student's. */
export function findOwnStatus(counts: AttendanceCounts): AttendanceStatus | undefined {
  return ATTENDANCE_STATUSES.find(status => counts[status] > 0);
}

/** Of several marks for one student, the last wins. */
export function indexStatuses(
  marks: { studentId: string; status: AttendanceStatus }[],
): StatusByStudentId {
  return Object.fromEntries(marks.map(mark => [mark.studentId, mark.status]));
}

/** Applies the marks that are still on their way. A refused mark is not shown as made. */
export function applyPendingMarks(
  savedStatuses: StatusByStudentId,
  sessionWrites: PendingWrite[],
): StatusByStudentId {
  const pendingMarks = sessionWrites.flatMap(write =>
    write.kind === 'markAttendance' && write.refusalCode === null ? write.payload.marks : [],
  );
  return { ...savedStatuses, ...indexStatuses(pendingMarks) };
}

/** Merges a section's saved and queued sessions, latest first. */
export function numberSessions(
  sectionId: string,
  savedSessions: AttendanceSession[],
  writes: PendingWrite[],
): NumberedSession[] {
  const savedIds = new Set(savedSessions.map(session => session.id));
  const queuedSessions = writes
    .filter(write => write.kind === 'openAttendanceSession')
    // After a lost response, a session is both saved and still queued.
    .filter(({ id, payload }) => payload.sectionId === sectionId && !savedIds.has(id))
    .map(({ id, payload, createdAt }) => ({
      id,
      createdAt,
      date: payload.date,
      counts: countStatuses([]),
    }));

  return [...savedSessions, ...queuedSessions]
    .sort(
      (first, second) =>
        Date.parse(first.date) - Date.parse(second.date) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .map(({ id, date, counts }, index) => ({
      id,
      date,
      counts,
      number: index + 1,
      isOnServer: savedIds.has(id),
      writes: writes.filter(write => write.id === id || write.parentId === id),
    }))
    .reverse();
}

/** Lowest rate first, then in roster order. Students without marks come last. */
export function rankStudentsByRate(
  roster: Enrollment[],
  totals: AttendanceTotal[],
): StudentTotal[] {
  const totalByStudentId = new Map(totals.map(total => [total.studentId, total]));
  const getRank = ({ ratePct }: AttendanceTotal): number => ratePct ?? Number.MAX_SAFE_INTEGER;
  return roster
    .flatMap(({ student }) => {
      const total = totalByStudentId.get(student.id);
      return total ? [{ ...total, student }] : [];
    })
    .sort((first, second) => getRank(first) - getRank(second));
}
