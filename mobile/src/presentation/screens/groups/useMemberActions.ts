import type { MemberSummary } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import {
  useDeleteInvitationMutation,
  useEditGroupMutation,
  useRemoveGroupMemberMutation,
} from '@hooks/groups/groupQueries';
import { useConfirmation, useMenu } from '@presentation/components';

interface MemberActions {
  openMemberMenu(member: MemberSummary): void;
  confirmWithdrawal(invitee: MemberSummary): void;
}

/** What a group's owner and admins can do with its members and invitees. */
export function useMemberActions(groupId: string): MemberActions {
  const { t } = useTranslation();
  const editGroup = useEditGroupMutation();
  const removeMember = useRemoveGroupMemberMutation();
  const deleteInvitation = useDeleteInvitationMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();

  function confirmTransfer({ id: ownerId, fullName: name }: MemberSummary): void {
    showConfirmation({
      icon: 'crown-outline',
      tone: 'warning',
      title: t('groups.transferTitle'),
      message: t('groups.transferMessage', { name }),
      action: {
        label: t('groups.transfer'),
        successMessage: t('groups.transferred', { name }),
        onConfirm: () => editGroup.mutateAsync({ id: groupId, ownerId }),
      },
    });
  }

  function confirmRemoval({ id: memberId, fullName: name }: MemberSummary): void {
    showConfirmation({
      icon: 'account-remove-outline',
      tone: 'danger',
      title: t('groups.removeTitle'),
      message: t('groups.removeMessage', { name }),
      action: {
        label: t('groups.remove'),
        successMessage: t('groups.removed', { name }),
        onConfirm: () => removeMember.mutateAsync({ groupId, memberId }),
      },
    });
  }

  function confirmWithdrawal({ id: memberId, fullName: name }: MemberSummary): void {
    showConfirmation({
      icon: 'email-remove-outline',
      tone: 'danger',
      title: t('groups.withdrawTitle'),
      message: t('groups.withdrawMessage', { name }),
      action: {
        label: t('groups.withdraw'),
        successMessage: t('groups.withdrawn'),
        onConfirm: () => deleteInvitation.mutateAsync({ groupId, memberId }),
      },
    });
  }

  function openMemberMenu(member: MemberSummary): void {
    showMenu({
      title: member.fullName,
      items: [
        member.active && {
          icon: 'crown-outline',
          label: t('groups.transfer'),
          needsConnection: true,
          onPress: () => confirmTransfer(member),
        },
        {
          icon: 'account-remove-outline',
          label: t('groups.remove'),
          isDestructive: true,
          needsConnection: true,
          onPress: () => confirmRemoval(member),
        },
      ],
    });
  }

  return { openMemberMenu, confirmWithdrawal };
}
