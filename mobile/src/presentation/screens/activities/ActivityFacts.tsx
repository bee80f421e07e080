import { countDaysBetween, toCampusTime, type ActivityDetail } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCampusDate } from '@hooks/useCampusDate';
import { useFormatter } from '@hooks/useFormatter';
import {
  Avatar,
  Column,
  DateTile,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  type ListRowProps,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { describeMemberName } from '@shared/memberNames';
import { appearanceByCategory } from './appearance';
import { describeDates, describeTimes } from './descriptions';

const TILE_SIZE = 48;

/** Unlike a `ListRow`, it has no padding and never truncates. */
function Fact({
  leading,
  title,
  subtitle,
  trailing,
}: Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'trailing'>): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}

function OrganizerFact({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organizer } = activity;
  const count = activity.coOrganizers.length;

  function openOrganizers(): void {
    if (count > 0) navigation.navigate('ActivityOrganizers', { activityId: activity.id });
    else navigation.navigate('MemberProfile', { memberId: organizer.id });
  }

  return (
    <Touchable onPress={openOrganizers}>
      <Fact
        leading={<Avatar member={organizer} size={TILE_SIZE} />}
        title={describeMemberName(t, organizer)}
        subtitle={joinDetails(
          t('activities.organizers.organizer'),
          count > 0 ? t('activities.organizers.coOrganizers', { count }) : organizer.unit,
        )}
        trailing={<Icon name="chevron-right" />}
      />
    </Touchable>
  );
}

function describeCountdown(t: TFunction, dayCount: number): string | undefined {
  if (dayCount === 0) return t('common.time.today');
  if (dayCount === 1) return t('common.time.tomorrow');
  return dayCount > 1 ? t('common.time.inDays', { dayCount }) : undefined;
}

export function ActivityFacts({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timezone } = useSession().institution;
  const today = useCampusDate();
  const dayCount = countDaysBetween(today, toCampusTime(activity.startAt, timezone).date);
  const countdown = activity.status !== 'cancelled' && describeCountdown(t, dayCount);
  const { hue } = appearanceByCategory[activity.category];

  return (
    <Column gap="md">
      <Fact
        leading={<DateTile date={activity.startAt} hue={hue} />}
        title={describeDates(formatter, activity)}
        subtitle={joinDetails(describeTimes(formatter, activity), countdown)}
      />
      <Fact
        leading={<IconTile icon="map-marker-outline" hue={hue} size={TILE_SIZE} />}
        title={activity.place}
      />
      <OrganizerFact activity={activity} />
    </Column>
  );
}
