import { createRoute } from '@hono/zod-openapi';
import {
  attendanceMarkSchema,
  attendanceMarksInputSchema,
  attendanceSessionInputSchema,
  attendanceSessionSchema,
  attendanceTotalSchema,
  createPageSchema,
  idParamsSchema,
  languageQuerySchema,
  pageQuerySchema,
  XLSX_MIME_TYPE,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeFileResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { exportAttendance } from './exportService';
import {
  createSession,
  listMarks,
  listSessions,
  listTotals,
  removeSession,
  saveMarks,
} from './service';

export const attendanceRouter = createMemberRouter();

attendanceRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/attendance/sessions',
    summary: "List a section's attendance sessions, latest first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(attendanceSessionSchema)),
  }),
  async c =>
    c.json(await listSessions(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

attendanceRouter.openapi(
  createRoute({
    method: 'post',
    path: '/attendance/sessions',
    summary: 'Open an attendance session',
    request: { body: describeJsonBody(attendanceSessionInputSchema) },
    responses: describeCreatedResponse(attendanceSessionSchema),
  }),
  async c => c.json(await createSession(c.var.context, c.req.valid('json')), 201),
);

attendanceRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/attendance/sessions/{id}',
    summary: 'Delete an attendance session and its marks',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeSession(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

attendanceRouter.openapi(
  createRoute({
    method: 'get',
    path: '/attendance/sessions/{id}/marks',
    summary: "List a session's marks; students get only their own",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(attendanceMarkSchema)),
  }),
  async c =>
    c.json(await listMarks(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

attendanceRouter.openapi(
  createRoute({
    method: 'post',
    path: '/attendance/sessions/{id}/marks',
    summary: "Mark students, and get those students' current marks",
    request: { params: idParamsSchema, body: describeJsonBody(attendanceMarksInputSchema) },
    responses: describeOkResponse(createPageSchema(attendanceMarkSchema)),
  }),
  async c =>
    c.json(await saveMarks(c.var.context, c.req.valid('param').id, c.req.valid('json').marks), 200),
);

attendanceRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/attendance/totals',
    summary: "List each student's totals and rate; students get only their own",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(attendanceTotalSchema)),
  }),
  async c =>
    c.json(await listTotals(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

attendanceRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/attendance/export',
    summary: "Download a section's attendance as a workbook",
    request: {
      params: idParamsSchema,
      query: languageQuerySchema,
    },
    responses: describeFileResponse(XLSX_MIME_TYPE),
  }),
  async c => {
    const { language } = c.req.valid('query');
    const workbook = await exportAttendance(c.var.context, c.req.valid('param').id, language);
    return respondWithDownload(c, workbook);
  },
);
