import type { AttendanceCounts, AttendanceStatus } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { MARK_COUNTS_SQL } from './markRepository';

interface ExportHeading {
  courseCode: string;
  sectionName: string;
  /** Oldest first. */
  sessions: { id: string; date: string }[];
}

export interface ExportRow {
  memberNumber: string;
  fullName: string;
  counts: AttendanceCounts;
  statusBySessionId: Record<string, AttendanceStatus>;
}

export function findExportHeading(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<ExportHeading | undefined> {
  return database.queryFirstRow(
    `SELECT course.code AS "courseCode", section.name AS "sectionName", ARRAY(
       SELECT json_build_object('id', id, 'date', date) FROM attendance_sessions
       WHERE institution_id = $1 AND section_id = $2
       ORDER BY date, created_at, id
     ) AS sessions
     FROM sections section
     JOIN courses course ON course.institution_id = $1 AND course.id = course_id
     WHERE section.institution_id = $1 AND section.id = $2`,
    [institutionId, sectionId],
  );
}

export function selectExportRows(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  sessionIds: string[],
): Promise<ExportRow[]> {
  return database.queryRows(
    `SELECT member_number AS "memberNumber", full_name AS "fullName", marks.*
     FROM enrollments enrollment
     JOIN members student ON student.institution_id = $1 AND student.id = enrollment.student_id
     CROSS JOIN LATERAL (
       SELECT ${MARK_COUNTS_SQL} AS counts,
         coalesce(json_object_agg(session_id, mark.status), '{}') AS "statusBySessionId"
       FROM attendance_marks mark
       WHERE mark.institution_id = $1 AND session_id = ANY ($3) AND mark.student_id = student.id
     ) marks
     WHERE enrollment.institution_id = $1 AND section_id = $2 AND enrollment.status = 'active'
     ORDER BY sort_name, student.id`,
    [institutionId, sectionId, sessionIds],
  );
}
