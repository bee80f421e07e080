import type { MemberInput } from '@sivitas/contract';
import { runInTransaction, type InstitutionContext } from '../../context';
import { recordAudit } from '../audit/recording';
import { deleteMemberSessions } from '../auth/sessionRepository';
import {
  insertMember,
  lockMemberByIdentifiers,
  updateMember,
  updateSsoSubject,
  type MemberRow,
} from './repository';

/** An existing member becomes an active admin whose next sign-in may have a new subject. */
export function createOrRecoverAdmin(
  context: InstitutionContext,
  input: MemberInput,
): Promise<MemberRow> {
  return runInTransaction(context, async transaction => {
    const before =
      (await lockMemberByIdentifiers(transaction, 'email', [input.email])) ??
      (await lockMemberByIdentifiers(transaction, 'memberNumber', [input.memberNumber]));
    let after: MemberRow;
    if (before) {
      await updateMember(transaction, { ...before, ...input, unit: before.unit, active: true });
      after = await updateSsoSubject(transaction, before.id, null);
      await deleteMemberSessions(transaction, [before.id]);
    } else {
      after = await insertMember(transaction, input);
    }
    await recordAudit(transaction, [
      { entityType: 'member', entityId: after.id, entityLabel: after.fullName, before, after },
    ]);
    return after;
  });
}
