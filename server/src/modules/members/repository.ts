import {
  createOptionalTextSchema,
  idSchema,
  type Member,
  type MemberInput,
  type MemberListQuery,
  type Page,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import type { SsoSettings } from '../../infrastructure/sso/settings';
import type { WithPhotoFileId } from './summary';

export type MemberRow = WithPhotoFileId<Member>;

const MEMBER_COLUMNS = `id, institution_id AS "institutionId", member_number AS "memberNumber",
  full_name AS "fullName", email, phone, role, unit, photo_file_id AS "photoFileId", bio, active,
  can_organize AS "canOrganize", sso_subject IS NOT NULL AS "hasSsoSubject", language,
  created_at AS "createdAt"`;

/** The cursor of a list ordered by (sort_name, id). It holds the full name and the member's id. */
export const memberSortKeySchema = z.tuple([createOptionalTextSchema(200), idSchema]);

export function findMember(
  { database, institutionId }: InstitutionContext,
  memberId: string,
): Promise<MemberRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE institution_id = $1 AND id = $2`,
    [institutionId, memberId],
  );
}

export async function selectMembers(
  { database, institutionId }: InstitutionContext,
  { query, role, status, cursor, limit }: MemberListQuery,
): Promise<Page<MemberRow>> {
  const [afterName, afterId] = decodeCursor(cursor, memberSortKeySchema) ?? ['', MIN_UUID];
  const rows = await database.queryUnprepared<MemberRow>(
    `SELECT ${MEMBER_COLUMNS} FROM members
     WHERE institution_id = $1
       AND (sort_name, id) > (normalize_search_text($2), $3)
       AND ($4::text IS NULL OR matches_search(search_text, $4))
       AND ($5::text IS NULL OR role = $5 OR ($5 = 'teaching' AND role <> 'student'))
       AND ($6::text IS NULL OR active = ($6 = 'active'))
     ORDER BY sort_name, id
     LIMIT $7`,
    [institutionId, afterName, afterId, query || null, role, status, limit + 1],
  );
  return createPage(rows, limit, member => [member.fullName, member.id]);
}

/** Locks the member whose `memberField` equals the earliest of `identifiers`, ignoring case. */
export function lockMemberByIdentifiers(
  { database, institutionId }: InstitutionContext,
  memberField: SsoSettings['memberField'],
  identifiers: string[],
): Promise<(MemberRow & { ssoSubject: string | null }) | undefined> {
  const column = memberField === 'email' ? 'email' : 'member_number';
  return database.queryFirstRow(
    `SELECT ${MEMBER_COLUMNS}, sso_subject AS "ssoSubject"
     FROM unnest($2::text[]) WITH ORDINALITY AS identifier (value, position)
     JOIN members ON institution_id = $1 AND lower(${column}) = lower(identifier.value)
     ORDER BY identifier.position
     LIMIT 1
     FOR NO KEY UPDATE OF members`,
    [institutionId, identifiers],
  );
}

export function insertMember(
  { database, institutionId, now }: InstitutionContext,
  { memberNumber, fullName, email, role, unit, active = true, canOrganize = false }: MemberInput,
): Promise<MemberRow> {
  return database.queryOneRow(
    `INSERT INTO members
       (institution_id, member_number, full_name, email, role, unit, active, can_organize, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${MEMBER_COLUMNS}`,
    [institutionId, memberNumber, fullName, email, role, unit, active, canOrganize, now],
  );
}

export function updateMember(
  { database, institutionId }: InstitutionContext,
  { id, memberNumber, fullName, email, role, unit, active, canOrganize }: MemberRow,
): Promise<MemberRow> {
  return database.queryOneRow(
    `UPDATE members
     SET member_number = $3, full_name = $4, email = $5, role = $6, unit = $7, active = $8,
       can_organize = $9
     WHERE institution_id = $1 AND id = $2
     RETURNING ${MEMBER_COLUMNS}`,
    [institutionId, id, memberNumber, fullName, email, role, unit, active, canOrganize],
  );
}

export function updateSsoSubject(
  { database, institutionId }: InstitutionContext,
  memberId: string,
  ssoSubject: string | null,
): Promise<MemberRow> {
  return database.queryOneRow(
    `UPDATE members SET sso_subject = $3 WHERE institution_id = $1 AND id = $2
     RETURNING ${MEMBER_COLUMNS}`,
    [institutionId, memberId, ssoSubject],
  );
}
