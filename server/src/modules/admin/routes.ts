import { createRoute } from '@hono/zod-openapi';
import { adminOverviewSchema } from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { getAdminOverview } from './service';

export const adminRouter = createMemberRouter();

adminRouter.openapi(
  createRoute({
    method: 'get',
    path: '/admin/overview',
    summary: "Get the active term's figures and the institution's setup progress",
    responses: describeOkResponse(adminOverviewSchema),
  }),
  async c => c.json(await getAdminOverview(c.var.context), 200),
);
