import type { EmailDelivery } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import type { Database } from '../../infrastructure/database/database';

export interface Mailing extends Omit<EmailDelivery, 'status'> {
  isExpanded: boolean;
  hasOutage: boolean;
}

export async function insertMailing(
  { database, institutionId }: InstitutionContext,
  announcementId: string,
): Promise<void> {
  await database.execute(
    'INSERT INTO announcement_mailings (institution_id, announcement_id) VALUES ($1, $2)',
    [institutionId, announcementId],
  );
}

export function findMailing(
  { database, institutionId }: InstitutionContext,
  announcementId: string,
): Promise<Mailing | undefined> {
  return database.queryFirstRow(
    `SELECT is_expanded AS "isExpanded", sent_count AS "sentCount", unsent.*,
       EXISTS (SELECT FROM email_throttle WHERE outage_started_at IS NOT NULL) AS "hasOutage",
       ARRAY(
         SELECT json_build_object('id', members.id, 'fullName', full_name, 'email', email)
         FROM email_outbox JOIN members USING (institution_id)
         WHERE institution_id = $1 AND announcement_id = $2 AND status = 'rejected'
           AND members.id = member_id
         ORDER BY sort_name
         LIMIT 20
       ) AS "rejectedRecipients"
     FROM announcement_mailings, (
       SELECT count(*) FILTER (WHERE status IN ('pending', 'deferred')) AS "pendingCount",
         count(*) FILTER (WHERE status = 'rejected') AS "rejectedCount",
         count(*) FILTER (WHERE status = 'failed') AS "failedCount"
       FROM email_outbox
       WHERE institution_id = $1 AND announcement_id = $2
     ) unsent
     WHERE institution_id = $1 AND announcement_id = $2`,
    [institutionId, announcementId],
  );
}

/** Adds one message per active member for each new mailing of any institution. */
export async function expandMailings(database: Database, now: Date): Promise<void> {
  const messageCount = await database.execute(
    `WITH mailing AS (
       UPDATE announcement_mailings SET is_expanded = true WHERE NOT is_expanded
       RETURNING institution_id, announcement_id
     )
     INSERT INTO email_outbox
       (institution_id, member_id, announcement_id, next_attempt_at, created_at)
     SELECT institution_id, members.id, announcement_id, $1, $1
     FROM mailing JOIN members USING (institution_id)
     WHERE members.active`,
    [now],
  );
  // Plans that were prepared while the outbox was empty would scan all of it for each message.
  if (messageCount > 0) await database.execute('ANALYZE (SKIP_LOCKED) email_outbox');
}

/** Sets `emailed` where a message was accepted and only rejected addresses remain unsent. */
export async function updateEmailedFlags(database: Database): Promise<void> {
  await database.execute(
    `UPDATE announcements a SET emailed = true
     FROM announcement_mailings mailing
     WHERE a.institution_id = mailing.institution_id AND a.id = mailing.announcement_id
       AND NOT a.emailed AND a.withdrawn_at IS NULL AND mailing.sent_count > 0
       AND NOT EXISTS (
         SELECT FROM email_outbox
         WHERE institution_id = a.institution_id AND announcement_id = a.id AND status <> 'rejected'
       )`,
  );
}

/** Leaves `pending` messages alone, because another instance may be sending one right now. */
export async function resetRefusedMessages(
  { database, institutionId, now }: InstitutionContext,
  announcementId: string,
): Promise<void> {
  await database.execute(
    `UPDATE email_outbox SET status = 'pending', deferral_count = 0, next_attempt_at = $3
     WHERE institution_id = $1 AND announcement_id = $2 AND status <> 'pending'`,
    [institutionId, announcementId, now],
  );
}
