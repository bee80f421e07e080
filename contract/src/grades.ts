import { z } from 'zod';
import { describeRefinement } from './fieldIssues';
import { hasAtMostTwoDecimals } from './gradeCalculations';

/** A score or a weight: 0 to 100, with at most two decimal places. */
export const scoreSchema = z
  .number()
  .min(0)
  .max(100)
  .refine(hasAtMostTwoDecimals, describeRefinement('too_many_decimals'));
