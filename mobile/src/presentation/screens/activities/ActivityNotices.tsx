import type { ActivityDetail, ActivityOverlap } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Notice } from '@presentation/components';
import { joinDetails } from '@shared/formatter';

export function StatusNotice({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, registrationStatus } = activity;
  if (status === 'draft') {
    return (
      <Notice tone="neutral" icon="eye-off-outline" message={t('activities.detail.draftNotice')} />
    );
  }
  if (status === 'cancelled') {
    return (
      <Notice
        tone="error"
        icon="calendar-remove-outline"
        message={t('activities.detail.cancelledNotice')}
      />
    );
  }
  const isWaiting = status === 'open' && registrationStatus === 'waitlisted';
  return isWaiting && <Notice icon="timer-sand" message={t('activities.waitlist.notice')} />;
}

export function OverlapNotice({ overlaps }: Pick<ActivityDetail, 'overlaps'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  if (overlaps.length === 0) return null;

  function describeOverlap({ title, startAt, endAt }: ActivityOverlap): string {
    const weekday = formatDate(startAt, 'weekdayAbbreviation');
    return joinDetails(`${weekday} ${formatTimeRange(startAt, endAt)}`, title);
  }

  return (
    <Notice
      tone="warning"
      title={t('activities.detail.overlapTitle')}
      message={overlaps.map(describeOverlap).join('\n')}
    />
  );
}
