import { canChangeActivityStatus, canCreateActivities, type Activity } from '@sivitas/contract';
import { useTranslation } from 'react-i18next';
import { useActivityStatusMutation } from '@hooks/activities/activityQueries';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useConfirmation, useMenu, type IconName, type MenuItem } from '@presentation/components';

type NextStatus = Exclude<Activity['status'], 'draft'>;

const iconByNextStatus: Record<NextStatus, IconName> = {
  open: 'bullhorn-outline',
  closed: 'lock-outline',
  cancelled: 'calendar-remove-outline',
};

/** Returns a function that publishes, closes or cancels `activity` after a confirmation. */
export function useStatusConfirmation(activity: Activity): (status: NextStatus) => void {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const changeStatus = useActivityStatusMutation(activity.id);
  return status =>
    showConfirmation({
      icon: iconByNextStatus[status],
      tone: status === 'cancelled' ? 'danger' : 'primary',
      title: t(`activities.transitions.${status}.title`),
      message: t(`activities.transitions.${status}.message`, { count: activity.registrationCount }),
      cancelLabel: t(
        status === 'cancelled' ? 'activities.manage.keep' : 'activities.manage.notYet',
      ),
      action: {
        label: t(`activities.transitions.${status}.action`),
        successMessage: t(`activities.transitions.${status}.success`),
        onConfirm: () => changeStatus.mutateAsync(status),
      },
    });
}

export function useManagementMenu(activity: Activity): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useSession();
  const showMenu = useMenu();
  const confirmStatus = useStatusConfirmation(activity);
  const activityId = activity.id;

  function createStatusItem(status: NextStatus): MenuItem | false {
    if (!canChangeActivityStatus(activity, status, new Date())) return false;
    return {
      icon: iconByNextStatus[status],
      label: t(`activities.transitions.${status}.action`),
      isDestructive: status === 'cancelled',
      needsConnection: true,
      onPress: () => confirmStatus(status),
    };
  }

  return () =>
    showMenu({
      title: t('activities.manage.title'),
      items: [
        activity.status !== 'cancelled' && {
          icon: 'pencil-outline',
          label: t('activities.form.editTitle'),
          needsConnection: true,
          onPress: (): void => navigation.navigate('ActivityForm', { activityId }),
        },
        {
          icon: 'account-multiple-plus-outline',
          label: t('activities.organizers.title'),
          onPress: (): void => navigation.navigate('ActivityOrganizers', { activityId }),
        },
        canCreateActivities(member) && {
          icon: 'content-copy',
          label: t('activities.manage.duplicate'),
          description: t('activities.manage.duplicateHint'),
          needsConnection: true,
          onPress: (): void =>
            navigation.navigate('ActivityForm', { sourceActivityId: activityId }),
        },
        createStatusItem('closed'),
        createStatusItem('cancelled'),
      ],
    });
}
