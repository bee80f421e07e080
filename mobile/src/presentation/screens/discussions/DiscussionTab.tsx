import type { DiscussionScope, Thread } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listQueuedThreads } from '@core/discussions';
import { useSession } from '@hooks/auth/useSession';
import { useThreadsQuery } from '@hooks/discussions/discussionQueries';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { Button, FooterLayout, QueryList } from '@presentation/components';
import { ThreadRow } from './ThreadRow';

/** After a lost response, a thread is both in the queue and on the server. */
function mergeThreads(queued: Thread[], loaded: Thread[] = []): Thread[] {
  return [...queued, ...loaded.filter(thread => !queued.some(({ id }) => id === thread.id))];
}

export function DiscussionTab({
  scope,
  scopeId,
  scopeName,
}: DiscussionScope & { scopeName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { member } = useSession();
  const writes = usePendingWrites();
  const threadsQuery = useThreadsQuery({ scope, scopeId });
  const queuedThreads = listQueuedThreads(writes, scopeId, member);

  return (
    <FooterLayout
      footer={
        <Button
          icon="plus"
          label={t('discussions.newThread')}
          onPress={() => navigation.navigate('ThreadForm', { scope, scopeId, scopeName })}
        />
      }
    >
      <QueryList
        query={threadsQuery}
        items={
          queuedThreads.length > 0
            ? mergeThreads(queuedThreads, threadsQuery.data)
            : threadsQuery.data
        }
        getKey={thread => thread.id}
        renderItem={thread => (
          <ThreadRow
            thread={thread}
            now={now}
            writes={writes.filter(({ id, parentId }) => id === thread.id || parentId === thread.id)}
            onPress={() => navigation.navigate('Thread', { scope, scopeId, threadId: thread.id })}
          />
        )}
        empty={{
          icon: 'forum-outline',
          title: t('discussions.emptyTitle'),
          message: t('discussions.emptyMessage'),
        }}
      />
    </FooterLayout>
  );
}
