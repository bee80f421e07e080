import type { Term, TermInput } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';
import { saveRecord, type SaveRequest } from '../http/saveRecord';

export function listTerms(http: HttpClient): Promise<Term[]> {
  return fetchAllPages(pageRequest => http.get('/terms', pageRequest));
}

export function getTerm(http: HttpClient, termId: string): Promise<Term> {
  return http.get(`/terms/${termId}`);
}

export function saveTerm(http: HttpClient, request: SaveRequest<TermInput>): Promise<Term> {
  return saveRecord(http, '/terms', request);
}

export function activateTerm(http: HttpClient, termId: string): Promise<Term> {
  return http.post(`/terms/${termId}/activate`);
}
