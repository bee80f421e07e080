import { createRoute } from '@hono/zod-openapi';
import {
  activityDetailSchema,
  activityInputSchema,
  activityListQuerySchema,
  activityRegistrationSchema,
  activitySchema,
  activityStatusInputSchema,
  activityUpdateSchema,
  CALENDAR_MIME_TYPE,
  coOrganizerInputSchema,
  createPageSchema,
  idParamsSchema,
} from '@sivitas/contract';
import { z } from 'zod';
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
import { exportActivityCalendar } from './calendar';
import { addCoOrganizer, removeCoOrganizer } from './coOrganizers';
import { removePoster, uploadPoster } from './posters';
import { runWithActivityLimit } from './registrationLimiter';
import { joinWaitlist, leaveWaitlist, registerForActivity, withdrawRegistration } from './seats';
import {
  changeActivityStatus,
  createActivity,
  editActivity,
  getActivity,
  listActivities,
} from './service';

export const activityRouter = createMemberRouter();

activityRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities',
    summary: 'List activities: upcoming ones soonest first, then past ones latest first',
    request: { query: activityListQuerySchema },
    responses: describeOkResponse(createPageSchema(activitySchema)),
  }),
  async c => c.json(await listActivities(c.var.context, c.req.valid('query')), 200),
);

activityRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities',
    summary: 'Create a draft activity',
    request: { body: describeJsonBody(activityInputSchema) },
    responses: describeCreatedResponse(activityDetailSchema),
  }),
  async c => c.json(await createActivity(c.var.context, c.req.valid('json')), 201),
);

activityRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}',
    summary: 'Get an activity',
    request: { params: idParamsSchema },
    responses: describeOkResponse(activityDetailSchema),
  }),
  async c => c.json(await getActivity(c.var.context, c.req.valid('param').id), 200),
);

activityRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/activities/{id}',
    summary: 'Edit an activity',
    request: { params: idParamsSchema, body: describeJsonBody(activityUpdateSchema) },
    responses: describeOkResponse(activityDetailSchema),
  }),
  async c =>
    c.json(await editActivity(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

activityRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/activities/{id}/status',
    summary: 'Publish, close or cancel an activity',
    request: { params: idParamsSchema, body: describeJsonBody(activityStatusInputSchema) },
    responses: describeOkResponse(activityDetailSchema),
  }),
  async c => {
    const { status } = c.req.valid('json');
    return c.json(await changeActivityStatus(c.var.context, c.req.valid('param').id, status), 200);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities/{id}/registrations',
    summary: 'Take a seat',
    request: { params: idParamsSchema },
    responses: describeCreatedResponse(activityRegistrationSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(
      await runWithActivityLimit(id, () => registerForActivity(c.var.context, id)),
      201,
    );
  },
);

activityRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/activities/{id}/registrations/me',
    summary: "Free the caller's seat",
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await withdrawRegistration(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities/{id}/waitlist',
    summary: 'Join the waitlist, or take a seat if one is free',
    request: { params: idParamsSchema },
    responses: describeCreatedResponse(activityRegistrationSchema),
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await runWithActivityLimit(id, () => joinWaitlist(c.var.context, id)), 201);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/activities/{id}/waitlist/me',
    summary: 'Leave the waitlist',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await leaveWaitlist(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'put',
    path: '/activities/{id}/poster',
    summary: "Set an activity's poster",
    request: { params: idParamsSchema, body: describeUploadBody(z.object({})) },
    responses: describeOkResponse(activityDetailSchema),
  }),
  async c => c.json(await uploadPoster(c.var.context, c.req.valid('param').id, c.req.raw), 200),
);

activityRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/activities/{id}/poster',
    summary: "Remove an activity's poster",
    request: { params: idParamsSchema },
    responses: describeOkResponse(activityDetailSchema),
  }),
  async c => c.json(await removePoster(c.var.context, c.req.valid('param').id), 200),
);

activityRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities/{id}/co-organizers',
    summary: "Give a member the organizer's rights over an activity",
    request: { params: idParamsSchema, body: describeJsonBody(coOrganizerInputSchema) },
    responses: describeCreatedResponse(activityDetailSchema),
  }),
  async c => {
    const { memberId } = c.req.valid('json');
    return c.json(await addCoOrganizer(c.var.context, c.req.valid('param').id, memberId), 201);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/activities/{id}/co-organizers/{memberId}',
    summary: 'Remove a co-organizer',
    request: { params: idParamsSchema.extend(coOrganizerInputSchema.shape) },
    responses: describeEmptyResponse(),
  }),
  async c => {
    const { id, memberId } = c.req.valid('param');
    await removeCoOrganizer(c.var.context, id, memberId);
    return c.body(null, 204);
  },
);

activityRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/calendar',
    summary: 'Download an activity as an iCalendar event',
    request: { params: idParamsSchema },
    responses: describeFileResponse(CALENDAR_MIME_TYPE),
  }),
  async c =>
    respondWithDownload(c, await exportActivityCalendar(c.var.context, c.req.valid('param').id)),
);
