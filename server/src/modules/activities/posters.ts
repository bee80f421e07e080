import { IMAGE_MIME_TYPES, type ActivityDetail } from '@sivitas/contract';
import { z } from 'zod';
import { runInTransaction, type MemberContext } from '../../context';
import { deleteFiles, storeUpload } from '../files/service';
import { assertCanManageActivity, lockManagedActivity } from './access';
import { isPosterInUse, updateActivity } from './repository';
import { getActivity } from './service';

async function replacePoster(
  transaction: MemberContext,
  activityId: string,
  posterFileId: string | null,
): Promise<ActivityDetail> {
  const before = await lockManagedActivity(transaction, activityId);
  await updateActivity(transaction, { ...before, posterFileId });
  // A duplicated activity shares the file of its source.
  if (before.posterFileId && !(await isPosterInUse(transaction, before.posterFileId))) {
    await deleteFiles(transaction, [before.posterFileId]);
  }
  return getActivity(transaction, activityId);
}

export async function uploadPoster(
  context: MemberContext,
  activityId: string,
  request: Request,
): Promise<ActivityDetail> {
  await assertCanManageActivity(context, activityId);
  const options = { request, mimeTypes: IMAGE_MIME_TYPES, fieldsSchema: z.object({}) };
  return storeUpload(context, options, (transaction, file) =>
    replacePoster(transaction, activityId, file.id),
  );
}

export function removePoster(context: MemberContext, activityId: string): Promise<ActivityDetail> {
  return runInTransaction(context, transaction => replacePoster(transaction, activityId, null));
}
