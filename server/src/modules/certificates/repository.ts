import type { Page, PageQuery, Participation } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { createPage, decodeCursor, MAX_UUID } from '../../http/pagination';
import type { Database } from '../../infrastructure/database/database';
import { timestampSortKeySchema } from '../sortKeys';

/** A registration with its activity. */
interface ParticipationRow extends Participation {
  activityId: string;
  activityTitle: string;
  place: string;
  certificateNumber: string | null;
}

/** A registration that has a certificate number, with all that its certificate shows. */
export interface CertificateRow extends ParticipationRow {
  certificateId: string;
  certificateNumber: string;
  fullName: string;
  memberNumber: string;
  unit: string;
  organizerName: string;
  institutionName: string;
  timezone: string;
}

const PARTICIPATION_COLUMNS = `activity.id AS "activityId", activity.title AS "activityTitle",
  activity.status, activity.start_at AS "startAt", activity.end_at AS "endAt", activity.place,
  activity.certificates_enabled AS "certificatesEnabled",
  registration.checked_in_at AS "checkedInAt",
  registration.certificate_number AS "certificateNumber"`;

const PARTICIPATION_TABLES = `activity_registrations registration
  JOIN activities activity
    ON (activity.institution_id, activity.id) = (registration.institution_id, registration.activity_id)`;

const SELECT_CERTIFICATE = `SELECT ${PARTICIPATION_COLUMNS},
    registration.certificate_id AS "certificateId", member.full_name AS "fullName",
    member.member_number AS "memberNumber", member.unit, organizer.full_name AS "organizerName",
    institution.name AS "institutionName", institution.timezone
  FROM ${PARTICIPATION_TABLES}
  JOIN institutions institution ON institution.id = registration.institution_id
  JOIN members member ON (member.institution_id, member.id) = (institution.id, registration.member_id)
  JOIN members organizer
    ON (organizer.institution_id, organizer.id) = (institution.id, activity.organizer_id)`;

export function findOwnCertificate(
  { database, institutionId, actor }: MemberContext,
  activityId: string,
): Promise<CertificateRow | undefined> {
  return database.queryFirstRow(
    `${SELECT_CERTIFICATE}
     WHERE registration.institution_id = $1 AND registration.activity_id = $2
       AND registration.member_id = $3 AND registration.certificate_id IS NOT NULL`,
    [institutionId, activityId, actor.id],
  );
}

/** Searches every institution, because the verification page has no session. */
export function findCertificateById(
  database: Database,
  certificateId: string,
): Promise<CertificateRow | undefined> {
  return database.queryFirstRow(`${SELECT_CERTIFICATE} WHERE registration.certificate_id = $1`, [
    certificateId,
  ]);
}

export async function selectPastParticipations(
  { database, institutionId, actor, now }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ParticipationRow>> {
  const sortKey = decodeCursor(cursor, timestampSortKeySchema) ?? ['infinity', MAX_UUID];
  const rows = await database.queryRows<ParticipationRow>(
    `SELECT ${PARTICIPATION_COLUMNS} FROM ${PARTICIPATION_TABLES}
     WHERE registration.institution_id = $1 AND registration.member_id = $2
       AND activity.end_at <= $3 AND activity.status <> 'cancelled'
       AND (activity.start_at, activity.id) < ($4, $5)
     ORDER BY activity.start_at DESC, activity.id DESC
     LIMIT $6`,
    [institutionId, actor.id, now, ...sortKey, limit + 1],
  );
  return createPage(rows, limit, row => [row.startAt, row.activityId]);
}
