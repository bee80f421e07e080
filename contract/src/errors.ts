import { z } from 'zod';

export const statusByErrorCode = {
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_registered: 403,
  inactive: 403,
  not_found: 404,
  active_admin_required: 409,
  activity_full: 409,
  activity_not_open: 409,
  assignment_has_submissions: 409,
  attendance_locked: 409,
  capacity_below_minimum: 409,
  check_in_closed: 409,
  check_in_code_invalid: 409,
  component_has_scores: 409,
  confirmation_required: 409,
  course_has_sections: 409,
  duplicate_value: 409,
  invalid_transition: 409,
  ownership_transfer_required: 409,
  registration_required: 409,
  resubmission_closed: 409,
  role_in_use: 409,
  schedule_conflict: 409,
  section_full: 409,
  section_has_grades: 409,
  thread_locked: 409,
  weights_invalid: 409,
  file_too_large: 413,
  unsupported_file_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(statusByErrorCode).includes(code);
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
  requestId: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
