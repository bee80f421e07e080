import { createRoute } from '@hono/zod-openapi';
import { auditEntrySchema, auditListQuerySchema, createPageSchema } from '@sivitas/contract';
import { describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { listAuditEntries } from './service';

export const auditRouter = createMemberRouter();

auditRouter.openapi(
  createRoute({
    method: 'get',
    path: '/audit-entries',
    summary: 'List who changed which record, newest first',
    request: { query: auditListQuerySchema },
    responses: describeOkResponse(createPageSchema(auditEntrySchema)),
  }),
  async c => c.json(await listAuditEntries(c.var.context, c.req.valid('query')), 200),
);
