import { addHours } from 'date-fns/addHours';
import { createInstitutionContext, enqueueJob, type InstitutionContext } from '../../context';
import type { Job } from '../../infrastructure/jobQueue';
import { selectExistingFileIds } from './repository';

// Longer than the HTTP server lets any upload run.
const CLEANUP_DELAY_HOURS = 1;

/** Deletes the stored bytes of those `fileIds` that have no row in `files`. */
export async function deleteOrphanedContents(
  context: InstitutionContext,
  fileIds: string[],
): Promise<void> {
  const existingIds = await selectExistingFileIds(context, fileIds);
  for (const fileId of fileIds) {
    if (!existingIds.includes(fileId)) await context.fileStorage.deleteFile(fileId);
  }
}

export const fileCleanupJob: Job<{ institutionId: string; fileIds: string[] }> = {
  name: 'clean-up-files',
  run: (dependencies, { institutionId, fileIds }) =>
    deleteOrphanedContents(createInstitutionContext(dependencies, institutionId), fileIds),
};

/** Covers a server that dies, or storage that fails, between a row change and its file change. */
export function scheduleFileCleanup(context: InstitutionContext, fileIds: string[]): Promise<void> {
  const { institutionId, now } = context;
  const startAfter = addHours(now, CLEANUP_DELAY_HOURS);
  return enqueueJob(context, fileCleanupJob, { institutionId, fileIds }, startAfter);
}
