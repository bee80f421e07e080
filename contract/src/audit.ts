import { z } from 'zod';

export const auditRecordSchema = z.object({
  entityType: z.enum(['member', 'term', 'course', 'section', 'enrollment', 'activity', 'grade']),
  entityId: z.string(),
  /** The record's name at the time of the change, which outlives a deletion. */
  entityLabel: z.string(),
  action: z.enum(['created', 'updated', 'deleted']),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;
