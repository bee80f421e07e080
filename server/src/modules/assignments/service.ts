import { randomUUID } from 'node:crypto';
import type {
  Assignment,
  AssignmentInput,
  AssignmentUpdate,
  Page,
  PageQuery,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { assertIsOwnRecord } from '../clientIds';
import {
  assertCanManageSection,
  assertCanReadSection,
  type SectionAccess,
} from '../sections/access';
import {
  deleteUnsubmittedAssignment,
  findAssignment,
  insertAssignment,
  selectAssignmentProgress,
  selectAssignments,
  updateAssignment,
  type AssignmentRow,
} from './repository';
import { hideUnpublishedScore } from './scoreVisibility';
import { selectOwnSubmissions } from './submissionRepository';

/** Adds the class's progress for a lecturer or admin, and the own submission for a student. */
async function addCallerFields(
  context: MemberContext,
  access: SectionAccess,
  rows: AssignmentRow[],
): Promise<Assignment[]> {
  const assignmentIds = rows.map(row => row.id);
  if (access.canManage) {
    const progressRows = await selectAssignmentProgress(context, assignmentIds);
    return rows.map(row => {
      const progress = progressRows.find(({ id }) => id === row.id)?.progress ?? null;
      return { ...row, progress, mySubmission: null };
    });
  }
  const submissions = await selectOwnSubmissions(context, assignmentIds);
  return rows.map(row => {
    const submission = submissions.find(({ assignmentId }) => assignmentId === row.id);
    const mySubmission = submission ? hideUnpublishedScore(submission, access) : null;
    return { ...row, progress: null, mySubmission };
  });
}

/** Does not authorize the caller. */
export async function getAssignmentRow(
  context: MemberContext,
  assignmentId: string,
  lockClause?: 'FOR SHARE' | 'FOR UPDATE',
): Promise<AssignmentRow> {
  const row = await findAssignment(context, assignmentId, lockClause);
  return requireFound(row, `assignment ${assignmentId}`);
}

export async function listAssignments(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<Assignment>> {
  const access = await assertCanReadSection(context, sectionId);
  const { items, nextCursor } = await selectAssignments(context, sectionId, query);
  return { items: await addCallerFields(context, access, items), nextCursor };
}

export async function getAssignment(
  context: MemberContext,
  assignmentId: string,
): Promise<Assignment> {
  const row = await getAssignmentRow(context, assignmentId);
  const access = await assertCanReadSection(context, row.sectionId);
  const [assignment] = await addCallerFields(context, access, [row]);
  return requireFound(assignment, `assignment ${assignmentId}`);
}

export async function createAssignment(
  context: MemberContext,
  sectionId: string,
  { id = randomUUID(), ...fields }: AssignmentInput,
): Promise<Assignment> {
  await assertCanManageSection(context, sectionId);
  await insertAssignment(context, { id, sectionId, ...fields });
  assertIsOwnRecord(id, await getAssignmentRow(context, id), { sectionId });
  return getAssignment(context, id);
}

export async function editAssignment(
  context: MemberContext,
  assignmentId: string,
  update: AssignmentUpdate,
): Promise<Assignment> {
  const { sectionId } = await getAssignmentRow(context, assignmentId);
  await assertCanManageSection(context, sectionId);
  await updateAssignment(context, assignmentId, update);
  return getAssignment(context, assignmentId);
}

export function removeAssignment(context: MemberContext, assignmentId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    // The lock waits for an upload that is committing, which the cascade would otherwise delete.
    const { sectionId } = await getAssignmentRow(transaction, assignmentId, 'FOR UPDATE');
    await assertCanManageSection(transaction, sectionId);
    if (!(await deleteUnsubmittedAssignment(transaction, assignmentId))) {
      throw new AppError(
        'assignment_has_submissions',
        `assignment ${assignmentId} has submissions`,
      );
    }
  });
}
