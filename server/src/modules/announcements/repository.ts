import type {
  Announcement,
  AnnouncementInput,
  AnnouncementListQuery,
  AnnouncementUpdate,
  Page,
} from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import { timestampSortKeySchema } from '../sortKeys';

export interface AnnouncementRow extends Omit<Announcement, 'author' | 'canEdit' | 'canWithdraw'> {
  author: MemberSummaryRow;
  /** The section's lecturer or the group's owner. */
  scopeManagerId: string | null;
}

// In the fragments below, $1 is the institution, $2 the actor, and `a` an announcement.
const ANNOUNCEMENT_COLUMNS = `a.id, a.scope, a.scope_id AS "scopeId", a.author_id AS "authorId",
  a.title, a.body, a.send_email AS "sendEmail", a.emailed, a.created_at AS "createdAt",
  a.edited_at AS "editedAt", source.title AS "scopeTitle", source.course_id AS "courseId",
  source.manager_id AS "scopeManagerId",
  (SELECT ${buildMemberSummarySql('members')} FROM members
   WHERE institution_id = $1 AND id = a.author_id) AS author,
  (SELECT read_at FROM read_receipts
   WHERE institution_id = $1 AND announcement_id = a.id AND member_id = $2) AS "readAt"`;

const SOURCE_JOIN = `LEFT JOIN LATERAL (
    SELECT c.title || ' ' || s.name, s.course_id, s.lecturer_id
    FROM sections s JOIN courses c ON c.institution_id = $1 AND c.id = s.course_id
    WHERE s.institution_id = $1 AND s.id = a.section_id
    UNION ALL
    SELECT name, NULL, owner_id FROM groups WHERE institution_id = $1 AND id = a.group_id
  ) source (title, course_id, manager_id) ON true`;

const ACTOR_AUDIENCES = `SELECT 'campus' AS scope, $1::uuid AS id
  UNION ALL
  SELECT 'section', section_id FROM enrollments
  WHERE institution_id = $1 AND student_id = $2 AND status = 'active'
  UNION
  SELECT 'section', id FROM sections
  WHERE institution_id = $1 AND lecturer_id = $2
    AND (SELECT role FROM members WHERE institution_id = $1 AND id = $2) <> 'student'
  UNION ALL
  SELECT 'group', group_id FROM group_members WHERE institution_id = $1 AND member_id = $2`;

/**
 * Merges the newest index entries of each audience and reads whole rows only for the resulting
 * page, so the cost follows the actor's audiences and not the size of the table.
 */
export async function selectAnnouncements(
  { database, institutionId, actor }: MemberContext,
  { scope, scopeId, status, cursor, limit }: AnnouncementListQuery,
  createdAfter?: Date,
): Promise<Page<AnnouncementRow>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const audiences = scope
    ? { sql: 'SELECT $8::text AS scope, $9::uuid AS id', values: [scope, scopeId ?? institutionId] }
    : { sql: ACTOR_AUDIENCES, values: [] };
  const rows = await database.queryRows<AnnouncementRow>(
    `WITH page AS (
       SELECT newest.id
       FROM (${audiences.sql}) audience
       CROSS JOIN LATERAL (
         SELECT id, created_at FROM announcements a
         WHERE institution_id = $1 AND audience_id = audience.id AND scope = audience.scope
           AND withdrawn_at IS NULL AND (created_at, id) < ($3, $4) AND created_at > $5
           AND (NOT $6 OR NOT EXISTS (
             SELECT FROM read_receipts
             WHERE institution_id = $1 AND announcement_id = a.id AND member_id = $2
           ))
         ORDER BY created_at DESC, id DESC
         LIMIT $7
       ) newest
       ORDER BY newest.created_at DESC, newest.id DESC
       LIMIT $7
     )
     SELECT ${ANNOUNCEMENT_COLUMNS}
     FROM announcements a ${SOURCE_JOIN}
     WHERE a.institution_id = $1 AND a.id = ANY (ARRAY(SELECT id FROM page))
     ORDER BY a.created_at DESC, a.id DESC`,
    [
      institutionId,
      actor.id,
      ...sortKey,
      createdAfter ?? '-infinity',
      status === 'unread',
      limit + 1,
      ...audiences.values,
    ],
  );
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export function findAnnouncement(
  { database, institutionId, actor }: MemberContext,
  announcementId: string,
): Promise<AnnouncementRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${ANNOUNCEMENT_COLUMNS}
     FROM announcements a ${SOURCE_JOIN}
     WHERE a.institution_id = $1 AND a.id = $3 AND a.withdrawn_at IS NULL`,
    [institutionId, actor.id, announcementId],
  );
}

/** Returns false when `announcementId` is already in use. */
export async function insertAnnouncement(
  { database, institutionId, actor, now }: MemberContext,
  announcementId: string,
  { scope, scopeId, title, body, sendEmail = false }: AnnouncementInput,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO announcements
       (institution_id, author_id, id, scope, scope_id, title, body, send_email, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING`,
    [institutionId, actor.id, announcementId, scope, scopeId, title, body, sendEmail, now],
  );
  return rowCount === 1;
}

/** Sets `edited_at` only if the text differs. */
export async function updateAnnouncementText(
  { database, institutionId, now }: MemberContext,
  announcementId: string,
  { title, body }: AnnouncementUpdate,
): Promise<void> {
  await database.execute(
    `UPDATE announcements SET title = coalesce($3, title), body = coalesce($4, body), edited_at = $5
     WHERE institution_id = $1 AND id = $2 AND (title <> $3 OR body <> $4)`,
    [institutionId, announcementId, title, body, now],
  );
}

export async function updateWithdrawalTime(
  { database, institutionId, now }: MemberContext,
  announcementId: string,
): Promise<void> {
  await database.execute(
    'UPDATE announcements SET withdrawn_at = $3 WHERE institution_id = $1 AND id = $2',
    [institutionId, announcementId, now],
  );
}

export async function insertReadReceipt(
  { database, institutionId, actor, now }: MemberContext,
  announcementId: string,
): Promise<void> {
  await database.execute(
    `INSERT INTO read_receipts (institution_id, member_id, announcement_id, read_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [institutionId, actor.id, announcementId, now],
  );
}

export async function insertFeedReadReceipts({
  database,
  institutionId,
  actor,
  now,
}: MemberContext): Promise<void> {
  await database.execute(
    `INSERT INTO read_receipts (institution_id, member_id, announcement_id, read_at)
     SELECT $1, $2, a.id, $3
     FROM (${ACTOR_AUDIENCES}) audience
     JOIN announcements a ON a.audience_id = audience.id AND a.scope = audience.scope
     WHERE a.institution_id = $1 AND a.withdrawn_at IS NULL
     ON CONFLICT DO NOTHING`,
    [institutionId, actor.id, now],
  );
}
