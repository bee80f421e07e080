import type { Thread } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingWrite } from '@core/pendingWrites';
import { useFormatter } from '@hooks/useFormatter';
import { Avatar, Badge, Column, Row, Text, Touchable } from '@presentation/components';
import { WriteStatusBadge } from '../pendingWrites/WriteStatus';
import { AuthorName } from './AuthorName';

interface ThreadRowProps {
  thread: Thread;
  /** The queued writes of the thread and of its posts. */
  writes: PendingWrite[];
  now: Date;
  onPress(): void;
}

export function ThreadRow({ thread, writes, now, onPress }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" gap="md" padding="lg">
        <Avatar member={thread.author} size={36} />
        <Column fill gap="sm">
          <Column gap="xxs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {thread.title}
            </Text>
            <AuthorName author={thread.author} variant="label" numberOfLines={1} />
            {thread.excerpt ? (
              <Text variant="secondary" numberOfLines={2}>
                {thread.excerpt}
              </Text>
            ) : null}
          </Column>
          <Row wrap gap="sm">
            <Badge
              hue={thread.replyCount > 0 ? 'indigo' : 'gray'}
              icon="comment-outline"
              label={t('discussions.replyCount', { count: thread.replyCount })}
            />
            {thread.locked && <Badge icon="lock-outline" label={t('discussions.locked')} />}
            <WriteStatusBadge writes={writes} />
            <Text variant="caption">{formatRelativeDay(thread.lastActivityAt, now)}</Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
