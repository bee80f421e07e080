import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { describeEmptyResponse, describeOkResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';

export const healthRouter = createPublicRouter();

healthRouter.openapi(
  createRoute({
    method: 'get',
    path: '/health/live',
    summary: 'Check that the process answers',
    security: [],
    responses: describeEmptyResponse(),
  }),
  c => c.body(null, 204),
);

healthRouter.openapi(
  createRoute({
    method: 'get',
    path: '/health/ready',
    summary: 'Check that the database answers',
    security: [],
    responses: describeOkResponse(z.object({ status: z.string() })),
  }),
  async c => {
    await c.var.dependencies.database.execute('SELECT 1');
    return c.json({ status: 'ready' }, 200);
  },
);
