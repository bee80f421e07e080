import { randomUUID } from 'node:crypto';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { isErrorCode, statusByErrorCode, type ErrorResponse } from '@sivitas/contract';
import { Hono, type Context, type MiddlewareHandler, type Next } from 'hono';
import { z } from 'zod';

const faultSchema = z.object({
  /**
   * `fail` answers 503. `refuse` answers with `code`. `disconnect` drops the connection before the
   * server sees the request, and `loseResponse` after the server has handled it.
   */
  action: z.enum(['delay', 'fail', 'refuse', 'disconnect', 'loseResponse', 'captivePortal']),
  delayMs: z.number().default(3000),
  code: z.string().default('forbidden'),
  /** A regular expression for `METHOD /path`. */
  requestPattern: z.string().default(''),
  /** Limits the fault to one session, so that parallel tests do not affect each other. */
  token: z.string().optional(),
  /** How many requests the fault affects. Unlimited by default. */
  requestCount: z.int().optional(),
});
export type FaultInput = z.input<typeof faultSchema>;
type Fault = z.infer<typeof faultSchema>;

type Environment = { Bindings: HttpBindings };

function respondWithCode(c: Context, code: string): Response {
  const body: ErrorResponse = {
    code,
    message: 'injected fault',
    details: {},
    requestId: randomUUID(),
  };
  return c.json(body, isErrorCode(code) ? statusByErrorCode[code] : 500);
}

function dropConnection(c: Context<Environment>): Response {
  c.env.outgoing.destroy();
  return RESPONSE_ALREADY_SENT;
}

async function applyFault(
  fault: Fault,
  c: Context<Environment>,
  next: Next,
): Promise<Response | void> {
  switch (fault.action) {
    case 'delay':
      await waitForDelay(fault.delayMs, undefined, { ref: false });
      return next();
    case 'fail':
      return respondWithCode(c, 'unavailable');
    case 'refuse':
      return respondWithCode(c, fault.code);
    case 'disconnect':
      return dropConnection(c);
    case 'loseResponse':
      await next();
      return dropConnection(c);
    case 'captivePortal':
      return c.html('<h1>Sign in to the campus Wi-Fi</h1>');
  }
}

function isFaultApplicable(fault: Fault, c: Context): boolean {
  return (
    fault.requestCount !== 0 &&
    new RegExp(fault.requestPattern).test(`${c.req.method} ${c.req.path}`) &&
    (!fault.token || c.req.header('Authorization') === `Bearer ${fault.token}`)
  );
}

/** `middleware` goes around the real server. `controls` adds (POST) and removes (DELETE) faults. */
export function createFaultInjection(): {
  middleware: MiddlewareHandler<Environment>;
  controls: Hono;
} {
  let faults: Fault[] = [];

  const controls = new Hono();
  controls.post('/', async c => {
    faults.push(faultSchema.parse(await c.req.json()));
    return c.body(null, 204);
  });
  controls.delete('/', c => {
    faults = faults.filter(fault => fault.token !== c.req.query('token'));
    return c.body(null, 204);
  });

  return {
    controls,
    middleware: (c, next) => {
      const fault = faults.find(candidate => isFaultApplicable(candidate, c));
      if (!fault) return next();
      if (fault.requestCount) fault.requestCount--;
      return applyFault(fault, c, next);
    },
  };
}
