import type { PendingWrite } from '@core/pendingWrites';
import type { SenderContext } from '../pendingWrites/senderContext';

export async function sendCheckIn(
  { http }: SenderContext,
  { payload, createdAt }: PendingWrite<'checkIn'>,
): Promise<void> {
  const { activityId, memberId, checkedIn } = payload;
  await http.put(`/activities/${activityId}/check-ins/${memberId}`, {
    checkedIn,
    markedAt: createdAt,
  });
}
