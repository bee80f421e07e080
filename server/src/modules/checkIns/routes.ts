import { createRoute } from '@hono/zod-openapi';
import {
  checkInCodeSchema,
  checkInInputSchema,
  checkInSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  languageQuerySchema,
  pageQuerySchema,
  registrantMessageInputSchema,
  registrantMessageSchema,
  registrantSchema,
  selfCheckInInputSchema,
  waitlistEntrySchema,
  XLSX_MIME_TYPE,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import {
  describeCreatedResponse,
  describeFileResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import {
  createMessage,
  exportRegistrants,
  listMessages,
  listRegistrants,
  listWaitlist,
} from './registrantService';
import { checkInWithCode, getCheckInCode, markCheckIn } from './service';

export const checkInRouter = createMemberRouter();

checkInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/registrations',
    summary: 'List registrants with their check-ins, in order of registration',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(registrantSchema)),
  }),
  async c => {
    const { id } = c.req.valid('param');
    return c.json(await listRegistrants(c.var.context, id, c.req.valid('query')), 200);
  },
);

checkInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/registrations/export',
    summary: 'Download the registrants as a workbook',
    request: {
      params: idParamsSchema,
      query: languageQuerySchema,
    },
    responses: describeFileResponse(XLSX_MIME_TYPE),
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { language } = c.req.valid('query');
    return respondWithDownload(c, await exportRegistrants(c.var.context, id, language));
  },
);

checkInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/waitlist',
    summary: 'List the waitlist, in order of promotion',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(waitlistEntrySchema)),
  }),
  async c =>
    c.json(await listWaitlist(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

checkInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/messages',
    summary: 'List the messages sent to registrants, latest first',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(registrantMessageSchema)),
  }),
  async c =>
    c.json(await listMessages(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

checkInRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities/{id}/messages',
    summary: 'Send a message to every registrant',
    request: { params: idParamsSchema, body: describeJsonBody(registrantMessageInputSchema) },
    responses: describeCreatedResponse(registrantMessageSchema),
  }),
  async c =>
    c.json(await createMessage(c.var.context, c.req.valid('param').id, c.req.valid('json')), 201),
);

checkInRouter.openapi(
  createRoute({
    method: 'put',
    path: '/activities/{id}/check-ins/{memberId}',
    summary: 'Check a registrant in, or undo that. The latest markedAt wins',
    request: {
      params: idParamsSchema.extend({ memberId: idSchema }),
      body: describeJsonBody(checkInInputSchema),
    },
    responses: describeOkResponse(checkInSchema),
  }),
  async c => {
    const { id, memberId } = c.req.valid('param');
    return c.json(await markCheckIn(c.var.context, id, memberId, c.req.valid('json')), 200);
  },
);

checkInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/check-in-code',
    summary: 'Get the current code for self check-in',
    request: { params: idParamsSchema },
    responses: describeOkResponse(checkInCodeSchema),
  }),
  async c => c.json(await getCheckInCode(c.var.context, c.req.valid('param').id), 200),
);

checkInRouter.openapi(
  createRoute({
    method: 'post',
    path: '/activities/{id}/check-ins',
    summary: 'Check the caller in with the current code',
    request: { params: idParamsSchema, body: describeJsonBody(selfCheckInInputSchema) },
    responses: describeCreatedResponse(checkInSchema),
  }),
  async c => {
    const { code } = c.req.valid('json');
    return c.json(await checkInWithCode(c.var.context, c.req.valid('param').id, code), 201);
  },
);
