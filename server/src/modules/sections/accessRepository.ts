import type { MemberContext } from '../../context';

export interface SectionRelation {
  lecturerId: string;
  gradesPublished: boolean;
  /** Whether the actor has an active enrollment. */
  isEnrolled: boolean;
}

/** A table whose rows each belong to one section. */
export type SectionRecordTable = 'assignments' | 'attendance_sessions';

// In these two fragments, $1 is the institution, $3 the actor, and `section` a row of `sections`.
export const IS_ENROLLED_COLUMN = `EXISTS (
  SELECT FROM enrollments
  WHERE institution_id = $1 AND section_id = section.id AND student_id = $3 AND status = 'active'
) AS "isEnrolled"`;

export const SECTION_RELATION_COLUMNS = `section.lecturer_id AS "lecturerId",
  section.grades_published_at IS NOT NULL AS "gradesPublished", ${IS_ENROLLED_COLUMN}`;

export function findSectionRelation(
  { database, institutionId, actor }: MemberContext,
  sectionId: string,
): Promise<SectionRelation | undefined> {
  return database.queryFirstRow(
    `SELECT ${SECTION_RELATION_COLUMNS} FROM sections section
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, sectionId, actor.id],
  );
}

export function findSectionRelationOfRecord(
  { database, institutionId, actor }: MemberContext,
  table: SectionRecordTable,
  recordId: string,
): Promise<(SectionRelation & { sectionId: string }) | undefined> {
  return database.queryFirstRow(
    `SELECT id AS "sectionId", ${SECTION_RELATION_COLUMNS} FROM sections section
     WHERE institution_id = $1
       AND id = (SELECT section_id FROM ${table} WHERE institution_id = $1 AND id = $2)`,
    [institutionId, recordId, actor.id],
  );
}
