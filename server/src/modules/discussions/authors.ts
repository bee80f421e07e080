import type { MemberSummary } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { attachPhotoUrl, type MemberSummaryRow } from '../members/summary';

/** A thread or a post as SQL returns it. */
export type AuthoredRow<Resource> = Omit<Resource, 'author'> & { author: MemberSummaryRow };

export function attachAuthorPhotoUrl<Row extends { author: MemberSummaryRow }>(
  context: InstitutionContext,
  row: Row,
): Omit<Row, 'author'> & { author: MemberSummary } {
  return { ...row, author: attachPhotoUrl(context, row.author) };
}
