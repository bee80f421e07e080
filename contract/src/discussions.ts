import { z } from 'zod';
import { memberSummarySchema } from './members';
import { pageQuerySchema } from './pagination';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const MAX_POST_LENGTH = 5000;

export const discussionScopeSchema = z.object({
  scope: z.enum(['section', 'group']),
  scopeId: idSchema,
});
/** The section or group that a thread belongs to. */
export type DiscussionScope = z.infer<typeof discussionScopeSchema>;

export const threadSchema = discussionScopeSchema.extend({
  id: idSchema,
  authorId: idSchema,
  author: memberSummarySchema,
  title: z.string(),
  /** The start of the first post. Empty when there is none, or it has been removed. */
  excerpt: z.string(),
  /** The number of posts after the first, including removed ones. */
  replyCount: z.int(),
  locked: z.boolean(),
  createdAt: timestampSchema,
  lastActivityAt: timestampSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadDetailSchema = threadSchema.extend({
  scopeName: z.string(),
  canModerate: z.boolean(),
});
export type ThreadDetail = z.infer<typeof threadDetailSchema>;

export const threadInputSchema = discussionScopeSchema.extend({
  id: idSchema.optional(),
  title: createTextSchema(200),
});
export type ThreadInput = z.infer<typeof threadInputSchema>;

export const threadUpdateSchema = z.object({ locked: z.boolean() });

export const threadListQuerySchema = pageQuerySchema.extend(discussionScopeSchema.shape);
export type ThreadListQuery = z.infer<typeof threadListQuerySchema>;

export const postSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  authorId: idSchema,
  author: memberSummarySchema,
  /** Empty when `deleted` is true. */
  body: z.string(),
  deleted: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postUpdateSchema = z.object({ body: createTextSchema(MAX_POST_LENGTH) });

export const postInputSchema = postUpdateSchema.extend({ id: idSchema.optional() });
export type PostInput = z.infer<typeof postInputSchema>;

export const postListQuerySchema = pageQuerySchema.extend({
  order: z.enum(['oldest', 'newest']).default('oldest'),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;
