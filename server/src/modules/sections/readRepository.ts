import {
  dateSchema,
  idSchema,
  type CourseSection,
  type Page,
  type PageQuery,
  type Section,
  type SectionDetail,
  type SectionDueCount,
  type SectionListQuery,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { idSortKeySchema, sortTextSchema } from '../sortKeys';
import { IS_ENROLLED_COLUMN } from './accessRepository';

type SectionDetailRow = Omit<SectionDetail, 'isArchived' | 'canManage'> & {
  isTermActive: boolean;
  isEnrolled: boolean;
};

export const SECTION_COLUMNS = `section.id, section.course_id AS "courseId", section.term_id AS "termId",
  section.lecturer_id AS "lecturerId", section.name, section.capacity, section.meetings,
  section.grades_published_at IS NOT NULL AS "gradesPublished",
  section.enrollment_count AS "enrollmentCount", course.code AS "courseCode",
  course.title AS "courseTitle", course.credits, lecturer.full_name AS "lecturerName"`;

const LECTURER_JOIN =
  'JOIN members lecturer ON lecturer.institution_id = $1 AND lecturer.id = section.lecturer_id';

export const SECTION_TABLES = `sections section ${LECTURER_JOIN}
  JOIN courses course ON course.institution_id = $1 AND course.id = section.course_id`;

const TERM_COLUMNS = `term.name AS "termName", term.start_date AS "termStartDate"`;
const TERM_JOIN = 'JOIN terms term ON term.institution_id = $1 AND term.id = section.term_id';

/** For a query whose first parameter is the institution. */
export const ACTIVE_TERM_ID = '(SELECT id FROM terms WHERE institution_id = $1 AND is_active)';
/** The term $2, or the active term when $2 is NULL. */
const LISTED_TERM_ID = `coalesce($2, ${ACTIVE_TERM_ID})`;

const sortKeySchema = z.tuple([sortTextSchema, sortTextSchema, idSchema]);
const courseSectionSortKeySchema = z.tuple([dateSchema, sortTextSchema, idSchema]);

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
  { termId, query, cursor, limit }: SectionListQuery,
): Promise<Page<Section>> {
  // The lateral join walks the courses in title order, so that the search stops at a full page.
  // matches_search is not inlined for a computed text, and would rebuild its patterns for each row.
  const rows = await database.querySearchResults<Section>(
    query,
    `SELECT section.* FROM courses course
     CROSS JOIN LATERAL (
       SELECT ${SECTION_COLUMNS} FROM sections section ${LECTURER_JOIN}
       WHERE section.institution_id = $1 AND section.course_id = course.id
         AND section.term_id = ${LISTED_TERM_ID}
         AND ($3::text IS NULL OR course.search_text || section.search_text || lecturer.sort_name
           LIKE ALL (build_search_patterns($3)))
         AND (course.title, section.name, section.id) > ($4, $5, $6)
       ORDER BY section.name, section.id
       LIMIT $7
     ) section
     WHERE course.institution_id = $1 AND course.title >= $4
     ORDER BY course.title, section.name, section.id
     LIMIT $7`,
    [institutionId, termId, query || null, ...decodeSortKey(cursor), limit + 1],
  );
  return createPage(rows, limit, getSortKey);
}

export async function selectCourseSections(
  { database, institutionId }: InstitutionContext,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CourseSection>> {
  const sortKey = decodeCursor(cursor, courseSectionSortKeySchema) ?? ['infinity', '', MIN_UUID];
  const rows = await database.queryRows<CourseSection>(
    `SELECT ${SECTION_COLUMNS}, ${TERM_COLUMNS} FROM ${SECTION_TABLES} ${TERM_JOIN}
     WHERE section.institution_id = $1 AND section.course_id = $2
       AND (term.start_date < $3 OR (term.start_date = $3 AND (section.name, section.id) > ($4, $5)))
     ORDER BY term.start_date DESC, section.name, section.id
     LIMIT $6`,
    [institutionId, courseId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, section => [section.termStartDate, section.name, section.id]);
}

export function findSectionDetail(
  { database, institutionId, actor }: MemberContext,
  sectionId: string,
): Promise<SectionDetailRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${SECTION_COLUMNS}, ${TERM_COLUMNS}, term.end_date AS "termEndDate",
       term.is_active AS "isTermActive", ${IS_ENROLLED_COLUMN}
     FROM ${SECTION_TABLES} ${TERM_JOIN}
     WHERE section.institution_id = $1 AND section.id = $2`,
    [institutionId, sectionId, actor.id],
  );
}

/** Omits the sections in which the actor has nothing due. */
export async function selectDueCounts(
  { database, institutionId, actor, now }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<SectionDueCount>> {
  const [afterId] = decodeCursor(cursor, idSortKeySchema) ?? [MIN_UUID];
  const rows = await database.queryRows<SectionDueCount>(
    `SELECT section_id AS "sectionId", count(*) AS "dueCount", min(due_at) AS "nextDueAt"
     FROM enrollments enrollment
     JOIN assignments assignment USING (institution_id, section_id)
     WHERE institution_id = $1 AND enrollment.student_id = $2 AND enrollment.status = 'active'
       AND enrollment.term_id = ${ACTIVE_TERM_ID} AND due_at >= $3 AND section_id > $4
       AND NOT EXISTS (
         SELECT FROM submissions
         WHERE institution_id = $1 AND assignment_id = assignment.id AND student_id = $2
       )
     GROUP BY section_id
     ORDER BY section_id
     LIMIT $5`,
    [institutionId, actor.id, now, afterId, limit + 1],
  );
  return createPage(rows, limit, row => [row.sectionId]);
}
