import type { ProfileUpdate } from '@sivitas/contract';
import type { MemberContext } from '../../context';

/** An absent field keeps its value. A null or empty `phone` clears it. */
export async function updateProfile(
  { database, institutionId, actor }: MemberContext,
  { phone, bio, language }: ProfileUpdate,
): Promise<void> {
  await database.execute(
    `UPDATE members
     SET phone = CASE WHEN $3 THEN nullif($4, '') ELSE phone END,
       bio = coalesce($5, bio), language = coalesce($6, language)
     WHERE institution_id = $1 AND id = $2`,
    [institutionId, actor.id, phone !== undefined, phone, bio, language],
  );
}

export async function updatePhotoFileId(
  { database, institutionId, actor }: MemberContext,
  photoFileId: string | null,
): Promise<void> {
  await database.execute(
    'UPDATE members SET photo_file_id = $3 WHERE institution_id = $1 AND id = $2',
    [institutionId, actor.id, photoFileId],
  );
}
