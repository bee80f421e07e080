import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnnouncementsQuery,
  useMarkFeedReadMutation,
} from '@hooks/announcements/announcementQueries';
import { useSession } from '@hooks/auth/useSession';
import {
  FilterChips,
  QueryList,
  Screen,
  ScreenHeader,
  type StateViewProps,
} from '@presentation/components';
import { AnnouncementRow } from './AnnouncementRow';
import { MarkAllReadButton } from './MarkAllReadButton';
import { NewAnnouncementButton } from './NewAnnouncementButton';

const filterByName = {
  all: {},
  unread: { status: 'unread' },
  campus: { scope: 'campus' },
} as const;

export function AnnouncementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const [filterName, setFilterName] = useState<keyof typeof filterByName>('all');
  const query = useAnnouncementsQuery(filterByName[filterName]);
  const markFeedRead = useMarkFeedReadMutation();

  const emptyState: StateViewProps =
    filterName === 'unread'
      ? {
          icon: 'check-all',
          hue: 'green',
          title: t('announcements.noUnreadTitle'),
          message: t('announcements.noUnreadMessage'),
          action: { label: t('common.actions.seeAll'), onPress: () => setFilterName('all') },
        }
      : {
          icon: 'bullhorn-outline',
          title: t('announcements.emptyTitle'),
          message: t(`announcements.emptyMessages.${filterName}`),
        };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('announcements.title')}
          actions={<MarkAllReadButton items={query.data} mutation={markFeedRead} />}
        >
          <FilterChips
            choices={[
              { value: 'all', label: t('common.all') },
              { value: 'unread', label: t('announcements.unread') },
              { value: 'campus', label: t('announcements.campus') },
            ]}
            value={filterName}
            onChange={setFilterName}
          />
        </ScreenHeader>
      }
      footer={member.role === 'admin' && <NewAnnouncementButton scope="campus" />}
    >
      <QueryList
        key={filterName}
        query={query}
        items={query.data}
        getKey={announcement => announcement.id}
        renderItem={announcement => <AnnouncementRow announcement={announcement} />}
        empty={emptyState}
      />
    </Screen>
  );
}
