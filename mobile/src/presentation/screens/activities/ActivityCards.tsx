import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@hooks/useFormatter';
import { Card, Column, DateTile, Row, Text } from '@presentation/components';
import { brandColors, radius } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { ActivityArt } from './ActivityArt';
import { appearanceByCategory } from './appearance';
import { CategoryBadge, SeatBadge, SeatBar } from './indicators';

interface ActivityCardProps {
  activity: Activity;
  onPress(): void;
}

function CardTitle({ activity, schedule }: { activity: Activity; schedule: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="bodyStrong" numberOfLines={2}>
        {activity.title}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {joinDetails(schedule, activity.place)}
      </Text>
    </Column>
  );
}

export function FeaturedActivityCard({ activity, onPress }: ActivityCardProps): ReactNode {
  const { formatDate, formatTimeRange } = useFormatter();
  const { category, posterUrl, startAt, endAt } = activity;
  const schedule = `${formatDate(startAt, 'weekdayAbbreviation')} ${formatTimeRange(startAt, endAt)}`;
  return (
    <Card padding="none" onPress={onPress}>
      <ActivityArt
        category={category}
        posterUrl={posterUrl}
        padding="md"
        align="flex-start"
        style={styles.banner}
      >
        <CategoryBadge category={category} />
      </ActivityArt>
      <Column gap="md" padding="md">
        <Row gap="md">
          <DateTile date={startAt} hue={appearanceByCategory[category].hue} />
          <Column fill>
            <CardTitle activity={activity} schedule={schedule} />
          </Column>
        </Row>
        <Row gap="md">
          {activity.capacity !== null && (
            <Column fill>
              <SeatBar activity={activity} />
            </Column>
          )}
          <SeatBadge activity={activity} />
        </Row>
      </Column>
    </Card>
  );
}

export function ActivityCard({ activity, onPress }: ActivityCardProps): ReactNode {
  const { formatDate, formatDateTime, formatTime } = useFormatter();
  const { category, posterUrl, startAt } = activity;
  // A poster replaces the date on the thumbnail.
  const schedule = posterUrl
    ? formatDateTime(startAt, 'weekdayShort')
    : `${formatDate(startAt, 'weekdayAbbreviation')} ${formatTime(startAt)}`;
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <ActivityArt category={category} posterUrl={posterUrl} style={styles.thumbnail}>
          {posterUrl === null && (
            <Column fill align="center" justify="center">
              <Text variant="badge" color={brandColors.onHero} maxFontSizeMultiplier={1.3}>
                {formatDate(startAt, 'monthAbbreviation').toUpperCase()}
              </Text>
              <Text variant="headline" color={brandColors.onHero} maxFontSizeMultiplier={1.3}>
                {formatDate(startAt, 'day')}
              </Text>
            </Column>
          )}
        </ActivityArt>
        <Column fill gap="sm">
          <CardTitle activity={activity} schedule={schedule} />
          <Row>
            <SeatBadge activity={activity} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { height: 112 },
  thumbnail: { width: 74, height: 74, borderRadius: radius.tile },
});
