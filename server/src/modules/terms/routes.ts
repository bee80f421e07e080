import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  termInputSchema,
  termSchema,
  termUpdateSchema,
} from '@sivitas/contract';
import { describeCreatedResponse, describeJsonBody, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { selectTerms } from './repository';
import { activateTerm, createTerm, editTerm, getTerm } from './service';

export const termRouter = createMemberRouter();

termRouter.openapi(
  createRoute({
    method: 'get',
    path: '/terms',
    summary: 'List terms, latest first',
    request: { query: pageQuerySchema },
    responses: describeOkResponse(createPageSchema(termSchema)),
  }),
  async c => c.json(await selectTerms(c.var.context, c.req.valid('query')), 200),
);

termRouter.openapi(
  createRoute({
    method: 'post',
    path: '/terms',
    summary: 'Create a term',
    request: { body: describeJsonBody(termInputSchema) },
    responses: describeCreatedResponse(termSchema),
  }),
  async c => c.json(await createTerm(c.var.context, c.req.valid('json')), 201),
);

termRouter.openapi(
  createRoute({
    method: 'get',
    path: '/terms/{id}',
    summary: 'Get a term',
    request: { params: idParamsSchema },
    responses: describeOkResponse(termSchema),
  }),
  async c => c.json(await getTerm(c.var.context, c.req.valid('param').id), 200),
);

termRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/terms/{id}',
    summary: 'Edit a term',
    request: { params: idParamsSchema, body: describeJsonBody(termUpdateSchema) },
    responses: describeOkResponse(termSchema),
  }),
  async c =>
    c.json(await editTerm(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

termRouter.openapi(
  createRoute({
    method: 'post',
    path: '/terms/{id}/activate',
    summary: 'Make a term the only active one',
    request: { params: idParamsSchema },
    responses: describeOkResponse(termSchema),
  }),
  async c => c.json(await activateTerm(c.var.context, c.req.valid('param').id), 200),
);
