import type { Registrant } from '@sivitas/contract';
import type { CheckInWrite } from '@core/checkIns';
import { markCheckIn } from '@data/api/checkIns';
import type { SenderContext } from '../pendingWrites/senderContext';
import { getRegistrantsKey } from './checkInQueries';

export async function sendCheckIn(
  { http, queryClient }: SenderContext,
  { payload, createdAt }: CheckInWrite,
): Promise<void> {
  const input = { checkedIn: payload.checkedIn, markedAt: createdAt };
  const { activityId, memberId, checkedInAt } = await markCheckIn(http, payload, input);

  const queryKey = getRegistrantsKey(activityId);
  if (!queryClient.getQueryData(queryKey)) return;
  // A reload that started before this write would restore the earlier value.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Registrant[]>(queryKey, registrants =>
    registrants?.map(row => (row.memberId === memberId ? { ...row, checkedInAt } : row)),
  );
}
