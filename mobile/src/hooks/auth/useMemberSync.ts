import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getOwnMember, updateProfile } from '@data/api/members';
import { updateSessionMember } from '@store/sessionSlice';
import { useEffect } from 'react';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

/** Keeps the session's member current, and the member's email language equal to the app's. */
export function useMemberSync(): void {
  const { http, store } = useServices();
  const queryClient = useQueryClient();
  const language = useLanguage();

  const { data: member } = useQuery({
    queryKey: ['me', language],
    meta: { retention: 'transient' },
    gcTime: 0,
    queryFn: async () => {
      const stored = await getOwnMember(http);
      return stored.language === language ? stored : updateProfile(http, { language });
    },
  });

  useEffect(() => {
    if (!member) return;
    const hasRoleChanged = member.role !== store.getState().session.current?.member.role;
    store.dispatch(updateSessionMember(member));
    // The cache can hold records that only the previous role may read.
    if (hasRoleChanged) void queryClient.resetQueries();
  }, [member, queryClient, store]);
}
