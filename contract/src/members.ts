import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  searchQuerySchema,
  timestampSchema,
} from './primitives';

export const roleSchema = z.enum(['student', 'lecturer', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** How a member appears inside another record, such as a post's author or a roster row. */
export const memberSummarySchema = z.object({
  id: idSchema,
  memberNumber: z.string(),
  fullName: z.string(),
  role: roleSchema,
  unit: z.string(),
  photoUrl: z.string().nullable(),
  active: z.boolean(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

const publicMemberSchema = memberSummarySchema.extend({ bio: z.string() });

/** The whole record, which reaches only the member and admins. */
export const memberSchema = publicMemberSchema.extend({
  institutionId: idSchema,
  email: z.string(),
  phone: z.string().nullable(),
  canOrganize: z.boolean(),
  hasSsoSubject: z.boolean(),
  language: languageSchema,
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const visibleMemberSchema = z.union([memberSchema, publicMemberSchema]);
export type VisibleMember = z.infer<typeof visibleMemberSchema>;

export const memberInputSchema = z.object({
  memberNumber: createTextSchema(30),
  fullName: createTextSchema(200),
  email: createTextSchema(254).toLowerCase().check(z.email()),
  role: roleSchema,
  unit: createOptionalTextSchema(100),
  active: z.boolean().optional(),
  canOrganize: z.boolean().optional(),
});
export type MemberInput = z.infer<typeof memberInputSchema>;

export const memberUpdateSchema = memberInputSchema.partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const profileUpdateSchema = z
  .object({
    phone: createOptionalTextSchema(30)
      .regex(/^(\+?[\d\s().-]{5,})?$/)
      .nullable(),
    bio: createOptionalTextSchema(500),
    /** The language of the member's email. */
    language: languageSchema,
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const memberListQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema,
  /** `teaching` selects lecturers and admins. */
  role: z.enum([...roleSchema.options, 'teaching']).optional(),
  /** Only admins can list deactivated members. They get both kinds unless this is set. */
  status: z.enum(['active', 'inactive']).optional(),
});
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;
