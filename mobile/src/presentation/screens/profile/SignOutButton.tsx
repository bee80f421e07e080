import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@hooks/auth/useSignOut';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import { Button, Notice, useConfirmation } from '@presentation/components';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const showConfirmation = useConfirmation();
  const unsentCount = usePendingWrites().length;
  const label = t('profile.signOut.label');

  function confirmSignOut(): void {
    showConfirmation({
      icon: 'logout',
      tone: 'danger',
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      details: unsentCount > 0 && (
        <Notice
          tone="warning"
          title={t('profile.signOut.unsentTitle', { count: unsentCount })}
          message={t('profile.signOut.unsentMessage')}
        />
      ),
      cancelLabel: t('profile.signOut.cancel'),
      action: { label, worksOffline: true, onConfirm: signOut },
    });
  }

  return <Button variant="dangerTonal" icon="logout" label={label} onPress={confirmSignOut} />;
}
