import {
  canCreateActivities,
  type Activity,
  type ActivityDetail,
  type ActivityInput,
  type ActivityRegistration,
  type ActivityStatus,
  type ActivityUpdate,
  type Page,
} from '@sivitas/contract';
import type { QueryClient } from '@tanstack/react-query';
import {
  addCoOrganizer,
  changeActivityStatus,
  createActivity,
  editActivity,
  getActivity,
  joinWaitlist,
  leaveWaitlist,
  listActivities,
  registerForActivity,
  removeCoOrganizer,
  removePoster,
  uploadPoster,
  withdrawRegistration,
  type ActivityFilter,
  type PosterUpload,
} from '@data/api/activities';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';
import { useSession } from '../auth/useSession';

const NOT_REGISTERED = { registrationStatus: 'none', waitlistPosition: null } as const;

function cacheActivity(queryClient: QueryClient, activity: ActivityDetail): void {
  queryClient.setQueryData(['activity', activity.id], activity);
}

function updateCachedActivity(
  queryClient: QueryClient,
  activityId: string,
  changes: Partial<ActivityDetail>,
): void {
  queryClient.setQueryData<ActivityDetail>(
    ['activity', activityId],
    activity => activity && { ...activity, ...changes },
  );
}

function cacheRegistration(queryClient: QueryClient, registration: ActivityRegistration): void {
  const { activityId, registrationStatus, waitlistPosition, registrationCount } = registration;
  updateCachedActivity(queryClient, activityId, {
    registrationStatus,
    waitlistPosition,
    registrationCount,
  });
}

export function useActivitiesQuery(filter: ActivityFilter): PagedQuery<Activity> {
  return usePagedQuery({
    queryKey: ['activities', filter],
    retention: filter.query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listActivities(http, { ...filter, ...pageRequest }),
  });
}

/** Any member can be made a co-organizer, so the member's record alone does not answer this. */
export function useIsOrganizer(): boolean {
  const canCreate = canCreateActivities(useSession().member);
  const { data: page } = useApiQuery<Page<Activity>>({
    queryKey: ['activities', 'firstOrganized'],
    fetchData: canCreate
      ? undefined
      : (http): Promise<Page<Activity>> => listActivities(http, { view: 'organizing', limit: 1 }),
  });
  return canCreate || Boolean(page?.items.length);
}

export function useActivityQuery(activityId: string): ApiQuery<ActivityDetail> {
  return useApiQuery({
    queryKey: ['activity', activityId],
    fetchData: http => getActivity(http, activityId),
  });
}

export function useCreateActivityMutation(): ApiMutation<ActivityDetail, ActivityInput> {
  return useApiMutation(createActivity, cacheActivity);
}

export function useEditActivityMutation(
  activityId: string,
): ApiMutation<ActivityDetail, ActivityUpdate> {
  return useApiMutation((http, update) => editActivity(http, activityId, update), cacheActivity);
}

export function useActivityStatusMutation(
  activityId: string,
): ApiMutation<ActivityDetail, ActivityStatus> {
  return useApiMutation(
    (http, status) => changeActivityStatus(http, activityId, status),
    cacheActivity,
  );
}

export function useRegisterMutation(): ApiMutation<ActivityRegistration, string> {
  return useApiMutation(registerForActivity, cacheRegistration);
}

export function useWithdrawMutation(): ApiMutation<void, string> {
  return useApiMutation(withdrawRegistration, (queryClient, _result, activityId) =>
    updateCachedActivity(queryClient, activityId, NOT_REGISTERED),
  );
}

export function useJoinWaitlistMutation(): ApiMutation<ActivityRegistration, string> {
  return useApiMutation(joinWaitlist, cacheRegistration);
}

export function useLeaveWaitlistMutation(): ApiMutation<void, string> {
  return useApiMutation(leaveWaitlist, (queryClient, _result, activityId) =>
    updateCachedActivity(queryClient, activityId, NOT_REGISTERED),
  );
}

export function useUploadPosterMutation(): ApiMutation<ActivityDetail, PosterUpload> {
  return useApiMutation(uploadPoster, cacheActivity);
}

export function useRemovePosterMutation(): ApiMutation<ActivityDetail, string> {
  return useApiMutation(removePoster, cacheActivity);
}

export function useAddCoOrganizerMutation(activityId: string): ApiMutation<ActivityDetail, string> {
  return useApiMutation(
    (http, memberId) => addCoOrganizer(http, activityId, memberId),
    cacheActivity,
  );
}

export function useRemoveCoOrganizerMutation(activityId: string): ApiMutation<void, string> {
  return useApiMutation((http, memberId) => removeCoOrganizer(http, activityId, memberId));
}
