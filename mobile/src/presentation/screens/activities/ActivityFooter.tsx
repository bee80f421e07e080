import {
  canChangeActivityStatus,
  hasActivityEnded,
  hasActivityStarted,
  type ActivityDetail,
} from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsOffline } from '@hooks/useAppStore';
import { Button, Column, Icon, Notice, OfflineHint, Row, Text } from '@presentation/components';
import { spacing, useTheme } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { describeTurnout } from './descriptions';
import { SeatBar } from './indicators';
import { useStatusConfirmation } from './management';
import { RegistrationButton } from './RegistrationButton';

interface ActivityFooterProps {
  activity: ActivityDetail;
  now: Date;
}

function describeSeatState(t: TFunction, activity: ActivityDetail, now: Date): string {
  const { capacity, registrationCount, waitlistPosition, waitlistCount } = activity;
  if (activity.status === 'cancelled') return t('activities.statuses.cancelled');
  if (hasActivityEnded(activity, now)) return t('activities.registration.ended');
  if (activity.registrationStatus === 'registered') return t('activities.registration.hasSeat');
  if (activity.status === 'closed') return t('activities.registration.closed');
  if (waitlistPosition !== null)
    return t('activities.waitlist.position', { position: waitlistPosition });
  if (capacity === null) return t('activities.seats.unlimited');
  if (registrationCount < capacity)
    return t('activities.seats.left', { count: capacity - registrationCount });
  return joinDetails(
    t('activities.seats.full'),
    waitlistCount > 0 && t('activities.seats.waiting', { waitlistCount }),
  );
}

function SeatSummary({ activity, now }: ActivityFooterProps): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const hasSeat = activity.registrationStatus === 'registered' && activity.status !== 'cancelled';
  return (
    <Column gap="sm" style={{ paddingBottom: spacing.xs }}>
      <Row wrap gap="xs" justify="space-between">
        <Row gap="xs">
          {hasSeat && <Icon name="check-circle" color={hues.green.solid} />}
          <Text variant="bodyStrong">{describeSeatState(t, activity, now)}</Text>
        </Row>
        <Text variant="secondary">{describeTurnout(t, activity)}</Text>
      </Row>
      <SeatBar activity={activity} />
    </Column>
  );
}

function DraftFooter({ activity, now }: ActivityFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const confirmStatus = useStatusConfirmation(activity);
  const canPublish = canChangeActivityStatus(activity, 'open', now);
  return (
    <>
      {!canPublish && <Notice tone="warning" message={t('activities.detail.startPassedNotice')} />}
      <Row gap="sm">
        <Button
          fill
          variant="tonal"
          label={t('common.actions.edit')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('ActivityForm', { activityId: activity.id })}
        />
        <Button
          fill
          label={t('activities.transitions.open.action')}
          isDisabled={isOffline || !canPublish}
          onPress={() => confirmStatus('open')}
        />
      </Row>
      <OfflineHint />
    </>
  );
}

export function ActivityFooter({ activity, now }: ActivityFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (activity.status === 'draft') return <DraftFooter activity={activity} now={now} />;
  return (
    <>
      <SeatSummary activity={activity} now={now} />
      <Row gap="sm" align="flex-start">
        {!hasActivityStarted(activity, now) && <RegistrationButton activity={activity} />}
        {activity.canManage && (
          <Column fill>
            <Button
              label={t('activities.manage.registrants')}
              onPress={() => navigation.navigate('Registrants', { activityId: activity.id })}
            />
          </Column>
        )}
      </Row>
    </>
  );
}
