import type { AuditEntry } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Row, Sheet, Text } from '@presentation/components';
import { radius, useTheme, type Hue } from '@presentation/theme';
import { describeAction, describeFieldChanges } from './entryDescriptions';

function ValueTile({ hue, label, value }: { hue: Hue; label: string; value: string }): ReactNode {
  const { container, text } = useTheme().hues[hue];
  return (
    <Column
      accessible
      fill
      padding="md"
      style={{ borderRadius: radius.tile, backgroundColor: container }}
    >
      <Text variant="caption" color={text}>
        {label}
      </Text>
      <Text color={text}>{value}</Text>
    </Column>
  );
}

export function AuditEntrySheet({
  entry,
  onClose,
}: {
  entry: AuditEntry;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet
      title={entry.entityLabel}
      subtitle={`${formatter.formatDateTime(entry.createdAt, 'long')} ${formatter.timezoneLabel}`}
      onClose={onClose}
    >
      <Text>{describeAction(t, entry)}</Text>
      {describeFieldChanges(t, formatter, entry.changes).map(({ field, label, from, to }) => (
        <Column key={field} gap="xs">
          <Text variant="bodyStrong">{label}</Text>
          <Row gap="sm" align="stretch">
            <ValueTile hue="gray" label={t('audit.before')} value={from} />
            <ValueTile hue="green" label={t('audit.after')} value={to} />
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
