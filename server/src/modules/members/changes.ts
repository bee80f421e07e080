import { isTermArchived, toCampusTime, type MemberInput } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { releaseFutureSeats } from '../activities/seats';
import { recordAudit, type AuditedChange } from '../audit/recording';
import { deleteMemberSessions } from '../auth/sessionRepository';
import { selectInstitution } from '../institutions/repository';
import { selectAllTerms } from '../terms/repository';
import {
  insertMembers,
  selectActiveAdminIds,
  selectMemberIdsWithSections,
  updateMembers,
  type MemberRow,
} from './repository';

export interface MemberChange {
  before: MemberRow;
  after: MemberRow;
  /** Clears ssoSubject and ends the sessions, even if the matched field is unchanged. */
  resetsSignIn?: boolean;
}

interface RefusedChange {
  memberId: string;
  code: 'active_admin_required' | 'role_in_use';
  message: string;
}

function isActiveAdmin(member: MemberRow): boolean {
  return member.active && member.role === 'admin';
}

function toAuditedChange(after: MemberRow, before?: MemberRow): AuditedChange {
  return { entityType: 'member', entityId: after.id, entityLabel: after.fullName, before, after };
}

async function listLastAdminRefusals(
  transaction: InstitutionContext,
  changes: MemberChange[],
): Promise<RefusedChange[]> {
  const removedIds = changes
    .filter(({ before }) => isActiveAdmin(before))
    .map(({ before }) => before.id);
  if (removedIds.length === 0 || changes.some(({ after }) => isActiveAdmin(after))) return [];

  const adminIds = await selectActiveAdminIds(transaction);
  if (adminIds.some(adminId => !removedIds.includes(adminId))) return [];
  return removedIds.map(memberId => ({
    memberId,
    code: 'active_admin_required',
    message: `changing member ${memberId} would leave the institution without an active admin`,
  }));
}

async function listRoleRefusals(
  transaction: InstitutionContext,
  changes: MemberChange[],
): Promise<RefusedChange[]> {
  // Lecturers and admins both teach, so only a change to or from student affects a section.
  const changedIds = changes
    .filter(({ before, after }) => (before.role === 'student') !== (after.role === 'student'))
    .map(({ before }) => before.id);
  if (changedIds.length === 0) return [];

  const { timezone } = await selectInstitution(transaction.database, transaction.institutionId);
  const today = toCampusTime(transaction.now, timezone).date;
  const terms = await selectAllTerms(transaction);
  const termIds = terms.filter(term => !isTermArchived(term, today)).map(term => term.id);
  const refusedIds = await selectMemberIdsWithSections(transaction, changedIds, termIds);
  return refusedIds.map(memberId => ({
    memberId,
    code: 'role_in_use',
    message: `role cannot change while member ${memberId} has a section that is not archived`,
  }));
}

/** Judges `changes` as one batch. The result holds only while `lockMemberChanges` is held. */
export async function listRefusedChanges(
  transaction: InstitutionContext,
  changes: MemberChange[],
): Promise<RefusedChange[]> {
  return [
    ...(await listLastAdminRefusals(transaction, changes)),
    ...(await listRoleRefusals(transaction, changes)),
  ];
}

export async function createMembers(
  transaction: InstitutionContext,
  inputs: MemberInput[],
): Promise<MemberRow[]> {
  const members = await insertMembers(transaction, inputs);
  await recordAudit(
    transaction,
    members.map(member => toAuditedChange(member)),
  );
  return members;
}

/** Writes and audits `changes` with their side effects. Check `listRefusedChanges` first. */
export async function applyMemberChanges(
  transaction: InstitutionContext,
  requestedChanges: MemberChange[],
): Promise<MemberRow[]> {
  const { ssoSettings } = await selectInstitution(transaction.database, transaction.institutionId);
  const getIdentifier = (member: MemberRow): string =>
    member[ssoSettings.memberField].toLowerCase();
  const changes = requestedChanges.map(({ before, after, resetsSignIn }) =>
    resetsSignIn || getIdentifier(before) !== getIdentifier(after)
      ? { before, after: { ...after, hasSsoSubject: false }, resetsSignIn: true }
      : { before, after },
  );
  const members = changes.map(({ after }) => after);
  const resetIds = changes.filter(change => change.resetsSignIn).map(({ after }) => after.id);
  const deactivatedIds = changes
    .filter(({ before, after }) => before.active && !after.active)
    .map(({ after }) => after.id);

  await updateMembers(transaction, members);
  if (resetIds.length > 0) await deleteMemberSessions(transaction, resetIds);
  if (deactivatedIds.length > 0) await releaseFutureSeats(transaction, deactivatedIds);
  await recordAudit(
    transaction,
    changes.map(({ before, after }) => toAuditedChange(after, before)),
  );
  return members;
}

/** Applies one change, or throws its refusal. A new role or status needs `lockMemberChanges`. */
export async function applyMemberChange(
  transaction: InstitutionContext,
  change: MemberChange,
): Promise<MemberRow> {
  const [refusal] = await listRefusedChanges(transaction, [change]);
  if (refusal) throw new AppError(refusal.code, refusal.message);
  const [member] = await applyMemberChanges(transaction, [change]);
  return requireFound(member, `member ${change.before.id}`);
}
