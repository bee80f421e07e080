import { IMAGE_MIME_TYPES, type Member, type ProfileUpdate } from '@sivitas/contract';
import { z } from 'zod';
import { runInTransaction, type MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { deleteFiles, storeUpload } from '../files/service';
import { lockMember } from '../members/repository';
import { getOwnMember } from '../members/service';
import { attachPhotoUrl } from '../members/summary';
import { updatePhotoFileId, updateProfile } from './repository';

export async function editProfile(context: MemberContext, update: ProfileUpdate): Promise<Member> {
  await updateProfile(context, update);
  return getOwnMember(context);
}

async function replacePhoto(
  transaction: MemberContext,
  photoFileId: string | null,
): Promise<Member> {
  const { id } = transaction.actor;
  // The lock makes each of several concurrent uploads delete the file of the one before it.
  const member = requireFound(await lockMember(transaction, id), `member ${id}`);
  await updatePhotoFileId(transaction, photoFileId);
  if (member.photoFileId) await deleteFiles(transaction, [member.photoFileId]);
  return attachPhotoUrl(transaction, { ...member, photoFileId });
}

export function uploadPhoto(context: MemberContext, request: Request): Promise<Member> {
  const options = { request, mimeTypes: IMAGE_MIME_TYPES, fieldsSchema: z.object({}) };
  return storeUpload(context, options, (transaction, file) => replacePhoto(transaction, file.id));
}

export function removePhoto(context: MemberContext): Promise<Member> {
  return runInTransaction(context, transaction => replacePhoto(transaction, null));
}
