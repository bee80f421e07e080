import type { AdminOverview } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { TERM_COLUMNS } from '../terms/repository';

/** Sums each section's enrollment_count, so the cost does not grow with the enrollments. */
export function selectAdminOverview({
  database,
  institutionId,
}: InstitutionContext): Promise<AdminOverview> {
  return database.queryOneRow(
    `WITH active_term AS (
       SELECT ${TERM_COLUMNS} FROM terms WHERE institution_id = $1 AND is_active
     )
     SELECT (SELECT to_json(active_term) FROM active_term) AS "activeTerm",
       (SELECT count(*) FROM members WHERE institution_id = $1 AND active) AS "activeMemberCount",
       count(*) AS "sectionCount",
       coalesce(sum(capacity), 0) AS "seatCount",
       coalesce(sum(enrollment_count), 0) AS "enrollmentCount",
       json_build_object(
         'term', EXISTS (SELECT FROM active_term),
         'members', EXISTS (SELECT FROM members WHERE institution_id = $1 AND role = 'student'),
         'course', EXISTS (SELECT FROM courses WHERE institution_id = $1),
         'section', EXISTS (SELECT FROM sections WHERE institution_id = $1),
         'enrollment', EXISTS (SELECT FROM sections WHERE institution_id = $1 AND enrollment_count > 0)
       ) AS "isCompleteBySetupStep"
     FROM sections
     WHERE institution_id = $1 AND term_id = (SELECT id FROM active_term)`,
    [institutionId],
  );
}
