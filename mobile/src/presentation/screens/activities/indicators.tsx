import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeatAvailability, isActivityInProgress } from '@core/activities';
import { useNow } from '@hooks/useNow';
import { Badge, ProgressBar } from '@presentation/components';
import { appearanceByCategory, hueByAvailability, hueByStatus } from './appearance';

export function CategoryBadge({ category }: Pick<Activity, 'category'>): ReactNode {
  const { t } = useTranslation();
  const { hue, icon } = appearanceByCategory[category];
  return <Badge hue={hue} icon={icon} label={t(`activities.categories.${category}`)} />;
}

export function StatusBadge({ status }: Pick<Activity, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge hue={hueByStatus[status]} label={t(`activities.statuses.${status}`)} />;
}

/** The status, except that an activity which closed by starting reads as in progress until it ends. */
export function LiveStatusBadge({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (!isActivityInProgress(activity, now)) return <StatusBadge status={activity.status} />;
  return <Badge hue="amber" label={t('activities.inProgress')} />;
}

export function RegistrationBadge({
  registrationStatus,
}: Pick<Activity, 'registrationStatus'>): ReactNode {
  const { t } = useTranslation();
  if (registrationStatus === 'none') return null;
  const label = t(`activities.registration.statuses.${registrationStatus}`);
  if (registrationStatus === 'registered') return <Badge hue="green" icon="check" label={label} />;
  return <Badge hue="amber" icon="timer-sand" label={label} />;
}

/** The one fact that matters most to the member: a cancellation, their seat, or the seats left. */
export function SeatBadge({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { status, registrationStatus, registrationCount, capacity } = activity;
  if (status === 'cancelled') return <StatusBadge status={status} />;
  if (status === 'closed' && registrationStatus !== 'registered')
    return <LiveStatusBadge activity={activity} />;
  if (registrationStatus !== 'none')
    return <RegistrationBadge registrationStatus={registrationStatus} />;
  if (capacity === null) return <Badge hue="green" label={t('activities.seats.unlimited')} />;

  const availability = getSeatAvailability(registrationCount, capacity);
  const label =
    availability === 'full'
      ? t('activities.seats.fullCount', { capacity })
      : t('activities.seats.left', { count: capacity - registrationCount });
  return <Badge hue={hueByAvailability[availability]} label={label} />;
}

/** Shown only while a limited number of seats can be taken. */
export function SeatBar({ activity }: { activity: Activity }): ReactNode {
  const { status, registrationCount, capacity } = activity;
  if (status !== 'open' || capacity === null) return null;
  const hue = hueByAvailability[getSeatAvailability(registrationCount, capacity)];
  return <ProgressBar hue={hue} fraction={registrationCount / capacity} />;
}
