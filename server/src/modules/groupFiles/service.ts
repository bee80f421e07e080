import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_MIME_TYPES,
  groupFileInputSchema,
  type GroupFile,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { assertIsOwnRecord } from '../clientIds';
import { deleteFiles, openDownload, storeUpload } from '../files/service';
import { assertCanReadGroup } from '../groups/access';
import { findGroupFile, insertGroupFile, selectGroupFiles } from './repository';

async function getGroupFile(
  context: MemberContext,
  groupFileId: string,
): Promise<GroupFile & { fileId: string }> {
  return requireFound(await findGroupFile(context, groupFileId), `group file ${groupFileId}`);
}

export async function listGroupFiles(
  context: MemberContext,
  groupId: string,
  query: PageQuery,
): Promise<Page<GroupFile>> {
  await assertCanReadGroup(context, groupId);
  return selectGroupFiles(context, groupId, query);
}

export async function createGroupFile(
  context: MemberContext,
  groupId: string,
  request: Request,
): Promise<GroupFile> {
  await assertCanReadGroup(context, groupId);
  const options = {
    request,
    mimeTypes: ATTACHMENT_MIME_TYPES,
    fieldsSchema: groupFileInputSchema,
  };
  return storeUpload(context, options, async (transaction, upload, { id = randomUUID() }) => {
    await insertGroupFile(transaction, { id, groupId, fileId: upload.id });
    const { fileId, ...groupFile } = await getGroupFile(transaction, id);
    assertIsOwnRecord(id, groupFile, { uploadedBy: context.actor.id, groupId });
    const isReplay = fileId !== upload.id;
    if (isReplay) await deleteFiles(transaction, [upload.id]);
    return groupFile;
  });
}

export async function openGroupFile(
  context: MemberContext,
  groupFileId: string,
): Promise<Download> {
  const { groupId, fileId } = await getGroupFile(context, groupFileId);
  await assertCanReadGroup(context, groupId);
  return openDownload(context, fileId);
}

/** Admits the uploader, the group's owner and admins. */
export async function removeGroupFile(context: MemberContext, groupFileId: string): Promise<void> {
  const { actor } = context;
  const { groupId, fileId, uploadedBy } = await getGroupFile(context, groupFileId);
  const { canManage } = await assertCanReadGroup(context, groupId);
  if (!canManage && uploadedBy !== actor.id) {
    throw new AppError('forbidden', `member ${actor.id} did not upload group file ${groupFileId}`);
  }
  // The foreign key cascades to the group_files row.
  await runInTransaction(context, transaction => deleteFiles(transaction, [fileId]));
}
