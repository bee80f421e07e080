import { z } from 'zod';
import { fieldReasonSchema } from './fieldIssues';
import { XLSX_MIME_TYPE } from './files';
import { idSchema, type Language } from './primitives';
import { meetingSchema } from './sections';

export const MAX_IMPORT_ROW_COUNT = 200_000;
export const SPREADSHEET_MIME_TYPES: readonly string[] = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/tab-separated-values',
  'text/plain',
];

/** In dependency order: each kind refers only to earlier ones. */
export const importKindSchema = z.enum(['members', 'courses', 'sections', 'enrollments']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const importTemplateHeaders: Record<ImportKind, Record<Language, string[]>> = {
  members: {
    id: ['NIM/NIP', 'Nama', 'Email', 'Peran', 'Program Studi'],
    en: ['Member number', 'Full name', 'Email', 'Role', 'Unit'],
  },
  courses: {
    id: ['Kode MK', 'Mata Kuliah', 'SKS', 'Program Studi'],
    en: ['Course code', 'Title', 'Credits', 'Unit'],
  },
  sections: {
    id: ['Kode MK', 'Kelas', 'NIP Dosen', 'Kuota', 'Hari', 'Jam Mulai', 'Jam Selesai', 'Ruang'],
    en: ['Course code', 'Section', 'Lecturer number', 'Capacity', 'Day', 'Start', 'End', 'Room'],
  },
  enrollments: {
    id: ['NIM', 'Kode MK', 'Kelas'],
    en: ['Student number', 'Course code', 'Section'],
  },
};

const importIssueCodeSchema = z.enum([
  ...fieldReasonSchema.extract([
    'required',
    'invalid',
    'invalid_email',
    'too_long',
    'too_small',
    'too_large',
    'not_a_number',
    'not_an_integer',
    'too_many_decimals',
    'end_before_start',
    'overlapping',
    'inactive_member',
    'not_a_lecturer',
    'not_a_student',
    'not_enrolled',
  ]).options,
  'not_utf8',
  'unreadable_workbook',
  'unclosed_quote',
  'workbook_too_large',
  'too_many_rows',
  'too_many_sections',
  'no_rows',
  'missing_column',
  'duplicate_column',
  'extra_cells',
  'damaged_number',
  'invalid_role',
  'invalid_boolean',
  'invalid_weekday',
  'invalid_time',
  'repeated_value',
  'conflicting_value',
  'email_taken',
  'unknown_member',
  'unknown_course',
  'unknown_section',
  'unknown_term',
  'no_term',
  'too_many_meetings',
  'active_admin_required',
  'capacity_below_minimum',
  'section_full',
  'schedule_conflict',
  'role_change',
  'reactivation',
  're_enrollment',
]);
export type ImportIssueCode = z.infer<typeof importIssueCodeSchema>;

/** A form's reason that no spreadsheet cell can cause becomes `invalid`. */
export function toImportIssueCode(reason: string): ImportIssueCode {
  return importIssueCodeSchema.safeParse(reason).data ?? 'invalid';
}

const importIssueSchema = z.object({
  code: importIssueCodeSchema,
  /** The row number that a spreadsheet program shows. Absent for an issue of the whole file. */
  row: z.int().optional(),
  /** The header, as the file spells it. */
  column: z.string().optional(),
  value: z.string().optional(),
  limit: z.number().optional(),
  otherRow: z.int().optional(),
  /** The member or section that the issue refers to. */
  name: z.string().optional(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

const importValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.array(meetingSchema),
  z.null(),
]);
export type ImportValue = z.infer<typeof importValueSchema>;

const importChangeSchema = z.object({
  row: z.int(),
  name: z.string(),
  /** The member number or course code that tells records of the same name apart. */
  identifier: z.string(),
  /** Empty for a new record. */
  fields: z.array(z.object({ column: z.string(), from: importValueSchema, to: importValueSchema })),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

/** The counts are complete, and the lists hold only the first entries. */
export const importReportSchema = z.object({
  /** False for a dry run and for a file with errors, both of which change nothing. */
  isApplied: z.boolean(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  skippedCount: z.int(),
  errorCount: z.int(),
  creations: z.array(importChangeSchema),
  updates: z.array(importChangeSchema),
  skips: z.array(importIssueSchema),
  errors: z.array(importIssueSchema),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** The text parts of an upload. Saving needs an explicit `dryRun=false`. */
export const gradebookImportOptionsSchema = z.object({ dryRun: z.stringbool().default(true) });

export const importOptionsSchema = gradebookImportOptionsSchema.extend({
  /** The term of the rows that name none. Defaults to the active term. */
  termId: idSchema.optional(),
  /** Accepts overlapping meetings. It never exceeds a section's capacity. */
  overrideConflict: z.stringbool().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importJobSchema = z.object({
  id: idSchema,
  /** `failed` is a fault of the server. A file with errors is `finished`. */
  status: z.enum(['running', 'finished', 'failed']),
  processedRowCount: z.int(),
  /** 0 until the rows have been counted. */
  totalRowCount: z.int(),
  report: importReportSchema.nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;
export type ImportProgress = Pick<ImportJob, 'processedRowCount' | 'totalRowCount'>;

export const termGradeHeaders = {
  memberNumber: 'NIM',
  fullName: 'Nama Mahasiswa',
  courseCode: 'Kode MK',
  courseTitle: 'Mata Kuliah',
  termName: 'Semester',
  sectionName: 'Kelas',
  letterGrade: 'Nilai Huruf',
  gradePoints: 'Nilai Indeks',
  finalScore: 'Nilai Angka',
};

export const termGradeSummarySchema = z.object({
  sectionCount: z.int(),
  publishedSectionCount: z.int(),
  /** The number of rows in the term's grade export. */
  gradeCount: z.int(),
});
export type TermGradeSummary = z.infer<typeof termGradeSummarySchema>;
