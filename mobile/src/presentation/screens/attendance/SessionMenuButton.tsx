import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countMarks, type NumberedSession } from '@core/attendance';
import { useRemoveSessionMutation } from '@hooks/attendance/attendanceQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { MenuButton, useConfirmation, useMenu, type MenuItem } from '@presentation/components';

export function SessionMenuButton({ session }: { session: NumberedSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeSession = useRemoveSessionMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const { id, number, counts } = session;

  const deleteItem: MenuItem = {
    icon: 'trash-can-outline',
    label: t('attendance.delete'),
    isDestructive: true,
    needsConnection: true,
    onPress: () =>
      showConfirmation({
        icon: 'trash-can-outline',
        tone: 'danger',
        title: t('attendance.deleteTitle', { number }),
        message: t('attendance.deleteMessage', { count: countMarks(counts) }),
        action: {
          label: t('common.actions.delete'),
          successMessage: t('attendance.deleted'),
          onConfirm: () => removeSession.mutateAsync(id).then(() => navigation.goBack()),
        },
      }),
  };

  return (
    <MenuButton
      onPress={() => showMenu({ title: t('attendance.meeting', { number }), items: [deleteItem] })}
    />
  );
}
