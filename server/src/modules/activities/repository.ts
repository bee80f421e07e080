import type { ActivityDetail, ActivityInput } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import {
  ACTIVITY_COLUMNS,
  CALLER_JOINS,
  CAN_MANAGE,
  CHECK_IN_COUNT,
  IS_READABLE,
  listCallerValues,
  STORED_ACTIVITY_COLUMNS,
  type ActivityRow,
  type StoredActivity,
} from './activitySql';
import { OVERLAPS } from './overlapSql';

export interface ActivityAccess extends ActivityRow {
  /** When the caller took a seat or joined the waitlist. */
  joinedAt: string | null;
}

interface ActivityDetailRow
  extends
    ActivityRow,
    Pick<ActivityDetail, 'checkInCount' | 'waitlistCount' | 'checkedInAt' | 'overlaps'> {
  organizer: MemberSummaryRow;
  coOrganizers: MemberSummaryRow[];
}

export function findReadableActivity(
  context: MemberContext,
  activityId: string,
): Promise<ActivityAccess | undefined> {
  return context.database.queryFirstRow(
    `SELECT ${ACTIVITY_COLUMNS},
       coalesce(registration.created_at, waitlist_entry.created_at) AS "joinedAt"
     FROM activities activity ${CALLER_JOINS}
     WHERE ${IS_READABLE} AND activity.id = $4`,
    [...listCallerValues(context), activityId],
  );
}

export function findActivityDetail(
  context: MemberContext,
  activityId: string,
): Promise<ActivityDetailRow | undefined> {
  return context.database.queryFirstRow(
    `SELECT ${ACTIVITY_COLUMNS}, registration.checked_in_at AS "checkedInAt",
       CASE WHEN ${CAN_MANAGE} THEN ${CHECK_IN_COUNT} END AS "checkInCount",
       (SELECT count(*) FROM activity_waitlist_entries
        WHERE institution_id = $1 AND activity_id = $4) AS "waitlistCount",
       (SELECT ${buildMemberSummarySql('member')} FROM members member
        WHERE member.institution_id = $1 AND member.id = activity.organizer_id) AS organizer,
       (SELECT coalesce(json_agg(${buildMemberSummarySql('member')} ORDER BY sort_name), '[]')
        FROM activity_co_organizers co_organizer
        JOIN members member ON member.institution_id = $1 AND member.id = co_organizer.member_id
        WHERE co_organizer.institution_id = $1 AND co_organizer.activity_id = $4) AS "coOrganizers",
       coalesce(
         CASE WHEN activity.status <> 'cancelled' AND activity.end_at > $6 THEN ${OVERLAPS} END, '[]'
       ) AS "overlaps"
     FROM activities activity ${CALLER_JOINS}
     WHERE ${IS_READABLE} AND activity.id = $4`,
    [...listCallerValues(context), activityId, context.timezone, context.now],
  );
}

/** Serializes every change to these activities, their seats and their waitlists. */
export function lockActivities(
  { database, institutionId }: InstitutionContext,
  activityIds: string[],
): Promise<StoredActivity[]> {
  // One lock order keeps concurrent transactions from deadlocking.
  return database.queryRows(
    `SELECT ${STORED_ACTIVITY_COLUMNS} FROM activities activity
     WHERE institution_id = $1 AND id = ANY ($2)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [institutionId, activityIds],
  );
}

/** Inserts a draft. Returns undefined when `input.id` already exists. */
export function insertActivity(
  { database, institutionId, actor, now }: MemberContext,
  input: ActivityInput & { id: string },
): Promise<StoredActivity | undefined> {
  return database.queryFirstRow(
    `INSERT INTO activities AS activity (institution_id, id, organizer_id, title, description,
       category, place, start_at, end_at, capacity, certificates_enabled, created_at, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, 'draft')
     ON CONFLICT DO NOTHING
     RETURNING ${STORED_ACTIVITY_COLUMNS}`,
    [
      institutionId,
      input.id,
      actor.id,
      input.title,
      input.description ?? '',
      input.category ?? 'event',
      input.place,
      input.startAt,
      input.endAt,
      input.capacity,
      input.certificatesEnabled ?? false,
      now,
    ],
  );
}

export async function updateActivity(
  { database, institutionId, now }: InstitutionContext,
  activity: StoredActivity,
): Promise<void> {
  await database.execute(
    `UPDATE activities
     SET title = $3, description = $4, category = $5, place = $6, start_at = $7, end_at = $8,
       capacity = $9, certificates_enabled = $10, poster_file_id = $11, status = $12,
       published_at = coalesce(published_at, $13)
     WHERE institution_id = $1 AND id = $2`,
    [
      institutionId,
      activity.id,
      activity.title,
      activity.description,
      activity.category,
      activity.place,
      activity.startAt,
      activity.endAt,
      activity.capacity,
      activity.certificatesEnabled,
      activity.posterFileId,
      activity.status,
      activity.status === 'open' ? now : null,
    ],
  );
}

/** Returns false when the current start_at has already had its reminder. */
export async function markActivityReminded(
  { database, institutionId }: InstitutionContext,
  activityId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `UPDATE activities SET reminded_start_at = start_at
     WHERE institution_id = $1 AND id = $2 AND reminded_start_at IS DISTINCT FROM start_at`,
    [institutionId, activityId],
  );
  return rowCount > 0;
}

export async function isPosterInUse(
  { database, institutionId }: InstitutionContext,
  fileId: string,
): Promise<boolean> {
  const values = [institutionId, fileId];
  // Without the lock, two activities that drop one poster would each see the other's reference.
  await database.execute(
    'SELECT FROM files WHERE institution_id = $1 AND id = $2 FOR UPDATE',
    values,
  );
  const reference = await database.queryFirstRow(
    'SELECT id FROM activities WHERE institution_id = $1 AND poster_file_id = $2 LIMIT 1',
    values,
  );
  return reference !== undefined;
}

/** Skips the members who already are co-organizers. */
export async function insertCoOrganizers(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  memberIds: string[],
): Promise<void> {
  await database.execute(
    `INSERT INTO activity_co_organizers (institution_id, activity_id, member_id)
     SELECT $1, $2, unnest($3::uuid[])
     ON CONFLICT DO NOTHING`,
    [institutionId, activityId, memberIds],
  );
}

export async function deleteCoOrganizer(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  memberId: string,
): Promise<void> {
  await database.execute(
    `DELETE FROM activity_co_organizers
     WHERE institution_id = $1 AND activity_id = $2 AND member_id = $3`,
    [institutionId, activityId, memberId],
  );
}
