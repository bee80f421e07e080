import { z } from 'zod';
import { describeRefinement } from './fieldIssues';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

/** `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().refine(isSupportedYear, describeRefinement('invalid'));

/** `HH:mm`, in 24 hours. `z.iso.time` would be documented as RFC 3339's, which needs seconds. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Accepts any offset and outputs UTC with milliseconds, so that parsed values compare as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedYear, describeRefinement('invalid'))
  .overwrite(timestamp => (Date.parse(timestamp) ? new Date(timestamp).toISOString() : timestamp));

// PostgreSQL rejects NUL in text, and an unpaired surrogate in jsonb.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).refine(isStorableText, describeRefinement('invalid'));
}

/** Trimmed text of at least one character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

export const searchQuerySchema = createOptionalTextSchema(100).optional();

export const languageSchema = z.enum(['en', 'id']);
export type Language = z.infer<typeof languageSchema>;

/** Selects the language of a page or a workbook. */
export const languageQuerySchema = z.object({ language: languageSchema.default('id') });

/** Reads `85,5` and `85.5` alike. Returns null for blank text and NaN for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}
