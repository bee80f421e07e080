import type { Notification, NotificationContent, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { timestampSortKeySchema } from '../sortKeys';

interface NotificationRow {
  id: string;
  content: NotificationContent;
  createdAt: string;
  readAt: string | null;
}

export async function insertNotifications(
  { database, institutionId, now }: InstitutionContext,
  memberIds: string[],
  content: NotificationContent,
): Promise<void> {
  await database.execute(
    `INSERT INTO notifications (institution_id, member_id, content, created_at)
     SELECT $1, unnest($2::uuid[]), $3, $4`,
    [institutionId, memberIds, content, now],
  );
}

export async function selectNotifications(
  { database, institutionId, actor }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<NotificationRow>(
    `SELECT id, content, created_at AS "createdAt", read_at AS "readAt"
     FROM notifications
     WHERE institution_id = $1 AND member_id = $2 AND (created_at, id) < ($3, $4)
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [institutionId, actor.id, ...sortKey, limit + 1],
  );
  const notifications = rows.map(({ content, ...row }) => ({ ...row, ...content }));
  return createPage(notifications, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Keeps the first read time. Returns undefined unless the notification is the actor's. */
export function updateReadTime(
  { database, institutionId, actor, now }: MemberContext,
  notificationId: string,
): Promise<{ id: string } | undefined> {
  return database.queryFirstRow(
    `UPDATE notifications SET read_at = coalesce(read_at, $4)
     WHERE institution_id = $1 AND member_id = $2 AND id = $3
     RETURNING id`,
    [institutionId, actor.id, notificationId, now],
  );
}

export async function updateInvitationReadTime(
  { database, institutionId, now }: InstitutionContext,
  groupId: string,
  memberId: string,
): Promise<void> {
  await database.execute(
    `UPDATE notifications SET read_at = $4
     WHERE institution_id = $1 AND member_id = $2 AND read_at IS NULL
       AND content->>'type' = 'group_invitation' AND (content->>'groupId')::uuid = $3`,
    [institutionId, memberId, groupId, now],
  );
}

export async function updateAllReadTimes({
  database,
  institutionId,
  actor,
  now,
}: MemberContext): Promise<void> {
  await database.execute(
    `UPDATE notifications SET read_at = $3
     WHERE institution_id = $1 AND member_id = $2 AND read_at IS NULL`,
    [institutionId, actor.id, now],
  );
}
