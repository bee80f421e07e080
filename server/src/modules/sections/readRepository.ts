import {
  createOptionalTextSchema,
  idSchema,
  type Page,
  type Section,
  type SectionDetail,
  type SectionListQuery,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { IS_ENROLLED_COLUMN } from './accessRepository';

type SectionDetailRow = Omit<SectionDetail, 'isArchived' | 'canManage'> & {
  isTermActive: boolean;
  isEnrolled: boolean;
};

const SECTION_COLUMNS = `section.id, section.course_id AS "courseId", section.term_id AS "termId",
  section.lecturer_id AS "lecturerId", section.name, section.capacity, section.meetings,
  section.grades_published_at IS NOT NULL AS "gradesPublished",
  section.enrollment_count AS "enrollmentCount", course.code AS "courseCode",
  course.title AS "courseTitle", course.credits, lecturer.full_name AS "lecturerName"`;

const SECTION_TABLES = `sections section
  JOIN courses course ON course.institution_id = $1 AND course.id = section.course_id
  JOIN members lecturer ON lecturer.institution_id = $1 AND lecturer.id = section.lecturer_id`;

/** The term $2, or the active term when $2 is NULL. */
const LISTED_TERM_ID = `coalesce($2, (SELECT id FROM terms WHERE institution_id = $1 AND is_active))`;

const sortKeySchema = z.tuple([
  createOptionalTextSchema(200),
  createOptionalTextSchema(30),
  idSchema,
]);

function decodeSortKey(cursor: string | undefined): z.infer<typeof sortKeySchema> {
  return decodeCursor(cursor, sortKeySchema) ?? ['', '', MIN_UUID];
}

function getSortKey(section: Section): string[] {
  return [section.courseTitle, section.name, section.id];
}

/** The sections that the actor is actively enrolled in or teaches. */
export async function selectOwnSections(
  { database, institutionId, actor }: MemberContext,
  { termId, cursor, limit }: SectionListQuery,
): Promise<Page<Section>> {
  const enrolledIds = `SELECT section_id FROM enrollments
    WHERE institution_id = $1 AND student_id = $3 AND term_id = ${LISTED_TERM_ID} AND status = 'active'`;
  const taughtIds = `SELECT id FROM sections
    WHERE institution_id = $1 AND lecturer_id = $3 AND term_id = ${LISTED_TERM_ID}`;
  const ownIds = actor.role === 'student' ? enrolledIds : `${enrolledIds} UNION ALL ${taughtIds}`;
  const rows = await database.queryRows<Section>(
    `SELECT ${SECTION_COLUMNS} FROM ${SECTION_TABLES}
     WHERE section.institution_id = $1 AND section.id = ANY (ARRAY(${ownIds}))
       AND (course.title, section.name, section.id) > ($4, $5, $6)
     ORDER BY course.title, section.name, section.id
     LIMIT $7`,
    [institutionId, termId, actor.id, ...decodeSortKey(cursor), limit + 1],
  );
  return createPage(rows, limit, getSortKey);
}

export async function selectTermSections(
  { database, institutionId }: InstitutionContext,
  { termId, courseId, query, cursor, limit }: SectionListQuery,
): Promise<Page<Section>> {
  const rows = await database.queryUnprepared<Section>(
    `SELECT ${SECTION_COLUMNS} FROM ${SECTION_TABLES}
     WHERE section.institution_id = $1 AND section.term_id = ${LISTED_TERM_ID}
       AND ($3::uuid IS NULL OR section.course_id = $3)
       AND ($4::text IS NULL OR matches_search(
         course.search_text || normalize_search_text(section.name) || lecturer.sort_name, $4))
       AND (course.title, section.name, section.id) > ($5, $6, $7)
     ORDER BY course.title, section.name, section.id
     LIMIT $8`,
    [institutionId, termId, courseId, query || null, ...decodeSortKey(cursor), limit + 1],
  );
  return createPage(rows, limit, getSortKey);
}

export function findSectionDetail(
  { database, institutionId, actor }: MemberContext,
  sectionId: string,
): Promise<SectionDetailRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${SECTION_COLUMNS}, term.name AS "termName", term.start_date AS "termStartDate",
       term.end_date AS "termEndDate", term.is_active AS "isTermActive", ${IS_ENROLLED_COLUMN}
     FROM ${SECTION_TABLES}
     JOIN terms term ON term.institution_id = $1 AND term.id = section.term_id
     WHERE section.institution_id = $1 AND section.id = $2`,
    [institutionId, sectionId, actor.id],
  );
}
