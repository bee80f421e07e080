import type { Gradebook, GradeComponent } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';

/** One statement, so that the components and the scores come from the same snapshot. */
export function findGradebook(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
): Promise<Gradebook | undefined> {
  return database.queryFirstRow(
    `WITH components AS (
       SELECT * FROM grade_components WHERE institution_id = $1 AND section_id = $2
     ), student_scores AS (
       SELECT student_id, json_object_agg(component_id, score) AS scores
       FROM grade_entries
       WHERE institution_id = $1 AND component_id = ANY (ARRAY(SELECT id FROM components))
       GROUP BY student_id
     )
     SELECT sections.id AS "sectionId", sections.name AS "sectionName", courses.id AS "courseId",
       courses.code AS "courseCode", courses.title AS "courseTitle",
       grades_published_at IS NOT NULL AS "gradesPublished", grades_published_at AS "publishedAt",
       to_json(ARRAY(
         SELECT json_build_object(
           'id', id, 'sectionId', section_id, 'name', name, 'weightPct', weight_pct)
         FROM components ORDER BY sort_index
       )) AS components,
       to_json(ARRAY(
         SELECT json_build_object(
           'id', members.id, 'memberNumber', member_number, 'fullName', full_name,
           'scoreByComponentId', coalesce(scores, '{}'))
         FROM enrollments
         JOIN members ON members.institution_id = $1 AND members.id = enrollments.student_id
         LEFT JOIN student_scores USING (student_id)
         WHERE enrollments.institution_id = $1 AND section_id = $2 AND status = 'active'
         ORDER BY sort_name, members.id
       )) AS students
     FROM sections
     JOIN courses ON courses.institution_id = $1 AND courses.id = sections.course_id
     WHERE sections.institution_id = $1 AND sections.id = $2`,
    [institutionId, sectionId],
  );
}

/** Includes the scores of dropped students, which a re-enrollment restores. */
export async function countComponentScores(
  { database, institutionId }: InstitutionContext,
  componentIds: string[],
): Promise<number> {
  const { count } = await database.queryOneRow<{ count: number }>(
    'SELECT count(*) FROM grade_entries WHERE institution_id = $1 AND component_id = ANY ($2)',
    [institutionId, componentIds],
  );
  return count;
}

export async function replaceComponents(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  components: GradeComponent[],
): Promise<void> {
  await database.execute(
    `WITH removed AS (
       DELETE FROM grade_components
       WHERE institution_id = $1 AND section_id = $2 AND id <> ALL ($3::uuid[])
     )
     INSERT INTO grade_components (institution_id, section_id, id, name, weight_pct, sort_index)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::numeric[]) WITH ORDINALITY
     ON CONFLICT (institution_id, id) DO UPDATE
     SET name = excluded.name, weight_pct = excluded.weight_pct, sort_index = excluded.sort_index`,
    [
      institutionId,
      sectionId,
      components.map(({ id }) => id),
      components.map(({ name }) => name),
      components.map(({ weightPct }) => weightPct),
    ],
  );
}

export async function updatePublishedAt(
  { database, institutionId, now }: InstitutionContext,
  sectionId: string,
): Promise<void> {
  await database.execute(
    'UPDATE sections SET grades_published_at = $3 WHERE institution_id = $1 AND id = $2',
    [institutionId, sectionId, now],
  );
}
