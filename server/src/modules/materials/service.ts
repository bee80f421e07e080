import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_MIME_TYPES,
  materialInputSchema,
  type Material,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { assertIsOwnRecord } from '../clientIds';
import { deleteFiles, openDownload, storeUpload } from '../files/service';
import { assertCanManageSection, assertCanReadSection } from '../sections/access';
import {
  deleteMaterial,
  findMaterial,
  insertMaterial,
  selectMaterials,
  type StoredMaterial,
} from './repository';

async function getStoredMaterial(
  context: MemberContext,
  materialId: string,
): Promise<StoredMaterial> {
  return requireFound(await findMaterial(context, materialId), `material ${materialId}`);
}

export async function listMaterials(
  context: MemberContext,
  sectionId: string,
  query: PageQuery,
): Promise<Page<Material>> {
  await assertCanReadSection(context, sectionId);
  return selectMaterials(context, sectionId, query);
}

export async function createMaterial(
  context: MemberContext,
  sectionId: string,
  request: Request,
): Promise<Material> {
  await assertCanManageSection(context, sectionId);
  const options = { request, mimeTypes: ATTACHMENT_MIME_TYPES, fieldsSchema: materialInputSchema };
  return storeUpload(context, options, async (transaction, file, { id = randomUUID(), title }) => {
    await insertMaterial(transaction, { id, sectionId, title, fileId: file.id });
    const { fileId, ...material } = await getStoredMaterial(transaction, id);
    assertIsOwnRecord(id, material, { uploadedBy: context.actor.id, sectionId });
    const isReplay = fileId !== file.id;
    if (isReplay) await deleteFiles(transaction, [file.id]);
    return material;
  });
}

export async function openMaterialFile(
  context: MemberContext,
  materialId: string,
): Promise<Download> {
  const { sectionId, fileId } = await getStoredMaterial(context, materialId);
  await assertCanReadSection(context, sectionId);
  return openDownload(context, fileId);
}

export async function removeMaterial(context: MemberContext, materialId: string): Promise<void> {
  const { sectionId, fileId } = await getStoredMaterial(context, materialId);
  await assertCanManageSection(context, sectionId);
  await runInTransaction(context, async transaction => {
    await deleteMaterial(transaction, materialId);
    await deleteFiles(transaction, [fileId]);
  });
}
