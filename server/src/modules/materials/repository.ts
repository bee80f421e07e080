import type { Material, Page, PageQuery } from '@sivitas/contract';
import type { InstitutionContext, MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { FILE_COLUMNS } from '../files/repository';
import { timestampSortKeySchema } from '../sortKeys';

const MATERIAL_COLUMNS = `material.id, section_id AS "sectionId", title,
  uploaded_by AS "uploadedBy", created_at AS "createdAt",
  '/materials/' || material.id || '/file' AS "fileUrl", ${FILE_COLUMNS}`;
const MATERIAL_TABLES = `materials material
  JOIN files file ON file.institution_id = material.institution_id AND file.id = material.file_id`;

export type StoredMaterial = Material & { fileId: string };

export async function selectMaterials(
  { database, institutionId }: InstitutionContext,
  sectionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Material>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<Material>(
    `SELECT ${MATERIAL_COLUMNS} FROM ${MATERIAL_TABLES}
     WHERE material.institution_id = $1 AND section_id = $2 AND (created_at, material.id) < ($3, $4)
     ORDER BY created_at DESC, material.id DESC
     LIMIT $5`,
    [institutionId, sectionId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, material => [material.createdAt, material.id]);
}

export function findMaterial(
  { database, institutionId }: InstitutionContext,
  materialId: string,
): Promise<StoredMaterial | undefined> {
  return database.queryFirstRow(
    `SELECT ${MATERIAL_COLUMNS}, file_id AS "fileId" FROM ${MATERIAL_TABLES}
     WHERE material.institution_id = $1 AND material.id = $2`,
    [institutionId, materialId],
  );
}

/** Does nothing when `id` already exists. */
export async function insertMaterial(
  { database, institutionId, actor, now }: MemberContext,
  { id, sectionId, title, fileId }: Pick<StoredMaterial, 'id' | 'sectionId' | 'title' | 'fileId'>,
): Promise<void> {
  await database.execute(
    `INSERT INTO materials (institution_id, id, section_id, title, file_id, uploaded_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (institution_id, id) DO NOTHING`,
    [institutionId, id, sectionId, title, fileId, actor.id, now],
  );
}

export async function deleteMaterial(
  { database, institutionId }: InstitutionContext,
  materialId: string,
): Promise<void> {
  await database.execute('DELETE FROM materials WHERE institution_id = $1 AND id = $2', [
    institutionId,
    materialId,
  ]);
}
