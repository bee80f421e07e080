import type { AuditEntityType, AuditEntry } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Column, IconTile, ListRow, Text, type IconName } from '@presentation/components';
import type { Hue } from '@presentation/theme';
import { describeAction, describeFieldChanges } from './entryDescriptions';

const tileByEntityType: Record<AuditEntityType, { icon: IconName; hue: Hue }> = {
  member: { icon: 'account-outline', hue: 'indigo' },
  term: { icon: 'calendar-range-outline', hue: 'amber' },
  course: { icon: 'book-open-page-variant-outline', hue: 'teal' },
  section: { icon: 'human-male-board', hue: 'green' },
  enrollment: { icon: 'account-school-outline', hue: 'sky' },
  activity: { icon: 'ticket-confirmation-outline', hue: 'orange' },
  grade: { icon: 'chart-line', hue: 'violet' },
};

interface AuditEntryRowProps {
  entry: AuditEntry;
  now: Date;
  onPress(): void;
}

export function AuditEntryRow({ entry, now, onPress }: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fieldChanges = describeFieldChanges(t, formatter, entry.changes);
  const hasFieldChanges = fieldChanges.length > 0;
  return (
    <ListRow
      leading={
        entry.action === 'deleted' ? (
          <IconTile icon="trash-can-outline" hue="rose" />
        ) : (
          <IconTile {...tileByEntityType[entry.entityType]} />
        )
      }
      title={entry.entityLabel}
      subtitle={describeAction(t, entry)}
      onPress={hasFieldChanges ? onPress : undefined}
    >
      {hasFieldChanges && (
        <Column gap="xxs" paddingY="xs">
          {fieldChanges.map(({ field, label, from, to }) => (
            <Text key={field} variant="label" numberOfLines={2}>{`${label}: ${from} → ${to}`}</Text>
          ))}
        </Column>
      )}
      <Text variant="caption">{formatter.formatRelativeTime(entry.createdAt, now)}</Text>
    </ListRow>
  );
}
