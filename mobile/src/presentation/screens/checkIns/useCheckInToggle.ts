import type { Activity, Registrant } from '@sivitas/contract';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getCheckedInAt, type CheckInWrite } from '@core/checkIns';
import { usePendingWriteActions } from '@hooks/pendingWrites/usePendingWrites';
import { useConfirmation } from '@presentation/components';

export type CheckInToggle = (registrant: Registrant, latestWrite?: CheckInWrite) => void;

/** Returns a function that queues a check-in, or asks before it queues an undo. */
export function useCheckInToggle(
  activity: Activity,
  onQueued: (memberId: string) => void,
): CheckInToggle {
  const { t } = useTranslation();
  const { enqueueWrite, discardWrite } = usePendingWriteActions();
  const showConfirmation = useConfirmation();

  const toggleCheckIn: CheckInToggle = (registrant, latestWrite) => {
    const { activityId, memberId, member } = registrant;

    function enqueueCheckIn(checkedIn: boolean): void {
      if (latestWrite?.refusalCode) discardWrite(latestWrite.id);
      enqueueWrite({
        id: createUuid(),
        kind: 'checkIn',
        payload: { activityId, memberId, memberName: member.fullName, checkedIn },
        contextLabel: activity.title,
        parentId: null,
      });
      onQueued(memberId);
    }

    if (getCheckedInAt(registrant, latestWrite) === null) {
      enqueueCheckIn(true);
      return;
    }
    const consequence = activity.certificatesEnabled ? 'messageWithCertificate' : 'message';
    showConfirmation({
      icon: 'undo-variant',
      tone: 'danger',
      title: t('checkIns.undo.title'),
      message: t(`checkIns.undo.${consequence}`, { name: member.fullName }),
      cancelLabel: t('checkIns.undo.keep'),
      action: {
        label: t('checkIns.undo.confirm'),
        worksOffline: true,
        onConfirm: () => enqueueCheckIn(false),
      },
    });
  };

  // The returned function keeps one identity, so that it does not re-render memoized rows.
  const latestToggle = useRef(toggleCheckIn);
  useLayoutEffect(() => {
    latestToggle.current = toggleCheckIn;
  });
  return useCallback((registrant, write) => latestToggle.current(registrant, write), []);
}
