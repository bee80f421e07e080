import { toCampusTime, type Home } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { ACTIVITY_COLUMNS, CALLER_JOINS, listCallerValues } from '../activities/activitySql';

// In the fragments below, $1 is the institution, $2 the actor, $4 the current time and $5 the
// campus date.
const ACTIVE_TERM = `
  SELECT id, name, start_date AS "startDate", end_date AS "endDate"
  FROM terms WHERE institution_id = $1 AND is_active`;

const OWN_SECTIONS = `
  SELECT section.id, course.id AS "courseId", course.title AS "courseTitle", section.name,
    section.meetings, section.lecturer_id = $2 AS "isTaught",
    CASE WHEN section.lecturer_id = $2 THEN (
      SELECT max(date) FROM attendance_sessions
      WHERE institution_id = $1 AND section_id = section.id AND date <= $5
    ) END AS "lastAttendanceDate"
  FROM sections section
  JOIN courses course ON course.institution_id = $1 AND course.id = section.course_id
  WHERE section.institution_id = $1 AND section.id = ANY (ARRAY(
    SELECT section_id FROM enrollments
    WHERE institution_id = $1 AND student_id = $2 AND status = 'active'
      AND term_id = (SELECT id FROM active_term)
    UNION ALL
    SELECT id FROM sections
    WHERE institution_id = $1 AND lecturer_id = $2 AND term_id = (SELECT id FROM active_term)
  ))`;

const UNSUBMITTED_ASSIGNMENTS = `
  SELECT id, section_id AS "sectionId", title, format_timestamp(due_at) AS "dueAt",
    NULL::bigint AS "unscoredCount"
  FROM assignments assignment
  WHERE institution_id = $1
    AND section_id = ANY (ARRAY(SELECT id FROM own_section WHERE NOT "isTaught"))
    AND NOT EXISTS (
      SELECT FROM submissions
      WHERE institution_id = $1 AND assignment_id = assignment.id AND student_id = $2
    )`;

const UNSCORED_ASSIGNMENTS = `
  SELECT assignment.id, assignment.section_id, title, format_timestamp(due_at), count(*)
  FROM assignments assignment
  JOIN submissions submission ON submission.institution_id = $1
    AND submission.assignment_id = assignment.id AND submission.score IS NULL
  JOIN enrollments enrollment ON enrollment.institution_id = $1 AND enrollment.status = 'active'
    AND enrollment.section_id = assignment.section_id
    AND enrollment.student_id = submission.student_id
  WHERE assignment.institution_id = $1
    AND assignment.section_id = ANY (ARRAY(SELECT id FROM own_section WHERE "isTaught"))
  GROUP BY assignment.institution_id, assignment.id`;

const GROUP_INVITATIONS = `
  SELECT groups.id AS "groupId", groups.name AS "groupName", inviter.full_name AS "inviterName"
  FROM group_invitations invitation
  JOIN groups ON groups.institution_id = $1 AND groups.id = invitation.group_id
  JOIN members inviter ON inviter.institution_id = $1 AND inviter.id = invitation.invited_by
  WHERE invitation.institution_id = $1 AND invitation.member_id = $2
  ORDER BY invitation.created_at DESC`;

const UPCOMING_ACTIVITIES = `
  SELECT id, title, category, place, format_timestamp("startAt") AS "startAt", "registrationStatus"
  FROM (
    SELECT ${ACTIVITY_COLUMNS}
    FROM (
      SELECT * FROM activities
      WHERE institution_id = $1 AND start_at > $4 AND status IN ('open', 'closed')
      ORDER BY start_at, id
      LIMIT 3
    ) activity ${CALLER_JOINS}
  ) upcoming
  ORDER BY upcoming."startAt", id`;

function buildJsonArraySql(query: string): string {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;
}

export function selectHome(context: MemberContext): Promise<Omit<Home, 'unreadAnnouncements'>> {
  return context.database.queryOneRow(
    `WITH active_term AS (${ACTIVE_TERM}), own_section AS (${OWN_SECTIONS})
     SELECT (SELECT to_json(active_term) FROM active_term) AS "activeTerm",
       ${buildJsonArraySql('SELECT * FROM own_section ORDER BY "courseTitle", name')} AS sections,
       ${buildJsonArraySql(`${UNSUBMITTED_ASSIGNMENTS} UNION ALL ${UNSCORED_ASSIGNMENTS}`)}
         AS "pendingAssignments",
       ${buildJsonArraySql(GROUP_INVITATIONS)} AS "groupInvitations",
       ${buildJsonArraySql(UPCOMING_ACTIVITIES)} AS "upcomingActivities",
       (SELECT count(*) FROM notifications
        WHERE institution_id = $1 AND member_id = $2 AND read_at IS NULL) AS "unreadNotificationCount"`,
    [...listCallerValues(context), context.now, toCampusTime(context.now, context.timezone).date],
  );
}
