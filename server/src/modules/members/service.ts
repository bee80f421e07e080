import type { Member, MemberListQuery, Page, VisibleMember } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { findMember, selectMembers, type MemberRow } from './repository';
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
