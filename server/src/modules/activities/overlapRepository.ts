import { toCampusTime, type ActivityOverlap } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import type { StoredActivity } from './activitySql';

/** Returns the caller's other registrations, and the first meeting of each section, that overlap. */
export function selectOverlaps(
  { database, institutionId, actor, timezone }: MemberContext,
  { id, startAt, endAt }: StoredActivity,
): Promise<ActivityOverlap[]> {
  const startDate = toCampusTime(startAt, timezone).date;
  const endDate = toCampusTime(endAt, timezone).date;
  return database.queryRows(
    `SELECT 'activity' AS type, id, title, start_at AS "startAt", end_at AS "endAt"
     FROM activities
     WHERE institution_id = $1 AND id <> $3 AND status <> 'cancelled'
       AND end_at > $4 AND start_at < $5
       AND id IN (
         SELECT activity_id FROM activity_registrations WHERE institution_id = $1 AND member_id = $2
       )
     UNION ALL (
       SELECT DISTINCT ON (section.id) 'section', section.id,
         (SELECT title FROM courses WHERE institution_id = $1 AND id = section.course_id),
         occurrence.start_at, occurrence.end_at
       FROM terms term
       JOIN sections section ON section.institution_id = $1 AND section.id = ANY (ARRAY(
         SELECT section_id FROM enrollments
         WHERE institution_id = $1 AND student_id = $2 AND term_id = term.id AND status = 'active'
         UNION ALL
         SELECT id FROM sections WHERE institution_id = $1 AND lecturer_id = $2 AND term_id = term.id
       ))
       CROSS JOIN generate_series(
         greatest(term.start_date, $6)::timestamp, least(term.end_date, $7), '1 day'
       ) AS class_date
       JOIN jsonb_to_recordset(section.meetings) AS meeting (weekday int, start time, "end" time)
         ON meeting.weekday = extract(isodow FROM class_date)
       CROSS JOIN LATERAL (
         SELECT (class_date::date + meeting.start) AT TIME ZONE $8 AS start_at,
           (class_date::date + meeting."end") AT TIME ZONE $8 AS end_at
       ) occurrence
       WHERE term.institution_id = $1 AND term.end_date >= $6 AND term.start_date <= $7
         AND occurrence.end_at > $4 AND occurrence.start_at < $5
       ORDER BY section.id, occurrence.start_at
     )
     ORDER BY "startAt"`,
    [institutionId, actor.id, id, startAt, endAt, startDate, endDate, timezone],
  );
}
