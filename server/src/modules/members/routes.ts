import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  memberListQuerySchema,
  memberSchema,
  visibleMemberSchema,
} from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { getMember, getOwnMember, listMembers } from './service';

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
