import type { Section, SectionDetail } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listOwnSections(http: HttpClient, termId: string): Promise<Section[]> {
  return fetchAllPages(pageRequest => http.get('/sections', { termId, ...pageRequest }));
}

export function getSection(http: HttpClient, sectionId: string): Promise<SectionDetail> {
  return http.get(`/sections/${sectionId}`);
}
