import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingWrite } from '@core/pendingWrites';
import { usePendingWriteActions, usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import {
  Badge,
  Button,
  Column,
  Notice,
  PendingBadge,
  Row,
  useConfirmation,
} from '@presentation/components';

/** "not sent" when any of `writes` was refused, "pending" otherwise, and nothing without writes. */
export function WriteStatusBadge({ writes }: { writes: PendingWrite[] }): ReactNode {
  const { t } = useTranslation();
  if (writes.some(write => write.refusalCode)) {
    return <Badge hue="rose" icon="alert-circle-outline" label={t('pendingWrites.refused')} />;
  }
  return writes.length > 0 && <PendingBadge />;
}

export function DiscardWriteButton({
  write,
  fill,
}: {
  write: PendingWrite;
  fill?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { discardWrite } = usePendingWriteActions();
  const showConfirmation = useConfirmation();
  const dependentCount = usePendingWrites().filter(other => other.parentId === write.id).length;

  function confirmDiscard(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('pendingWrites.discardTitle'),
      message: t('pendingWrites.discardMessage'),
      details: dependentCount > 0 && (
        <Notice
          tone="warning"
          message={t('pendingWrites.discardDependents', { count: dependentCount })}
        />
      ),
      action: {
        label: t('pendingWrites.discard'),
        worksOffline: true,
        onConfirm: () => discardWrite(write.id),
      },
    });
  }

  return (
    <Button
      fill={fill}
      variant="neutral"
      size={fill ? 'small' : 'medium'}
      label={t('common.actions.discard')}
      onPress={confirmDiscard}
    />
  );
}

/** The server's reason for refusing `write`, with Retry and Discard. Nothing if it is only unsent. */
export function WriteRefusal({ write }: { write: PendingWrite }): ReactNode {
  const { t } = useTranslation();
  const { retryWrite } = usePendingWriteActions();
  if (!write.refusalCode) return null;
  return (
    <Column gap="sm">
      <Notice tone="error" message={t(`errors.codes.${write.refusalCode}`)} />
      <Row gap="sm">
        <DiscardWriteButton fill write={write} />
        <Button
          fill
          variant="tonal"
          size="small"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => retryWrite(write.id)}
        />
      </Row>
    </Column>
  );
}
