import { toCampusTime, type Home } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDayPeriod } from '@core/home';
import { getGivenName } from '@core/names';
import { useSession } from '@hooks/auth/useSession';
import { useHomeQuery, usePendingTasks } from '@hooks/home/homeQueries';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowCard,
  Screen,
  TabHeader,
  TitledBlock,
  type IconName,
} from '@presentation/components';
import { ActivityRow } from '../activities/ActivityRow';
import { AnnouncementRow } from '../announcements/AnnouncementRow';
import { RefusedWritesNotice } from '../pendingWrites/RefusedWritesNotice';
import { HomePrefetch } from './HomePrefetch';
import { HomeSchedule } from './HomeSchedule';
import { TaskRow } from './TaskRow';

const VISIBLE_TASK_COUNT = 3;

interface SummaryBlockProps {
  topic: 'tasks' | 'activities' | 'announcements';
  emptyIcon: IconName;
  onSeeAll(): void;
  children: ReactNode[];
}

function SummaryBlock({ topic, emptyIcon, onSeeAll, children }: SummaryBlockProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledBlock
      title={t(`home.${topic}.title`)}
      action={{ label: t('common.actions.seeAll'), onPress: onSeeAll }}
    >
      <RowCard>
        {children}
        {children.length === 0 && (
          <ListRow
            leading={<IconTile icon={emptyIcon} hue="gray" />}
            title={t(`home.${topic}.emptyTitle`)}
            subtitle={t(`home.${topic}.emptyMessage`)}
          />
        )}
      </RowCard>
    </TitledBlock>
  );
}

function HomeSummaries({ home }: { home: Home }): ReactNode {
  const navigation = useAppNavigation();
  const tasks = usePendingTasks(home) ?? [];
  return (
    <>
      <SummaryBlock
        topic="tasks"
        emptyIcon="check-all"
        onSeeAll={() => navigation.navigate('PendingTasks')}
      >
        {tasks.slice(0, VISIBLE_TASK_COUNT).map(task => (
          <TaskRow key={task.key} task={task} />
        ))}
      </SummaryBlock>
      <SummaryBlock
        topic="activities"
        emptyIcon="ticket-confirmation-outline"
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'Activities' })}
      >
        {home.upcomingActivities.map(activity => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </SummaryBlock>
      <SummaryBlock
        topic="announcements"
        emptyIcon="bullhorn-outline"
        onSeeAll={() => navigation.navigate('Announcements')}
      >
        {home.unreadAnnouncements.map(announcement => (
          <AnnouncementRow key={announcement.id} announcement={announcement} isCompact />
        ))}
      </SummaryBlock>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { member, institution } = useSession();
  const navigation = useAppNavigation();
  const homeQuery = useHomeQuery();
  const writes = usePendingWrites();
  const campusTime = toCampusTime(useNow(), institution.timezone);
  const unreadCount = homeQuery.data?.unreadNotificationCount ?? 0;

  return (
    <Screen
      header={
        <TabHeader
          overline={formatDate(campusTime.date, 'weekdayDayMonth')}
          title={t(`home.greetings.${getDayPeriod(campusTime.time)}`, {
            name: getGivenName(member.fullName),
          })}
          actions={
            <IconButton
              icon="bell-outline"
              label={
                unreadCount > 0
                  ? t('home.unreadNotifications', { unreadCount })
                  : t('home.notifications')
              }
              badgeCount={unreadCount}
              onPress={() => navigation.navigate('Notifications')}
            />
          }
        />
      }
    >
      <QueryContent query={homeQuery}>
        {home => (
          <>
            {/* A write can be refused long after its screen was closed. */}
            <RefusedWritesNotice writes={writes} />
            <HomeSchedule home={home} campusTime={campusTime} />
            <HomeSummaries home={home} />
            <HomePrefetch home={home} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
