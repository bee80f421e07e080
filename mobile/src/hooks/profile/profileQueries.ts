import type { Member, ProfileUpdate } from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import { getOwnMember, removePhoto, updateProfile, uploadPhoto } from '@data/api/members';
import type { HttpClient, TransferControls } from '@data/http/httpClient';
import { updateSessionMember } from '@store/sessionSlice';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { useAppDispatch } from '../useAppStore';

/** Stores the result in the session, from which every screen reads the signed-in member. */
function useOwnMemberMutation<Input = void>(
  sendRequest: (http: HttpClient, input: Input) => Promise<Member>,
): ApiMutation<Member, Input> {
  const dispatch = useAppDispatch();
  return useApiMutation(sendRequest, (_queryClient, member) =>
    dispatch(updateSessionMember(member)),
  );
}

export function useProfileQuery(): ApiQuery<Member> {
  return useApiQuery({ queryKey: ['profile'], retention: 'transient', fetchData: getOwnMember });
}

export function useUpdateProfileMutation(): ApiMutation<Member, ProfileUpdate> {
  return useOwnMemberMutation(updateProfile);
}

export function useUploadPhotoMutation(): ApiMutation<
  Member,
  TransferControls & { file: LocalFile }
> {
  return useOwnMemberMutation(uploadPhoto);
}

export function useRemovePhotoMutation(): ApiMutation<Member, void> {
  return useOwnMemberMutation(removePhoto);
}
