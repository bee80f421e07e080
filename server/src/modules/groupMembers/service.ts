import type {
  GroupDetail,
  GroupInvitation,
  MemberSummary,
  Page,
  PageQuery,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, createFieldError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertCanManageGroup, assertCanReadGroup } from '../groups/access';
import { findGroupRelation, lockGroup } from '../groups/repository';
import { getGroup } from '../groups/service';
import { attachPhotoUrl } from '../members/summary';
import { updateInvitationReadTime } from '../notifications/repository';
import { notifyMembers } from '../notifications/service';
import {
  deleteInvitation,
  deleteMembership,
  findMembership,
  insertInvitation,
  insertMembership,
  selectGroupMembers,
  selectInvitation,
} from './repository';

export async function listGroupMembers(
  context: MemberContext,
  groupId: string,
  query: PageQuery,
): Promise<Page<MemberSummary>> {
  await assertCanReadGroup(context, groupId);
  const page = await selectGroupMembers(context, groupId, query);
  return mapPage(page, row => attachPhotoUrl(context, row));
}

/** Members remove themselves; the owner and admins remove others. A repeated request succeeds. */
export function removeGroupMember(
  context: MemberContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    if (memberId !== context.actor.id) await assertCanManageGroup(transaction, groupId);
    const { isOwner } = requireFound(
      await findMembership(transaction, groupId, memberId),
      `group ${groupId} or member ${memberId}`,
    );
    if (isOwner) {
      throw new AppError('ownership_transfer_required', `member ${memberId} owns group ${groupId}`);
    }
    await deleteMembership(transaction, groupId, memberId);
  });
}

async function assertCanBeInvited(
  context: MemberContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  const { isActive, isMember } = requireFound(
    await findMembership(context, groupId, memberId),
    `member ${memberId}`,
  );
  if (isMember) {
    throw createFieldError('memberId', 'duplicate', `member ${memberId} is in group ${groupId}`);
  }
  if (!isActive) {
    throw createFieldError('memberId', 'inactive_member', `member ${memberId} is deactivated`);
  }
}

/** Every member of the group can invite. A repeated invitation sends no second notification. */
export function inviteMember(
  context: MemberContext,
  groupId: string,
  memberId: string,
): Promise<GroupInvitation> {
  return runInTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await assertCanReadGroup(transaction, groupId);
    await assertCanBeInvited(transaction, groupId, memberId);
    const isNew = await insertInvitation(transaction, groupId, memberId);
    const invitation = await selectInvitation(transaction, groupId, memberId);
    if (isNew) {
      const { groupName, inviterName } = invitation;
      await notifyMembers(transaction, [memberId], {
        type: 'group_invitation',
        groupId,
        groupName,
        inviterName,
      });
    }
    return invitation;
  });
}

/** Also marks the invitation's notification as read. Returns whether an invitation existed. */
async function closeInvitation(
  context: MemberContext,
  groupId: string,
  memberId: string,
): Promise<boolean> {
  await updateInvitationReadTime(context, groupId, memberId);
  return deleteInvitation(context, groupId, memberId);
}

/** Without an invitation, `getGroup` admits a caller who has already joined and refuses others. */
export function acceptInvitation(context: MemberContext, groupId: string): Promise<GroupDetail> {
  return runInTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    const wasInvited = await closeInvitation(transaction, groupId, context.actor.id);
    if (wasInvited) await insertMembership(transaction, groupId, context.actor.id);
    return getGroup(transaction, groupId);
  });
}

/** The invitee declines an invitation; the owner and admins withdraw one. */
export async function removeInvitation(
  context: MemberContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  if (memberId === context.actor.id) {
    requireFound(await findGroupRelation(context, groupId), `group ${groupId}`);
  } else {
    await assertCanManageGroup(context, groupId);
  }
  await closeInvitation(context, groupId, memberId);
}
