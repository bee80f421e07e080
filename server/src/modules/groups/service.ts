import { randomUUID } from 'node:crypto';
import type {
  Group,
  GroupDetail,
  GroupInput,
  GroupListQuery,
  GroupUpdate,
  Page,
} from '@sivitas/contract';
import { assertIsAdmin, runInTransaction, type MemberContext } from '../../context';
import { createFieldError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import { deleteFiles } from '../files/service';
import { selectFileIdsOfGroup } from '../groupFiles/repository';
import { findMembership } from '../groupMembers/repository';
import { attachPhotoUrl } from '../members/summary';
import { assertCanManageGroup, assertCanReadGroup } from './access';
import {
  deleteGroup,
  findGroup,
  findGroupRelation,
  insertGroup,
  lockGroup,
  selectGroups,
  updateGroup,
} from './repository';

export async function listGroups(
  context: MemberContext,
  query: GroupListQuery,
): Promise<Page<Group>> {
  if (query.view === 'all') assertIsAdmin(context);
  const page = await selectGroups(context, query);
  return mapPage(page, row => ({ ...row, owner: attachPhotoUrl(context, row.owner) }));
}

export async function getGroup(context: MemberContext, groupId: string): Promise<GroupDetail> {
  const { canManage } = await assertCanReadGroup(context, groupId);
  const row = requireFound(await findGroup(context, groupId), `group ${groupId}`);
  return {
    ...row,
    canManage,
    owner: attachPhotoUrl(context, row.owner),
    invitees: row.invitees.map(invitee => attachPhotoUrl(context, invitee)),
  };
}

export async function createGroup(
  context: MemberContext,
  { id = randomUUID(), name }: GroupInput,
): Promise<GroupDetail> {
  await insertGroup(context, { id, name });
  const relation = requireFound(await findGroupRelation(context, id), `group ${id}`);
  assertIsOwnRecord(id, relation, { ownerId: context.actor.id });
  return getGroup(context, id);
}

async function assertCanBecomeOwner(
  context: MemberContext,
  groupId: string,
  ownerId: string,
): Promise<void> {
  const membership = await findMembership(context, groupId, ownerId);
  if (!membership?.isMember) {
    throw createFieldError('ownerId', 'invalid', `ownerId (${ownerId}) is not in group ${groupId}`);
  }
  if (!membership.isActive) {
    throw createFieldError('ownerId', 'inactive_member', `ownerId (${ownerId}) is deactivated`);
  }
}

export function editGroup(
  context: MemberContext,
  groupId: string,
  update: GroupUpdate,
): Promise<GroupDetail> {
  return runInTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await assertCanManageGroup(transaction, groupId);
    if (update.ownerId) await assertCanBecomeOwner(transaction, groupId, update.ownerId);
    await updateGroup(transaction, groupId, update);
    return getGroup(transaction, groupId);
  });
}

export function removeGroup(context: MemberContext, groupId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockGroup(transaction, groupId);
    await assertCanManageGroup(transaction, groupId);
    await deleteFiles(transaction, await selectFileIdsOfGroup(transaction, groupId));
    await deleteGroup(transaction, groupId);
  });
}
