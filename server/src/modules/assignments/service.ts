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
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import {
  assertCanManageSection,
  assertCanReadSection,
  assertCanReadSectionRecord,
  type SectionAccess,
} from '../sections/access';
import {
  deleteUnsubmittedAssignment,
  findAssignment,
  findAssignmentWithCallerFields,
  insertAssignment,
  selectAssignments,
  updateAssignment,
  type AssignmentRow,
} from './repository';
import { hideUnpublishedScore } from './scoreVisibility';

function hideOwnUnpublishedScore(assignment: Assignment, access: SectionAccess): Assignment {
  const { mySubmission } = assignment;
  return {
    ...assignment,
    mySubmission: mySubmission && hideUnpublishedScore(mySubmission, access),
  };
}

async function getAssignmentWithAccess(
  context: MemberContext,
  access: SectionAccess,
  assignmentId: string,
): Promise<Assignment> {
  const assignment = await findAssignmentWithCallerFields(context, access, assignmentId);
  return hideOwnUnpublishedScore(requireFound(assignment, `assignment ${assignmentId}`), access);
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
  const page = await selectAssignments(context, access, query);
  return mapPage(page, assignment => hideOwnUnpublishedScore(assignment, access));
}

export async function getAssignment(
  context: MemberContext,
  assignmentId: string,
): Promise<Assignment> {
  const access = await assertCanReadSectionRecord(context, 'assignments', assignmentId);
  return getAssignmentWithAccess(context, access, assignmentId);
}

export async function createAssignment(
  context: MemberContext,
  sectionId: string,
  { id = randomUUID(), ...fields }: AssignmentInput,
): Promise<Assignment> {
  const access = await assertCanManageSection(context, sectionId);
  await insertAssignment(context, { id, sectionId, ...fields });
  const assignment = await getAssignmentWithAccess(context, access, id);
  assertIsOwnRecord(id, assignment, { sectionId });
  return assignment;
}

export async function editAssignment(
  context: MemberContext,
  assignmentId: string,
  update: AssignmentUpdate,
): Promise<Assignment> {
  const { sectionId } = await getAssignmentRow(context, assignmentId);
  const access = await assertCanManageSection(context, sectionId);
  await updateAssignment(context, assignmentId, update);
  return getAssignmentWithAccess(context, access, assignmentId);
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
