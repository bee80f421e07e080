import type { MemberInput } from '@sivitas/contract';
import { runInTransaction, type InstitutionContext } from '../../context';
import { requireFound } from '../../errors';
import { applyMemberChanges, createMembers } from './changes';
import { lockMemberByIdentifiers, type MemberRow } from './repository';

/** An existing member becomes an active admin whose next sign-in may have a new subject. */
export function createOrRecoverAdmin(
  context: InstitutionContext,
  input: MemberInput,
): Promise<MemberRow> {
  return runInTransaction(context, async transaction => {
    const before =
      (await lockMemberByIdentifiers(transaction, 'email', [input.email])) ??
      (await lockMemberByIdentifiers(transaction, 'memberNumber', [input.memberNumber]));
    const [admin] = before
      ? await applyMemberChanges(transaction, [
          {
            before,
            after: { ...before, ...input, unit: before.unit, active: true },
            resetsSignIn: true,
          },
        ])
      : await createMembers(transaction, [input]);
    return requireFound(admin, `member ${input.memberNumber}`);
  });
}
