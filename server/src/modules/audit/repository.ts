import type { AuditRecord } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';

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
