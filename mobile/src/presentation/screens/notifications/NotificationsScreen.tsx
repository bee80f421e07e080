import type { Notification } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import {
  useMarkAllNotificationsReadMutation,
  useNotificationsQuery,
} from '@hooks/notifications/notificationQueries';
import { useAppDispatch } from '@hooks/useAppStore';
import {
  Button,
  LinkedText,
  QueryList,
  Screen,
  ScreenHeader,
  SheetFrame,
  useSheet,
} from '@presentation/components';
import { addReadReceipt } from '@store/readReceiptsSlice';
import { MarkAllReadButton } from '../announcements/MarkAllReadButton';
import { NotificationRow } from './NotificationRow';

type ActivityMessage = Extract<Notification, { type: 'activity_message' }>;

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const dispatch = useAppDispatch();
  const markAllRead = useMarkAllNotificationsReadMutation();
  const openSheet = useSheet();

  function showMessage({ activityId, activityTitle, senderName, body }: ActivityMessage): void {
    openSheet(closeSheet => (
      <SheetFrame title={activityTitle} subtitle={senderName} onClose={closeSheet}>
        <LinkedText>{body}</LinkedText>
        <Button
          label={t('notifications.openActivity')}
          onPress={() => {
            closeSheet();
            navigation.navigate('ActivityDetail', { activityId });
          }}
        />
      </SheetFrame>
    ));
  }

  function openNotification(notification: Notification): void {
    const { id, readAt } = notification;
    if (readAt === null) dispatch(addReadReceipt({ kind: 'notification', id }));
    switch (notification.type) {
      case 'activity_message':
        return showMessage(notification);
      case 'grades_published':
        return navigation.navigate('CourseDetail', {
          sectionId: notification.sectionId,
          tab: 'grades',
        });
      case 'group_invitation':
        return navigation.navigate('GroupDetail', { groupId: notification.groupId });
      default:
        return navigation.navigate('ActivityDetail', { activityId: notification.activityId });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('notifications.title')}
          actions={<MarkAllReadButton items={query.data} mutation={markAllRead} />}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
