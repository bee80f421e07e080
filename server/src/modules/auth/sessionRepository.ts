import type { Actor, InstitutionContext } from '../../context';
import type { Database } from '../../infrastructure/database/database';

export interface SessionDevice {
  deviceName: string;
  appVersion: string;
}

interface SessionRow {
  actor: Actor;
  active: boolean;
  institutionId: string;
  timezone: string;
  lastUsedAt: string;
}

export async function insertSession(
  { database, institutionId, now }: InstitutionContext,
  session: SessionDevice & { tokenHash: string; memberId: string },
): Promise<void> {
  await database.execute(
    `INSERT INTO sessions
       (institution_id, token_hash, member_id, device_name, app_version, created_at, last_used_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6)`,
    [
      institutionId,
      session.tokenHash,
      session.memberId,
      session.deviceName,
      session.appVersion,
      now,
    ],
  );
}

export function findSession(
  database: Database,
  tokenHash: string,
): Promise<SessionRow | undefined> {
  return database.queryFirstRow(
    `SELECT json_build_object('id', member.id, 'role', member.role, 'fullName', member.full_name,
         'canOrganize', member.can_organize) AS actor,
       member.active, institution.id AS "institutionId", institution.timezone,
       session.last_used_at AS "lastUsedAt"
     FROM sessions session
     JOIN members member
       ON member.institution_id = session.institution_id AND member.id = session.member_id
     JOIN institutions institution ON institution.id = session.institution_id
     WHERE session.token_hash = $1`,
    [tokenHash],
  );
}

export async function updateLastUsedAt(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await database.execute('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteMemberSessions(
  { database, institutionId }: InstitutionContext,
  memberIds: string[],
): Promise<void> {
  await database.execute(
    'DELETE FROM sessions WHERE institution_id = $1 AND member_id = ANY ($2)',
    [institutionId, memberIds],
  );
}

export function deleteInstitutionSessions({
  database,
  institutionId,
}: InstitutionContext): Promise<number> {
  return database.execute('DELETE FROM sessions WHERE institution_id = $1', [institutionId]);
}

export async function deleteSessionsUsedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE last_used_at < $1', [cutoff]);
}
