import { createRoute } from '@hono/zod-openapi';
import { createPageSchema, notificationSchema, pageQuerySchema } from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { selectNotifications } from './repository';

export const notificationRouter = createMemberRouter();

notificationRouter.openapi(
  createRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    request: { query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(notificationSchema)),
  }),
  async c => c.json(await selectNotifications(c.var.context, c.req.valid('query')), 200),
);
