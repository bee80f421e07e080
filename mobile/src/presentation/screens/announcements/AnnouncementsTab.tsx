import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncementsQuery } from '@hooks/announcements/announcementQueries';
import { FooterLayout, QueryList } from '@presentation/components';
import { AnnouncementRow } from './AnnouncementRow';
import { NewAnnouncementButton } from './NewAnnouncementButton';

interface AnnouncementsTabProps {
  scope: 'section' | 'group';
  scopeId: string;
  canPost: boolean;
}

export function AnnouncementsTab({ scope, scopeId, canPost }: AnnouncementsTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useAnnouncementsQuery({ scope, scopeId });
  return (
    <FooterLayout footer={canPost && <NewAnnouncementButton scope={scope} scopeId={scopeId} />}>
      <QueryList
        query={query}
        items={query.data}
        getKey={announcement => announcement.id}
        renderItem={announcement => <AnnouncementRow announcement={announcement} showsAuthor />}
        empty={{
          icon: 'bullhorn-outline',
          title: t('announcements.emptyTitle'),
          message: t(`announcements.emptyMessages.${scope}`),
        }}
      />
    </FooterLayout>
  );
}
