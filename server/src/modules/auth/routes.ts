import { createRoute } from '@hono/zod-openapi';
import {
  createOptionalTextSchema,
  sessionSchema,
  signInCompletionSchema,
  signInRedirectSchema,
  signInStartSchema,
} from '@sivitas/contract';
import { z } from 'zod';
import { getBearerToken } from '../../http/authentication';
import { respondWithPage } from '../../http/htmlPage';
import {
  describeEmptyResponse,
  describeFileResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter, createPublicRouter } from '../../http/router';
import { createCallbackPage } from './callbackPage';
import { endSession } from './sessionService';
import { completeSignIn, handleProviderCallback, startSignIn } from './signInService';

export const signInRouter = createPublicRouter();

signInRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/sso/start',
    summary: "Get the address of the institution's identity provider",
    security: [],
    request: { body: describeJsonBody(signInStartSchema) },
    responses: describeOkResponse(signInRedirectSchema),
  }),
  async c => c.json(await startSignIn(c.var.dependencies, c.req.valid('json')), 200),
);

signInRouter.openapi(
  createRoute({
    method: 'get',
    path: '/auth/sso/callback',
    summary: "Receive the identity provider's redirect and return to the app",
    security: [],
    request: { query: z.object({ state: createOptionalTextSchema(200).default('') }) },
    responses: describeFileResponse('text/html'),
  }),
  async c => {
    const { state } = c.req.valid('query');
    const { searchParams } = new URL(c.req.url);
    const outcome = await handleProviderCallback(c.var.dependencies, state, searchParams);
    return respondWithPage(c, createCallbackPage(outcome), outcome.isSignedIn ? 200 : 400);
  },
);

signInRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/sso/complete',
    summary: 'Exchange the one-time code for a session',
    security: [],
    request: { body: describeJsonBody(signInCompletionSchema) },
    responses: describeOkResponse(sessionSchema),
  }),
  async c => c.json(await completeSignIn(c.var.dependencies, c.req.valid('json')), 200),
);

export const sessionRouter = createMemberRouter();

sessionRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    responses: describeEmptyResponse(),
  }),
  async c => {
    await endSession(c.var.context, getBearerToken(c.req));
    return c.body(null, 204);
  },
);
