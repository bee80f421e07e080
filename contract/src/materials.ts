import { z } from 'zod';
import { attachmentSchema } from './files';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const materialInputSchema = z.object({
  id: idSchema.optional(),
  title: createTextSchema(200),
});
export type MaterialInput = z.infer<typeof materialInputSchema>;

export const materialSchema = attachmentSchema.extend({
  id: idSchema,
  sectionId: idSchema,
  title: z.string(),
  uploadedBy: idSchema,
  createdAt: timestampSchema,
});
export type Material = z.infer<typeof materialSchema>;
