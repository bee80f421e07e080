import { createRoute } from '@hono/zod-openapi';
import {
  idParamsSchema,
  importJobSchema,
  importKindSchema,
  importOptionsSchema,
  languageQuerySchema,
  XLSX_MIME_TYPE,
} from '@sivitas/contract';
import { z } from 'zod';
import { respondWithDownload } from '../../http/downloads';
import {
  describeCreatedResponse,
  describeFileResponse,
  describeOkResponse,
  describeUploadBody,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { createImportTemplate, getImportJob, startImport } from './service';

const kindParamsSchema = z.object({ kind: importKindSchema });

export const importRouter = createMemberRouter();

importRouter.openapi(
  createRoute({
    method: 'get',
    path: '/imports/{kind}/template',
    summary: 'Download an empty workbook with the columns of an import',
    request: {
      params: kindParamsSchema,
      query: languageQuerySchema,
    },
    responses: describeFileResponse(XLSX_MIME_TYPE),
  }),
  c => {
    const { kind } = c.req.valid('param');
    return respondWithDownload(
      c,
      createImportTemplate(c.var.context, kind, c.req.valid('query').language),
    );
  },
);

importRouter.openapi(
  createRoute({
    method: 'post',
    path: '/imports/{kind}',
    summary: 'Start to preview a CSV or XLSX file, or with dryRun=false to import it',
    request: { params: kindParamsSchema, body: describeUploadBody(importOptionsSchema) },
    responses: describeCreatedResponse(importJobSchema),
  }),
  async c => c.json(await startImport(c.var.context, c.req.valid('param').kind, c.req.raw), 201),
);

importRouter.openapi(
  createRoute({
    method: 'get',
    path: '/import-jobs/{id}',
    summary: "Get an import's progress and, once it has finished, its report",
    request: { params: idParamsSchema },
    responses: describeOkResponse(importJobSchema),
  }),
  async c => c.json(await getImportJob(c.var.context, c.req.valid('param').id), 200),
);
