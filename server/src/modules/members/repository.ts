import type { Member, MemberInput, MemberListQuery, Page } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import type { SsoSettings } from '../../infrastructure/sso/settings';
import { textSortKeySchema } from '../sortKeys';
import type { WithPhotoFileId } from './summary';

export type MemberRow = WithPhotoFileId<Member>;

export const MEMBER_COLUMNS = `id, institution_id AS "institutionId", member_number AS "memberNumber",
  full_name AS "fullName", email, phone, role, unit, photo_file_id AS "photoFileId", bio, active,
  can_organize AS "canOrganize", sso_subject IS NOT NULL AS "hasSsoSubject", language,
  created_at AS "createdAt"`;

const INPUT_COLUMN_TYPES = `"memberNumber" text, "fullName" text, email text, role text, unit text,
  active boolean, "canOrganize" boolean`;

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
  const [afterName, afterId] = decodeCursor(cursor, textSortKeySchema) ?? ['', MIN_UUID];
  const rows = await database.queryUnprepared<MemberRow>(
    `SELECT ${MEMBER_COLUMNS} FROM members
     WHERE institution_id = $1
       AND (untitled_sort_name, id) > (normalize_untitled_name($2), $3)
       AND ($4::text IS NULL OR matches_search(search_text, $4))
       AND ($5::text IS NULL OR role = $5 OR ($5 = 'teaching' AND role <> 'student'))
       AND ($6::text IS NULL OR active = ($6 = 'active'))
     ORDER BY untitled_sort_name, id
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

/** Serializes the transactions that change the role or status of this institution's members. */
export async function lockMemberChanges({
  database,
  institutionId,
}: InstitutionContext): Promise<void> {
  await database.execute(`SELECT pg_advisory_xact_lock(hashtext('members'), hashtext($1))`, [
    institutionId,
  ]);
}

export function lockMember(
  { database, institutionId }: InstitutionContext,
  memberId: string,
): Promise<MemberRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [institutionId, memberId],
  );
}

export async function selectActiveAdminIds({
  database,
  institutionId,
}: InstitutionContext): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM members WHERE institution_id = $1 AND role = 'admin' AND active`,
    [institutionId],
  );
  return rows.map(row => row.id);
}

/** Returns those of `memberIds` that teach, or are enrolled in, a section of any of `termIds`. */
export async function selectMemberIdsWithSections(
  { database, institutionId }: InstitutionContext,
  memberIds: string[],
  termIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT member.id FROM unnest($2::uuid[]) AS member (id)
     WHERE EXISTS (
       SELECT FROM sections
       WHERE institution_id = $1 AND lecturer_id = member.id AND term_id = ANY ($3)
     ) OR EXISTS (
       SELECT FROM enrollments
       WHERE institution_id = $1 AND student_id = member.id AND term_id = ANY ($3)
         AND status = 'active'
     )`,
    [institutionId, memberIds, termIds],
  );
  return rows.map(row => row.id);
}

export function insertMembers(
  { database, institutionId, now }: InstitutionContext,
  inputs: MemberInput[],
): Promise<MemberRow[]> {
  return database.queryRows(
    `INSERT INTO members
       (institution_id, created_at, member_number, full_name, email, role, unit, active, can_organize)
     SELECT $1, $2, "memberNumber", "fullName", email, role, unit,
       coalesce(active, true), coalesce("canOrganize", false)
     FROM json_to_recordset($3) AS input (${INPUT_COLUMN_TYPES})
     RETURNING ${MEMBER_COLUMNS}`,
    [institutionId, now, JSON.stringify(inputs)],
  );
}

/** Writes the fields that admins manage. A false `hasSsoSubject` clears the subject. */
export async function updateMembers(
  { database, institutionId }: InstitutionContext,
  members: MemberRow[],
): Promise<void> {
  await database.execute(
    `UPDATE members
     SET member_number = input."memberNumber", full_name = input."fullName", email = input.email,
       role = input.role, unit = input.unit, active = input.active,
       can_organize = input."canOrganize",
       sso_subject = CASE WHEN input."hasSsoSubject" THEN sso_subject END
     FROM json_to_recordset($2) AS input (id uuid, "hasSsoSubject" boolean, ${INPUT_COLUMN_TYPES})
     WHERE members.institution_id = $1 AND members.id = input.id`,
    [institutionId, JSON.stringify(members)],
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
