import type { Assignment, AssignmentUpdate, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import type { SectionAccess } from '../sections/access';
import { timestampSortKeySchema } from '../sortKeys';
import { SUBMISSION_COLUMNS } from './submissionRepository';

const ASSIGNMENT_COLUMNS = 'id, section_id AS "sectionId", title, description, due_at AS "dueAt"';

/** An assignment without the fields that depend on the caller. */
export type AssignmentRow = Omit<Assignment, 'mySubmission' | 'progress'>;

// In these two fragments, $1 is the institution, $2 the actor, and $3 whether the actor manages
// the section. A manager gets the class's progress, and a student gets the own submission.
const PROGRESS_COLUMN = `CASE WHEN $3 THEN (
    SELECT json_build_object('submittedCount', count(*), 'unscoredCount', count(*) - count(score))
    FROM submissions JOIN enrollments USING (institution_id, student_id)
    WHERE institution_id = $1 AND assignment_id = assignment.id
      AND section_id = assignment.section_id AND status = 'active'
  ) END AS progress`;

const OWN_SUBMISSION_COLUMN = `CASE WHEN NOT $3 THEN (
    SELECT to_json(own_submission) FROM (
      SELECT ${SUBMISSION_COLUMNS} FROM submissions submission
      JOIN files file ON file.institution_id = $1 AND file.id = file_id
      WHERE submission.institution_id = $1 AND assignment_id = assignment.id AND student_id = $2
    ) own_submission
  ) END AS "mySubmission"`;

const SELECT_WITH_CALLER_FIELDS = `SELECT ${ASSIGNMENT_COLUMNS}, ${PROGRESS_COLUMN},
  ${OWN_SUBMISSION_COLUMN} FROM assignments assignment`;

export async function selectAssignments(
  { database, institutionId, actor }: MemberContext,
  { sectionId, canManage }: SectionAccess,
  { cursor, limit }: PageQuery,
): Promise<Page<Assignment>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<Assignment>(
    `${SELECT_WITH_CALLER_FIELDS}
     WHERE institution_id = $1 AND section_id = $4 AND (due_at, id) < ($5, $6)
     ORDER BY due_at DESC, id DESC
     LIMIT $7`,
    [institutionId, actor.id, canManage, sectionId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, assignment => [assignment.dueAt, assignment.id]);
}

export function findAssignmentWithCallerFields(
  { database, institutionId, actor }: MemberContext,
  { canManage }: SectionAccess,
  assignmentId: string,
): Promise<Assignment | undefined> {
  return database.queryFirstRow(
    `${SELECT_WITH_CALLER_FIELDS} WHERE institution_id = $1 AND id = $4`,
    [institutionId, actor.id, canManage, assignmentId],
  );
}

export function findAssignment(
  { database, institutionId }: InstitutionContext,
  assignmentId: string,
  lockClause: '' | 'FOR SHARE' | 'FOR UPDATE' = '',
): Promise<AssignmentRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments
     WHERE institution_id = $1 AND id = $2 ${lockClause}`,
    [institutionId, assignmentId],
  );
}

/** Does nothing when `id` already exists. */
export async function insertAssignment(
  { database, institutionId }: InstitutionContext,
  { id, sectionId, title, description, dueAt }: AssignmentRow,
): Promise<void> {
  await database.execute(
    `INSERT INTO assignments (institution_id, id, section_id, title, description, due_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (institution_id, id) DO NOTHING`,
    [institutionId, id, sectionId, title, description, dueAt],
  );
}

export async function updateAssignment(
  { database, institutionId }: InstitutionContext,
  assignmentId: string,
  { title, description, dueAt }: AssignmentUpdate,
): Promise<void> {
  await database.execute(
    `UPDATE assignments
     SET title = coalesce($3, title), description = coalesce($4, description),
       due_at = coalesce($5, due_at)
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, assignmentId, title, description, dueAt],
  );
}

/** Returns false, and deletes nothing, when the assignment has a submission. */
export async function deleteUnsubmittedAssignment(
  { database, institutionId }: InstitutionContext,
  assignmentId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `DELETE FROM assignments
     WHERE institution_id = $1 AND id = $2
       AND NOT EXISTS (SELECT FROM submissions WHERE institution_id = $1 AND assignment_id = $2)`,
    [institutionId, assignmentId],
  );
  return rowCount > 0;
}
