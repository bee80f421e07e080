import type { Post, Thread } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import type { ThreadReference } from '@core/discussions';
import { useSession } from '@hooks/auth/useSession';
import {
  useDeleteThreadMutation,
  useLockThreadMutation,
  useRemovePostMutation,
} from '@hooks/discussions/discussionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useConfirmation, useMenu, useToast } from '@presentation/components';

/** Returns a function that opens a moderator's menu for the thread. */
export function useThreadMenu(reference: ThreadReference): (thread: Thread) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lockThread = useLockThreadMutation(reference);
  const deleteThread = useDeleteThreadMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const { showSuccess, showFailure } = useToast();

  function setLocked(locked: boolean): void {
    lockThread.mutate(locked, {
      onSuccess: () =>
        showSuccess(t(locked ? 'discussions.threadLocked' : 'discussions.threadUnlocked')),
      onError: showFailure,
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('discussions.deleteThreadTitle'),
      message: t('discussions.deleteThreadMessage'),
      action: {
        label: t('discussions.deleteThread'),
        successMessage: t('discussions.threadDeleted'),
        onConfirm: () => deleteThread.mutateAsync(reference.threadId).then(navigation.goBack),
      },
    });
  }

  return ({ title, locked }) =>
    showMenu({
      title,
      items: [
        {
          icon: locked ? 'lock-open-variant-outline' : 'lock-outline',
          label: t(locked ? 'discussions.unlock' : 'discussions.lock'),
          description: t(locked ? 'discussions.unlockHint' : 'discussions.lockHint'),
          needsConnection: true,
          onPress: () => setLocked(!locked),
        },
        {
          icon: 'trash-can-outline',
          label: t('discussions.deleteThread'),
          isDestructive: true,
          needsConnection: true,
          onPress: confirmDeletion,
        },
      ],
    });
}

/** Returns a function that opens the menu of a post, for its author or a moderator. */
export function usePostMenu(isLocked: boolean): (post: Post) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useSession();
  const removePost = useRemovePostMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();

  function confirmRemoval(postId: string): void {
    showConfirmation({
      icon: 'comment-remove-outline',
      tone: 'danger',
      title: t('discussions.deletePostTitle'),
      message: t('discussions.deletePostMessage'),
      action: {
        label: t('discussions.deletePost'),
        successMessage: t('discussions.postDeleted'),
        onConfirm: () => removePost.mutateAsync(postId),
      },
    });
  }

  return ({ id: postId, author, body }) =>
    showMenu({
      title: author.fullName,
      subtitle: body,
      items: [
        author.id === member.id &&
          !isLocked && {
            icon: 'pencil-outline',
            label: t('discussions.editPost'),
            needsConnection: true,
            onPress: () => navigation.navigate('PostForm', { postId, body }),
          },
        {
          icon: 'trash-can-outline',
          label: t('discussions.deletePost'),
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmRemoval(postId),
        },
      ],
    });
}
