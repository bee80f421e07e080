import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  groupDetailSchema,
  groupInvitationInputSchema,
  groupInvitationSchema,
  idParamsSchema,
  idSchema,
  memberSummarySchema,
  pageQuerySchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { selectOwnInvitations } from './repository';
import {
  acceptInvitation,
  inviteMember,
  listGroupMembers,
  removeGroupMember,
  removeInvitation,
} from './service';

const memberParamsSchema = idParamsSchema.extend({ memberId: idSchema });

export const groupMemberRouter = createMemberRouter();

groupMemberRouter.openapi(
  createRoute({
    method: 'get',
    path: '/groups/{id}/members',
    summary: "List a group's members by name",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(memberSummarySchema)),
  }),
  async c =>
    c.json(
      await listGroupMembers(c.var.context, c.req.valid('param').id, c.req.valid('query')),
      200,
    ),
);

groupMemberRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/groups/{id}/members/{memberId}',
    summary: 'Leave a group, or remove a member from it',
    request: { params: memberParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    const { id, memberId } = c.req.valid('param');
    await removeGroupMember(c.var.context, id, memberId);
    return c.body(null, 204);
  },
);

groupMemberRouter.openapi(
  createRoute({
    method: 'get',
    path: '/group-invitations',
    summary: "List the caller's unanswered invitations, newest first",
    request: { query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(groupInvitationSchema)),
  }),
  async c => c.json(await selectOwnInvitations(c.var.context, c.req.valid('query')), 200),
);

groupMemberRouter.openapi(
  createRoute({
    method: 'post',
    path: '/groups/{id}/invitations',
    summary: 'Invite a member to a group',
    request: { params: idParamsSchema, body: describeJsonBody(groupInvitationInputSchema) },
    responses: describeCreatedResponse(groupInvitationSchema),
  }),
  async c =>
    c.json(
      await inviteMember(c.var.context, c.req.valid('param').id, c.req.valid('json').memberId),
      201,
    ),
);

groupMemberRouter.openapi(
  createRoute({
    method: 'post',
    path: '/groups/{id}/invitations/me/accept',
    summary: "Accept the caller's invitation",
    request: { params: idParamsSchema },
    responses: describeOkResponse(groupDetailSchema),
  }),
  async c => c.json(await acceptInvitation(c.var.context, c.req.valid('param').id), 200),
);

groupMemberRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/groups/{id}/invitations/{memberId}',
    summary: 'Decline or withdraw an invitation',
    request: { params: memberParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    const { id, memberId } = c.req.valid('param');
    await removeInvitation(c.var.context, id, memberId);
    return c.body(null, 204);
  },
);
