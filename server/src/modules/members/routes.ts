import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  memberInputSchema,
  memberListQuerySchema,
  memberSchema,
  memberUpdateSchema,
  visibleMemberSchema,
} from '@sivitas/contract';
import { describeCreatedResponse, describeJsonBody, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import {
  createMember,
  editMember,
  getMember,
  getOwnMember,
  listMembers,
  resetSignIn,
} from './service';

export const memberRouter = createMemberRouter();

memberRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    summary: "Get the caller's member record",
    responses: describeOkResponse(memberSchema),
  }),
  async c => c.json(await getOwnMember(c.var.context), 200),
);

memberRouter.openapi(
  createRoute({
    method: 'get',
    path: '/members',
    summary: 'Search the directory by name, member number or unit',
    request: { query: memberListQuerySchema },
    responses: describeOkResponse(createPageSchema(visibleMemberSchema)),
  }),
  async c => c.json(await listMembers(c.var.context, c.req.valid('query')), 200),
);

memberRouter.openapi(
  createRoute({
    method: 'get',
    path: '/members/{id}',
    summary: 'Get a member',
    request: { params: idParamsSchema },
    responses: describeOkResponse(visibleMemberSchema),
  }),
  async c => c.json(await getMember(c.var.context, c.req.valid('param').id), 200),
);

memberRouter.openapi(
  createRoute({
    method: 'post',
    path: '/members',
    summary: 'Create a member',
    request: { body: describeJsonBody(memberInputSchema) },
    responses: describeCreatedResponse(memberSchema),
  }),
  async c => c.json(await createMember(c.var.context, c.req.valid('json')), 201),
);

memberRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/members/{id}',
    summary: 'Edit, deactivate or reactivate a member',
    request: { params: idParamsSchema, body: describeJsonBody(memberUpdateSchema) },
    responses: describeOkResponse(memberSchema),
  }),
  async c =>
    c.json(await editMember(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

memberRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/members/{id}/sso-subject',
    summary: "Clear a member's ssoSubject and end their sessions",
    request: { params: idParamsSchema },
    responses: describeOkResponse(memberSchema),
  }),
  async c => c.json(await resetSignIn(c.var.context, c.req.valid('param').id), 200),
);
