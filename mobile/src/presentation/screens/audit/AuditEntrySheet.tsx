import type { AuditEntry } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Card, Column, Row, Sheet, Text } from '@presentation/components';
import { describeAction, describeFieldChanges } from './entryDescriptions';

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
        <Card key={field} gap="sm">
          <Text variant="bodyStrong">{label}</Text>
          <Row gap="md" align="flex-start">
            <Column accessible fill>
              <Text variant="caption">{t('audit.before')}</Text>
              <Text>{from}</Text>
            </Column>
            <Column accessible fill>
              <Text variant="caption">{t('audit.after')}</Text>
              <Text>{to}</Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
