import { z } from 'zod';
import { addDays } from './campusTime';
import type { Role } from './members';
import { dateSchema, idSchema, timestampSchema } from './primitives';

const EDIT_WINDOW_DAY_COUNT = 7;
export const MIN_ATTENDANCE_RATE_PCT = 75;

const attendanceStatusSchema = z.enum(['present', 'late', 'excused', 'absent']);
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;
export const ATTENDANCE_STATUSES = attendanceStatusSchema.options;

const attendanceCountsSchema = z.record(attendanceStatusSchema, z.int());
export type AttendanceCounts = z.infer<typeof attendanceCountsSchema>;

export const attendanceSessionInputSchema = z.object({
  id: idSchema,
  sectionId: idSchema,
  date: dateSchema,
});
export type AttendanceSessionInput = z.infer<typeof attendanceSessionInputSchema>;

export const attendanceSessionSchema = attendanceSessionInputSchema.extend({
  openedBy: idSchema,
  createdAt: timestampSchema,
  /** The marks of actively enrolled students. For a student, only that student's own mark. */
  counts: attendanceCountsSchema,
});
export type AttendanceSession = z.infer<typeof attendanceSessionSchema>;

const attendanceMarkInputSchema = z.object({
  idempotencyKey: idSchema,
  studentId: idSchema,
  status: attendanceStatusSchema,
  /** The time of the tap. The server caps it at its own time, and the latest mark wins. */
  markedAt: timestampSchema,
});
export type AttendanceMarkInput = z.infer<typeof attendanceMarkInputSchema>;

export const attendanceMarksInputSchema = z.object({
  marks: z.array(attendanceMarkInputSchema).min(1).max(5000),
});

export const attendanceMarkSchema = attendanceMarkInputSchema.extend({ sessionId: idSchema });
export type AttendanceMark = z.infer<typeof attendanceMarkSchema>;

/** One student's marks over all sessions of a section. */
export const attendanceTotalSchema = z.object({
  studentId: idSchema,
  counts: attendanceCountsSchema,
  ratePct: z.int().nullable(),
});
export type AttendanceTotal = z.infer<typeof attendanceTotalSchema>;

/**
 * Present plus late over all marks, or null without marks. It rounds down, so that a rate under
 * the minimum is never shown as the minimum.
 */
export function calculateAttendanceRatePct(counts: AttendanceCounts): number | null {
  const attendedCount = counts.present + counts.late;
  const markCount = attendedCount + counts.excused + counts.absent;
  return markCount === 0 ? null : Math.floor((100 * attendedCount) / markCount);
}

export function isAttendanceRateLow(ratePct: number | null): boolean {
  return ratePct !== null && ratePct < MIN_ATTENDANCE_RATE_PCT;
}

/** `sessionDate` and `today` are campus dates. */
export function canEditAttendance(role: Role, sessionDate: string, today: string): boolean {
  return role === 'admin' || today <= addDays(sessionDate, EDIT_WINDOW_DAY_COUNT);
}
