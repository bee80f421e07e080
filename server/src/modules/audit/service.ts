import type { AuditEntry, AuditListQuery, Page } from '@sivitas/contract';
import { assertIsAdmin, type MemberContext } from '../../context';
import { selectAuditEntries } from './repository';

export function listAuditEntries(
  context: MemberContext,
  query: AuditListQuery,
): Promise<Page<AuditEntry>> {
  assertIsAdmin(context);
  return selectAuditEntries(context, query);
}
