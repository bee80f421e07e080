import { addDays, getWeekStart, toCampusTime, type CampusTime } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildTimetableWeek, findTermOfWeek } from '@core/timetable';
import { useSession } from '@hooks/auth/useSession';
import { useOwnSectionsQuery } from '@hooks/courses/useOwnSectionsQuery';
import { useTermsQuery } from '@hooks/terms/termQueries';
import { useIsOffline } from '@hooks/useAppStore';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  Button,
  Column,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
  Spinner,
  StaleNotice,
  StateView,
  useIsStale,
  type QueryState,
} from '@presentation/components';
import { joinDetails, type Formatter } from '@shared/formatter';
import { WeekGrid } from './WeekGrid';

interface WeekProps {
  weekStart: string;
  now: CampusTime;
  onSelectWeek(weekStart: string): void;
}

/** `8 – 14 Mar`, or `29 Mar – 4 Apr`. */
function describeWeek({ formatDate }: Formatter, weekStart: string): string {
  const weekEnd = addDays(weekStart, 6);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return `${formatDate(weekStart, isOneMonth ? 'day' : 'short')} – ${formatDate(weekEnd, 'short')}`;
}

/** The week's empty grid stands in for its meetings. */
function LoadingWeek({ weekStart, now }: Pick<WeekProps, 'weekStart' | 'now'>): ReactNode {
  const days = [0, 1, 2, 3, 4].map(index => ({ date: addDays(weekStart, index), entries: [] }));
  return (
    <Column fill>
      <WeekGrid days={days} now={now} />
      <Spinner size="large" style={StyleSheet.absoluteFill} />
    </Column>
  );
}

function Week({ weekStart, now, onSelectWeek }: WeekProps): ReactNode {
  const { t } = useTranslation();
  const termsQuery = useTermsQuery();
  const terms = termsQuery.data ?? [];
  const term = findTermOfWeek(terms, weekStart);
  const sectionsQuery = useOwnSectionsQuery(term);
  const query: QueryState = term ? sectionsQuery : termsQuery;
  const isStale = useIsStale(query);
  const isOffline = useIsOffline();
  const days = term ? buildTimetableWeek(sectionsQuery.data ?? [], term, weekStart) : [];

  if (!query.data && !query.error && !isOffline) {
    return <LoadingWeek weekStart={weekStart} now={now} />;
  }
  if (days.some(day => day.entries.length > 0)) {
    return (
      <>
        {isStale && (
          <Column paddingX="lg" paddingY="xs">
            <StaleNotice query={query} />
          </Column>
        )}
        <WeekGrid days={days} now={now} onRefresh={query.refetch} />
      </>
    );
  }

  const nextTerm = term ? undefined : terms.filter(({ startDate }) => startDate > weekStart).at(-1);
  return (
    <QueryContent query={query}>
      {() => (
        <StateView
          icon="calendar-blank-outline"
          title={t('courses.timetable.emptyTitle')}
          message={t(term ? 'courses.timetable.emptyMessage' : 'courses.timetable.outsideTerms')}
          action={
            nextTerm && {
              label: t('courses.timetable.goToTerm', { name: nextTerm.name }),
              onPress: () => onSelectWeek(getWeekStart(nextTerm.startDate)),
            }
          }
        />
      )}
    </QueryContent>
  );
}

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = toCampusTime(useNow(), useSession().institution.timezone);
  const currentWeekStart = getWeekStart(now.date);
  const [weekStart, setWeekStart] = useState(currentWeekStart);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('courses.timetable.title')}
          subtitle={joinDetails(describeWeek(formatter, weekStart), formatter.timezoneLabel)}
          actions={
            <>
              <IconButton
                icon="chevron-left"
                label={t('courses.timetable.previousWeek')}
                onPress={() => setWeekStart(addDays(weekStart, -7))}
              />
              <IconButton
                icon="chevron-right"
                label={t('courses.timetable.nextWeek')}
                onPress={() => setWeekStart(addDays(weekStart, 7))}
              />
            </>
          }
        />
      }
      footer={
        weekStart !== currentWeekStart && (
          <Button
            variant="tonal"
            size="medium"
            icon="calendar-today-outline"
            label={t('courses.timetable.thisWeek')}
            onPress={() => setWeekStart(currentWeekStart)}
          />
        )
      }
    >
      <Week weekStart={weekStart} now={now} onSelectWeek={setWeekStart} />
    </Screen>
  );
}
