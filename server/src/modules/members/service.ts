import type {
  Member,
  MemberInput,
  MemberListQuery,
  MemberUpdate,
  Page,
  VisibleMember,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { applyMemberChange, createMembers } from './changes';
import {
  findMember,
  lockMember,
  lockMemberChanges,
  selectMembers,
  type MemberRow,
} from './repository';
import { attachPhotoUrl } from './summary';

function toVisibleMember(context: MemberContext, row: MemberRow): VisibleMember {
  const member = attachPhotoUrl(context, row);
  if (context.actor.role === 'admin' || context.actor.id === member.id) return member;
  const { id, memberNumber, fullName, role, unit, photoUrl, bio, active } = member;
  return { id, memberNumber, fullName, role, unit, photoUrl, bio, active };
}

export async function getOwnMember(context: MemberContext): Promise<Member> {
  const { id } = context.actor;
  return attachPhotoUrl(context, requireFound(await findMember(context, id), `member ${id}`));
}

export async function getMember(context: MemberContext, memberId: string): Promise<VisibleMember> {
  const member = requireFound(await findMember(context, memberId), `member ${memberId}`);
  return toVisibleMember(context, member);
}

export async function listMembers(
  context: MemberContext,
  query: MemberListQuery,
): Promise<Page<VisibleMember>> {
  const status = context.actor.role === 'admin' ? query.status : 'active';
  const page = await selectMembers(context, { ...query, status });
  return mapPage(page, member => toVisibleMember(context, member));
}

export function createMember(context: MemberContext, input: MemberInput): Promise<Member> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    const [member] = await createMembers(transaction, [input]);
    return attachPhotoUrl(context, requireFound(member, `member ${input.memberNumber}`));
  });
}

function changeMember(
  context: MemberContext,
  memberId: string,
  { update, resetsSignIn }: { update?: MemberUpdate; resetsSignIn?: boolean },
): Promise<Member> {
  assertIsAdmin(context);
  return runInTransaction(context, async transaction => {
    if (update?.role !== undefined || update?.active !== undefined) {
      await lockMemberChanges(transaction);
    }
    const before = requireFound(await lockMember(transaction, memberId), `member ${memberId}`);
    const change = { before, after: { ...before, ...update }, resetsSignIn };
    return attachPhotoUrl(context, await applyMemberChange(transaction, change));
  });
}

export function editMember(
  context: MemberContext,
  memberId: string,
  update: MemberUpdate,
): Promise<Member> {
  return changeMember(context, memberId, { update });
}

export function resetSignIn(context: MemberContext, memberId: string): Promise<Member> {
  return changeMember(context, memberId, { resetsSignIn: true });
}
