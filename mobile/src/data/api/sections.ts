import type {
  Page,
  Section,
  SectionDetail,
  SectionDueCount,
  SectionListQuery,
  SectionUpdate,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';
import { saveRecord, type SaveRequest } from '../http/saveRecord';

export function listOwnSections(http: HttpClient, termId: string): Promise<Section[]> {
  return fetchAllPages(pageRequest => http.get('/sections', { termId, ...pageRequest }));
}

export function getSection(http: HttpClient, sectionId: string): Promise<SectionDetail> {
  return http.get(`/sections/${sectionId}`);
}

export function listTermSections(
  http: HttpClient,
  query: Partial<SectionListQuery>,
): Promise<Page<Section>> {
  return http.get('/sections', { ...query, scope: 'all' });
}

export function listDueCounts(http: HttpClient): Promise<SectionDueCount[]> {
  return fetchAllPages(pageRequest => http.get('/me/due-counts', pageRequest));
}

export function saveSection(
  http: HttpClient,
  request: SaveRequest<SectionUpdate>,
): Promise<SectionDetail> {
  return saveRecord(http, '/sections', request);
}

export function deleteSection(
  http: HttpClient,
  { sectionId, confirm }: { sectionId: string; confirm: boolean },
): Promise<void> {
  return http.delete(`/sections/${sectionId}`, { confirm });
}
