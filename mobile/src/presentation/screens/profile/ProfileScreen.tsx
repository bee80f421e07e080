import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '@presentation/components';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Profile')} />}>{null}</Screen>;
}
