import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  sectionDetailSchema,
  sectionListQuerySchema,
  sectionSchema,
} from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { getSection, listSections } from './readService';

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
