import type { Page, Thread, ThreadInput, ThreadListQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { GROUP_RELATION_COLUMNS, type GroupRelation } from '../groups/repository';
import { buildMemberSummarySql } from '../members/summary';
import { SECTION_RELATION_COLUMNS, type SectionRelation } from '../sections/accessRepository';
import { timestampSortKeySchema } from '../sortKeys';
import type { AuthoredRow } from './authors';

const THREAD_COLUMNS = `thread.id, thread.scope, thread.scope_id AS "scopeId", thread.title,
  thread.author_id AS "authorId", ${buildMemberSummarySql('author')} AS author, thread.locked,
  GREATEST(thread.post_count - 1, 0) AS "replyCount", thread.created_at AS "createdAt",
  thread.last_activity_at AS "lastActivityAt",
  COALESCE((
    SELECT left(body, 160) FROM posts
    WHERE institution_id = $1 AND thread_id = thread.id
    ORDER BY created_at, id
    LIMIT 1
  ), '') AS excerpt`;

const THREAD_TABLES = `threads thread
  JOIN members author ON author.institution_id = $1 AND author.id = thread.author_id`;

const SCOPE_JOINS = `
  LEFT JOIN groups ON groups.institution_id = $1 AND groups.id = thread.group_id
  LEFT JOIN sections section ON section.institution_id = $1 AND section.id = thread.section_id`;

export async function selectThreads(
  { database, institutionId }: InstitutionContext,
  { scope, scopeId, cursor, limit }: ThreadListQuery,
): Promise<Page<AuthoredRow<Thread>>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const scopeColumn = scope === 'section' ? 'section_id' : 'group_id';
  const rows = await database.queryRows<AuthoredRow<Thread>>(
    `SELECT ${THREAD_COLUMNS} FROM ${THREAD_TABLES}
     WHERE thread.institution_id = $1 AND thread.${scopeColumn} = $2
       AND (thread.last_activity_at, thread.id) < ($3, $4)
     ORDER BY thread.last_activity_at DESC, thread.id DESC
     LIMIT $5`,
    [institutionId, scopeId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, thread => [thread.lastActivityAt, thread.id]);
}

export function findThread(
  { database, institutionId }: InstitutionContext,
  threadId: string,
): Promise<(AuthoredRow<Thread> & { scopeName: string }) | undefined> {
  return database.queryFirstRow(
    `SELECT ${THREAD_COLUMNS},
       COALESCE(groups.name, course.title || ' ' || section.name) AS "scopeName"
     FROM ${THREAD_TABLES} ${SCOPE_JOINS}
     LEFT JOIN courses course ON course.institution_id = $1 AND course.id = section.course_id
     WHERE thread.institution_id = $1 AND thread.id = $2`,
    [institutionId, threadId],
  );
}

type ThreadState = Pick<Thread, 'scopeId' | 'locked'> &
  (({ scope: 'section' } & SectionRelation) | ({ scope: 'group' } & GroupRelation));

/** Includes the actor's relation to the thread's section or group. */
export function findThreadState(
  { database, institutionId, actor }: MemberContext,
  threadId: string,
): Promise<ThreadState | undefined> {
  return database.queryFirstRow(
    `SELECT scope, scope_id AS "scopeId", locked,
       ${SECTION_RELATION_COLUMNS}, ${GROUP_RELATION_COLUMNS}
     FROM threads thread ${SCOPE_JOINS}
     WHERE thread.institution_id = $1 AND thread.id = $2`,
    [institutionId, threadId, actor.id],
  );
}

/** Does nothing when `id` is taken. */
export async function insertThread(
  { database, institutionId, actor, now }: MemberContext,
  { id, scope, scopeId, title }: Required<ThreadInput>,
): Promise<void> {
  await database.execute(
    `INSERT INTO threads (institution_id, id, scope, scope_id, author_id, title, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [institutionId, id, scope, scopeId, actor.id, title, now],
  );
}

export async function updateThreadLocked(
  { database, institutionId }: InstitutionContext,
  threadId: string,
  locked: boolean,
): Promise<void> {
  await database.execute('UPDATE threads SET locked = $3 WHERE institution_id = $1 AND id = $2', [
    institutionId,
    threadId,
    locked,
  ]);
}

export async function deleteThread(
  { database, institutionId }: InstitutionContext,
  threadId: string,
): Promise<void> {
  await database.execute('DELETE FROM threads WHERE institution_id = $1 AND id = $2', [
    institutionId,
    threadId,
  ]);
}
