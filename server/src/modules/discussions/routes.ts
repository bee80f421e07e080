import { createRoute } from '@hono/zod-openapi';
import {
  createPageSchema,
  idParamsSchema,
  postInputSchema,
  postListQuerySchema,
  postSchema,
  postUpdateSchema,
  threadDetailSchema,
  threadInputSchema,
  threadListQuerySchema,
  threadSchema,
  threadUpdateSchema,
} from '@sivitas/contract';
import {
  describeCreatedResponse,
  describeEmptyResponse,
  describeJsonBody,
  describeOkResponse,
} from '../../http/openapi';
import { createMemberRouter } from '../../http/router';
import { createPost, editPost, listPosts, removePost } from './postService';
import {
  createThread,
  getThread,
  listThreads,
  removeThread,
  setThreadLocked,
} from './threadService';

export const discussionRouter = createMemberRouter();

discussionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/threads',
    summary: "List a section's or group's threads, most recently active first",
    request: { query: threadListQuerySchema },
    responses: describeOkResponse(createPageSchema(threadSchema)),
  }),
  async c => c.json(await listThreads(c.var.context, c.req.valid('query')), 200),
);

discussionRouter.openapi(
  createRoute({
    method: 'post',
    path: '/threads',
    summary: 'Start a thread',
    request: { body: describeJsonBody(threadInputSchema) },
    responses: describeCreatedResponse(threadDetailSchema),
  }),
  async c => c.json(await createThread(c.var.context, c.req.valid('json')), 201),
);

discussionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/threads/{id}',
    summary: 'Get a thread',
    request: { params: idParamsSchema },
    responses: describeOkResponse(threadDetailSchema),
  }),
  async c => c.json(await getThread(c.var.context, c.req.valid('param').id), 200),
);

discussionRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/threads/{id}',
    summary: 'Lock or unlock a thread',
    request: { params: idParamsSchema, body: describeJsonBody(threadUpdateSchema) },
    responses: describeOkResponse(threadDetailSchema),
  }),
  async c =>
    c.json(
      await setThreadLocked(c.var.context, c.req.valid('param').id, c.req.valid('json').locked),
      200,
    ),
);

discussionRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/threads/{id}',
    summary: 'Delete a thread with its posts',
    request: { params: idParamsSchema },
    responses: describeEmptyResponse(),
  }),
  async c => {
    await removeThread(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

discussionRouter.openapi(
  createRoute({
    method: 'get',
    path: '/threads/{id}/posts',
    summary: "List a thread's posts",
    request: { params: idParamsSchema, query: postListQuerySchema },
    responses: describeOkResponse(createPageSchema(postSchema)),
  }),
  async c =>
    c.json(await listPosts(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

discussionRouter.openapi(
  createRoute({
    method: 'post',
    path: '/threads/{id}/posts',
    summary: 'Add a post; its id is the idempotency key',
    request: { params: idParamsSchema, body: describeJsonBody(postInputSchema) },
    responses: describeCreatedResponse(postSchema),
  }),
  async c =>
    c.json(await createPost(c.var.context, c.req.valid('param').id, c.req.valid('json')), 201),
);

discussionRouter.openapi(
  createRoute({
    method: 'patch',
    path: '/posts/{id}',
    summary: "Edit the caller's post",
    request: { params: idParamsSchema, body: describeJsonBody(postUpdateSchema) },
    responses: describeOkResponse(postSchema),
  }),
  async c =>
    c.json(await editPost(c.var.context, c.req.valid('param').id, c.req.valid('json').body), 200),
);

discussionRouter.openapi(
  createRoute({
    method: 'delete',
    path: '/posts/{id}',
    summary: 'Mark a post as removed and erase its body',
    request: { params: idParamsSchema },
    responses: describeOkResponse(postSchema),
  }),
  async c => c.json(await removePost(c.var.context, c.req.valid('param').id), 200),
);
