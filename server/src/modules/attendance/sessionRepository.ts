import {
  dateSchema,
  idSchema,
  timestampSchema,
  type AttendanceSession,
  type AttendanceSessionInput,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { MARK_COUNTS_SQL, type StudentFilter } from './markRepository';

/** Takes the institution as $1, and the section and student of a `StudentFilter` as $2 and $3. */
const SESSION_COLUMNS = `id, section_id AS "sectionId", date, opened_by AS "openedBy",
  created_at AS "createdAt", (
    SELECT ${MARK_COUNTS_SQL} FROM attendance_marks mark
    WHERE mark.institution_id = $1 AND session_id = session.id AND student_id = ANY (ARRAY(
      SELECT student_id FROM enrollments
      WHERE institution_id = $1 AND section_id = $2 AND status = 'active'
        AND ($3::uuid IS NULL OR student_id = $3)
    ))
  ) AS counts`;

const sortKeySchema = z.tuple([dateSchema, timestampSchema, idSchema]);
const FIRST_SORT_KEY = ['infinity', 'infinity', MAX_UUID];

export async function selectSessions(
  { database, institutionId }: InstitutionContext,
  { sectionId, studentId }: StudentFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<AttendanceSession>> {
  const sortKey = decodeCursor(cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const rows = await database.queryRows<AttendanceSession>(
    `SELECT ${SESSION_COLUMNS} FROM attendance_sessions session
     WHERE institution_id = $1 AND section_id = $2 AND (date, created_at, id) < ($4, $5, $6)
     ORDER BY date DESC, created_at DESC, id DESC
     LIMIT $7`,
    [institutionId, sectionId, studentId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, session => [session.date, session.createdAt, session.id]);
}

export function findSessionWithCounts(
  { database, institutionId }: InstitutionContext,
  { id, sectionId }: Pick<AttendanceSession, 'id' | 'sectionId'>,
): Promise<AttendanceSession | undefined> {
  return database.queryFirstRow(
    `SELECT ${SESSION_COLUMNS} FROM attendance_sessions session
     WHERE institution_id = $1 AND id = $4`,
    [institutionId, sectionId, null, id],
  );
}

export function lockSession(
  { database, institutionId }: InstitutionContext,
  sessionId: string,
): Promise<AttendanceSessionInput | undefined> {
  return database.queryFirstRow(
    `SELECT id, section_id AS "sectionId", date FROM attendance_sessions
     WHERE institution_id = $1 AND id = $2 FOR UPDATE`,
    [institutionId, sessionId],
  );
}

/** Returns false, and changes nothing, when `id` already exists. */
export async function insertSession(
  { database, institutionId, actor, now }: MemberContext,
  { id, sectionId, date }: AttendanceSessionInput,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO attendance_sessions (institution_id, id, section_id, date, opened_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (institution_id, id) DO NOTHING`,
    [institutionId, id, sectionId, date, actor.id, now],
  );
  return rowCount > 0;
}

export async function deleteSession(
  { database, institutionId }: InstitutionContext,
  sessionId: string,
): Promise<void> {
  await database.execute('DELETE FROM attendance_sessions WHERE institution_id = $1 AND id = $2', [
    institutionId,
    sessionId,
  ]);
}
