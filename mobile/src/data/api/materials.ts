import type { Material, MaterialInput, Page } from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { HttpClient, TransferControls } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export interface MaterialUpload extends TransferControls {
  sectionId: string;
  fields: Required<MaterialInput>;
  file: LocalFile;
}

export function listMaterials(
  http: HttpClient,
  sectionId: string,
  pageRequest: PageRequest,
): Promise<Page<Material>> {
  return http.get(`/sections/${sectionId}/materials`, pageRequest);
}

export function uploadMaterial(
  http: HttpClient,
  { sectionId, ...upload }: MaterialUpload,
): Promise<Material> {
  return http.uploadFile(`/sections/${sectionId}/materials`, upload);
}

export function removeMaterial(http: HttpClient, materialId: string): Promise<void> {
  return http.delete(`/materials/${materialId}`);
}
