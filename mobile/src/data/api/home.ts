import type { Home } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';

export function getHome(http: HttpClient): Promise<Home> {
  return http.get('/home');
}
