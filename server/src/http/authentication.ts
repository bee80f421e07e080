import type { HonoRequest, MiddlewareHandler } from 'hono';
import { AppError } from '../errors';
import { authenticateToken } from '../modules/auth/sessionService';
import type { MemberEnvironment } from './router';

export function getBearerToken(request: HonoRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.header('Authorization') ?? '')?.[1];
  if (!token) throw new AppError('unauthenticated', 'the Authorization header has no bearer token');
  return token;
}

export const requireSession: MiddlewareHandler<MemberEnvironment> = async (c, next) => {
  c.set('context', await authenticateToken(c.get('dependencies'), getBearerToken(c.req)));
  await next();
};
