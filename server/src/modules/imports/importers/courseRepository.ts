import type { CourseInput } from '@sivitas/contract';
import type { InstitutionContext } from '../../../context';

export type CourseRecord = CourseInput & { id: string };

/** The keys are the codes in lower case. The lock makes course forms wait for the transaction. */
export async function lockCoursesByCode({
  database,
  institutionId,
}: InstitutionContext): Promise<Map<string, CourseRecord>> {
  const courses = await database.queryRows<CourseRecord>(
    'SELECT id, code, title, credits, unit FROM courses WHERE institution_id = $1 FOR KEY SHARE',
    [institutionId],
  );
  return new Map(courses.map(course => [course.code.toLowerCase(), course]));
}

export async function upsertCourses(
  { database, institutionId }: InstitutionContext,
  courses: CourseRecord[],
): Promise<void> {
  await database.execute(
    `INSERT INTO courses (institution_id, id, code, title, credits, unit)
     SELECT $1, input.*
     FROM json_to_recordset($2) AS input (id uuid, code text, title text, credits integer, unit text)
     ON CONFLICT (institution_id, id) DO UPDATE
     SET title = excluded.title, credits = excluded.credits, unit = excluded.unit`,
    [institutionId, JSON.stringify(courses)],
  );
}
