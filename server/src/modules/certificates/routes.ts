import { createRoute } from '@hono/zod-openapi';
import {
  activityHistoryEntrySchema,
  certificateSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  PDF_MIME_TYPE,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import { describeFileResponse, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { exportCertificate, getCertificate, listActivityHistory } from './service';

export const certificateRouter = createMemberRouter();

certificateRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/certificate',
    summary: "Get the caller's certificate for an activity",
    request: { params: idParamsSchema },
    responses: describeOkResponse(certificateSchema),
  }),
  async c => c.json(await getCertificate(c.var.context, c.req.valid('param').id), 200),
);

certificateRouter.openapi(
  createRoute({
    method: 'get',
    path: '/activities/{id}/certificate/file',
    summary: "Download the caller's certificate",
    request: { params: idParamsSchema },
    responses: describeFileResponse(PDF_MIME_TYPE),
  }),
  async c =>
    respondWithDownload(c, await exportCertificate(c.var.context, c.req.valid('param').id)),
);

certificateRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me/activity-history',
    summary: 'List the ended activities that the caller registered for, latest first',
    request: { query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(activityHistoryEntrySchema)),
  }),
  async c => c.json(await listActivityHistory(c.var.context, c.req.valid('query')), 200),
);
