import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  searchQuerySchema,
} from './primitives';

export const courseInputSchema = z.object({
  code: createTextSchema(30),
  title: createTextSchema(200),
  credits: z.int().min(1).max(6),
  unit: createOptionalTextSchema(100),
});
export type CourseInput = z.infer<typeof courseInputSchema>;

export const courseUpdateSchema = courseInputSchema.partial();
export type CourseUpdate = z.infer<typeof courseUpdateSchema>;

export const courseSchema = courseInputSchema.extend({
  id: idSchema,
  /** The number of the course's sections in the active term. */
  activeSectionCount: z.int(),
});
export type Course = z.infer<typeof courseSchema>;

export const courseListQuerySchema = pageQuerySchema.extend({ query: searchQuerySchema });
export type CourseListQuery = z.infer<typeof courseListQuerySchema>;
