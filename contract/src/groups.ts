import { z } from 'zod';
import { attachmentSchema } from './files';
import { memberSummarySchema } from './members';
import { pageQuerySchema } from './pagination';
import { createTextSchema, idSchema, searchQuerySchema, timestampSchema } from './primitives';

export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  owner: memberSummarySchema,
  /** Includes the owner. */
  memberIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Group = z.infer<typeof groupSchema>;

export const groupDetailSchema = groupSchema.extend({
  /** The members who have not answered their invitation. */
  invitees: z.array(memberSummarySchema),
  canManage: z.boolean(),
});
export type GroupDetail = z.infer<typeof groupDetailSchema>;

export const groupInputSchema = z.object({ id: idSchema.optional(), name: createTextSchema(100) });
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupUpdateSchema = z
  .object({ name: groupInputSchema.shape.name, ownerId: idSchema })
  .partial();
export type GroupUpdate = z.infer<typeof groupUpdateSchema>;

export const groupListQuerySchema = pageQuerySchema.extend({
  /** Only admins can list `all`. */
  view: z.enum(['mine', 'all']).default('mine'),
  query: searchQuerySchema,
});
export type GroupListQuery = z.infer<typeof groupListQuerySchema>;

export const groupInvitationSchema = z.object({
  groupId: idSchema,
  groupName: z.string(),
  memberCount: z.int(),
  memberId: idSchema,
  inviterName: z.string(),
  createdAt: timestampSchema,
});
export type GroupInvitation = z.infer<typeof groupInvitationSchema>;

export const groupInvitationInputSchema = z.object({ memberId: idSchema });

export const groupFileSchema = attachmentSchema.extend({
  id: idSchema,
  groupId: idSchema,
  uploadedBy: idSchema,
  uploaderName: z.string(),
  createdAt: timestampSchema,
});
export type GroupFile = z.infer<typeof groupFileSchema>;

export const groupFileInputSchema = z.object({ id: idSchema.optional() });
