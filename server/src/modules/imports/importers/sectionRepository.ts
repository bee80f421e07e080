import type { Section } from '@sivitas/contract';
import type { InstitutionContext } from '../../../context';
import { SECTION_COLUMNS, SECTION_TABLES } from '../../sections/readRepository';

export function selectAllSections(
  { database, institutionId }: InstitutionContext,
  termId: string,
): Promise<Section[]> {
  return database.queryUnprepared(
    `SELECT ${SECTION_COLUMNS} FROM ${SECTION_TABLES}
     WHERE section.institution_id = $1 AND section.term_id = $2`,
    [institutionId, termId],
  );
}

/** Maps each of `sectionIds` to the other sections of its term that its students attend. */
export async function selectSharedSectionIds(
  { database, institutionId }: InstitutionContext,
  sectionIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await database.queryUnprepared<{ id: string; sharedIds: string[] }>(
    `SELECT own.section_id AS id, json_agg(DISTINCT other.section_id) AS "sharedIds"
     FROM enrollments own
     JOIN enrollments other ON other.institution_id = $1 AND other.student_id = own.student_id
       AND other.term_id = own.term_id AND other.status = 'active'
       AND other.section_id <> own.section_id
     WHERE own.institution_id = $1 AND own.section_id = ANY ($2) AND own.status = 'active'
     GROUP BY own.section_id`,
    [institutionId, sectionIds],
  );
  return new Map(rows.map(({ id, sharedIds }) => [id, sharedIds]));
}

export async function upsertSections(
  { database, institutionId }: InstitutionContext,
  sections: Section[],
): Promise<void> {
  await database.execute(
    `INSERT INTO sections
       (institution_id, id, course_id, term_id, lecturer_id, name, capacity, meetings)
     SELECT $1, input.*
     FROM json_to_recordset($2) AS input (id uuid, "courseId" uuid, "termId" uuid,
       "lecturerId" uuid, name text, capacity integer, meetings jsonb)
     ON CONFLICT (institution_id, id) DO UPDATE
     SET lecturer_id = excluded.lecturer_id, capacity = excluded.capacity,
       meetings = excluded.meetings`,
    [institutionId, JSON.stringify(sections)],
  );
}
