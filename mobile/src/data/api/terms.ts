import type { Term, TermInput } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listTerms(http: HttpClient): Promise<Term[]> {
  return fetchAllPages(pageRequest => http.get('/terms', pageRequest));
}

export function getTerm(http: HttpClient, termId: string): Promise<Term> {
  return http.get(`/terms/${termId}`);
}

/** Creates the term when `termId` is undefined. */
export function saveTerm(
  http: HttpClient,
  { termId, input }: { termId?: string; input: TermInput },
): Promise<Term> {
  return termId ? http.patch(`/terms/${termId}`, input) : http.post('/terms', input);
}

export function activateTerm(http: HttpClient, termId: string): Promise<Term> {
  return http.post(`/terms/${termId}/activate`);
}
