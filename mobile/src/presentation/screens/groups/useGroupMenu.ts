import type { GroupDetail } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import { useSession } from '@hooks/auth/useSession';
import { useDeleteGroupMutation, useLeaveGroupMutation } from '@hooks/groups/groupQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useConfirmation, useMenu } from '@presentation/components';

/** Returns a function that opens the menu for renaming, leaving and deleting `group`. */
export function useGroupMenu(group: GroupDetail, showMembersTab: () => void): () => void {
  const { id: groupId, name, canManage } = group;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useSession().member.id;
  const leaveGroup = useLeaveGroupMutation(memberId);
  const deleteGroup = useDeleteGroupMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();

  function explainRequiredTransfer(): void {
    showConfirmation({
      icon: 'crown-outline',
      tone: 'warning',
      title: t('groups.transferFirstTitle'),
      message: t('groups.transferFirstMessage'),
      action: { label: t('groups.showMembers'), worksOffline: true, onConfirm: showMembersTab },
    });
  }

  function confirmLeaving(): void {
    showConfirmation({
      icon: 'logout',
      tone: 'danger',
      title: t('groups.leaveTitle', { name }),
      message: t('groups.leaveMessage'),
      action: {
        label: t('groups.leave'),
        successMessage: t('groups.left', { name }),
        onConfirm: () => leaveGroup.mutateAsync(groupId).then(navigation.goBack),
      },
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('groups.deleteTitle', { name }),
      message: t('groups.deleteMessage'),
      action: {
        label: t('groups.delete'),
        successMessage: t('groups.deleted'),
        onConfirm: () => deleteGroup.mutateAsync(groupId).then(navigation.goBack),
      },
    });
  }

  return () =>
    showMenu({
      title: name,
      items: [
        canManage && {
          icon: 'pencil-outline',
          label: t('groups.rename'),
          needsConnection: true,
          onPress: () => navigation.navigate('GroupForm', { groupId }),
        },
        group.memberIds.includes(memberId) && {
          icon: 'logout',
          label: t('groups.leave'),
          needsConnection: true,
          onPress: group.ownerId === memberId ? explainRequiredTransfer : confirmLeaving,
        },
        canManage && {
          icon: 'trash-can-outline',
          label: t('groups.delete'),
          isDestructive: true,
          needsConnection: true,
          onPress: confirmDeletion,
        },
      ],
    });
}
