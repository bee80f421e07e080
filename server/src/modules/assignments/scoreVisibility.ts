import type { Submission } from '@sivitas/contract';
import type { SectionAccess } from '../sections/access';

/** Every submission that can reach a student passes through here. */
export function hideUnpublishedScore(submission: Submission, access: SectionAccess): Submission {
  return access.canManage || access.gradesPublished ? submission : { ...submission, score: null };
}
