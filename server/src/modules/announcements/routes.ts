import { createRoute } from '@hono/zod-openapi';
import {
  announcementInputSchema,
  announcementListQuerySchema,
  announcementSchema,
  announcementUpdateSchema,
  createPageSchema,
  emailDeliverySchema,
  idParamsSchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { insertFeedReadReceipts } from './repository';
import {
  createAnnouncement,
  editAnnouncement,
  getAnnouncement,
  getEmailDelivery,
  listAnnouncements,
  markAnnouncementRead,
  retryEmailDelivery,
  withdrawAnnouncement,
} from './service';

export const announcementRouter = createMemberRouter();

announcementRouter.openapi(
  createRoute({
    method: 'get',
    path: '/announcements',
    summary: "List the caller's feed, or one scope's announcements, newest first",
    request: { query: announcementListQuerySchema },
    responses: describeOkResponse(createPageSchema(announcementSchema)),
  }),
  async c => c.json(await listAnnouncements(c.var.context, c.req.valid('query')), 200),
);

announcementRouter.openapi(
  createRoute({
    method: 'post',
    path: '/announcements',
    summary: 'Post an announcement',
    request: { body: describeJsonBody(announcementInputSchema) },
    responses: describeCreatedResponse(announcementSchema),
  }),
  async c => c.json(await createAnnouncement(c.var.context, c.req.valid('json')), 201),
);

announcementRouter.openapi(
  createRoute({
    method: 'post',
    path: '/announcements/read',
    summary: "Mark the caller's whole feed read",
    responses: describeEmptyResponse(),
  }),
  async c => {
    await insertFeedReadReceipts(c.var.context);
    return c.body(null, 204);
  },
);

announcementRouter.openapi(
  createRoute({
    method: 'get',
    path: '/announcements/{id}',
    summary: 'Get an announcement',
    request: { params: idParamsSchema },
    responses: describeOkResponse(announcementSchema),
  }),
  async c => c.json(await getAnnouncement(c.var.context, c.req.valid('param').id), 200),
);

announcementRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/announcements/{id}',
    summary: 'Correct an announcement',
    request: { params: idParamsSchema, body: describeJsonBody(announcementUpdateSchema) },
    responses: describeOkResponse(announcementSchema),
  }),
  async c =>
    c.json(
      await editAnnouncement(c.var.context, c.req.valid('param').id, c.req.valid('json')),
      200,
    ),
);

announcementRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/announcements/{id}',
    summary: 'Withdraw an announcement and stop its email',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await withdrawAnnouncement(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

announcementRouter.openapi(
  createRoute({
    method: 'post',
    path: '/announcements/{id}/read',
    summary: 'Mark an announcement read',
    request: { params: idParamsSchema },
    responses: describeOkResponse(announcementSchema),
  }),
  async c => c.json(await markAnnouncementRead(c.var.context, c.req.valid('param').id), 200),
);

announcementRouter.openapi(
  createRoute({
    method: 'get',
    path: '/announcements/{id}/email',
    summary: "Get the delivery counts of an announcement's email",
    request: { params: idParamsSchema },
    responses: describeOkResponse(emailDeliverySchema),
  }),
  async c => c.json(await getEmailDelivery(c.var.context, c.req.valid('param').id), 200),
);

announcementRouter.openapi(
  createRoute({
    method: 'post',
    path: '/announcements/{id}/email/retry',
    summary: "Retry an announcement's unsent email",
    request: { params: idParamsSchema },
    responses: describeOkResponse(emailDeliverySchema),
  }),
  async c => c.json(await retryEmailDelivery(c.var.context, c.req.valid('param').id), 200),
);
