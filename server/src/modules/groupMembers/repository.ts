import type { GroupInvitation, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID, MIN_UUID } from '../../http/pagination';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import { textSortKeySchema, timestampSortKeySchema } from '../sortKeys';

const SELECT_INVITATIONS = `SELECT invitation.group_id AS "groupId", groups.name AS "groupName",
    invitation.member_id AS "memberId", inviter.full_name AS "inviterName",
    invitation.created_at AS "createdAt",
    (
      SELECT count(*) FROM group_members WHERE institution_id = $1 AND group_id = groups.id
    ) AS "memberCount"
  FROM group_invitations invitation
  JOIN groups ON groups.institution_id = $1 AND groups.id = invitation.group_id
  JOIN members inviter ON inviter.institution_id = $1 AND inviter.id = invitation.invited_by`;

export async function selectGroupMembers(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberSummaryRow>> {
  const [afterName, afterId] = decodeCursor(cursor, textSortKeySchema) ?? ['', MIN_UUID];
  const rows = await database.queryRows<{ member: MemberSummaryRow }>(
    `SELECT ${buildMemberSummarySql('member')} AS member
     FROM group_members membership
     JOIN members member ON member.institution_id = $1 AND member.id = membership.member_id
     WHERE membership.institution_id = $1 AND membership.group_id = $2
       AND (member.sort_name, member.id) > (normalize_search_text($3), $4)
     ORDER BY member.sort_name, member.id
     LIMIT $5`,
    [institutionId, groupId, afterName, afterId, limit + 1],
  );
  const members = rows.map(row => row.member);
  return createPage(members, limit, member => [member.fullName, member.id]);
}

/** Returns undefined when the group or the member does not exist. */
export function findMembership(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<{ isActive: boolean; isMember: boolean; isOwner: boolean } | undefined> {
  return database.queryFirstRow(
    `SELECT member.active AS "isActive", groups.owner_id = $3 AS "isOwner",
       EXISTS (
         SELECT FROM group_members WHERE institution_id = $1 AND group_id = $2 AND member_id = $3
       ) AS "isMember"
     FROM groups
     JOIN members member ON member.institution_id = $1 AND member.id = $3
     WHERE groups.institution_id = $1 AND groups.id = $2`,
    [institutionId, groupId, memberId],
  );
}

export async function insertMembership(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  await database.execute(
    'INSERT INTO group_members (institution_id, group_id, member_id) VALUES ($1, $2, $3)',
    [institutionId, groupId, memberId],
  );
}

export async function deleteMembership(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  await database.execute(
    'DELETE FROM group_members WHERE institution_id = $1 AND group_id = $2 AND member_id = $3',
    [institutionId, groupId, memberId],
  );
}

export async function selectOwnInvitations(
  { database, institutionId, actor }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<GroupInvitation>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<GroupInvitation>(
    `${SELECT_INVITATIONS}
     WHERE invitation.institution_id = $1 AND invitation.member_id = $2
       AND (invitation.created_at, invitation.group_id) < ($3, $4)
     ORDER BY invitation.created_at DESC, invitation.group_id DESC
     LIMIT $5`,
    [institutionId, actor.id, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, invitation => [invitation.createdAt, invitation.groupId]);
}

export function selectInvitation(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<GroupInvitation> {
  return database.queryOneRow(
    `${SELECT_INVITATIONS}
     WHERE invitation.institution_id = $1 AND invitation.group_id = $2
       AND invitation.member_id = $3`,
    [institutionId, groupId, memberId],
  );
}

/** Returns false when the member is already invited. */
export async function insertInvitation(
  { database, institutionId, actor, now }: MemberContext,
  groupId: string,
  memberId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO group_invitations (institution_id, group_id, member_id, invited_by, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [institutionId, groupId, memberId, actor.id, now],
  );
  return rowCount > 0;
}

/** Returns false when the member had no invitation. */
export async function deleteInvitation(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'DELETE FROM group_invitations WHERE institution_id = $1 AND group_id = $2 AND member_id = $3',
    [institutionId, groupId, memberId],
  );
  return rowCount > 0;
}
