import { createRoute } from '@hono/zod-openapi';
import { memberSchema, profileUpdateSchema } from '@sivitas/contract';
import { describeJsonBody, describeOkResponse } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { editProfile } from './service';

export const profileRouter = createMemberRouter();

profileRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    summary: "Edit the caller's phone, bio or language",
    request: { body: describeJsonBody(profileUpdateSchema) },
    responses: describeOkResponse(memberSchema),
  }),
  async c => c.json(await editProfile(c.var.context, c.req.valid('json')), 200),
);
