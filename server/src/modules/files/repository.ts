import type { InstitutionContext } from '../../context';

export interface StoredFile {
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** The attachment fields other than fileUrl, for a query that joins `files file`. */
export const FILE_COLUMNS = `file.file_name AS "fileName", file.mime_type AS "mimeType",
  file.size_bytes AS "sizeBytes"`;

export async function insertFile(
  { database, institutionId }: InstitutionContext,
  file: StoredFile,
): Promise<void> {
  await database.execute(
    `INSERT INTO files (institution_id, id, file_name, mime_type, size_bytes)
     VALUES ($1, $2, $3, $4, $5)`,
    [institutionId, file.id, file.fileName, file.mimeType, file.sizeBytes],
  );
}

export function findFile(
  { database, institutionId }: InstitutionContext,
  fileId: string,
): Promise<StoredFile | undefined> {
  return database.queryFirstRow(
    `SELECT id, ${FILE_COLUMNS} FROM files file WHERE institution_id = $1 AND id = $2`,
    [institutionId, fileId],
  );
}

export async function selectExistingFileIds(
  { database, institutionId }: InstitutionContext,
  fileIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    'SELECT id FROM files WHERE institution_id = $1 AND id = ANY ($2)',
    [institutionId, fileIds],
  );
  return rows.map(row => row.id);
}

export async function deleteFileRows(
  { database, institutionId }: InstitutionContext,
  fileIds: string[],
): Promise<void> {
  await database.execute('DELETE FROM files WHERE institution_id = $1 AND id = ANY ($2)', [
    institutionId,
    fileIds,
  ]);
}
