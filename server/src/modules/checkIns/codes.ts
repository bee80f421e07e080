import { CHECK_IN_CODE_LENGTH, CHECK_IN_CODE_PERIOD_MS, type CheckInCode } from '@sivitas/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { InstitutionContext, MemberContext } from '../../context';
import { AppError } from '../../errors';
import { translateDatabaseError } from '../../infrastructure/database/errors';
import { areSecretsEqual, signMessage } from '../../infrastructure/secrets';

const MAX_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_SECONDS = 120;

/** `periodOffset` is 0 for the current code and -1 for the previous one. */
function deriveCode(context: InstitutionContext, activityId: string, periodOffset: number): string {
  const period = Math.floor(context.now.getTime() / CHECK_IN_CODE_PERIOD_MS) + periodOffset;
  const message = `check-in:${context.institutionId}:${activityId}:${period}`;
  const value = signMessage(context.config.secretKey, message).readUInt32BE();
  return String(value % 10 ** CHECK_IN_CODE_LENGTH).padStart(CHECK_IN_CODE_LENGTH, '0');
}

export function createCheckInCode(context: InstitutionContext, activityId: string): CheckInCode {
  const code = deriveCode(context, activityId, 0);
  return {
    code,
    url: `${context.config.publicUrl}/check-in/${activityId}/${code}`,
    rotatesInMs: CHECK_IN_CODE_PERIOD_MS - (context.now.getTime() % CHECK_IN_CODE_PERIOD_MS),
  };
}

/** The count is in PostgreSQL, so that it holds across server instances. */
async function consumeAttempt({ database, institutionId, actor }: MemberContext): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'check_in_attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: institutionId,
    points: MAX_ATTEMPT_COUNT,
    duration: ATTEMPT_WINDOW_SECONDS,
  });
  try {
    await limiter.consume(actor.id);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw translateDatabaseError(rejection);
    throw new AppError('rate_limited', `more than ${MAX_ATTEMPT_COUNT} codes were tried`, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

export async function verifyCheckInCode(
  context: MemberContext,
  activityId: string,
  code: string,
): Promise<void> {
  // The attempt is counted before the comparison, so that concurrent guesses share the limit.
  await consumeAttempt(context);
  const validCodes = [deriveCode(context, activityId, 0), deriveCode(context, activityId, -1)];
  if (!validCodes.some(validCode => areSecretsEqual(validCode, code))) {
    throw new AppError('check_in_code_invalid', 'code is wrong or has expired');
  }
}
