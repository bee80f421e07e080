import { indexCheckInWrites, type CheckInWrites } from '@core/checkIns';
import { usePendingWrites } from '../pendingWrites/usePendingWrites';

export function useCheckInWrites(activityId: string): CheckInWrites {
  return indexCheckInWrites(usePendingWrites(), activityId);
}
