import type { Language } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import type { Database } from '../../infrastructure/database/database';

export interface SsoIdentity {
  subject: string;
  /** The trusted values of the institution's identity claims. */
  identifiers: string[];
}

export interface SignInAttempt {
  state: string;
  institutionId: string;
  codeChallenge: string;
  redirectUri: string;
  language: Language;
  providerVerifier: string;
  promptLogin: boolean;
}

export async function insertAttempt(
  database: Database,
  attempt: SignInAttempt,
  expiresAt: Date,
): Promise<void> {
  await database.execute(
    `INSERT INTO sign_in_attempts
       (state, institution_id, code_challenge, redirect_uri, language, provider_verifier,
        prompt_login, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      attempt.state,
      attempt.institutionId,
      attempt.codeChallenge,
      attempt.redirectUri,
      attempt.language,
      attempt.providerVerifier,
      attempt.promptLogin,
      expiresAt,
    ],
  );
}

export function findUnansweredAttempt(
  database: Database,
  state: string,
  now: Date,
): Promise<SignInAttempt | undefined> {
  return database.queryFirstRow(
    `SELECT state, institution_id AS "institutionId", code_challenge AS "codeChallenge",
       redirect_uri AS "redirectUri", language, provider_verifier AS "providerVerifier",
       prompt_login AS "promptLogin"
     FROM sign_in_attempts
     WHERE state = $1 AND code_hash IS NULL AND expires_at > $2`,
    [state, now],
  );
}

export async function updateAttemptIdentity(
  database: Database,
  state: string,
  answer: SsoIdentity & { codeHash: string; expiresAt: Date },
): Promise<void> {
  await database.execute(
    `UPDATE sign_in_attempts SET subject = $2, identifiers = $3, code_hash = $4, expires_at = $5
     WHERE state = $1`,
    [state, answer.subject, answer.identifiers, answer.codeHash, answer.expiresAt],
  );
}

/** Deleting the row makes the code single-use. A wrong verifier deletes nothing. */
export function deleteAnsweredAttempt(
  database: Database,
  { codeHash, codeChallenge, now }: { codeHash: string; codeChallenge: string; now: Date },
): Promise<(SsoIdentity & { institutionId: string }) | undefined> {
  return database.queryFirstRow(
    `DELETE FROM sign_in_attempts
     WHERE code_hash = $1 AND code_challenge = $2 AND expires_at > $3
     RETURNING institution_id AS "institutionId", subject, identifiers`,
    [codeHash, codeChallenge, now],
  );
}

export async function deleteInstitutionAttempts({
  database,
  institutionId,
}: InstitutionContext): Promise<void> {
  await database.execute('DELETE FROM sign_in_attempts WHERE institution_id = $1', [institutionId]);
}

export async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  await database.execute('DELETE FROM sign_in_attempts WHERE expires_at <= $1', [now]);
}
