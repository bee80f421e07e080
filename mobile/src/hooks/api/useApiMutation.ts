import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { HttpClient } from '@data/http/httpClient';
import { useServices } from '../useServices';

export type ApiMutation<Result, Input> = UseMutationResult<Result, Error, Input>;

/**
 * Every mutation invalidates all queries when it settles. Pass `updateCache` to also show the
 * result before that reload answers.
 */
export function useApiMutation<Result, Input = void>(
  sendRequest: (http: HttpClient, input: Input) => Promise<Result>,
  updateCache?: (queryClient: QueryClient, result: Result, input: Input) => void,
): ApiMutation<Result, Input> {
  const { http } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => sendRequest(http, input),
    onSuccess: (result, input) => updateCache?.(queryClient, result, input),
  });
}
