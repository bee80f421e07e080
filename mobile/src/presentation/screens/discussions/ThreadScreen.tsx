import { discussionScopeSchema } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessRefusal } from '@core/apiError';
import type { ThreadReference } from '@core/discussions';
import type { ScreenProps } from '@core/routes';
import { useDiscussionQueue } from '@hooks/discussions/useDiscussionQueue';
import { useThreadContent } from '@hooks/discussions/useThreadContent';
import { usePendingWrites } from '@hooks/pendingWrites/usePendingWrites';
import {
  MenuButton,
  QueryFallbackScreen,
  RefusalScreen,
  Screen,
  ScreenHeader,
  Text,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { WriteRefusal } from '../pendingWrites/WriteStatus';
import { PostList } from './PostList';
import { ReplyComposer } from './ReplyComposer';
import { useThreadMenu } from './useThreadMenus';

/** A longer title would be truncated in the header, so it goes above the posts. */
const MAX_HEADER_TITLE_LENGTH = 24;

function ThreadView({ reference }: { reference: ThreadReference }): ReactNode {
  const { t } = useTranslation();
  const { thread, threadQuery, entries, postsQuery } = useThreadContent(reference);
  const threadWrite = usePendingWrites().find(write => write.id === reference.threadId);
  const { enqueuePost } = useDiscussionQueue();
  const openThreadMenu = useThreadMenu(reference);

  if (!thread || isAccessRefusal(threadQuery.error)) {
    return (
      <QueryFallbackScreen title={t('discussions.thread')} query={threadQuery} skeleton="rows" />
    );
  }

  const { title, locked, replyCount, scopeName, canModerate = false } = thread;
  const isTitleLong = title.length > MAX_HEADER_TITLE_LENGTH;
  return (
    <Screen
      header={
        <ScreenHeader
          title={isTitleLong ? t('discussions.thread') : title}
          subtitle={joinDetails(scopeName, t('discussions.replyCount', { count: replyCount }))}
          actions={canModerate && <MenuButton onPress={() => openThreadMenu(thread)} />}
        >
          {threadWrite && <WriteRefusal write={threadWrite} />}
        </ScreenHeader>
      }
      footer={
        <ReplyComposer
          threadId={thread.id}
          isLocked={locked}
          onSend={body => enqueuePost({ ...reference, body }, title)}
        />
      }
    >
      <PostList
        query={postsQuery}
        entries={entries}
        isLocked={locked}
        canModerate={canModerate}
        header={
          isTitleLong && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )
        }
      />
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  // A link can hold any text as its scope.
  const { data: scope } = discussionScopeSchema.safeParse(route.params);
  if (!scope) return <RefusalScreen code="not_found" />;
  return <ThreadView reference={{ ...scope, threadId: route.params.threadId }} />;
}
