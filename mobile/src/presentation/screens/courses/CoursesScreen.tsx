import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '@presentation/components';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Courses')} />}>{null}</Screen>;
}
