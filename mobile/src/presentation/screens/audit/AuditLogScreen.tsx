import { auditEntityTypeSchema, type AuditEntityType, type AuditEntry } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useAuditEntriesQuery } from '@hooks/admin/adminQueries';
import { useNow } from '@hooks/useNow';
import {
  FilterChips,
  QueryList,
  Screen,
  ScreenHeader,
  type Choice,
} from '@presentation/components';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditEntrySheet } from './AuditEntrySheet';

type TypeFilter = AuditEntityType | 'all';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation();
  const { entityId } = route.params;
  const now = useNow();
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  const entriesQuery = useAuditEntriesQuery({
    entityId,
    entityType: typeFilter === 'all' ? undefined : typeFilter,
  });
  const choices: Choice<TypeFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...auditEntityTypeSchema.options.map(value => ({
      value,
      label: t(`audit.entityTypes.${value}`),
    })),
  ];

  return (
    <Screen
      header={
        <ScreenHeader title={t(entityId ? 'audit.recordTitle' : 'audit.title')}>
          {!entityId && (
            <FilterChips choices={choices} value={typeFilter} onChange={setTypeFilter} />
          )}
        </ScreenHeader>
      }
    >
      <QueryList
        key={typeFilter}
        query={entriesQuery}
        items={entriesQuery.data}
        getKey={entry => entry.id}
        renderItem={entry => (
          <AuditEntryRow entry={entry} now={now} onPress={() => setSelectedEntry(entry)} />
        )}
        empty={{ icon: 'history', title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
      />
      {selectedEntry && (
        <AuditEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </Screen>
  );
}
