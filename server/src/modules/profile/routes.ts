import { createRoute } from '@hono/zod-openapi';
import { memberSchema, profileUpdateSchema } from '@sivitas/contract';
import { z } from 'zod';
import { describeJsonBody, describeOkResponse, describeUploadBody } from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { editProfile, removePhoto, uploadPhoto } from './service';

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

profileRouter.openapi(
  createRoute({
    method: 'put',
    path: '/me/photo',
    summary: "Upload or replace the caller's photo",
    request: { body: describeUploadBody(z.object({})) },
    responses: describeOkResponse(memberSchema),
  }),
  async c => c.json(await uploadPhoto(c.var.context, c.req.raw), 200),
);

profileRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/me/photo',
    summary: "Remove the caller's photo",
    responses: describeOkResponse(memberSchema),
  }),
  async c => c.json(await removePhoto(c.var.context), 200),
);
