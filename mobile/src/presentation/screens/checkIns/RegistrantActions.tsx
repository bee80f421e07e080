import { canMarkCheckIns, type Activity, type CheckInPhase } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRegistrantWorkbook } from '@data/api/checkIns';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsOffline } from '@hooks/useAppStore';
import { useLanguage } from '@hooks/useLanguage';
import { Button, Column, OfflineHint, Row, useFileDownload } from '@presentation/components';

interface RegistrantActionsProps {
  activity: Activity;
  phase: CheckInPhase;
}

export function RegistrantActions({ activity, phase }: RegistrantActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { saveFile } = useFileDownload();
  const activityId = activity.id;
  const shared = { variant: 'tonal', size: 'small', fill: true, isDisabled: isOffline } as const;

  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        {phase === 'open' && (
          <Button
            {...shared}
            icon="qrcode"
            label={t('checkIns.registrants.showCode')}
            onPress={() => navigation.navigate('CheckInCode', { activityId })}
          />
        )}
        <Button
          {...shared}
          icon="bullhorn-outline"
          label={t('checkIns.registrants.message')}
          onPress={() => navigation.navigate('RegistrantMessage', { activityId })}
        />
        <Button
          {...shared}
          icon="tray-arrow-down"
          label={t('checkIns.registrants.export')}
          onPress={() => saveFile(getRegistrantWorkbook(activity, language))}
        />
      </Row>
      <OfflineHint
        message={t(
          canMarkCheckIns(phase)
            ? 'checkIns.registrants.offlineHint'
            : 'common.offline.needsConnection',
        )}
      />
    </Column>
  );
}
