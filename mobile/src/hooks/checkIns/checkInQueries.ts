import type {
  ActivityDetail,
  ActivityHistoryEntry,
  Certificate,
  CheckIn,
  CheckInCode,
  Registrant,
  RegistrantMessage,
  RegistrantMessageInput,
  WaitlistEntry,
} from '@sivitas/contract';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sortByName } from '@core/checkIns';
import {
  checkInWithCode,
  getCertificate,
  getCheckInCode,
  listActivityHistory,
  listMessages,
  listRegistrants,
  listWaitlist,
  sendMessage,
} from '@data/api/checkIns';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

const POLL_INTERVAL_MS = 15_000;

export function getRegistrantsKey(activityId: string): QueryKey {
  return ['activity', activityId, 'registrants'];
}

/** The whole list, by name. Polling brings in the check-ins that are made on other phones. */
export function useRegistrantsQuery(
  activityId: string,
  { isPolling = false } = {},
): ApiQuery<Registrant[]> {
  return useApiQuery({
    queryKey: getRegistrantsKey(activityId),
    refetchInterval: isPolling ? POLL_INTERVAL_MS : undefined,
    fetchData: async http => sortByName(await listRegistrants(http, activityId)),
  });
}

export function useWaitlistQuery(activityId: string): ApiQuery<WaitlistEntry[]> {
  return useApiQuery({
    queryKey: ['activity', activityId, 'waitlist'],
    fetchData: http => listWaitlist(http, activityId),
  });
}

/** Reloads when the code rotates. Polling recovers from a reload that failed. */
export function useCheckInCodeQuery(activityId: string): ApiQuery<CheckInCode> {
  const query = useApiQuery({
    queryKey: ['activity', activityId, 'checkInCode'],
    retention: 'transient',
    refetchInterval: POLL_INTERVAL_MS,
    fetchData: http => getCheckInCode(http, activityId),
  });
  const { data, dataUpdatedAt, refetch } = query;

  useEffect(() => {
    if (!data) return undefined;
    const timer = setTimeout(() => refetch(), dataUpdatedAt + data.rotatesInMs - Date.now());
    return () => clearTimeout(timer);
  }, [data, dataUpdatedAt, refetch]);

  return query;
}

export function useSelfCheckInMutation(activityId: string): ApiMutation<CheckIn, string> {
  return useApiMutation(
    (http, code) => checkInWithCode(http, activityId, code),
    (queryClient, { checkedInAt }) =>
      queryClient.setQueryData<ActivityDetail>(
        ['activity', activityId],
        activity => activity && { ...activity, checkedInAt },
      ),
  );
}

export function useMessagesQuery(activityId: string): ApiQuery<RegistrantMessage[]> {
  return useApiQuery({
    queryKey: ['activity', activityId, 'messages'],
    fetchData: http => listMessages(http, activityId),
  });
}

export function useSendMessageMutation(
  activityId: string,
): ApiMutation<RegistrantMessage, RegistrantMessageInput> {
  return useApiMutation((http, input) => sendMessage(http, activityId, input));
}

export function useCertificateQuery(activityId: string): ApiQuery<Certificate> {
  return useApiQuery({
    queryKey: ['activity', activityId, 'certificate'],
    fetchData: http => getCertificate(http, activityId),
  });
}

export function useActivityHistoryQuery(): ApiQuery<ActivityHistoryEntry[]> {
  return useApiQuery({ queryKey: ['activityHistory'], fetchData: listActivityHistory });
}
