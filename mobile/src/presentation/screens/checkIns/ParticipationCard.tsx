import {
  getCheckInOpeningTime,
  getCheckInPhase,
  hasCertificate,
  type ActivityDetail,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Card, IconTile, ListRow, Touchable, type ListRowProps } from '@presentation/components';
import { CheckInPrompt } from './CheckInPrompt';

function StatusCard(props: ListRowProps): ReactNode {
  return (
    <Card padding="none">
      <ListRow {...props} />
    </Card>
  );
}

/** A registrant's own check-in and certificate. */
export function ParticipationCard({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, timezoneLabel } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const phase = getCheckInPhase(activity, now);
  const { id: activityId, checkedInAt, certificatesEnabled } = activity;
  if (activity.registrationStatus !== 'registered' || phase === 'unavailable') return null;

  if (checkedInAt) {
    const checkedInText = t('checkIns.self.checkedInAt', {
      time: `${formatTime(checkedInAt)} ${timezoneLabel}`,
    });
    return hasCertificate(activity, now) ? (
      <StatusCard
        leading={<IconTile icon="certificate-outline" hue="amber" />}
        title={t('checkIns.certificate.ready')}
        subtitle={checkedInText}
        onPress={() => navigation.navigate('Certificate', { activityId })}
      />
    ) : (
      <StatusCard
        leading={<IconTile icon="check" hue="green" />}
        title={checkedInText}
        subtitle={certificatesEnabled ? t('checkIns.certificate.afterEnd') : undefined}
      />
    );
  }

  switch (phase) {
    case 'upcoming':
      return (
        <StatusCard
          leading={<IconTile icon="qrcode-scan" hue="gray" />}
          title={t('checkIns.opensAt', {
            time: formatDateTime(getCheckInOpeningTime(activity), 'short'),
          })}
          subtitle={t('checkIns.self.hint')}
        />
      );
    case 'open':
      return (
        <Touchable onPress={() => navigation.navigate('SelfCheckIn', { activityId })}>
          <CheckInPrompt
            title={t('checkIns.self.start')}
            hint={t('checkIns.self.hint')}
            trailingIcon="chevron-right"
          />
        </Touchable>
      );
    case 'ended':
      return certificatesEnabled ? (
        <StatusCard
          leading={<IconTile icon="certificate-outline" hue="gray" />}
          title={t('checkIns.notCheckedIn')}
          subtitle={t('checkIns.closed.ended')}
        />
      ) : null;
  }
}
