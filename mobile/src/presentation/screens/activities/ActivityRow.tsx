import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { DateTile, ListRow } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { appearanceByCategory } from './appearance';
import { describeTurnout } from './descriptions';
import { LiveStatusBadge, RegistrationBadge } from './indicators';

interface ActivityRowProps {
  activity: Pick<
    Activity,
    'id' | 'title' | 'category' | 'place' | 'startAt' | 'registrationStatus'
  >;
}

export function ActivityRow({ activity }: ActivityRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  return (
    <ListRow
      leading={
        <DateTile date={activity.startAt} hue={appearanceByCategory[activity.category].hue} />
      }
      title={activity.title}
      subtitle={joinDetails(formatTime(activity.startAt), activity.place)}
      trailing={<RegistrationBadge registrationStatus={activity.registrationStatus} />}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
    />
  );
}

export function OrganizedActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hue = activity.status === 'open' ? appearanceByCategory[activity.category].hue : 'gray';
  return (
    <ListRow
      leading={<DateTile date={activity.startAt} hue={hue} />}
      title={activity.title}
      subtitle={
        activity.status === 'draft'
          ? t('activities.detail.draftNotice')
          : describeTurnout(t, activity)
      }
      trailing={<LiveStatusBadge activity={activity} />}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
    />
  );
}
