import type { Material } from '@sivitas/contract';
import {
  listMaterials,
  removeMaterial,
  uploadMaterial,
  type MaterialUpload,
} from '@data/api/materials';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { usePagedQuery, type PagedQuery } from '../api/useApiQuery';

export function useMaterialsQuery(sectionId: string): PagedQuery<Material> {
  return usePagedQuery({
    queryKey: ['section', sectionId, 'materials'],
    fetchPage: (http, pageRequest) => listMaterials(http, sectionId, pageRequest),
  });
}

export function useUploadMaterialMutation(): ApiMutation<Material, MaterialUpload> {
  return useApiMutation(uploadMaterial);
}

export function useRemoveMaterialMutation(): ApiMutation<void, string> {
  return useApiMutation(removeMaterial);
}
