import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  notificationSchema,
  pageQuerySchema,
} from '@sivitas/contract';
import { describeEmptyResponse, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { selectNotifications, updateAllReadTimes } from './repository';
import { markNotificationRead } from './service';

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

notificationRouter.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/read',
    summary: "Mark all of the caller's notifications read",
    responses: describeEmptyResponse(),
  }),
  async c => {
    await updateAllReadTimes(c.var.context);
    return c.body(null, 204);
  },
);

notificationRouter.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark a notification read',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await markNotificationRead(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
