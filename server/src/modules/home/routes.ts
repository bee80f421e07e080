import { createRoute } from '@hono/zod-openapi';
import { homeSchema } from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { getHome } from './service';

export const homeRouter = createMemberRouter();

homeRouter.openapi(
  createRoute({
    method: 'get',
    path: '/home',
    summary: "Get the caller's classes, tasks, next activities and unread announcements",
    responses: describeOkResponse(homeSchema),
  }),
  async c => c.json(await getHome(c.var.context), 200),
);
