import type { Session, SignInCompletion, SignInRedirect, SignInStart } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';

export function startSignIn(http: HttpClient, input: SignInStart): Promise<SignInRedirect> {
  return http.post('/auth/sso/start', input);
}

export function completeSignIn(http: HttpClient, input: SignInCompletion): Promise<Session> {
  return http.post('/auth/sso/complete', input);
}

export function endSession(http: HttpClient): Promise<void> {
  return http.delete('/auth/session');
}

export function checkReachability(http: HttpClient): Promise<void> {
  return http.get('/health/live');
}
