import type { QueryClient } from '@tanstack/react-query';
import type { HttpClient } from '@data/http/httpClient';

/**
 * A sender puts the server's answer into `queryClient` before it resolves, so that the change
 * stays on screen when its write leaves the queue.
 */
export interface SenderContext {
  http: HttpClient;
  queryClient: QueryClient;
}
