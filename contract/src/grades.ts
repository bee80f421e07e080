import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { hasAtMostTwoDecimals, LETTER_GRADES } from './gradeCalculations';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const MAX_GRADE_COMPONENT_COUNT = 30;
const MAX_GRADE_ENTRIES_PER_REQUEST = 5000;

/** A score or a weight: 0 to 100, with at most two decimal places. */
export const scoreSchema = z
  .number()
  .min(0)
  .max(100)
  .refine(hasAtMostTwoDecimals, describeRefinement('too_many_decimals'));

const letterGradeSchema = z.enum(LETTER_GRADES);

/** Reports `field` as a duplicate on each item whose key equals the key of an earlier item. */
function createUniquenessCheck<Item>(
  field: string,
  getKey: (item: Item) => string | undefined,
): (items: Item[], context: z.RefinementCtx<Item[]>) => void {
  return (items, context) => {
    const earlierKeys = new Set<string | undefined>();
    for (const [index, key] of items.map(getKey).entries()) {
      if (key && earlierKeys.has(key)) {
        context.addIssue({ code: 'custom', ...describeRefinement('duplicate', `${index}`, field) });
      }
      earlierKeys.add(key);
    }
  };
}

const gradeComponentSchema = z.object({
  id: idSchema,
  sectionId: idSchema,
  name: z.string(),
  weightPct: z.number(),
});
export type GradeComponent = z.infer<typeof gradeComponentSchema>;

export const gradeComponentListSchema = z.object({
  items: z.array(gradeComponentSchema),
  nextCursor: z.null(),
});

/** The whole list, in order. A component without `id` is created, and an omitted one is removed. */
export const gradeComponentsInputSchema = z.object({
  components: z
    .array(
      z.object({ id: idSchema.optional(), name: createTextSchema(60), weightPct: scoreSchema }),
    )
    .max(MAX_GRADE_COMPONENT_COUNT)
    .superRefine(createUniquenessCheck('id', ({ id }) => id))
    .superRefine(createUniquenessCheck('name', ({ name }) => name.toLowerCase())),
});
export type GradeComponentsInput = z.infer<typeof gradeComponentsInputSchema>;

const gradeEntrySchema = z.object({
  componentId: idSchema,
  studentId: idSchema,
  /** Null clears the score. */
  score: scoreSchema.nullable(),
});
export type GradeEntry = z.infer<typeof gradeEntrySchema>;

export const gradeEntriesSchema = z.object({
  entries: z
    .array(gradeEntrySchema)
    .max(MAX_GRADE_ENTRIES_PER_REQUEST)
    .superRefine(createUniquenessCheck('studentId', entry => entry.componentId + entry.studentId)),
});

const publicationStatusSchema = z.object({
  gradesPublished: z.boolean(),
  publishedAt: timestampSchema.nullable(),
});

export const gradePublicationSchema = publicationStatusSchema.extend({
  /** The blank scores of active enrollments. Each counts as 0. */
  blankScoreCount: z.int(),
});
export type GradePublication = z.infer<typeof gradePublicationSchema>;

const gradebookStudentSchema = z.object({
  id: idSchema,
  memberNumber: z.string(),
  fullName: z.string(),
  /** A blank score has no key. */
  scoreByComponentId: z.record(z.string(), z.number()),
});
export type GradebookStudent = z.infer<typeof gradebookStudentSchema>;

export const gradebookSchema = publicationStatusSchema.extend({
  sectionId: idSchema,
  sectionName: z.string(),
  courseId: idSchema,
  courseCode: z.string(),
  courseTitle: z.string(),
  components: z.array(gradeComponentSchema),
  /** The actively enrolled students, by name. */
  students: z.array(gradebookStudentSchema),
});
export type Gradebook = z.infer<typeof gradebookSchema>;

export function countBlankScores({ components, students }: Gradebook): number {
  const scores = students.flatMap(student => Object.values(student.scoreByComponentId));
  return components.length * students.length - scores.length;
}

const scoredComponentSchema = gradeComponentSchema.extend({ score: z.number().nullable() });
export type ScoredComponent = z.infer<typeof scoredComponentSchema>;

/** One student's grades in a section. Every score is null until the grades are published. */
export const studentGradesSchema = publicationStatusSchema.extend({
  finalScore: z.number().nullable(),
  letterGrade: letterGradeSchema.nullable(),
  components: z.array(scoredComponentSchema),
});
export type StudentGrades = z.infer<typeof studentGradesSchema>;

const transcriptGradeSchema = z.object({
  sectionId: idSchema,
  courseId: idSchema,
  courseCode: z.string(),
  courseTitle: z.string(),
  credits: z.int(),
  finalScore: z.number(),
  letterGrade: letterGradeSchema,
  /** Whether the IPK takes another attempt at this course instead. */
  isSuperseded: z.boolean(),
});
export type TranscriptGrade = z.infer<typeof transcriptGradeSchema>;

const transcriptTermSchema = z.object({
  termId: idSchema,
  termName: z.string(),
  credits: z.int(),
  ips: z.number().nullable(),
  grades: z.array(transcriptGradeSchema),
});
export type TranscriptTerm = z.infer<typeof transcriptTermSchema>;

export const transcriptSchema = z.object({
  /** The credits that the IPK covers, so a repeated course counts once. */
  credits: z.int(),
  ipk: z.number().nullable(),
  /** The terms that have a published grade, earliest first. */
  terms: z.array(transcriptTermSchema),
});
export type Transcript = z.infer<typeof transcriptSchema>;
