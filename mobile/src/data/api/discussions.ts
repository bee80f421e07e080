import type {
  DiscussionScope,
  Page,
  Post,
  PostInput,
  PostListQuery,
  Thread,
  ThreadDetail,
  ThreadInput,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export function listThreads(
  http: HttpClient,
  query: DiscussionScope & PageRequest,
): Promise<Page<Thread>> {
  return http.get('/threads', query);
}

export function getThread(http: HttpClient, threadId: string): Promise<ThreadDetail> {
  return http.get(`/threads/${threadId}`);
}

export function createThread(http: HttpClient, input: ThreadInput): Promise<ThreadDetail> {
  return http.post('/threads', input);
}

export function setThreadLocked(
  http: HttpClient,
  threadId: string,
  locked: boolean,
): Promise<ThreadDetail> {
  return http.patch(`/threads/${threadId}`, { locked });
}

export function deleteThread(http: HttpClient, threadId: string): Promise<void> {
  return http.delete(`/threads/${threadId}`);
}

export function listPosts(
  http: HttpClient,
  threadId: string,
  query: Partial<PostListQuery>,
): Promise<Page<Post>> {
  return http.get(`/threads/${threadId}/posts`, query);
}

export function createPost(http: HttpClient, threadId: string, input: PostInput): Promise<Post> {
  return http.post(`/threads/${threadId}/posts`, input);
}

export function editPost(
  http: HttpClient,
  { postId, body }: { postId: string; body: string },
): Promise<Post> {
  return http.patch(`/posts/${postId}`, { body });
}

export function removePost(http: HttpClient, postId: string): Promise<Post> {
  return http.delete(`/posts/${postId}`);
}
