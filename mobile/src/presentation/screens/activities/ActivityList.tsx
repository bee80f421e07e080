import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getActivityPeriod } from '@core/activities';
import type { ActivityFilter } from '@data/api/activities';
import { useActivitiesQuery } from '@hooks/activities/activityQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { QueryList, SectionHeading, type StateViewProps } from '@presentation/components';
import { ActivityCard, FeaturedActivityCard } from './ActivityCards';
import { OrganizedActivityRow } from './ActivityRow';

interface ActivityListProps {
  filter: ActivityFilter;
  empty: StateViewProps;
}

export function ActivityList({ filter, empty }: ActivityListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timezone } = useSession().institution;
  const now = useNow();
  const activitiesQuery = useActivitiesQuery(filter);
  const activities = activitiesQuery.data;
  const isOrganizing = filter.view === 'organizing';
  const hasFeaturedCard = filter.view === 'discover' && !filter.query;
  const nextOpenActivity = activities?.find(activity => activity.status === 'open');

  function renderCard(activity: Activity, index: number): ReactNode {
    const period = getActivityPeriod(activity, now, timezone);
    const previous = activities?.[index - 1];
    const startsPeriod = !previous || getActivityPeriod(previous, now, timezone) !== period;
    const isFeatured = hasFeaturedCard && activity === nextOpenActivity;
    const CardComponent = isFeatured ? FeaturedActivityCard : ActivityCard;
    return (
      <>
        {startsPeriod && <SectionHeading title={t(`activities.periods.${period}`)} />}
        <CardComponent
          activity={activity}
          onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
        />
      </>
    );
  }

  return (
    <QueryList
      query={activitiesQuery}
      items={activities}
      getKey={activity => activity.id}
      layout={isOrganizing ? 'rows' : 'cards'}
      renderItem={
        isOrganizing ? activity => <OrganizedActivityRow activity={activity} /> : renderCard
      }
      searchText={filter.query}
      empty={empty}
    />
  );
}
