import {
  listNotificationDetails,
  type Notification,
  type NotificationDetail,
} from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@hooks/useFormatter';
import { Column, Icon, Row, Text, type IconName } from '@presentation/components';
import type { Hue } from '@presentation/theme';
import { InboxRow } from '../announcements/InboxRow';

const appearanceByType: Record<Notification['type'], { icon: IconName; hue: Hue }> = {
  activity_cancelled: { icon: 'calendar-remove-outline', hue: 'rose' },
  activity_changed: { icon: 'calendar-sync-outline', hue: 'amber' },
  activity_reminder: { icon: 'bell-ring-outline', hue: 'indigo' },
  activity_message: { icon: 'message-text-outline', hue: 'sky' },
  waitlist_promoted: { icon: 'ticket-confirmation-outline', hue: 'green' },
  grades_published: { icon: 'school-outline', hue: 'teal' },
  group_invitation: { icon: 'account-multiple-plus-outline', hue: 'violet' },
};

function getTitle(notification: Notification): string {
  if (notification.type === 'grades_published') return notification.courseTitle;
  if (notification.type === 'group_invitation') return notification.groupName;
  return notification.activityTitle;
}

function getMessage(t: TFunction, notification: Notification): string | undefined {
  switch (notification.type) {
    case 'activity_changed':
    case 'activity_reminder':
      return undefined;
    case 'activity_message':
      return `${notification.senderName}: ${notification.body}`;
    case 'group_invitation':
      return t('notifications.messages.group_invitation', { name: notification.inviterName });
    default:
      return t(`notifications.messages.${notification.type}`);
  }
}

function DetailLine({ field, value, previousValue }: NotificationDetail): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start" paddingY="xxs">
      <Icon name={field === 'time' ? 'clock-outline' : 'map-marker-outline'} size={18} />
      <Column fill>
        <Text variant={previousValue ? 'labelStrong' : 'secondary'}>{value}</Text>
        {previousValue ? (
          <Text variant="caption">
            {t('notifications.previousValue', { value: previousValue })}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const details = listNotificationDetails(notification, useFormatter());
  const message = getMessage(t, notification);
  return (
    <InboxRow
      {...appearanceByType[notification.type]}
      label={t(`notifications.types.${notification.type}`)}
      title={getTitle(notification)}
      item={notification}
      onPress={onPress}
    >
      {message ? (
        <Text variant="secondary" numberOfLines={3}>
          {message}
        </Text>
      ) : null}
      {details.map(detail => (
        <DetailLine key={detail.field} {...detail} />
      ))}
    </InboxRow>
  );
}
