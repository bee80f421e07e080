import type { Enrollment, MemberSummary } from '@sivitas/contract';
import type { InstitutionContext } from '../../../context';

export interface EnrollmentCandidate extends Pick<
  MemberSummary,
  'id' | 'fullName' | 'role' | 'active'
> {
  /** Of the member's enrollment in the requested section. */
  status: Enrollment['status'] | null;
  /** The sections of the requested term that the member attends. */
  activeSectionIds: string[];
}

/** The keys are indexes into `requests`. An unknown member has no entry. */
export async function selectCandidates(
  { database, institutionId }: InstitutionContext,
  requests: { memberNumber: string; section: { id: string; termId: string } }[],
): Promise<Map<number, EnrollmentCandidate>> {
  const rows = await database.queryUnprepared<EnrollmentCandidate & { index: number }>(
    `SELECT input.position - 1 AS index, member.*,
       (
         SELECT status FROM enrollments
         WHERE institution_id = $1 AND section_id = input.section_id AND student_id = member.id
       ) AS status,
       to_json(ARRAY(
         SELECT section_id FROM enrollments
         WHERE institution_id = $1 AND student_id = member.id AND term_id = input.term_id
           AND status = 'active'
       )) AS "activeSectionIds"
     FROM unnest($2::text[], $3::uuid[], $4::uuid[])
       WITH ORDINALITY AS input (member_number, section_id, term_id, position),
     LATERAL (
       SELECT id, full_name AS "fullName", role, active FROM members
       WHERE institution_id = $1 AND lower(member_number) = lower(input.member_number)
       LIMIT 1
     ) member`,
    [
      institutionId,
      requests.map(({ memberNumber }) => memberNumber),
      requests.map(({ section }) => section.id),
      requests.map(({ section }) => section.termId),
    ],
  );
  return new Map(rows.map(row => [row.index, row]));
}

/** Call `addEnrollmentCounts` in the same transaction. */
export async function insertEnrollments(
  { database, institutionId, now }: InstitutionContext,
  enrollments: { id: string; sectionId: string; termId: string; studentId: string }[],
): Promise<void> {
  await database.execute(
    `INSERT INTO enrollments (institution_id, created_at, status, id, section_id, term_id, student_id)
     SELECT $1, $2, 'active', input.*
     FROM json_to_recordset($3) AS input (id uuid, "sectionId" uuid, "termId" uuid, "studentId" uuid)`,
    [institutionId, now, JSON.stringify(enrollments)],
  );
}

export async function addEnrollmentCounts(
  { database, institutionId }: InstitutionContext,
  addedCountBySectionId: Map<string, number>,
): Promise<void> {
  await database.queryUnprepared(
    `UPDATE sections SET enrollment_count = enrollment_count + input.added_count
     FROM unnest($2::uuid[], $3::integer[]) AS input (id, added_count)
     WHERE sections.institution_id = $1 AND sections.id = input.id`,
    [institutionId, [...addedCountBySectionId.keys()], [...addedCountBySectionId.values()]],
  );
}
