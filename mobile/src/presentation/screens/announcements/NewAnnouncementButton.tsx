import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@core/routes';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { OnlineButton } from '@presentation/components';

export function NewAnnouncementButton({
  scope,
  scopeId,
}: Pick<Routes['AnnouncementForm'], 'scope' | 'scopeId'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OnlineButton
      icon="plus"
      label={t('announcements.newTitle')}
      onPress={() => navigation.navigate('AnnouncementForm', { scope, scopeId })}
    />
  );
}
