import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@sivitas/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadEntry } from '@core/discussions';
import type { PagedQuery } from '@hooks/api/useApiQuery';
import { useSession } from '@hooks/auth/useSession';
import { useIsOffline } from '@hooks/useAppStore';
import { useNow } from '@hooks/useNow';
import { Column, Notice, OnlineButton, QueryList } from '@presentation/components';
import { PostRow, QueuedPostRow } from './PostRows';
import { usePostMenu } from './useThreadMenus';

interface PostListProps {
  query: PagedQuery<Post>;
  entries: ThreadEntry[] | undefined;
  isLocked: boolean;
  canModerate: boolean;
  header: ReactNode;
}

export function PostList({
  query,
  entries,
  isLocked,
  canModerate,
  header,
}: PostListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const { member } = useSession();
  const openPostMenu = usePostMenu(isLocked);
  const list = useRef<FlashListRef<ThreadEntry>>(null);
  const { data, error, dataUpdatedAt, refetch } = query;
  const lastEntry = entries?.at(-1);
  const lastQueuedWrite = lastEntry?.type === 'queuedPost' ? lastEntry.write : undefined;
  const isMissingPosts = query.isEnabled && !data && (isOffline || error !== null);

  // Shows the member's reply when it is queued, and again if it is refused.
  useEffect(() => {
    if (lastQueuedWrite) list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedWrite]);

  function renderEntry(entry: ThreadEntry): ReactNode {
    switch (entry.type) {
      case 'post': {
        const { post } = entry;
        const hasMenu = canModerate || post.authorId === member.id;
        return (
          <PostRow
            post={post}
            now={now}
            onOpenMenu={hasMenu ? () => openPostMenu(post) : undefined}
          />
        );
      }
      case 'queuedPost':
        return <QueuedPostRow write={entry.write} />;
      case 'unloadedReplies':
        return (
          <Column padding="md">
            <OnlineButton
              variant="tonal"
              size="small"
              icon="unfold-more-horizontal"
              label={t('discussions.showEarlier', { count: entry.replyCount })}
              isBusy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          </Column>
        );
    }
  }

  return (
    <QueryList
      ref={list}
      keepsScrollPosition
      // Earlier pages load from their button, so the list gets none of the query's paging.
      query={{ data, error, dataUpdatedAt, refetch }}
      items={entries}
      getKey={entry => entry.id}
      renderItem={renderEntry}
      header={header}
      footer={
        entries &&
        isMissingPosts && <Notice tone="neutral" message={t('discussions.postsNotLoaded')} />
      }
      empty={{
        icon: 'comment-outline',
        title: t('discussions.noPostsTitle'),
        message: t('discussions.noPostsMessage'),
      }}
    />
  );
}
