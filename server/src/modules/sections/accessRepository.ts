import type { MemberContext } from '../../context';

export interface SectionRelation {
  lecturerId: string;
  gradesPublished: boolean;
  /** Whether the actor has an active enrollment. */
  isEnrolled: boolean;
}

/** For a query whose parameters are the institution, the section and the actor, in that order. */
export const IS_ENROLLED_COLUMN = `EXISTS (
  SELECT FROM enrollments
  WHERE institution_id = $1 AND section_id = $2 AND student_id = $3 AND status = 'active'
) AS "isEnrolled"`;

export function findSectionRelation(
  { database, institutionId, actor }: MemberContext,
  sectionId: string,
): Promise<SectionRelation | undefined> {
  return database.queryFirstRow(
    `SELECT lecturer_id AS "lecturerId", grades_published_at IS NOT NULL AS "gradesPublished",
       ${IS_ENROLLED_COLUMN}
     FROM sections
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, sectionId, actor.id],
  );
}
