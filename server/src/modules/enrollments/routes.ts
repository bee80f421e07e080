import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  enrollmentInputSchema,
  enrollmentSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { createEnrollment, dropEnrollment, listEnrollments } from './service';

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

enrollmentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/enrollments',
    summary: 'Enroll a student, or restore their dropped enrollment',
    request: { body: describeJsonBody(enrollmentInputSchema) },
    responses: describeCreatedResponse(enrollmentSchema),
  }),
  async c => c.json(await createEnrollment(c.var.context, c.req.valid('json')), 201),
);

enrollmentRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/enrollments/{id}',
    summary: 'Mark an enrollment dropped, keeping its marks and scores',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await dropEnrollment(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
