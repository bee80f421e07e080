import type { CheckInPhase } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { StateView } from '@presentation/components';

export function CheckInClosedView({ phase }: { phase: Exclude<CheckInPhase, 'open'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      hue="amber"
      icon="clock-outline"
      title={t('checkIns.closed.title')}
      message={t(`checkIns.closed.${phase}`)}
      action={{ label: t('common.actions.goBack'), onPress: navigation.goBack }}
    />
  );
}
