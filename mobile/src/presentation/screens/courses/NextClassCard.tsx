import { countDaysBetween, toCampusTime, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextMeeting } from '@core/courses';
import { countMinutesBetween } from '@core/home';
import { useSession } from '@hooks/auth/useSession';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Badge, Card, Column, DateTile, ProgressBar, Row, Text } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';

/** The class in progress, or the next one. It renders nothing after the term's last class. */
export function NextClassCard({ section }: { section: SectionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, timezoneLabel } = useFormatter();
  const hue = useCourseHue(section.courseId);
  const now = toCampusTime(useNow(), useSession().institution.timezone);
  const term = { startDate: section.termStartDate, endDate: section.termEndDate };
  const meeting = findNextMeeting(section.meetings, term, now);
  if (!meeting) return null;

  const { date, start, end, room } = meeting;
  const dayOffset = countDaysBetween(now.date, date);
  const isInProgress = dayOffset === 0 && start <= now.time;

  function describeTiming(): string {
    if (isInProgress) {
      return t('home.minutesLeft', { minuteCount: countMinutesBetween(now.time, end) });
    }
    if (dayOffset > 1) return formatDate(date, 'weekday');
    return t(dayOffset === 0 ? 'common.time.today' : 'common.time.tomorrow');
  }

  return (
    <Card gap="md">
      <Row gap="sm">
        <Text role="heading" variant="label" fill>
          {t(isInProgress ? 'courses.classInProgress' : 'courses.nextClass')}
        </Text>
        <Badge hue={isInProgress ? 'amber' : hue} label={describeTiming()} />
      </Row>
      <Row gap="md">
        <DateTile date={date} hue={hue} />
        <Column fill>
          <Text variant="title">{`${formatTimeRange(start, end)} ${timezoneLabel}`}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {room || t('courses.noRoom')}
          </Text>
        </Column>
      </Row>
      {isInProgress && (
        <ProgressBar
          hue={hue}
          fraction={countMinutesBetween(start, now.time) / countMinutesBetween(start, end)}
        />
      )}
    </Card>
  );
}
