import type { GroupFile, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { FILE_COLUMNS } from '../files/repository';
import { timestampSortKeySchema } from '../sortKeys';

const GROUP_FILE_COLUMNS = `shared.id, shared.group_id AS "groupId", ${FILE_COLUMNS},
  '/group-files/' || shared.id || '/file' AS "fileUrl", shared.uploaded_by AS "uploadedBy",
  uploader.full_name AS "uploaderName", shared.created_at AS "createdAt"`;

const GROUP_FILE_TABLES = `group_files shared
  JOIN files file ON file.institution_id = $1 AND file.id = shared.file_id
  JOIN members uploader ON uploader.institution_id = $1 AND uploader.id = shared.uploaded_by`;

export async function selectGroupFiles(
  { database, institutionId }: InstitutionContext,
  groupId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<GroupFile>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<GroupFile>(
    `SELECT ${GROUP_FILE_COLUMNS} FROM ${GROUP_FILE_TABLES}
     WHERE shared.institution_id = $1 AND shared.group_id = $2
       AND (shared.created_at, shared.id) < ($3, $4)
     ORDER BY shared.created_at DESC, shared.id DESC
     LIMIT $5`,
    [institutionId, groupId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, file => [file.createdAt, file.id]);
}

export function findGroupFile(
  { database, institutionId }: InstitutionContext,
  groupFileId: string,
): Promise<(GroupFile & { fileId: string }) | undefined> {
  return database.queryFirstRow(
    `SELECT ${GROUP_FILE_COLUMNS}, shared.file_id AS "fileId" FROM ${GROUP_FILE_TABLES}
     WHERE shared.institution_id = $1 AND shared.id = $2`,
    [institutionId, groupFileId],
  );
}

export async function selectFileIdsOfGroup(
  { database, institutionId }: InstitutionContext,
  groupId: string,
): Promise<string[]> {
  const rows = await database.queryRows<{ fileId: string }>(
    'SELECT file_id AS "fileId" FROM group_files WHERE institution_id = $1 AND group_id = $2',
    [institutionId, groupId],
  );
  return rows.map(row => row.fileId);
}

/** Does nothing when `id` is taken. */
export async function insertGroupFile(
  { database, institutionId, actor, now }: MemberContext,
  { id, groupId, fileId }: { id: string; groupId: string; fileId: string },
): Promise<void> {
  await database.execute(
    `INSERT INTO group_files (institution_id, id, group_id, file_id, uploaded_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING`,
    [institutionId, id, groupId, fileId, actor.id, now],
  );
}
