import type { ActivityRegistration } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';

interface Promotion {
  activityId: string;
  activityTitle: string;
  memberIds: string[];
}

// A concurrent deactivation either waits for this lock and then frees the seat, or commits first.
const LOCK_ACTIVE_CALLER =
  'SELECT FROM members WHERE institution_id = $1 AND id = $2 AND active FOR SHARE';

/** Returns false when the caller has been deactivated. Call it before locking an activity. */
export async function lockActiveCaller({
  database,
  institutionId,
  actor,
}: MemberContext): Promise<boolean> {
  return (await database.execute(LOCK_ACTIVE_CALLER, [institutionId, actor.id])) > 0;
}

/**
 * Takes a seat in one statement, which holds the activity's row lock for no round trip. Returns
 * undefined when the activity is not open, is full, or already has the caller.
 */
export function insertRegistration(
  { database, institutionId, actor, now }: MemberContext,
  activityId: string,
): Promise<ActivityRegistration | undefined> {
  return database.queryFirstRow(
    `WITH seat AS (
       UPDATE activities SET registration_count = registration_count + 1
       WHERE institution_id = $1 AND id = $3 AND status = 'open' AND start_at > $4
         AND (capacity IS NULL OR registration_count < capacity)
         AND EXISTS (${LOCK_ACTIVE_CALLER})
         AND NOT EXISTS (
           SELECT FROM activity_registrations
           WHERE institution_id = $1 AND member_id = $2 AND activity_id = $3
         )
       RETURNING registration_count
     )
     INSERT INTO activity_registrations (institution_id, member_id, activity_id, created_at)
     SELECT $1, $2, $3, $4 FROM seat
     RETURNING activity_id AS "activityId", member_id AS "memberId", created_at AS "createdAt",
       'registered' AS "registrationStatus", NULL AS "waitlistPosition",
       (SELECT registration_count FROM seat) AS "registrationCount"`,
    [institutionId, actor.id, activityId, now],
  );
}

export async function deleteRegistrations(
  { database, institutionId }: InstitutionContext,
  activityIds: string[],
  memberIds: string[],
): Promise<void> {
  await database.execute(
    `WITH deleted AS (
       DELETE FROM activity_registrations
       WHERE institution_id = $1 AND activity_id = ANY ($2) AND member_id = ANY ($3)
       RETURNING activity_id
     )
     UPDATE activities SET registration_count = registration_count - freed.seat_count
     FROM (SELECT activity_id, count(*) AS seat_count FROM deleted GROUP BY activity_id) freed
     WHERE institution_id = $1 AND id = freed.activity_id`,
    [institutionId, activityIds, memberIds],
  );
}

export async function insertWaitlistEntry(
  { database, institutionId, actor, now }: MemberContext,
  activityId: string,
): Promise<void> {
  await database.execute(
    `INSERT INTO activity_waitlist_entries (institution_id, activity_id, member_id, created_at)
     VALUES ($1, $2, $3, $4)`,
    [institutionId, activityId, actor.id, now],
  );
}

export async function deleteWaitlistEntries(
  { database, institutionId }: InstitutionContext,
  activityIds: string[],
  memberIds: string[],
): Promise<void> {
  await database.execute(
    `DELETE FROM activity_waitlist_entries
     WHERE institution_id = $1 AND activity_id = ANY ($2) AND member_id = ANY ($3)`,
    [institutionId, activityIds, memberIds],
  );
}

/** Fills the free seats of each open activity with its earliest waitlist entries. */
export function moveWaitlistEntriesToSeats(
  { database, institutionId, now }: InstitutionContext,
  activityIds: string[],
): Promise<Promotion[]> {
  // A NULL capacity gives LIMIT NULL, which selects the whole waitlist.
  return database.queryRows(
    `WITH dequeued AS (
       DELETE FROM activity_waitlist_entries
       WHERE institution_id = $1 AND (activity_id, member_id) IN (
         SELECT activity.id, entry.member_id
         FROM activities activity
         CROSS JOIN LATERAL (
           SELECT member_id FROM activity_waitlist_entries
           WHERE institution_id = $1 AND activity_id = activity.id
           ORDER BY sequence_number
           LIMIT activity.capacity - activity.registration_count
         ) entry
         WHERE activity.institution_id = $1 AND activity.id = ANY ($2)
           AND activity.status = 'open' AND activity.start_at > $3
       )
       RETURNING activity_id, member_id
     ), inserted AS (
       INSERT INTO activity_registrations (institution_id, activity_id, member_id, created_at)
       SELECT $1, activity_id, member_id, $3 FROM dequeued
     )
     UPDATE activities SET registration_count = registration_count + cardinality(member_ids)
     FROM (
       SELECT activity_id, array_agg(member_id) AS member_ids FROM dequeued GROUP BY activity_id
     ) promotion
     WHERE institution_id = $1 AND id = promotion.activity_id
     RETURNING id AS "activityId", title AS "activityTitle", member_ids AS "memberIds"`,
    [institutionId, activityIds, now],
  );
}

export async function selectRegistrantIds(
  { database, institutionId }: InstitutionContext,
  activityId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT member_id AS id FROM activity_registrations
     WHERE institution_id = $1 AND activity_id = $2`,
    [institutionId, activityId],
  );
  return rows.map(row => row.id);
}

/** Returns the future activities where any of `memberIds` has a seat or a waitlist entry. */
export async function selectJoinedFutureActivityIds(
  { database, institutionId, now }: InstitutionContext,
  memberIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM activities
     WHERE institution_id = $1 AND start_at > $3 AND id IN (
       SELECT activity_id FROM activity_registrations
       WHERE institution_id = $1 AND member_id = ANY ($2)
       UNION ALL
       SELECT activity_id FROM activity_waitlist_entries
       WHERE institution_id = $1 AND member_id = ANY ($2)
     )`,
    [institutionId, memberIds, now],
  );
  return rows.map(row => row.id);
}
