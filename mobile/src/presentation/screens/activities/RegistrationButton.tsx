import type { ActivityDetail, ActivityRegistration } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeatAvailability } from '@core/activities';
import {
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useRegisterMutation,
  useWithdrawMutation,
} from '@hooks/activities/activityQueries';
import { OnlineButton, useConfirmation, useToast } from '@presentation/components';

interface RegistrationButtonProps {
  activity: ActivityDetail;
}

function JoinButton({ activity }: RegistrationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useToast();
  const register = useRegisterMutation();
  const joinWaitlist = useJoinWaitlistMutation();
  const isFull = getSeatAvailability(activity.registrationCount, activity.capacity) === 'full';
  const mutation = isFull ? joinWaitlist : register;

  function showOutcome({ registrationStatus }: ActivityRegistration): void {
    const hasSeat = registrationStatus === 'registered';
    showSuccess(t(hasSeat ? 'activities.registration.confirmed' : 'activities.waitlist.joined'));
  }

  return (
    <OnlineButton
      fill
      variant={activity.canManage ? 'tonal' : 'primary'}
      label={t(isFull ? 'activities.waitlist.join' : 'activities.registration.register')}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutateAsync(activity.id).then(showOutcome, showFailure)}
    />
  );
}

function describeWithdrawal(t: TFunction, { status, waitlistCount }: ActivityDetail): string {
  if (status === 'closed') return t('activities.registration.withdrawClosedMessage');
  if (waitlistCount > 0) return t('activities.registration.withdrawWaitlistMessage');
  return t('activities.registration.withdrawMessage');
}

function WithdrawButton({ activity }: RegistrationButtonProps): ReactNode {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const withdraw = useWithdrawMutation();
  const label = t('activities.registration.withdraw');

  function confirmWithdrawal(): void {
    showConfirmation({
      icon: 'ticket-confirmation-outline',
      tone: 'danger',
      title: t('activities.registration.withdrawTitle'),
      message: describeWithdrawal(t, activity),
      cancelLabel: t('activities.registration.keepSeat'),
      action: {
        label,
        successMessage: t('activities.registration.withdrawn'),
        onConfirm: () => withdraw.mutateAsync(activity.id),
      },
    });
  }

  return <OnlineButton fill variant="neutral" label={label} onPress={confirmWithdrawal} />;
}

function LeaveWaitlistButton({ activity }: RegistrationButtonProps): ReactNode {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const leaveWaitlist = useLeaveWaitlistMutation();
  const label = t('activities.waitlist.leave');

  function confirmLeaving(): void {
    showConfirmation({
      icon: 'timer-sand',
      tone: 'danger',
      title: t('activities.waitlist.leaveTitle'),
      message: t('activities.waitlist.leaveMessage'),
      cancelLabel: t('activities.waitlist.keepWaiting'),
      action: {
        label,
        successMessage: t('activities.waitlist.left'),
        onConfirm: () => leaveWaitlist.mutateAsync(activity.id),
      },
    });
  }

  return <OnlineButton fill variant="neutral" label={label} onPress={confirmLeaving} />;
}

/** What the member can do about their own seat in an activity that has not started. */
export function RegistrationButton({ activity }: RegistrationButtonProps): ReactNode {
  const { status, registrationStatus } = activity;
  if (status === 'cancelled') return null;
  if (registrationStatus === 'registered') return <WithdrawButton activity={activity} />;
  if (status === 'closed') return null;
  if (registrationStatus === 'waitlisted') return <LeaveWaitlistButton activity={activity} />;
  return <JoinButton activity={activity} />;
}
