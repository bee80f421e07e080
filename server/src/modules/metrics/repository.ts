import type { Database } from '../../infrastructure/database/database';

export async function countUnsentMessages(database: Database): Promise<number> {
  const { messageCount } = await database.queryOneRow<{ messageCount: number }>(
    'SELECT count(*) AS "messageCount" FROM email_outbox WHERE next_attempt_at IS NOT NULL',
  );
  return messageCount;
}

/** Returns 0 while the mail server accepts messages. */
export async function selectMailOutageSeconds(database: Database, now: Date): Promise<number> {
  const throttle = await database.queryFirstRow<{ seconds: number | null }>(
    'SELECT extract(epoch FROM $1 - outage_started_at) AS seconds FROM email_throttle',
    [now],
  );
  return throttle?.seconds ?? 0;
}
