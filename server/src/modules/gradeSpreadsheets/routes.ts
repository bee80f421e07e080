import { createRoute } from '@hono/zod-openapi';
import {
  gradebookImportOptionsSchema,
  idParamsSchema,
  importReportSchema,
  termGradeSummarySchema,
  XLSX_MIME_TYPE,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import { describeFileResponse, describeOkResponse, describeUploadBody } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { exportGradebook, importGradebook } from './gradebookService';
import { exportTermGrades, getTermGradeSummary } from './termService';

export const gradeSpreadsheetRouter = createMemberRouter();

gradeSpreadsheetRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/grades/export',
    summary: "Download a section's gradebook as a workbook",
    request: { params: idParamsSchema },
    responses: describeFileResponse(XLSX_MIME_TYPE),
  }),
  async c => respondWithDownload(c, await exportGradebook(c.var.context, c.req.valid('param').id)),
);

gradeSpreadsheetRouter.openapi(
  createRoute({
    method: 'post',
    path: '/sections/{id}/grades/import',
    summary: 'Preview the scores of a CSV or XLSX file, or with dryRun=false save them',
    request: { params: idParamsSchema, body: describeUploadBody(gradebookImportOptionsSchema) },
    responses: describeOkResponse(importReportSchema),
  }),
  async c => c.json(await importGradebook(c.var.context, c.req.valid('param').id, c.req.raw), 200),
);

gradeSpreadsheetRouter.openapi(
  createRoute({
    method: 'get',
    path: '/terms/{id}/grades/summary',
    summary: "Count a term's published sections and grades",
    request: { params: idParamsSchema },
    responses: describeOkResponse(termGradeSummarySchema),
  }),
  async c => c.json(await getTermGradeSummary(c.var.context, c.req.valid('param').id), 200),
);

gradeSpreadsheetRouter.openapi(
  createRoute({
    method: 'get',
    path: '/terms/{id}/grades/export',
    summary: "Download a term's published grades as a workbook",
    request: { params: idParamsSchema },
    responses: describeFileResponse(XLSX_MIME_TYPE),
  }),
  async c => respondWithDownload(c, await exportTermGrades(c.var.context, c.req.valid('param').id)),
);
