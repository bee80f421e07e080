import type { ActivityDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Notice } from '@presentation/components';
import { joinDetails } from '@shared/formatter';

export function ActivityNotices({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  const { status, registrationStatus, overlaps } = activity;
  return (
    <>
      {status === 'draft' && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={t('activities.detail.draftNotice')}
        />
      )}
      {status === 'cancelled' && (
        <Notice
          tone="error"
          icon="calendar-remove-outline"
          message={t('activities.detail.cancelledNotice')}
        />
      )}
      {status === 'open' && registrationStatus === 'waitlisted' && (
        <Notice icon="timer-sand" message={t('activities.waitlist.notice')} />
      )}
      {overlaps.map(({ type, id, title, startAt, endAt }) => (
        <Notice
          key={id}
          tone="warning"
          title={t(`activities.detail.overlaps.${type}`)}
          message={joinDetails(
            title,
            `${formatDate(startAt, 'weekdayAbbreviation')} ${formatTimeRange(startAt, endAt)}`,
          )}
        />
      ))}
    </>
  );
}
