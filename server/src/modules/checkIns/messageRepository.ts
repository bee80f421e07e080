import type { Page, PageQuery, RegistrantMessage } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { timestampSortKeySchema } from '../sortKeys';

const SELECT_MESSAGES = `SELECT message.id, message.activity_id AS "activityId",
    message.sender_id AS "senderId", sender.full_name AS "senderName", message.body,
    message.recipient_count AS "recipientCount", message.created_at AS "createdAt"
  FROM activity_messages message
  JOIN members sender ON sender.institution_id = $1 AND sender.id = message.sender_id
  WHERE message.institution_id = $1`;

export async function selectMessages(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RegistrantMessage>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<RegistrantMessage>(
    `${SELECT_MESSAGES} AND message.activity_id = $2
       AND (message.created_at, message.id) < ($3, $4)
     ORDER BY message.created_at DESC, message.id DESC
     LIMIT $5`,
    [institutionId, activityId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, message => [message.createdAt, message.id]);
}

export function findMessage(
  { database, institutionId }: InstitutionContext,
  messageId: string,
): Promise<RegistrantMessage | undefined> {
  return database.queryFirstRow(`${SELECT_MESSAGES} AND message.id = $2`, [
    institutionId,
    messageId,
  ]);
}

/** Returns false when a message with this id exists. */
export async function insertMessage(
  { database, institutionId }: InstitutionContext,
  { id, activityId, senderId, body, recipientCount, createdAt }: RegistrantMessage,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO activity_messages
       (institution_id, id, activity_id, sender_id, body, recipient_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [institutionId, id, activityId, senderId, body, recipientCount, createdAt],
  );
  return rowCount === 1;
}
