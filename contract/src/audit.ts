import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { idSchema, timestampSchema } from './primitives';

export const auditEntityTypeSchema = z.enum([
  'member',
  'term',
  'course',
  'section',
  'enrollment',
  'activity',
  'grade',
]);
export type AuditEntityType = z.infer<typeof auditEntityTypeSchema>;

const auditRecordSchema = z.object({
  entityType: auditEntityTypeSchema,
  entityId: z.string(),
  /** The record's name at the time of the change, which outlives a deletion. */
  entityLabel: z.string(),
  action: z.enum(['created', 'updated', 'deleted']),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const auditEntrySchema = auditRecordSchema.extend({
  id: idSchema,
  /** This and `actorName` are null for a change made from the operator's command line. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditListQuerySchema = pageQuerySchema.extend({
  entityType: auditEntityTypeSchema.optional(),
  entityId: idSchema.optional(),
});
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;
