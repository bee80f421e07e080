import { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies, MemberContext } from '../context';

export interface PublicEnvironment {
  Variables: { dependencies: Dependencies; requestId: string };
}

export interface MemberEnvironment {
  Variables: PublicEnvironment['Variables'] & { context: MemberContext };
}

/** For routes that need no session. */
export function createPublicRouter(): OpenAPIHono<PublicEnvironment> {
  return new OpenAPIHono<PublicEnvironment>();
}

/** For routes behind the session check, which sets `c.var.context`. */
export function createMemberRouter(): OpenAPIHono<MemberEnvironment> {
  return new OpenAPIHono<MemberEnvironment>();
}
