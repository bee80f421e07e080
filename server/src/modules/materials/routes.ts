import { createRoute } from '@hono/zod-openapi';
import {
  ATTACHMENT_MIME_TYPES,
  createPageSchema,
  idParamsSchema,
  materialInputSchema,
  materialSchema,
  pageQuerySchema,
} from '@sivitas/contract';
import { respondWithDownload } from '../../http/downloads';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeFileResponse,
  describeOkResponse,
  describeUploadBody,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { createMaterial, listMaterials, openMaterialFile, removeMaterial } from './service';

export const materialRouter = createMemberRouter();

materialRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}/materials',
    summary: "List a section's materials, newest first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(materialSchema)),
  }),
  async c =>
    c.json(await listMaterials(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

materialRouter.openapi(
  createRoute({
    method: 'post',
    path: '/sections/{id}/materials',
    summary: 'Upload a material',
    request: { params: idParamsSchema, body: describeUploadBody(materialInputSchema) },
    responses: describeCreatedResponse(materialSchema),
  }),
  async c => c.json(await createMaterial(c.var.context, c.req.valid('param').id, c.req.raw), 201),
);

materialRouter.openapi(
  createRoute({
    method: 'get',
    path: '/materials/{id}/file',
    summary: "Download a material's file",
    request: { params: idParamsSchema },
    responses: describeFileResponse(...ATTACHMENT_MIME_TYPES),
  }),
  async c => respondWithDownload(c, await openMaterialFile(c.var.context, c.req.valid('param').id)),
);

materialRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/materials/{id}',
    summary: 'Remove a material and its file',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeMaterial(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
