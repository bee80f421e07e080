import { createRoute } from '@hono/zod-openapi';
import {
  assignmentInputSchema,
  assignmentSchema,
  assignmentUpdateSchema,
  ATTACHMENT_MIME_TYPES,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  submissionInputSchema,
  submissionSchema,
  submissionUpdateSchema,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeFileResponse,
  describeJsonBody,
  describeOkResponse,
  describeUploadBody,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import {
  createAssignment,
  editAssignment,
  getAssignment,
  listAssignments,
  removeAssignment,
} from './service';
import {
  createSubmission,
  listSubmissions,
  openSubmissionFile,
  scoreSubmission,
} from './submissionService';

export const assignmentRouter = createMemberRouter();

assignmentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/assignments',
    summary: "List a section's assignments, latest due date first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(assignmentSchema)),
  }),
  async c =>
    c.json(
      await listAssignments(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

assignmentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/sections/{id}/assignments',
    summary: 'Create an assignment',
    request: { params: idParamsSchema, body: describeJsonBody(assignmentInputSchema) },
    responses: describeCreatedResponse(assignmentSchema),
  }),
  async c =>
    c.json(
      await createAssignment(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      201,
    ),
);

assignmentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/assignments/{id}',
    summary: 'Get an assignment',
    request: { params: idParamsSchema },
    responses: describeOkResponse(assignmentSchema),
  }),
  async c => c.json(await getAssignment(c.var.context, c.req.valid('param').id), 200),
);

assignmentRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/assignments/{id}',
    summary: 'Edit an assignment',
    request: { params: idParamsSchema, body: describeJsonBody(assignmentUpdateSchema) },
    responses: describeOkResponse(assignmentSchema),
  }),
  async c =>
    c.json(await editAssignment(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

assignmentRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/assignments/{id}',
    summary: 'Delete an assignment that has no submissions',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeAssignment(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

assignmentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/assignments/{id}/submissions',
    summary: "List an assignment's submissions; students get only their own",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(submissionSchema)),
  }),
  async c =>
    c.json(
      await listSubmissions(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

assignmentRouter.openapi(
  createRoute({
    method: 'post',
    path: '/assignments/{id}/submissions',
    summary: "Submit a file, replacing the caller's earlier one until the due date",
    request: { params: idParamsSchema, body: describeUploadBody(submissionInputSchema) },
    responses: describeCreatedResponse(submissionSchema),
  }),
  async c => c.json(await createSubmission(c.var.context, c.req.valid('param').id, c.req.raw), 201),
);

assignmentRouter.openapi(
  createRoute({
    method: 'get',
    path: '/submissions/{id}/file',
    summary: "Download a submission's file",
    request: { params: idParamsSchema },
    responses: describeFileResponse(...ATTACHMENT_MIME_TYPES),
  }),
  async c =>
    respondWithDownload(c, await openSubmissionFile(c.var.context, c.req.valid('param').id)),
);

assignmentRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/submissions/{id}',
    summary: "Set or clear a submission's score",
    request: { params: idParamsSchema, body: describeJsonBody(submissionUpdateSchema) },
    responses: describeOkResponse(submissionSchema),
  }),
  async c =>
    c.json(await scoreSubmission(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);
