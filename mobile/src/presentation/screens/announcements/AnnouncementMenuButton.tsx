import type { Announcement } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawAnnouncementMutation } from '@hooks/announcements/announcementQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { MenuButton, useConfirmation, useMenu } from '@presentation/components';

export function AnnouncementMenuButton({
  announcement,
}: {
  announcement: Announcement;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const withdrawAnnouncement = useWithdrawAnnouncementMutation();
  const showConfirmation = useConfirmation();
  const showMenu = useMenu();
  const { id, scope, title, sendEmail, canEdit } = announcement;

  function confirmWithdrawal(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('announcements.withdrawTitle'),
      message: t(
        sendEmail ? 'announcements.withdrawEmailMessage' : 'announcements.withdrawMessage',
      ),
      action: {
        label: t('announcements.withdraw'),
        successMessage: t('announcements.withdrawn'),
        async onConfirm(): Promise<void> {
          await withdrawAnnouncement.mutateAsync(id);
          navigation.goBack();
        },
      },
    });
  }

  function openMenu(): void {
    showMenu({
      title,
      items: [
        canEdit && {
          icon: 'pencil-outline',
          label: t('announcements.editTitle'),
          needsConnection: true,
          onPress: (): void =>
            navigation.navigate('AnnouncementForm', { scope, announcementId: id }),
        },
        {
          icon: 'trash-can-outline',
          label: t('announcements.withdraw'),
          isDestructive: true,
          needsConnection: true,
          onPress: confirmWithdrawal,
        },
      ],
    });
  }

  return <MenuButton onPress={openMenu} />;
}
