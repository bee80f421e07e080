import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  groupDetailSchema,
  groupInputSchema,
  groupListQuerySchema,
  groupSchema,
  groupUpdateSchema,
  idParamsSchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { createGroup, editGroup, getGroup, listGroups, removeGroup } from './service';

export const groupRouter = createMemberRouter();

groupRouter.openapi(
  createRoute({
    method: 'get',
    path: '/groups',
    summary: "List the caller's groups, or every group, by name",
    request: { query: groupListQuerySchema },
    responses: describeOkResponse(createPageSchema(groupSchema)),
  }),
  async c => c.json(await listGroups(c.var.context, c.req.valid('query')), 200),
);

groupRouter.openapi(
  createRoute({
    method: 'post',
    path: '/groups',
    summary: 'Create a group that the caller owns',
    request: { body: describeJsonBody(groupInputSchema) },
    responses: describeCreatedResponse(groupDetailSchema),
  }),
  async c => c.json(await createGroup(c.var.context, c.req.valid('json')), 201),
);

groupRouter.openapi(
  createRoute({
    method: 'get',
    path: '/groups/{id}',
    summary: 'Get a group',
    request: { params: idParamsSchema },
    responses: describeOkResponse(groupDetailSchema),
  }),
  async c => c.json(await getGroup(c.var.context, c.req.valid('param').id), 200),
);

groupRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/groups/{id}',
    summary: 'Rename a group or transfer its ownership',
    request: { params: idParamsSchema, body: describeJsonBody(groupUpdateSchema) },
    responses: describeOkResponse(groupDetailSchema),
  }),
  async c =>
    c.json(await editGroup(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

groupRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/groups/{id}',
    summary: 'Delete a group with its threads, announcements and files',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeGroup(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
