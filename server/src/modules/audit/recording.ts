import { isDeepStrictEqual } from 'node:util';
import type { AuditRecord } from '@sivitas/contract';
import type { Actor, InstitutionContext } from '../../context';
import { insertAuditRecords } from './repository';

/** Omit `before` for a creation and `after` for a deletion. */
export interface AuditedChange extends Omit<AuditRecord, 'action' | 'changes'> {
  before?: object;
  after?: object;
}

function listChangedFields(before: object, after: object): AuditRecord['changes'] {
  const changes: AuditRecord['changes'] = {};
  for (const [field, to] of Object.entries(after)) {
    const from: unknown = Reflect.get(before, field);
    if (!isDeepStrictEqual(from, to)) changes[field] = { from, to };
  }
  return changes;
}

function toAuditRecord({ before, after, ...entity }: AuditedChange): AuditRecord {
  if (!before) return { ...entity, action: 'created', changes: {} };
  if (!after) return { ...entity, action: 'deleted', changes: {} };
  return { ...entity, action: 'updated', changes: listChangedFields(before, after) };
}

/** Call in the transaction that makes the changes. An update that changed no field is skipped. */
export async function recordAudit(
  transaction: InstitutionContext & { actor?: Actor },
  changes: AuditedChange[],
): Promise<void> {
  const records = changes
    .map(toAuditRecord)
    .filter(record => record.action !== 'updated' || Object.keys(record.changes).length > 0);
  if (records.length > 0) await insertAuditRecords(transaction, transaction.actor?.id, records);
}
