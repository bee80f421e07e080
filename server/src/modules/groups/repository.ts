import type { MemberContext } from '../../context';

export function findGroupRelation(
  { database, institutionId, actor }: MemberContext,
  groupId: string,
): Promise<{ ownerId: string; isMember: boolean } | undefined> {
  return database.queryFirstRow(
    `SELECT owner_id AS "ownerId",
       EXISTS (
         SELECT FROM group_members WHERE institution_id = $1 AND group_id = $2 AND member_id = $3
       ) AS "isMember"
     FROM groups
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, groupId, actor.id],
  );
}
