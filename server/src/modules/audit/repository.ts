import type { AuditEntry, AuditListQuery, AuditRecord, Page } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import { timestampSortKeySchema } from '../sortKeys';

export async function selectAuditEntries(
  { database, institutionId }: InstitutionContext,
  { entityType, entityId, cursor, limit }: AuditListQuery,
): Promise<Page<AuditEntry>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryUnprepared<AuditEntry>(
    `SELECT id, entity_type AS "entityType", entity_id AS "entityId", entity_label AS "entityLabel",
       action, changes, created_at AS "createdAt", actor_id AS "actorId",
       (SELECT full_name FROM members WHERE institution_id = $1 AND id = entry.actor_id) AS "actorName"
     FROM audit_entries entry
     WHERE institution_id = $1 AND (created_at, id) < ($2, $3)
       AND ($4::text IS NULL OR entity_type = $4)
       AND ($5::uuid IS NULL OR entity_id = $5)
     ORDER BY created_at DESC, id DESC
     LIMIT $6`,
    [institutionId, ...sortKey, entityType, entityId, limit + 1],
  );
  return createPage(rows, limit, entry => [entry.createdAt, entry.id]);
}

export async function insertAuditRecords(
  { database, institutionId, now }: InstitutionContext,
  actorId: string | undefined,
  records: AuditRecord[],
): Promise<void> {
  await database.execute(
    `INSERT INTO audit_entries
       (institution_id, actor_id, created_at, entity_type, entity_id, entity_label, action, changes)
     SELECT $1, $2, $3, record.*
     FROM json_to_recordset($4) AS record
       ("entityType" text, "entityId" uuid, "entityLabel" text, action text, changes jsonb)`,
    [institutionId, actorId, now, JSON.stringify(records)],
  );
}
