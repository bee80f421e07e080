import { isIP } from 'node:net';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../errors';
import type { MemberEnvironment } from './router';

const MEMBER_WINDOW_SECONDS = 60;
const SIGN_IN_WINDOW_SECONDS = 300;
/** The limit for all addresses together, as a multiple of the limit for one. */
const SIGN_IN_TOTAL_FACTOR = 3;

async function consumePoint(limiter: RateLimiterMemory, key: string): Promise<void> {
  await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
    const message = `more than ${limiter.points} requests were sent in ${limiter.duration} s`;
    throw new AppError('rate_limited', message, {
      retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    });
  });
}

/** Counts by member, because a whole campus shares one address. Each instance counts by itself. */
export function limitMemberRequests(requestLimit: number): MiddlewareHandler<MemberEnvironment> {
  const limiter = new RateLimiterMemory({ points: requestLimit, duration: MEMBER_WINDOW_SECONDS });
  return async (c, next) => {
    await consumePoint(limiter, c.get('context').actor.id);
    await next();
  };
}

/** The reverse proxy appends the last entry. A client can forge the earlier ones. */
function getClientAddress(request: HonoRequest): string {
  const address = request.header('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
  return isIP(address) ? address : 'unknown';
}

/**
 * The total limit bounds the rows in `sign_in_attempts`. `addressLimit` is lower, so that one
 * address cannot block the sign-ins of the others.
 */
export function limitSignInStarts(addressLimit: number): MiddlewareHandler {
  const duration = SIGN_IN_WINDOW_SECONDS;
  const addressLimiter = new RateLimiterMemory({ points: addressLimit, duration });
  const totalLimiter = new RateLimiterMemory({
    points: addressLimit * SIGN_IN_TOTAL_FACTOR,
    duration,
  });
  return async (c, next) => {
    // The total is checked first, so that it also bounds the number of addresses in memory.
    try {
      await consumePoint(totalLimiter, 'total');
      await consumePoint(addressLimiter, getClientAddress(c.req));
    } catch (error) {
      await totalLimiter.reward('total');
      throw error;
    }
    await next();
  };
}
