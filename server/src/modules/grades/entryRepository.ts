import type { GradeEntry } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';

/** A requested entry, with the stored records that it refers to. */
export interface ResolvedEntry extends GradeEntry {
  previousScore: number | null;
  isEnrolled: boolean;
  gradesPublished: boolean;
  /** Names the student, the component and the section. */
  label: string;
}

const ENTRY_ROWS = `unnest($2::uuid[], $3::uuid[], $4::numeric[])
  WITH ORDINALITY AS entry (component_id, student_id, score, sort_index)`;

/** The values of the parameters of `ENTRY_ROWS`. */
function toColumnArrays(entries: GradeEntry[]): unknown[][] {
  return [
    entries.map(({ componentId }) => componentId),
    entries.map(({ studentId }) => studentId),
    entries.map(({ score }) => score),
  ];
}

/** Like `lockSectionRow`, for each component's section, in id order to avoid deadlocks. */
export function lockComponentSections(
  { database, institutionId }: InstitutionContext,
  componentIds: string[],
): Promise<{ id: string; lecturerId: string }[]> {
  return database.queryRows(
    `SELECT id, lecturer_id AS "lecturerId" FROM sections
     WHERE institution_id = $1 AND id IN (
       SELECT section_id FROM grade_components WHERE institution_id = $1 AND id = ANY ($2)
     )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [institutionId, componentIds],
  );
}

/** Keeps the order of `entries`, and omits those whose component or member does not exist. */
export function selectResolvedEntries(
  { database, institutionId }: InstitutionContext,
  entries: GradeEntry[],
): Promise<ResolvedEntry[]> {
  return database.queryRows(
    `SELECT entry.component_id AS "componentId", entry.student_id AS "studentId", entry.score,
       (
         SELECT score FROM grade_entries
         WHERE institution_id = $1 AND component_id = entry.component_id
           AND student_id = entry.student_id
       ) AS "previousScore",
       EXISTS (
         SELECT FROM enrollments
         WHERE institution_id = $1 AND section_id = sections.id AND student_id = entry.student_id
           AND status = 'active'
       ) AS "isEnrolled",
       sections.grades_published_at IS NOT NULL AS "gradesPublished",
       concat_ws(' · ', members.full_name, component.name, courses.title || ' ' || sections.name)
         AS label
     FROM ${ENTRY_ROWS}
     JOIN members ON members.institution_id = $1 AND members.id = entry.student_id
     JOIN grade_components AS component
       ON component.institution_id = $1 AND component.id = entry.component_id
     JOIN sections ON sections.institution_id = $1 AND sections.id = component.section_id
     JOIN courses ON courses.institution_id = $1 AND courses.id = sections.course_id
     ORDER BY entry.sort_index`,
    [institutionId, ...toColumnArrays(entries)],
  );
}

/** An entry whose score is null deletes its row. */
export async function upsertEntries(
  { database, institutionId }: InstitutionContext,
  entries: GradeEntry[],
): Promise<void> {
  await database.execute(
    `WITH cleared AS (
       DELETE FROM grade_entries
       WHERE institution_id = $1 AND (component_id, student_id) IN (
         SELECT component_id, student_id FROM ${ENTRY_ROWS} WHERE score IS NULL
       )
     )
     INSERT INTO grade_entries (institution_id, component_id, student_id, score)
     SELECT $1, component_id, student_id, score FROM ${ENTRY_ROWS} WHERE score IS NOT NULL
     ON CONFLICT (institution_id, component_id, student_id) DO UPDATE SET score = excluded.score`,
    [institutionId, ...toColumnArrays(entries)],
  );
}
