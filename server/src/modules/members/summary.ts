import type { MemberSummary } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { signImageUrl } from '../files/imageUrls';

/** A member as SQL returns it: with the photo's file id instead of a signed URL. */
export type WithPhotoFileId<Shape> = Omit<Shape, 'photoUrl'> & { photoFileId: string | null };
export type MemberSummaryRow = WithPhotoFileId<MemberSummary>;

/** A SQL expression that yields a `MemberSummaryRow` from the `members` row named `tableAlias`. */
export function buildMemberSummarySql(tableAlias: string): string {
  return `json_build_object(
    'id', ${tableAlias}.id, 'memberNumber', ${tableAlias}.member_number,
    'fullName', ${tableAlias}.full_name, 'role', ${tableAlias}.role, 'unit', ${tableAlias}.unit,
    'active', ${tableAlias}.active, 'photoFileId', ${tableAlias}.photo_file_id)`;
}

export function attachPhotoUrl<Row extends { photoFileId: string | null }>(
  context: InstitutionContext,
  { photoFileId, ...member }: Row,
): Omit<Row, 'photoFileId'> & { photoUrl: string | null } {
  return { ...member, photoUrl: signImageUrl(context, photoFileId) };
}
