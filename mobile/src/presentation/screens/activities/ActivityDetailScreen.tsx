import { getActivityStatus, type ActivityDetail } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ScreenProps } from '@core/routes';
import { useActivityQuery } from '@hooks/activities/activityQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import {
  Column,
  LinkedText,
  QueryFallbackScreen,
  Row,
  Screen,
  StaleNotice,
  Text,
  TitledBlock,
  Touchable,
  useScrollProps,
  useTopInset,
  type QueryState,
} from '@presentation/components';
import { createThemedStyles, radius, sizes, spacing } from '@presentation/theme';
import { ParticipationCard } from '../checkIns/ParticipationCard';
import { ActivityArt } from './ActivityArt';
import { ActivityFacts } from './ActivityFacts';
import { ActivityFooter } from './ActivityFooter';
import { ActivityNotices } from './ActivityNotices';
import { ActivityToolbar } from './ActivityToolbar';
import { CategoryBadge, StatusBadge } from './indicators';

const HERO_HEIGHT = 184;
const HERO_SCROLL_DISTANCE = HERO_HEIGHT - radius.sheet - sizes.touchTarget - 2 * spacing.sm;

function DetailHero({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const height = useTopInset() + HERO_HEIGHT;
  const { category, posterUrl, title } = activity;
  const art = <ActivityArt category={category} posterUrl={posterUrl} style={{ height }} />;
  if (!posterUrl) return art;
  return (
    <Touchable
      aria-label={t('activities.detail.viewPoster')}
      onPress={() => navigation.navigate('ImageViewer', { uri: posterUrl, title })}
    >
      {art}
    </Touchable>
  );
}

function DetailContent({
  activity,
  query,
}: {
  activity: ActivityDetail;
  query: QueryState;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(query.refetch);
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  return (
    <>
      <ActivityToolbar activity={activity} isOpaque={isHeroHidden} />
      <ScrollView
        {...scrollProps}
        style={styles.scroller}
        scrollEventThrottle={32}
        onScroll={event =>
          setIsHeroHidden(event.nativeEvent.contentOffset.y > HERO_SCROLL_DISTANCE)
        }
      >
        <DetailHero activity={activity} />
        <Column gap="md" style={[contentContainerStyle, styles.sheet]}>
          <StaleNotice query={query} />
          <Row gap="sm">
            <CategoryBadge category={activity.category} />
            <StatusBadge status={activity.status} />
          </Row>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3}>
            {activity.title}
          </Text>
          <ActivityNotices activity={activity} />
          <ParticipationCard activity={activity} />
          <ActivityFacts activity={activity} />
          {activity.description ? (
            <TitledBlock title={t('activities.detail.about')}>
              <LinkedText>{activity.description}</LinkedText>
            </TitledBlock>
          ) : null}
        </Column>
      </ScrollView>
    </>
  );
}

export function ActivityDetailScreen({ route }: ScreenProps<'ActivityDetail'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useActivityQuery(route.params.activityId);
  if (!query.data) return <QueryFallbackScreen title={t('activities.activity')} query={query} />;

  // The activity can start while it is cached or on screen.
  const activity = { ...query.data, status: getActivityStatus(query.data, now) };
  const hasFooter = activity.status !== 'cancelled' || activity.canManage;
  return (
    <Screen isImmersive footer={hasFooter && <ActivityFooter activity={activity} now={now} />}>
      <DetailContent activity={activity} query={query} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { backgroundColor: colors.surface },
  sheet: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
