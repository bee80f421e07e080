import {
  ATTENDANCE_STATUSES,
  type AttendanceMark,
  type AttendanceMarkInput,
  type AttendanceTotal,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { idSortKeySchema } from '../sortKeys';

const MARK_COLUMNS = `session_id AS "sessionId", student_id AS "studentId", mark.status,
  marked_at AS "markedAt", idempotency_key AS "idempotencyKey"`;

/** An aggregate that yields `AttendanceCounts` from the `attendance_marks` rows named `mark`. */
export const MARK_COUNTS_SQL = `json_build_object(${ATTENDANCE_STATUSES.map(
  status => `'${status}', count(*) FILTER (WHERE mark.status = '${status}')`,
).join(', ')})`;

/** Selects a section's actively enrolled students, or only `studentId` among them. */
export interface StudentFilter {
  sectionId: string;
  studentId: string | null;
}

type StudentCounts = Omit<AttendanceTotal, 'ratePct'>;

export async function selectMarks(
  { database, institutionId }: InstitutionContext,
  { sessionId, sectionId, studentId }: StudentFilter & { sessionId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<AttendanceMark>> {
  const [afterStudentId] = decodeCursor(cursor, idSortKeySchema) ?? [MIN_UUID];
  const rows = await database.queryRows<AttendanceMark>(
    `SELECT ${MARK_COLUMNS}
     FROM attendance_marks mark JOIN enrollments enrollment USING (institution_id, student_id)
     WHERE institution_id = $1 AND session_id = $2 AND section_id = $3
       AND enrollment.status = 'active' AND ($4::uuid IS NULL OR student_id = $4)
       AND student_id > $5
     ORDER BY student_id
     LIMIT $6`,
    [institutionId, sessionId, sectionId, studentId, afterStudentId, limit + 1],
  );
  return createPage(rows, limit, mark => [mark.studentId]);
}

export function selectMarksOfStudents(
  { database, institutionId }: InstitutionContext,
  sessionId: string,
  studentIds: string[],
): Promise<AttendanceMark[]> {
  return database.queryRows(
    `SELECT ${MARK_COLUMNS} FROM attendance_marks mark
     WHERE institution_id = $1 AND session_id = $2 AND student_id = ANY ($3)`,
    [institutionId, sessionId, studentIds],
  );
}

export async function selectStudentCounts(
  { database, institutionId }: InstitutionContext,
  { sectionId, studentId }: StudentFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<StudentCounts>> {
  const [afterStudentId] = decodeCursor(cursor, idSortKeySchema) ?? [MIN_UUID];
  const rows = await database.queryRows<StudentCounts>(
    `SELECT student_id AS "studentId", (
       SELECT ${MARK_COUNTS_SQL} FROM attendance_sessions session
       JOIN attendance_marks mark ON mark.institution_id = $1 AND mark.session_id = session.id
       WHERE session.institution_id = $1 AND session.section_id = $2
         AND mark.student_id = enrollment.student_id
     ) AS counts
     FROM enrollments enrollment
     WHERE institution_id = $1 AND section_id = $2 AND status = 'active'
       AND ($3::uuid IS NULL OR student_id = $3) AND student_id > $4
     ORDER BY student_id
     LIMIT $5`,
    [institutionId, sectionId, studentId, afterStudentId, limit + 1],
  );
  return createPage(rows, limit, row => [row.studentId]);
}

/** Returns those of `studentIds` that have an active or a dropped enrollment. */
export async function selectEverEnrolledIds(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  studentIds: string[],
): Promise<Set<string>> {
  const rows = await database.queryRows<{ studentId: string }>(
    `SELECT student_id AS "studentId" FROM enrollments
     WHERE institution_id = $1 AND section_id = $2 AND student_id = ANY ($3)`,
    [institutionId, sectionId, studentIds],
  );
  return new Set(rows.map(row => row.studentId));
}

/** Returns those of `idempotencyKeys` that the session had not received before. */
export async function insertMarkKeys(
  { database, institutionId }: InstitutionContext,
  sessionId: string,
  idempotencyKeys: string[],
): Promise<Set<string>> {
  const rows = await database.queryRows<{ key: string }>(
    `INSERT INTO attendance_mark_keys (institution_id, session_id, idempotency_key)
     SELECT $1, $2, unnest($3::uuid[])
     ON CONFLICT DO NOTHING
     RETURNING idempotency_key AS key`,
    [institutionId, sessionId, idempotencyKeys],
  );
  return new Set(rows.map(row => row.key));
}

/** Keeps each student's latest mark. Of two with the same time, the later arrival wins. */
export async function upsertMarks(
  { database, institutionId, now }: InstitutionContext,
  sessionId: string,
  marks: AttendanceMarkInput[],
): Promise<void> {
  await database.execute(
    `INSERT INTO attendance_marks
       (institution_id, session_id, student_id, status, marked_at, idempotency_key)
     SELECT DISTINCT ON ("studentId")
       $1, $2, "studentId", status, least("markedAt", $4), "idempotencyKey"
     FROM ROWS FROM (
       json_to_recordset($3)
         AS ("studentId" uuid, status text, "markedAt" timestamptz, "idempotencyKey" uuid)
     ) WITH ORDINALITY
     ORDER BY "studentId", "markedAt" DESC, ordinality DESC
     ON CONFLICT (institution_id, session_id, student_id) DO UPDATE
     SET status = excluded.status, marked_at = excluded.marked_at,
       idempotency_key = excluded.idempotency_key
     WHERE excluded.marked_at >= attendance_marks.marked_at`,
    [institutionId, sessionId, JSON.stringify(marks), now],
  );
}
