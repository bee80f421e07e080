import type { Page, Post, PostListQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID, MIN_UUID } from '../../http/pagination';
import { buildMemberSummarySql } from '../members/summary';
import { timestampSortKeySchema } from '../sortKeys';
import type { AuthoredRow } from './authors';

type PostRow = AuthoredRow<Post>;

const POST_COLUMNS = `post.id, post.thread_id AS "threadId", post.author_id AS "authorId",
  ${buildMemberSummarySql('author')} AS author, post.body, post.deleted,
  post.created_at AS "createdAt", post.edited_at AS "editedAt"`;

const AUTHOR_JOIN =
  'JOIN members author ON author.institution_id = $1 AND author.id = post.author_id';

const sortByOrder = {
  oldest: { operator: '>', direction: 'ASC', firstKey: ['-infinity', MIN_UUID] },
  newest: { operator: '<', direction: 'DESC', firstKey: ['infinity', MAX_UUID] },
};

export async function selectPosts(
  { database, institutionId }: InstitutionContext,
  threadId: string,
  { order, cursor, limit }: PostListQuery,
): Promise<Page<PostRow>> {
  const { operator, direction, firstKey } = sortByOrder[order];
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? firstKey;
  const rows = await database.queryRows<PostRow>(
    `SELECT ${POST_COLUMNS} FROM posts post ${AUTHOR_JOIN}
     WHERE post.institution_id = $1 AND post.thread_id = $2
       AND (post.created_at, post.id) ${operator} ($3, $4)
     ORDER BY post.created_at ${direction}, post.id ${direction}
     LIMIT $5`,
    [institutionId, threadId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, post => [post.createdAt, post.id]);
}

export function findPost(
  { database, institutionId }: InstitutionContext,
  postId: string,
): Promise<PostRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${POST_COLUMNS} FROM posts post ${AUTHOR_JOIN}
     WHERE post.institution_id = $1 AND post.id = $2`,
    [institutionId, postId],
  );
}

/**
 * Returns undefined when the thread is locked or `id` is taken. The row lock serializes a thread's
 * posts, so that created_at follows the commit order even when servers' clocks differ.
 */
export function insertPost(
  { database, institutionId, actor, now }: MemberContext,
  { id, threadId, body }: Pick<Post, 'id' | 'threadId' | 'body'>,
): Promise<PostRow | undefined> {
  return database.queryFirstRow(
    `WITH open_thread AS (
       SELECT id, last_post_at FROM threads
       WHERE institution_id = $1 AND id = $2 AND NOT locked
       FOR NO KEY UPDATE
     ), post AS (
       INSERT INTO posts (institution_id, thread_id, id, author_id, body, created_at)
       SELECT $1, id, $3, $4, $5, GREATEST($6, last_post_at + interval '1 millisecond')
       FROM open_thread
       ON CONFLICT DO NOTHING
       RETURNING *
     ), updated_thread AS (
       UPDATE threads SET post_count = post_count + 1, last_post_at = post.created_at
       FROM post
       WHERE threads.institution_id = $1 AND threads.id = $2
     )
     SELECT ${POST_COLUMNS} FROM post ${AUTHOR_JOIN}`,
    [institutionId, threadId, id, actor.id, body, now],
  );
}

/** Returns undefined when the post has been removed. */
export function updatePostBody(
  { database, institutionId, now }: InstitutionContext,
  postId: string,
  body: string,
): Promise<PostRow | undefined> {
  return database.queryFirstRow(
    `WITH post AS (
       UPDATE posts SET body = $3, edited_at = CASE WHEN body = $3 THEN edited_at ELSE $4 END
       WHERE institution_id = $1 AND id = $2 AND NOT deleted
       RETURNING *
     )
     SELECT ${POST_COLUMNS} FROM post ${AUTHOR_JOIN}`,
    [institutionId, postId, body, now],
  );
}

export function updatePostDeleted(
  { database, institutionId }: InstitutionContext,
  postId: string,
): Promise<PostRow | undefined> {
  return database.queryFirstRow(
    `WITH post AS (
       UPDATE posts SET body = '', deleted = true WHERE institution_id = $1 AND id = $2 RETURNING *
     )
     SELECT ${POST_COLUMNS} FROM post ${AUTHOR_JOIN}`,
    [institutionId, postId],
  );
}
