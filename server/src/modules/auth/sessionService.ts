import { DAY_MS, HOUR_MS } from '@sivitas/contract';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Dependencies, InstitutionContext, MemberContext } from '../../context';
import { AppError } from '../../errors';
import { generateToken, hashToken } from '../../infrastructure/secrets';
import {
  deleteInstitutionSessions,
  deleteSession,
  deleteSessionsUsedBefore,
  findSession,
  insertSession,
  updateLastUsedAt,
  type SessionDevice,
} from './sessionRepository';
import { deleteInstitutionAttempts } from './signInRepository';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
// last_used_at is written at most this often, so that most requests authenticate with one read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  context: InstitutionContext,
  memberId: string,
  { deviceName, appVersion }: SessionDevice,
): Promise<string> {
  const token = generateToken();
  await insertSession(context, { tokenHash: hashToken(token), memberId, deviceName, appVersion });
  return token;
}

export async function authenticateToken(
  dependencies: Dependencies,
  token: string,
): Promise<MemberContext> {
  const now = dependencies.clock.getTime();
  const tokenHash = hashToken(token);
  const session = await findSession(dependencies.database, tokenHash);
  if (!session) throw new AppError('unauthenticated', 'the bearer token has no session');

  const { actor, active, institutionId, timezone, lastUsedAt } = session;
  const idleMs = now.getTime() - Date.parse(lastUsedAt);
  if (idleMs > IDLE_TIMEOUT_MS) throw new AppError('unauthenticated', 'the session has expired');
  if (!active) throw new AppError('inactive', `member ${actor.id} is deactivated`);
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await updateLastUsedAt(dependencies.database, tokenHash, now);
  }
  return { ...dependencies, institutionId, timezone, actor, now };
}

export function endSession({ database }: Dependencies, token: string): Promise<void> {
  return deleteSession(database, hashToken(token));
}

/** Also ends the sign-ins in progress. Returns the number of ended sessions. */
export async function endInstitutionSessions(context: InstitutionContext): Promise<number> {
  // This waits for any transaction that is redeeming a code, so its session is deleted as well.
  await deleteInstitutionAttempts(context);
  return deleteInstitutionSessions(context);
}

export function removeExpiredSessions({ clock, database }: Dependencies): Promise<void> {
  return deleteSessionsUsedBefore(database, subMilliseconds(clock.getTime(), IDLE_TIMEOUT_MS));
}
