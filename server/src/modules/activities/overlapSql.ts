// In these fragments, $1 is the institution, $2 the caller, and $5 the campus timezone.

const OVERLAPPING_REGISTRATIONS = `
  SELECT 'activity' AS type, id, title, start_at, end_at
  FROM activities other
  WHERE institution_id = $1 AND id <> activity.id AND status <> 'cancelled'
    AND end_at > activity.start_at AND start_at < activity.end_at
    AND id IN (
      SELECT activity_id FROM activity_registrations WHERE institution_id = $1 AND member_id = $2
    )`;

const START_DATE = '(activity.start_at AT TIME ZONE $5)::date';
const END_DATE = '(activity.end_at AT TIME ZONE $5)::date';

const OVERLAPPING_MEETINGS = `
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
    greatest(term.start_date, ${START_DATE})::timestamp, least(term.end_date, ${END_DATE}), '1 day'
  ) AS class_date
  JOIN jsonb_to_recordset(section.meetings) AS meeting (weekday int, start time, "end" time)
    ON meeting.weekday = extract(isodow FROM class_date)
  CROSS JOIN LATERAL (
    SELECT (class_date::date + meeting.start) AT TIME ZONE $5 AS start_at,
      (class_date::date + meeting."end") AT TIME ZONE $5 AS end_at
  ) occurrence
  WHERE term.institution_id = $1
    AND term.end_date >= ${START_DATE} AND term.start_date <= ${END_DATE}
    AND occurrence.end_at > activity.start_at AND occurrence.start_at < activity.end_at
  ORDER BY section.id, occurrence.start_at`;

/** The caller's other registrations, and the first meeting of each section, that overlap `activity`. */
export const OVERLAPS = `(
  SELECT json_agg(json_build_object(
    'type', type, 'id', overlap.id, 'title', overlap.title,
    'startAt', format_timestamp(overlap.start_at), 'endAt', format_timestamp(overlap.end_at)
  ) ORDER BY overlap.start_at)
  FROM (${OVERLAPPING_REGISTRATIONS} UNION ALL (${OVERLAPPING_MEETINGS})) overlap)`;
