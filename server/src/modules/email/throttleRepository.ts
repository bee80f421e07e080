import type { Database } from '../../infrastructure/database/database';

/** Unused slots accumulate for this long, which covers the job queue's polling interval. */
const BURST_SECONDS = 5;

function getEarliestSlotTime(now: Date): Date {
  return new Date(now.getTime() - BURST_SECONDS * 1000);
}

/**
 * Takes one slot of a token bucket that all server instances share. Returns false when no slot is
 * free or no message is due.
 */
export async function reserveSendSlot(
  database: Database,
  now: Date,
  ratePerMinute: number,
): Promise<boolean> {
  // Includes the burst, so that no period of 60 seconds exceeds ratePerMinute.
  const intervalSeconds = (60 + BURST_SECONDS) / ratePerMinute;
  const rowCount = await database.execute(
    `INSERT INTO email_throttle AS throttle (next_send_at)
     SELECT $2::timestamptz + make_interval(secs => $3)
     WHERE EXISTS (SELECT FROM email_outbox WHERE next_attempt_at <= $1)
     ON CONFLICT (id) DO UPDATE
       SET next_send_at = greatest(throttle.next_send_at, $2) + make_interval(secs => $3)
       WHERE throttle.next_send_at <= $1`,
    [now, getEarliestSlotTime(now), intervalSeconds],
  );
  return rowCount === 1;
}

/** Pauses all sending for as long as the outage has lasted, which doubles each pause. */
export async function recordOutage(database: Database, now: Date): Promise<void> {
  await database.execute(
    `UPDATE email_throttle
     SET outage_started_at = coalesce(outage_started_at, $1),
       next_send_at = $1 + least(greatest($1 - outage_started_at, '10 seconds'), '10 minutes')`,
    [now],
  );
}

export async function clearOutage(database: Database): Promise<void> {
  await database.execute(
    'UPDATE email_throttle SET outage_started_at = NULL WHERE outage_started_at IS NOT NULL',
  );
}

/** Allows the next attempt now, if an outage has paused sending. */
export async function skipOutagePause(database: Database, now: Date): Promise<void> {
  await database.execute(
    'UPDATE email_throttle SET next_send_at = $1 WHERE outage_started_at IS NOT NULL',
    [getEarliestSlotTime(now)],
  );
}

/** The earliest time with both a free slot and a due message. Requires an earlier reservation. */
export async function selectNextSendTime(database: Database): Promise<Date> {
  const { nextSendAt } = await database.queryOneRow<{ nextSendAt: string }>(
    `SELECT greatest(next_send_at, least(
       (SELECT min(next_attempt_at) FROM email_outbox WHERE NOT is_bulk),
       (SELECT min(next_attempt_at) FROM email_outbox WHERE is_bulk)
     )) AS "nextSendAt"
     FROM email_throttle`,
  );
  return new Date(nextSendAt);
}
