import type {
  CheckIn,
  CheckInInput,
  Page,
  PageQuery,
  Registrant,
  WaitlistEntry,
} from '@sivitas/contract';
import { z } from 'zod';
import type { InstitutionContext } from '../../context';
import { createPage, decodeCursor, MIN_UUID } from '../../http/pagination';
import { buildMemberSummarySql, type MemberSummaryRow } from '../members/summary';
import { timestampSortKeySchema } from '../sortKeys';

export type RegistrantRow = Omit<Registrant, 'member'> & { member: MemberSummaryRow };
type WaitlistRow = Omit<WaitlistEntry, 'member'> & {
  member: MemberSummaryRow;
  sequenceNumber: number;
};

interface CheckInChange extends Required<CheckInInput> {
  activityId: string;
  memberId: string;
  /** Ends the certificate number, if this change assigns one. */
  certificateYear: string;
}

const ENTRY_COLUMNS = `entry.activity_id AS "activityId", entry.member_id AS "memberId",
  entry.created_at AS "createdAt", ${buildMemberSummarySql('member')} AS member`;

const JOIN_MEMBER =
  'JOIN members member ON member.institution_id = $1 AND member.id = entry.member_id';

const SELECT_REGISTRANTS = `SELECT ${ENTRY_COLUMNS}, entry.checked_in_at AS "checkedInAt"
  FROM activity_registrations entry ${JOIN_MEMBER}
  WHERE entry.institution_id = $1 AND entry.activity_id = $2`;

const CHECK_IN_COLUMNS = `activity_id AS "activityId", member_id AS "memberId",
  checked_in_at AS "checkedInAt"`;

const waitlistSortKeySchema = z.tuple([z.int()]);

export async function selectRegistrants(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RegistrantRow>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['-infinity', MIN_UUID];
  const rows = await database.queryRows<RegistrantRow>(
    `${SELECT_REGISTRANTS} AND (entry.created_at, entry.member_id) > ($3, $4)
     ORDER BY entry.created_at, entry.member_id
     LIMIT $5`,
    [institutionId, activityId, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, row => [row.createdAt, row.memberId]);
}

export function selectAllRegistrants(
  { database, institutionId }: InstitutionContext,
  activityId: string,
): Promise<RegistrantRow[]> {
  return database.queryRows(`${SELECT_REGISTRANTS} ORDER BY member.sort_name, member.id`, [
    institutionId,
    activityId,
  ]);
}

export async function selectWaitlist(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WaitlistRow>> {
  const [afterSequenceNumber] = decodeCursor(cursor, waitlistSortKeySchema) ?? [0];
  const rows = await database.queryRows<WaitlistRow>(
    `SELECT ${ENTRY_COLUMNS}, entry.sequence_number AS "sequenceNumber", "waitlistPosition"
     FROM (
       SELECT *, row_number() OVER (ORDER BY sequence_number) AS "waitlistPosition"
       FROM activity_waitlist_entries WHERE institution_id = $1 AND activity_id = $2
     ) entry ${JOIN_MEMBER}
     WHERE entry.sequence_number > $3
     ORDER BY entry.sequence_number
     LIMIT $4`,
    [institutionId, activityId, afterSequenceNumber, limit + 1],
  );
  return createPage(rows, limit, row => [row.sequenceNumber]);
}

/** Returns undefined when the member is not registered. */
export function findCheckIn(
  { database, institutionId }: InstitutionContext,
  activityId: string,
  memberId: string,
): Promise<CheckIn | undefined> {
  return database.queryFirstRow(
    `SELECT ${CHECK_IN_COLUMNS} FROM activity_registrations
     WHERE institution_id = $1 AND activity_id = $2 AND member_id = $3`,
    [institutionId, activityId, memberId],
  );
}

/** Returns undefined when the member is not registered, or when a later change is stored. */
export function updateCheckIn(
  { database, institutionId }: InstitutionContext,
  { activityId, memberId, checkedIn, markedAt, certificateYear }: CheckInChange,
): Promise<CheckIn | undefined> {
  return database.queryFirstRow(
    `UPDATE activity_registrations
     SET check_in_marked_at = $4, checked_in_at = $5,
       certificate_id = coalesce(certificate_id, gen_random_uuid()),
       certificate_number =
         coalesce(certificate_number, nextval('certificate_serials') || '/SRT/' || $6)
     WHERE institution_id = $1 AND activity_id = $2 AND member_id = $3
       AND (check_in_marked_at IS NULL OR check_in_marked_at <= $4)
     RETURNING ${CHECK_IN_COLUMNS}`,
    [institutionId, activityId, memberId, markedAt, checkedIn ? markedAt : null, certificateYear],
  );
}
