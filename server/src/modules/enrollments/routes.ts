import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  enrollmentSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { listEnrollments } from './service';

export const enrollmentRouter = createMemberRouter();

enrollmentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/enrollments',
    summary: "List a section's active enrollments in name order",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(enrollmentSchema)),
  }),
  async c =>
    c.json(
      await listEnrollments(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);
