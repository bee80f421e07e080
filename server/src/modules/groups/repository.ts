import type { Group, GroupInput, GroupListQuery, GroupUpdate, Page } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import { textSortKeySchema } from '../sortKeys';

type GroupRow = Omit<Group, 'owner'> & { owner: MemberSummaryRow };

const GROUP_COLUMNS = `groups.id, groups.name, groups.created_at AS "createdAt",
  groups.owner_id AS "ownerId", ${buildMemberSummarySql('owner')} AS owner,
  to_json(ARRAY(
    SELECT member_id FROM group_members WHERE institution_id = $1 AND group_id = groups.id
  )) AS "memberIds"`;

const GROUP_TABLES = `groups
  JOIN members owner ON owner.institution_id = $1 AND owner.id = groups.owner_id`;

export async function selectGroups(
  { database, institutionId, actor }: MemberContext,
  { view, query, cursor, limit }: GroupListQuery,
): Promise<Page<GroupRow>> {
  const [afterName, afterId] = decodeCursor(cursor, textSortKeySchema) ?? ['', MIN_UUID];
  const values = [institutionId, afterName, afterId, query || null, limit + 1];
  const membershipJoin = `JOIN group_members membership ON membership.institution_id = $1
    AND membership.group_id = groups.id AND membership.member_id = $6`;
  const rows = await database.querySearchResults<GroupRow>(
    query,
    `SELECT ${GROUP_COLUMNS} FROM ${GROUP_TABLES} ${view === 'mine' ? membershipJoin : ''}
     WHERE groups.institution_id = $1
       AND (groups.sort_name, groups.id) > (normalize_search_text($2), $3)
       AND ($4::text IS NULL OR matches_search(groups.sort_name, $4))
     ORDER BY groups.sort_name, groups.id
     LIMIT $5`,
    view === 'mine' ? [...values, actor.id] : values,
  );
  return createPage(rows, limit, group => [group.name, group.id]);
}

export function findGroup(
  { database, institutionId }: InstitutionContext,
  groupId: string,
): Promise<(GroupRow & { invitees: MemberSummaryRow[] }) | undefined> {
  return database.queryFirstRow(
    `SELECT ${GROUP_COLUMNS},
       to_json(ARRAY(
         SELECT ${buildMemberSummarySql('invitee')}
         FROM group_invitations invitation
         JOIN members invitee ON invitee.institution_id = $1 AND invitee.id = invitation.member_id
         WHERE invitation.institution_id = $1 AND invitation.group_id = $2
         ORDER BY invitation.created_at DESC
       )) AS invitees
     FROM ${GROUP_TABLES}
     WHERE groups.institution_id = $1 AND groups.id = $2`,
    [institutionId, groupId],
  );
}

export interface GroupRelation {
  ownerId: string;
  isMember: boolean;
}

/** For a query on `groups` in which $1 is the institution and $3 the actor. */
export const GROUP_RELATION_COLUMNS = `groups.owner_id AS "ownerId", EXISTS (
  SELECT FROM group_members WHERE institution_id = $1 AND group_id = groups.id AND member_id = $3
) AS "isMember"`;

export function findGroupRelation(
  { database, institutionId, actor }: MemberContext,
  groupId: string,
): Promise<GroupRelation | undefined> {
  return database.queryFirstRow(
    `SELECT ${GROUP_RELATION_COLUMNS} FROM groups WHERE institution_id = $1 AND id = $2`,
    [institutionId, groupId, actor.id],
  );
}

/** Serializes the transactions that change a group's owner, members or invitations. */
export async function lockGroup(
  { database, institutionId }: InstitutionContext,
  groupId: string,
): Promise<void> {
  await database.execute('SELECT FROM groups WHERE institution_id = $1 AND id = $2 FOR UPDATE', [
    institutionId,
    groupId,
  ]);
}

/** The actor becomes the owner and first member. Does nothing when `id` is taken. */
export async function insertGroup(
  { database, institutionId, actor, now }: MemberContext,
  { id, name }: Required<GroupInput>,
): Promise<void> {
  await database.execute(
    `WITH new_group AS (
       INSERT INTO groups (institution_id, id, name, owner_id, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING
       RETURNING institution_id, id, owner_id
     )
     INSERT INTO group_members (institution_id, group_id, member_id) SELECT * FROM new_group`,
    [institutionId, id, name, actor.id, now],
  );
}

export async function updateGroup(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  { name, ownerId }: GroupUpdate,
): Promise<void> {
  await database.execute(
    `UPDATE groups SET name = COALESCE($3, name), owner_id = COALESCE($4, owner_id)
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, groupId, name, ownerId],
  );
}

export async function deleteGroup(
  { database, institutionId }: InstitutionContext,
  groupId: string,
): Promise<void> {
  await database.execute('DELETE FROM groups WHERE institution_id = $1 AND id = $2', [
    institutionId,
    groupId,
  ]);
}
