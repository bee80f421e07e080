import type { Institution } from '@sivitas/contract';
import type { Database } from '../../infrastructure/database/database';
import type { SsoSettings } from '../../infrastructure/sso/settings';

export interface InstitutionRow extends Institution {
  ssoSettings: SsoSettings;
}

const INSTITUTION_COLUMNS = `id, name, sso_domain AS "ssoDomain", timezone,
  sso_settings AS "ssoSettings"`;

export function insertInstitution(
  database: Database,
  institution: Omit<InstitutionRow, 'id'>,
): Promise<InstitutionRow> {
  return database.queryOneRow(
    `INSERT INTO institutions (name, sso_domain, timezone, sso_settings)
     VALUES ($1, $2, $3, $4)
     RETURNING ${INSTITUTION_COLUMNS}`,
    [institution.name, institution.ssoDomain, institution.timezone, institution.ssoSettings],
  );
}

export function findInstitutionByDomain(
  database: Database,
  domain: string,
): Promise<InstitutionRow | undefined> {
  return database.queryFirstRow(
    `SELECT ${INSTITUTION_COLUMNS} FROM institutions WHERE sso_domain = $1`,
    [domain],
  );
}

export function selectInstitution(
  database: Database,
  institutionId: string,
): Promise<InstitutionRow> {
  return database.queryOneRow(`SELECT ${INSTITUTION_COLUMNS} FROM institutions WHERE id = $1`, [
    institutionId,
  ]);
}

export function selectInstitutions(database: Database): Promise<InstitutionRow[]> {
  return database.queryRows(`SELECT ${INSTITUTION_COLUMNS} FROM institutions ORDER BY sso_domain`);
}

/** FOR UPDATE also blocks new sign-in attempts, whose foreign key references this row. */
export function lockInstitution(
  database: Database,
  institutionId: string,
): Promise<InstitutionRow> {
  return database.queryOneRow(
    `SELECT ${INSTITUTION_COLUMNS} FROM institutions WHERE id = $1 FOR UPDATE`,
    [institutionId],
  );
}

export async function updateInstitution(
  database: Database,
  { id, name, ssoDomain, timezone, ssoSettings }: InstitutionRow,
): Promise<void> {
  await database.execute(
    `UPDATE institutions SET name = $2, sso_domain = $3, timezone = $4, sso_settings = $5
     WHERE id = $1`,
    [id, name, ssoDomain, timezone, ssoSettings],
  );
}

export async function clearSsoSubjects(database: Database, institutionId: string): Promise<void> {
  await database.execute(
    'UPDATE members SET sso_subject = NULL WHERE institution_id = $1 AND sso_subject IS NOT NULL',
    [institutionId],
  );
}
