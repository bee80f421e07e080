import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingWrite } from '@core/pendingWrites';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Notice } from '@presentation/components';

/** How many of `writes` the server refused, with the first reason. Nothing if it refused none. */
export function RefusedWritesNotice({ writes }: { writes: PendingWrite[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refusalCodes = writes.flatMap(write => write.refusalCode ?? []);
  if (!refusalCodes[0]) return null;

  return (
    <Notice
      tone="error"
      title={t('pendingWrites.refusedNotice', { count: refusalCodes.length })}
      message={t(`errors.codes.${refusalCodes[0]}`)}
      action={{
        label: t('common.actions.review'),
        onPress: () => navigation.navigate('PendingWrites'),
      }}
    />
  );
}
