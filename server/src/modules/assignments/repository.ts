import type { Assignment, AssignmentUpdate, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { timestampSortKeySchema } from '../sortKeys';

const ASSIGNMENT_COLUMNS = 'id, section_id AS "sectionId", title, description, due_at AS "dueAt"';

/** An assignment without the fields that depend on the caller. */
export type AssignmentRow = Omit<Assignment, 'mySubmission' | 'progress'>;

export async function selectAssignments(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AssignmentRow>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<AssignmentRow>(
    `SELECT ${ASSIGNMENT_COLUMNS} FROM assignments
     WHERE institution_id = $1 AND section_id = $2 AND (due_at, id) < ($3, $4)
     ORDER BY due_at DESC, id DESC
     LIMIT $5`,
    [institutionId, sectionId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, assignment => [assignment.dueAt, assignment.id]);
}

export function selectAssignmentProgress(
  { database, institutionId }: InstitutionContext,
  assignmentIds: string[],
): Promise<Pick<Assignment, 'id' | 'progress'>[]> {
  return database.queryRows(
    `SELECT id, (
       SELECT json_build_object('submittedCount', count(*), 'unscoredCount', count(*) - count(score))
       FROM submissions JOIN enrollments USING (institution_id, student_id)
       WHERE institution_id = $1 AND assignment_id = assignment.id
         AND section_id = assignment.section_id AND status = 'active'
     ) AS progress
     FROM assignments assignment
     WHERE institution_id = $1 AND id = ANY ($2)`,
    [institutionId, assignmentIds],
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
