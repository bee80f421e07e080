import { createRoute } from '@hono/zod-openapi';
import {
  ATTACHMENT_MIME_TYPES,
  createPageSchema,
  groupFileInputSchema,
  groupFileSchema,
  idParamsSchema,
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
import { createGroupFile, listGroupFiles, openGroupFile, removeGroupFile } from './service';

export const groupFileRouter = createMemberRouter();

groupFileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/groups/{id}/files',
    summary: "List a group's shared files, newest first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(groupFileSchema)),
  }),
  async c =>
    c.json(await listGroupFiles(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

groupFileRouter.openapi(
  createRoute({
    method: 'post',
    path: '/groups/{id}/files',
    summary: 'Share a file with a group',
    request: { params: idParamsSchema, body: describeUploadBody(groupFileInputSchema) },
    responses: describeCreatedResponse(groupFileSchema),
  }),
  async c => c.json(await createGroupFile(c.var.context, c.req.valid('param').id, c.req.raw), 201),
);

groupFileRouter.openapi(
  createRoute({
    method: 'get',
    path: '/group-files/{id}/file',
    summary: 'Download a shared file',
    request: { params: idParamsSchema },
    responses: describeFileResponse(...ATTACHMENT_MIME_TYPES),
  }),
  async c => respondWithDownload(c, await openGroupFile(c.var.context, c.req.valid('param').id)),
);

groupFileRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/group-files/{id}',
    summary: 'Delete a shared file',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeGroupFile(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
