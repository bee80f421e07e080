import type { Language, NotificationContent } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import type { Database } from '../../infrastructure/database/database';

export type EmailedNotice = Exclude<NotificationContent, { type: 'group_invitation' }>;

interface EmailedAnnouncement {
  type: 'announcement';
  announcementId: string;
  title: string;
  body: string;
  authorName: string;
  isWithdrawn: boolean;
}

export interface OutboxMessage {
  id: string;
  institutionId: string;
  institutionName: string;
  timezone: string;
  recipient: { fullName: string; email: string; language: Language; active: boolean };
  content: EmailedNotice | EmailedAnnouncement;
  deferralCount: number;
}

type MessageState = { deferralCount?: number } & (
  | { status: 'pending' | 'deferred'; nextAttemptAt: Date }
  | { status: 'rejected' | 'failed'; nextAttemptAt: null }
);

export async function insertNoticeMessages(
  { database, institutionId, now }: InstitutionContext,
  memberIds: string[],
  notice: EmailedNotice,
): Promise<void> {
  await database.execute(
    `INSERT INTO email_outbox (institution_id, member_id, notice, next_attempt_at, created_at)
     SELECT $1, unnest($2::uuid[]), $3, $4, $4`,
    [institutionId, memberIds, notice, now],
  );
}

/**
 * Leases the next due message of any institution, notices first. The lease is a timestamp, not a
 * lock: it holds no connection, and the message is due again if this process dies.
 */
export function claimNextMessage(
  database: Database,
  now: Date,
  leaseExpiresAt: Date,
): Promise<OutboxMessage | undefined> {
  return database.queryFirstRow(
    `WITH message AS (
       UPDATE email_outbox SET status = 'pending', next_attempt_at = $2
       WHERE (institution_id, id) = (
         SELECT institution_id, id FROM email_outbox
         WHERE next_attempt_at <= $1
         ORDER BY is_bulk, next_attempt_at
         LIMIT 1
         FOR UPDATE SKIP LOCKED
       )
       RETURNING *
     )
     SELECT message.id, message.deferral_count AS "deferralCount",
       institution.id AS "institutionId", institution.name AS "institutionName",
       institution.timezone,
       json_build_object('fullName', member.full_name, 'email', member.email,
         'language', member.language, 'active', member.active) AS recipient,
       coalesce(message.notice, (
         SELECT jsonb_build_object('type', 'announcement', 'announcementId', a.id,
           'title', a.title, 'body', a.body, 'authorName', author.full_name,
           'isWithdrawn', a.withdrawn_at IS NOT NULL)
         FROM announcements a
         JOIN members author ON author.institution_id = a.institution_id AND author.id = a.author_id
         WHERE a.institution_id = message.institution_id AND a.id = message.announcement_id
       )) AS content
     FROM message
     JOIN institutions institution ON institution.id = message.institution_id
     JOIN members member
       ON member.institution_id = message.institution_id AND member.id = message.member_id`,
    [now, leaseExpiresAt],
  );
}

export async function updateMessageState(
  database: Database,
  message: OutboxMessage,
  { status, nextAttemptAt, deferralCount = message.deferralCount }: MessageState,
): Promise<void> {
  await database.execute(
    `UPDATE email_outbox SET status = $3, next_attempt_at = $4, deferral_count = $5
     WHERE institution_id = $1 AND id = $2`,
    [message.institutionId, message.id, status, nextAttemptAt, deferralCount],
  );
}

/** Deletes the message and adds it to its announcement's `sent_count`, if it has one. */
export async function recordAcceptedMessage(
  database: Database,
  message: OutboxMessage,
): Promise<void> {
  await database.execute(
    `WITH accepted AS (
       DELETE FROM email_outbox WHERE institution_id = $1 AND id = $2 RETURNING announcement_id
     )
     UPDATE announcement_mailings SET sent_count = sent_count + 1
     WHERE institution_id = $1 AND announcement_id = (SELECT announcement_id FROM accepted)`,
    [message.institutionId, message.id],
  );
}

export async function deleteMessage(database: Database, message: OutboxMessage): Promise<void> {
  await database.execute('DELETE FROM email_outbox WHERE institution_id = $1 AND id = $2', [
    message.institutionId,
    message.id,
  ]);
}

export async function deleteAnnouncementMessages(
  database: Database,
  institutionId: string,
  announcementId: string,
): Promise<void> {
  // Several workers run this at once, and would deadlock if they waited for each other's rows.
  await database.execute(
    `DELETE FROM email_outbox WHERE institution_id = $1 AND id IN (
       SELECT id FROM email_outbox WHERE institution_id = $1 AND announcement_id = $2
       FOR UPDATE SKIP LOCKED
     )`,
    [institutionId, announcementId],
  );
}

export async function deleteNoticesBefore(database: Database, createdBefore: Date): Promise<void> {
  await database.execute(
    'DELETE FROM email_outbox WHERE announcement_id IS NULL AND created_at < $1',
    [createdBefore],
  );
}
