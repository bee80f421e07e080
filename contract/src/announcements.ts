import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { memberSummarySchema } from './members';
import { pageQuerySchema } from './pagination';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

const announcementScopeSchema = z.enum(['campus', 'section', 'group']);
export type AnnouncementScope = z.infer<typeof announcementScopeSchema>;

const announcementTextSchema = z.object({
  title: createTextSchema(200),
  body: createTextSchema(10_000),
});

export const announcementSchema = announcementTextSchema.extend({
  id: idSchema,
  scope: announcementScopeSchema,
  scopeId: idSchema.nullable(),
  /** The course title with the section's name, or the group's name. Null for the campus. */
  scopeTitle: z.string().nullable(),
  courseId: idSchema.nullable(),
  authorId: idSchema,
  author: memberSummarySchema,
  sendEmail: z.boolean(),
  emailed: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  /** When the caller first opened it. */
  readAt: timestampSchema.nullable(),
  canEdit: z.boolean(),
  canWithdraw: z.boolean(),
});
export type Announcement = z.infer<typeof announcementSchema>;

function hasMatchingScopeId(input: {
  scope?: AnnouncementScope;
  scopeId?: string | null;
}): boolean {
  const needsScopeId = input.scope === 'section' || input.scope === 'group';
  return needsScopeId === Boolean(input.scopeId);
}

export const announcementInputSchema = announcementTextSchema
  .extend({
    id: idSchema.optional(),
    scope: announcementScopeSchema,
    scopeId: idSchema.nullish(),
    /** Only a campus announcement can be emailed. */
    sendEmail: z.boolean().optional(),
  })
  .refine(hasMatchingScopeId, describeRefinement('invalid', 'scopeId'))
  .refine(
    ({ scope, sendEmail }) => scope === 'campus' || !sendEmail,
    describeRefinement('invalid', 'sendEmail'),
  );
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;

export const announcementUpdateSchema = announcementTextSchema.partial();
export type AnnouncementUpdate = z.infer<typeof announcementUpdateSchema>;

export const announcementListQuerySchema = pageQuerySchema
  .extend({
    /** Without it, the list is the caller's feed: the campus, their sections and their groups. */
    scope: announcementScopeSchema.optional(),
    scopeId: idSchema.optional(),
    status: z.enum(['all', 'unread']).optional(),
  })
  .refine(hasMatchingScopeId, describeRefinement('invalid', 'scopeId'));
export type AnnouncementListQuery = z.infer<typeof announcementListQuerySchema>;

export const emailDeliverySchema = z.object({
  /** `paused` means that the mail server is unreachable or its sending quota is used up. */
  status: z.enum(['queued', 'sending', 'paused', 'sent', 'failed']),
  sentCount: z.int(),
  pendingCount: z.int(),
  /** Messages whose address the mail server rejected. */
  rejectedCount: z.int(),
  /** The members of up to 20 of those messages, so that an admin can correct their addresses. */
  rejectedRecipients: z.array(z.object({ id: idSchema, fullName: z.string(), email: z.string() })),
  /** Messages that were refused for another reason, or deferred too many times. */
  failedCount: z.int(),
});
export type EmailDelivery = z.infer<typeof emailDeliverySchema>;
