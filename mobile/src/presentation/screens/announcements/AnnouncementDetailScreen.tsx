import type { Announcement } from '@sivitas/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useCachedAnnouncementQuery } from '@hooks/announcements/announcementQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useAppDispatch } from '@hooks/useAppStore';
import { useFormatter } from '@hooks/useFormatter';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconTile,
  LinkedText,
  ListRow,
  QueryContent,
  Row,
  RowCard,
  Screen,
  ScreenHeader,
  Text,
} from '@presentation/components';
import { describeMemberName } from '@shared/memberNames';
import { addReadReceipt } from '@store/readReceiptsSlice';
import { AnnouncementMenuButton } from './AnnouncementMenuButton';
import { AnnouncementSource } from './AnnouncementSource';
import { EmailDeliveryCard } from './EmailDeliveryCard';

const LONG_TITLE_LENGTH = 50;

function SourceLink({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scope, scopeId } = announcement;
  if (scope === 'campus' || !scopeId) return null;

  const openSource = (): void =>
    scope === 'section'
      ? navigation.navigate('CourseDetail', { sectionId: scopeId })
      : navigation.navigate('GroupDetail', { groupId: scopeId });

  return (
    <Card padding="none">
      <AnnouncementSource announcement={announcement}>
        {({ icon, hue, label }) => (
          <ListRow
            leading={<IconTile icon={icon} hue={hue} />}
            title={label}
            subtitle={t(`announcements.openScope.${scope}`)}
            onPress={openSource}
          />
        )}
      </AnnouncementSource>
    </Card>
  );
}

function AnnouncementContent({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, timezoneLabel } = useFormatter();
  const { member } = useSession();
  const authorName = describeMemberName(t, announcement.author);
  const { id, title, body, author, createdAt, editedAt, sendEmail, readAt } = announcement;
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (readAt === null) dispatch(addReadReceipt({ kind: 'announcement', id }));
  }, [dispatch, id, readAt]);

  return (
    <>
      <Column gap="sm" paddingY="xs">
        <Row>
          <AnnouncementSource announcement={announcement}>
            {source => <Badge {...source} />}
          </AnnouncementSource>
        </Row>
        <Text
          selectable
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'headline'}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </Column>
      <RowCard>
        <ListRow
          leading={<Avatar member={author} />}
          title={authorName}
          subtitle={`${formatDateTime(createdAt, 'long')} ${timezoneLabel}`}
        />
        <Column gap="md" padding="lg">
          <LinkedText>{body}</LinkedText>
          {editedAt ? (
            <Text variant="caption">
              {t('announcements.edited', { time: formatDateTime(editedAt, 'medium') })}
            </Text>
          ) : null}
        </Column>
      </RowCard>
      <SourceLink announcement={announcement} />
      {sendEmail && member.role === 'admin' && <EmailDeliveryCard announcementId={id} />}
    </>
  );
}

export function AnnouncementDetailScreen({ route }: ScreenProps<'AnnouncementDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useCachedAnnouncementQuery(route.params.announcementId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('announcements.detailTitle')}
          actions={query.data?.canWithdraw && <AnnouncementMenuButton announcement={query.data} />}
        />
      }
    >
      <QueryContent query={query}>
        {announcement => <AnnouncementContent announcement={announcement} />}
      </QueryContent>
    </Screen>
  );
}
