import type { InstitutionContext } from '../../../context';
import { MEMBER_COLUMNS, type MemberRow } from '../../members/repository';

/**
 * Matches without case. The keys of the result are the `values` as given. LIMIT keeps the lookup
 * on the index while an import outgrows the table's statistics.
 */
export async function selectMembersBy(
  { database, institutionId }: InstitutionContext,
  column: 'member_number' | 'email',
  values: (string | undefined)[],
): Promise<Map<string | undefined, MemberRow>> {
  const rows = await database.queryUnprepared<MemberRow & { value: string }>(
    `SELECT input.value, member.* FROM unnest($2::text[]) AS input (value), LATERAL (
       SELECT ${MEMBER_COLUMNS} FROM members
       WHERE institution_id = $1 AND lower(${column}) = lower(input.value)
       LIMIT 1
     ) member`,
    [institutionId, [...new Set(values)]],
  );
  return new Map(rows.map(({ value, ...member }) => [value, member]));
}

export function lockMembers(
  { database, institutionId }: InstitutionContext,
  memberIds: string[],
): Promise<MemberRow[]> {
  return database.queryUnprepared(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE institution_id = $1 AND id = ANY ($2)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [institutionId, memberIds],
  );
}
