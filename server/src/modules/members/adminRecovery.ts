import type { MemberInput } from '@sivitas/contract';
import { runInTransaction, type InstitutionContext } from '../../context';
import { requireFound } from '../../errors';
import { applyMemberChange, createMembers } from './changes';
import { lockMemberByIdentifiers, lockMemberChanges, type MemberRow } from './repository';

/** An existing member becomes an active admin whose next sign-in may have a new subject. */
export function createOrRecoverAdmin(
  context: InstitutionContext,
  input: MemberInput,
): Promise<MemberRow> {
  return runInTransaction(context, async transaction => {
    await lockMemberChanges(transaction);
    const before =
      (await lockMemberByIdentifiers(transaction, 'email', [input.email])) ??
      (await lockMemberByIdentifiers(transaction, 'memberNumber', [input.memberNumber]));
    if (before) {
      const after = { ...before, ...input, unit: before.unit, active: true };
      return applyMemberChange(transaction, { before, after, resetsSignIn: true });
    }
    const [admin] = await createMembers(transaction, [input]);
    return requireFound(admin, `member ${input.memberNumber}`);
  });
}
