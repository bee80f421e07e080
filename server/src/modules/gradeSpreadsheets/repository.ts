import type { TermGradeSummary } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { buildFinalScoreSql } from '../grades/finalScoreSql';

export interface FinalGradeRow {
  memberNumber: string;
  fullName: string;
  courseCode: string;
  courseTitle: string;
  sectionName: string;
  finalScore: number;
}

export function selectTermGradeSummary(
  { database, institutionId }: InstitutionContext,
  termId: string,
): Promise<TermGradeSummary> {
  return database.queryOneRow(
    `SELECT count(*) AS "sectionCount", count(grades_published_at) AS "publishedSectionCount",
       coalesce(sum(enrollment_count) FILTER (WHERE grades_published_at IS NOT NULL), 0)
         AS "gradeCount"
     FROM sections WHERE institution_id = $1 AND term_id = $2`,
    [institutionId, termId],
  );
}

/** Ordered by course code and section name. */
export async function selectPublishedSectionIds(
  { database, institutionId }: InstitutionContext,
  termId: string,
): Promise<string[]> {
  const sections = await database.queryRows<{ id: string }>(
    `SELECT sections.id FROM sections
     JOIN courses ON courses.institution_id = $1 AND courses.id = sections.course_id
     WHERE sections.institution_id = $1 AND term_id = $2 AND grades_published_at IS NOT NULL
     ORDER BY courses.code, sections.name`,
    [institutionId, termId],
  );
  return sections.map(({ id }) => id);
}

export function selectFinalGrades(
  { database, institutionId }: InstitutionContext,
  sectionIds: string[],
): Promise<FinalGradeRow[]> {
  return database.queryRows(
    `SELECT member_number AS "memberNumber", full_name AS "fullName", courses.code AS "courseCode",
       courses.title AS "courseTitle", sections.name AS "sectionName",
       ${buildFinalScoreSql('enrollments')} AS "finalScore"
     FROM sections
     JOIN courses ON courses.institution_id = $1 AND courses.id = sections.course_id
     JOIN enrollments ON enrollments.institution_id = $1 AND enrollments.section_id = sections.id
     JOIN members ON members.institution_id = $1 AND members.id = enrollments.student_id
     WHERE sections.institution_id = $1 AND sections.id = ANY ($2) AND enrollments.status = 'active'
     ORDER BY courses.code, sections.name, member_number`,
    [institutionId, sectionIds],
  );
}
