import type { Language } from '@sivitas/contract';
import type { Database } from '../../infrastructure/database/database';
import type { SsoIdentity } from '../../infrastructure/sso/oidc';

export interface SignInAttempt {
  state: string;
  institutionId: string;
  codeChallenge: string;
  redirectUri: string;
  language: Language;
  providerVerifier: string;
}

export async function insertAttempt(
  database: Database,
  attempt: SignInAttempt,
  expiresAt: Date,
): Promise<void> {
  await database.execute(
    `INSERT INTO sign_in_attempts
       (state, institution_id, code_challenge, redirect_uri, language, provider_verifier, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      attempt.state,
      attempt.institutionId,
      attempt.codeChallenge,
      attempt.redirectUri,
      attempt.language,
      attempt.providerVerifier,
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
       redirect_uri AS "redirectUri", language, provider_verifier AS "providerVerifier"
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
