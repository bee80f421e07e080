import type { Enrollment, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { memberSortKeySchema } from '../members/repository';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';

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
  const [afterName, afterId] = decodeCursor(cursor, memberSortKeySchema) ?? ['', MIN_UUID];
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
