import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '@presentation/components';

export function ActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Activities')} />}>{null}</Screen>;
}
