import type { Announcement } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Text } from '@presentation/components';
import { describeMemberName } from '@shared/memberNames';
import { AnnouncementSource } from './AnnouncementSource';
import { InboxRow } from './InboxRow';

/** More than two lines hold. It keeps a screen reader from reading the whole body of each row. */
const EXCERPT_LENGTH = 200;

interface AnnouncementRowProps {
  announcement: Announcement;
  /** Omits the excerpt of the body. */
  isCompact?: boolean;
  /** Names the author instead of the source, for a list whose items share one source. */
  showsAuthor?: boolean;
}

export function AnnouncementRow({
  announcement,
  isCompact,
  showsAuthor,
}: AnnouncementRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const authorName = describeMemberName(t, announcement.author);
  const { id, title, body } = announcement;
  return (
    <AnnouncementSource announcement={announcement}>
      {source => (
        <InboxRow
          {...source}
          icon={showsAuthor ? 'bullhorn-outline' : source.icon}
          label={showsAuthor ? authorName : source.label}
          title={title}
          item={announcement}
          onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: id })}
        >
          {!isCompact && (
            <Text variant="secondary" numberOfLines={2}>
              {body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
            </Text>
          )}
        </InboxRow>
      )}
    </AnnouncementSource>
  );
}
