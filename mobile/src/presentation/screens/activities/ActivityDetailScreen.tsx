import { getActivityStatus, type ActivityDetail } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ScreenProps } from '@core/routes';
import { useActivityQuery } from '@hooks/activities/activityQueries';
import { useNow } from '@hooks/useNow';
import {
  Badge,
  Column,
  LinkedText,
  QueryFallbackScreen,
  Row,
  Screen,
  StaleNotice,
  Text,
  TitledBlock,
  useScrollProps,
  type QueryState,
} from '@presentation/components';
import { createThemedStyles, radius, spacing } from '@presentation/theme';
import { ParticipationCard } from '../checkIns/ParticipationCard';
import { ActivityFacts } from './ActivityFacts';
import { ActivityFooter } from './ActivityFooter';
import { ActivityHero, getHeroHeight } from './ActivityHero';
import { OverlapNotice, StatusNotice } from './ActivityNotices';
import { ActivityToolbar, TOOLBAR_HEIGHT } from './ActivityToolbar';
import { CategoryBadge, LiveStatusBadge } from './indicators';

const LONG_TITLE_LENGTH = 60;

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
  const heroScrollDistance = getHeroHeight(activity) - TOOLBAR_HEIGHT;

  return (
    <>
      <ActivityToolbar activity={activity} isOpaque={isHeroHidden} />
      <ScrollView
        {...scrollProps}
        style={styles.scroller}
        scrollEventThrottle={32}
        onScroll={event => setIsHeroHidden(event.nativeEvent.contentOffset.y > heroScrollDistance)}
      >
        <ActivityHero activity={activity} />
        <Column gap="md" style={[contentContainerStyle, styles.sheet]}>
          <StaleNotice query={query} />
          <Row wrap gap="sm">
            <CategoryBadge category={activity.category} />
            <LiveStatusBadge activity={activity} />
            {activity.certificatesEnabled && (
              <Badge icon="certificate-outline" label={t('activities.detail.certificate')} />
            )}
          </Row>
          <Text
            role="heading"
            variant={activity.title.length > LONG_TITLE_LENGTH ? 'title' : 'headline'}
            maxFontSizeMultiplier={1.3}
          >
            {activity.title}
          </Text>
          <StatusNotice activity={activity} />
          <ParticipationCard activity={activity} />
          <ActivityFacts activity={activity} />
          <OverlapNotice overlaps={activity.overlaps} />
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
