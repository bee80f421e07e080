import { countDaysBetween, type CampusTime, type Home } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countMinutesBetween, type ScheduledClass } from '@core/home';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Hero, Icon, ProgressBar, Row, Text, Touchable } from '@presentation/components';
import { brandColors, radius, spacing } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { getClassTitle } from './classTitle';

const COUNTDOWN_MINUTE_COUNT = 90;

function HeroCard({ onPress, children }: { onPress(): void; children: ReactNode }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Hero gap="md" padding="lg" style={styles.card}>
        {children}
      </Hero>
    </Touchable>
  );
}

function HeroText({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="title" color={brandColors.onHero} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="secondary" color={brandColors.onHeroSecondary} numberOfLines={2}>
        {detail}
      </Text>
    </Column>
  );
}

interface ClassHeroProps {
  scheduledClass: ScheduledClass;
  campusTime: CampusTime;
}

/** The class in progress, or the next one. */
export function ClassHero({ scheduledClass, campusTime }: ClassHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, timezoneLabel } = useFormatter();
  const navigation = useAppNavigation();
  const { section, date, start, end, room } = scheduledClass;
  const dayOffset = countDaysBetween(campusTime.date, date);
  const minutesToStart = countMinutesBetween(campusTime.time, start);
  const isInProgress = dayOffset === 0 && minutesToStart <= 0;

  function describeTiming(): string {
    if (isInProgress)
      return t('home.minutesLeft', { minuteCount: countMinutesBetween(campusTime.time, end) });
    if (dayOffset > 1) return formatDate(date, 'weekdayDayMonth');
    if (dayOffset === 1) return t('common.time.tomorrow');
    if (minutesToStart > COUNTDOWN_MINUTE_COUNT) return t('common.time.today');
    return t('home.inMinutes', { minuteCount: minutesToStart });
  }

  return (
    <HeroCard onPress={() => navigation.navigate('CourseDetail', { sectionId: section.id })}>
      <Row justify="space-between" gap="md">
        <Row style={[styles.status, isInProgress && styles.liveStatus]}>
          <Text variant="badge" color={isInProgress ? brandColors.onAccent : brandColors.onHero}>
            {t(isInProgress ? 'home.now' : 'home.next')}
          </Text>
        </Row>
        <Text variant="label" color={brandColors.onHero}>
          {describeTiming()}
        </Text>
      </Row>
      <HeroText
        title={getClassTitle(section)}
        detail={joinDetails(`${formatTimeRange(start, end)} ${timezoneLabel}`, room)}
      />
      {isInProgress && (
        <ProgressBar hue="onHero" fraction={-minutesToStart / countMinutesBetween(start, end)} />
      )}
    </HeroCard>
  );
}

/** Leads Home for a member who has no class coming up. */
export function CampusHero({ activeTerm }: Pick<Home, 'activeTerm'>): ReactNode {
  const { t } = useTranslation();
  const { member, institution } = useSession();
  const navigation = useAppNavigation();
  const isAdmin = member.role === 'admin';
  const adminMessage = t(activeTerm ? 'home.manageCampus' : 'home.setUpCampus');

  return (
    <HeroCard
      onPress={() => navigation.navigate('Tabs', { screen: isAdmin ? 'Admin' : 'Courses' })}
    >
      <Row justify="space-between" gap="md">
        <Row style={styles.status}>
          <Text variant="badge" color={brandColors.onHero} numberOfLines={1}>
            {activeTerm?.name ?? t(`common.roles.${member.role}`)}
          </Text>
        </Row>
        <Icon name="arrow-right" color={brandColors.onHero} />
      </Row>
      <HeroText title={institution.name} detail={isAdmin ? adminMessage : t('home.noClasses')} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  status: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brandColors.heroTrack,
  },
  liveStatus: { backgroundColor: brandColors.accent },
});
