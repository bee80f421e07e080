import type { Activity, ActivityFields } from '@sivitas/contract';
import type { MemberContext } from '../../context';

/** What the `activities` row holds. Its `status` can be open after `startAt`. */
export interface StoredActivity
  extends ActivityFields, Pick<Activity, 'id' | 'organizerId' | 'status' | 'registrationCount'> {
  posterFileId: string | null;
}

/** A stored activity with the caller's relation to it. */
export type ActivityRow = StoredActivity &
  Pick<Activity, 'registrationStatus' | 'waitlistPosition' | 'canManage'>;

/** The values of $1 to $3 in the fragments below. */
export function listCallerValues({ institutionId, actor }: MemberContext): unknown[] {
  return [institutionId, actor.id, actor.role === 'admin'];
}

export const STORED_ACTIVITY_COLUMNS = `activity.id, activity.title, activity.description,
  activity.category, activity.place, activity.start_at AS "startAt", activity.end_at AS "endAt",
  activity.capacity, activity.organizer_id AS "organizerId", activity.status,
  activity.registration_count AS "registrationCount", activity.poster_file_id AS "posterFileId",
  activity.certificates_enabled AS "certificatesEnabled"`;

export const CO_ORGANIZED_IDS =
  'SELECT activity_id FROM activity_co_organizers WHERE institution_id = $1 AND member_id = $2';

export const CAN_MANAGE = `($3 OR activity.organizer_id = $2 OR activity.id IN (${CO_ORGANIZED_IDS}))`;

export const IS_READABLE = `activity.institution_id = $1
  AND (activity.published_at IS NOT NULL OR ${CAN_MANAGE})`;

/** Joins the caller's `registration` and `waitlist_entry` to `activity`. */
export const CALLER_JOINS = `
  LEFT JOIN activity_registrations registration ON registration.institution_id = $1
    AND registration.member_id = $2 AND registration.activity_id = activity.id
  LEFT JOIN activity_waitlist_entries waitlist_entry ON waitlist_entry.institution_id = $1
    AND waitlist_entry.member_id = $2 AND waitlist_entry.activity_id = activity.id`;

/** The columns of an `ActivityRow`. They need `CALLER_JOINS`. */
export const ACTIVITY_COLUMNS = `${STORED_ACTIVITY_COLUMNS}, ${CAN_MANAGE} AS "canManage",
  CASE
    WHEN registration.member_id IS NOT NULL THEN 'registered'
    WHEN waitlist_entry.member_id IS NOT NULL THEN 'waitlisted'
    ELSE 'none'
  END AS "registrationStatus",
  CASE WHEN waitlist_entry.member_id IS NOT NULL THEN (
    SELECT count(*) FROM activity_waitlist_entries
    WHERE institution_id = $1 AND activity_id = activity.id
      AND sequence_number <= waitlist_entry.sequence_number
  ) END AS "waitlistPosition"`;

export const CHECK_IN_COUNT = `(
  SELECT count(checked_in_at) FROM activity_registrations
  WHERE institution_id = $1 AND activity_id = activity.id)`;
