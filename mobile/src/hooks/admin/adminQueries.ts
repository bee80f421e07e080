import type { AdminOverview, AuditEntry, AuditListQuery, ListFilter } from '@sivitas/contract';
import { getAdminOverview, listAuditEntries } from '@data/api/admin';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';

export function useAdminOverviewQuery(): ApiQuery<AdminOverview> {
  return useApiQuery({ queryKey: ['adminOverview'], fetchData: getAdminOverview });
}

export function useAuditEntriesQuery(filter: ListFilter<AuditListQuery>): PagedQuery<AuditEntry> {
  return usePagedQuery({
    queryKey: ['auditEntries', filter],
    fetchPage: (http, pageRequest) => listAuditEntries(http, { ...filter, ...pageRequest }),
  });
}
