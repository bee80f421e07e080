import type { Enrollment, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import { textSortKeySchema } from '../sortKeys';

export type EnrollmentRow = Omit<Enrollment, 'student'> & { student: MemberSummaryRow };

const ENROLLMENT_COLUMNS = `enrollment.id, enrollment.section_id AS "sectionId",
  enrollment.student_id AS "studentId", enrollment.status, enrollment.created_at AS "createdAt",
  ${buildMemberSummarySql('student')} AS student`;

const STUDENT_JOIN = `JOIN members student
  ON student.institution_id = $1 AND student.id = enrollment.student_id`;

export async function selectActiveEnrollments(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<EnrollmentRow>> {
  const [afterName, afterId] = decodeCursor(cursor, textSortKeySchema) ?? ['', MIN_UUID];
  const rows = await database.queryRows<EnrollmentRow>(
    `SELECT ${ENROLLMENT_COLUMNS} FROM enrollments enrollment ${STUDENT_JOIN}
     WHERE enrollment.institution_id = $1 AND enrollment.section_id = $2
       AND enrollment.status = 'active'
       AND (student.sort_name, student.id) > ((SELECT normalize_search_text($3)), $4)
     ORDER BY student.sort_name, student.id
     LIMIT $5`,
    [institutionId, sectionId, afterName, afterId, limit + 1],
  );
  return createPage(rows, limit, ({ student }) => [student.fullName, student.id]);
}

export function findEnrollment(
  { database, institutionId }: InstitutionContext,
  enrollmentId: string,
): Promise<EnrollmentRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${ENROLLMENT_COLUMNS} FROM enrollments enrollment ${STUDENT_JOIN}
     WHERE enrollment.institution_id = $1 AND enrollment.id = $2`,
    [institutionId, enrollmentId],
  );
}

export function findStudentEnrollment(
  { database, institutionId }: InstitutionContext,
  { sectionId, studentId }: Pick<Enrollment, 'sectionId' | 'studentId'>,
): Promise<EnrollmentRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${ENROLLMENT_COLUMNS} FROM enrollments enrollment ${STUDENT_JOIN}
     WHERE enrollment.institution_id = $1 AND enrollment.section_id = $2 AND enrollment.student_id = $3`,
    [institutionId, sectionId, studentId],
  );
}

/** Also adjusts the section's enrollment_count, so `status` must differ from the stored one. */
export function upsertEnrollment(
  { database, institutionId, now }: InstitutionContext,
  { sectionId, studentId, status }: Pick<Enrollment, 'sectionId' | 'studentId' | 'status'>,
): Promise<EnrollmentRow> {
  return database.queryOneRow(
    `WITH enrollment AS (
       INSERT INTO enrollments (institution_id, section_id, student_id, status, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (institution_id, section_id, student_id) DO UPDATE SET status = $4
       RETURNING *
     ), counted_section AS (
       UPDATE sections SET enrollment_count = enrollment_count + $6
       WHERE institution_id = $1 AND id = $2
     )
     SELECT ${ENROLLMENT_COLUMNS} FROM enrollment ${STUDENT_JOIN}`,
    [institutionId, sectionId, studentId, status, now, status === 'active' ? 1 : -1],
  );
}
