import type {
  AdminOverview,
  AuditEntry,
  AuditListQuery,
  ListFilter,
  Page,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export function getAdminOverview(http: HttpClient): Promise<AdminOverview> {
  return http.get('/admin/overview');
}

export function listAuditEntries(
  http: HttpClient,
  query: ListFilter<AuditListQuery> & PageRequest,
): Promise<Page<AuditEntry>> {
  return http.get('/audit-entries', query);
}
