import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  sectionDeletionQuerySchema,
  sectionDetailSchema,
  sectionDueCountSchema,
  sectionInputSchema,
  sectionListQuerySchema,
  sectionSchema,
  sectionUpdateSchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { selectDueCounts } from './readRepository';
import { getSection, listSections } from './readService';
import { createSection, editSection, removeSection } from './writeService';

export const sectionRouter = createMemberRouter();

sectionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections',
    summary: "List the caller's sections in a term, or with scope=all every section of it",
    request: { query: sectionListQuerySchema },
    responses: describeOkResponse(createPageSchema(sectionSchema)),
  }),
  async c => c.json(await listSections(c.var.context, c.req.valid('query')), 200),
);

sectionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/sections/{id}',
    summary: 'Get a section',
    request: { params: idParamsSchema },
    responses: describeOkResponse(sectionDetailSchema),
  }),
  async c => c.json(await getSection(c.var.context, c.req.valid('param').id), 200),
);

sectionRouter.openapi(
  createRoute({
    method: 'post',
    path: '/sections',
    summary: 'Create a section',
    request: { body: describeJsonBody(sectionInputSchema) },
    responses: describeCreatedResponse(sectionDetailSchema),
  }),
  async c => c.json(await createSection(c.var.context, c.req.valid('json')), 201),
);

sectionRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/sections/{id}',
    summary: 'Edit a section',
    request: { params: idParamsSchema, body: describeJsonBody(sectionUpdateSchema) },
    responses: describeOkResponse(sectionDetailSchema),
  }),
  async c =>
    c.json(await editSection(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

sectionRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/sections/{id}',
    summary: 'Delete a section that has no grades, with its content and files',
    request: { params: idParamsSchema, query: sectionDeletionQuerySchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeSection(c.var.context, c.req.valid('param').id, c.req.valid('query'));
    return c.body(null, 204);
  },
);

sectionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/me/due-counts',
    summary: "Count the caller's assignments still due in each section of the active term",
    request: { query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(sectionDueCountSchema)),
  }),
  async c => c.json(await selectDueCounts(c.var.context, c.req.valid('query')), 200),
);
