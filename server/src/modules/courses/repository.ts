import type { Course, CourseInput, CourseListQuery, Page } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { ACTIVE_TERM_ID } from '../sections/readRepository';
import { textSortKeySchema } from '../sortKeys';

const COURSE_COLUMNS = `id, code, title, credits, unit, (
    SELECT count(*) FROM sections
    WHERE institution_id = $1 AND course_id = courses.id AND term_id = ${ACTIVE_TERM_ID}
  ) AS "activeSectionCount"`;

export async function selectCourses(
  { database, institutionId }: InstitutionContext,
  { query, cursor, limit }: CourseListQuery,
): Promise<Page<Course>> {
  const [afterTitle, afterId] = decodeCursor(cursor, textSortKeySchema) ?? ['', MIN_UUID];
  const rows = await database.querySearchResults<Course>(
    query,
    `SELECT ${COURSE_COLUMNS} FROM courses
     WHERE institution_id = $1 AND (title, id) > ($2, $3)
       AND ($4::text IS NULL OR matches_search(search_text, $4))
     ORDER BY title, id
     LIMIT $5`,
    [institutionId, afterTitle, afterId, query || null, limit + 1],
  );
  return createPage(rows, limit, course => [course.title, course.id]);
}

export function findCourse(
  { database, institutionId }: InstitutionContext,
  courseId: string,
): Promise<Course | undefined> {
  return database.queryFirstRow(
    `SELECT ${COURSE_COLUMNS} FROM courses WHERE institution_id = $1 AND id = $2`,
    [institutionId, courseId],
  );
}

/** Also blocks the creation of the course's sections until the commit. */
export async function lockCourse(
  { database, institutionId }: InstitutionContext,
  courseId: string,
): Promise<void> {
  await database.execute('SELECT FROM courses WHERE institution_id = $1 AND id = $2 FOR UPDATE', [
    institutionId,
    courseId,
  ]);
}

export async function countCourseSections(
  { database, institutionId }: InstitutionContext,
  courseId: string,
): Promise<number> {
  const { count } = await database.queryOneRow<{ count: number }>(
    'SELECT count(*) FROM sections WHERE institution_id = $1 AND course_id = $2',
    [institutionId, courseId],
  );
  return count;
}

export function insertCourse(
  { database, institutionId }: InstitutionContext,
  { code, title, credits, unit }: CourseInput,
): Promise<Course> {
  return database.queryOneRow(
    `INSERT INTO courses (institution_id, code, title, credits, unit)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${COURSE_COLUMNS}`,
    [institutionId, code, title, credits, unit],
  );
}

export function updateCourse(
  { database, institutionId }: InstitutionContext,
  { id, code, title, credits, unit }: Course,
): Promise<Course> {
  return database.queryOneRow(
    `UPDATE courses SET code = $3, title = $4, credits = $5, unit = $6
     WHERE institution_id = $1 AND id = $2
     RETURNING ${COURSE_COLUMNS}`,
    [institutionId, id, code, title, credits, unit],
  );
}

export async function deleteCourse(
  { database, institutionId }: InstitutionContext,
  courseId: string,
): Promise<void> {
  await database.execute('DELETE FROM courses WHERE institution_id = $1 AND id = $2', [
    institutionId,
    courseId,
  ]);
}
