import { randomUUID } from 'node:crypto';
import { createTextSchema } from '@sivitas/contract';
import { z } from 'zod';
import { runInTransaction, type InstitutionContext, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Download } from '../../http/downloads';
import { readUpload } from '../../http/multipart';
import { parseInput } from '../../validation';
import { deleteOrphanedContents, scheduleFileCleanup } from './cleanup';
import { deleteFileRows, findFile, insertFile, type StoredFile } from './repository';

const fileNameSchema = z.object({ fileName: createTextSchema(255) });

interface UploadOptions<Fields> {
  request: Request;
  mimeTypes: readonly string[];
  fieldsSchema: z.ZodType<Fields>;
}

function logDeferredCleanup({ logger }: InstitutionContext, error: unknown): void {
  logger.warn({ err: error }, 'deleting file contents failed; the cleanup job will retry');
}

/**
 * Streams an upload to storage, then calls `saveRecord` in the transaction that registers the
 * file. If anything fails, no file remains. Authorize the caller before calling this.
 */
export async function storeUpload<Fields, Result>(
  context: MemberContext,
  { request, mimeTypes, fieldsSchema }: UploadOptions<Fields>,
  saveRecord: (transaction: MemberContext, file: StoredFile, fields: Fields) => Promise<Result>,
): Promise<Result> {
  const fileId = randomUUID();
  await scheduleFileCleanup(context, [fileId]);
  try {
    const upload = await readUpload(request, content =>
      context.fileStorage.writeFile(fileId, content),
    );
    const { mimeType = 'unknown', sizeBytes } = upload.file;
    if (!mimeTypes.includes(mimeType)) {
      const message = `file type (${mimeType}) must be one of ${mimeTypes.join(', ')}`;
      throw new AppError('unsupported_file_type', message);
    }
    const fields = parseInput(fieldsSchema, upload.fields);
    const file = { id: fileId, mimeType, sizeBytes, ...parseInput(fileNameSchema, upload.fields) };

    // Deadlines apply to the time when the last byte arrived.
    const receivedContext = { ...context, now: context.clock.getTime() };
    return await runInTransaction(receivedContext, async transaction => {
      await insertFile(transaction, file);
      return saveRecord(transaction, file, fields);
    });
  } catch (error) {
    await deleteOrphanedContents(context, [fileId]).catch((cleanupError: unknown) =>
      logDeferredCleanup(context, cleanupError),
    );
    throw error;
  }
}

/** Call in the transaction that removes the last reference to each of `fileIds`. */
export async function deleteFiles(
  transaction: InstitutionContext,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) return;
  await deleteFileRows(transaction, fileIds);
  await scheduleFileCleanup(transaction, fileIds);
  transaction.database.runAfterCommit(async () => {
    await Promise.all(fileIds.map(fileId => transaction.fileStorage.deleteFile(fileId))).catch(
      (error: unknown) => logDeferredCleanup(transaction, error),
    );
  });
}

/** Authorize the caller against the record that owns `fileId` before calling this. */
export async function openDownload(context: InstitutionContext, fileId: string): Promise<Download> {
  const file = requireFound(await findFile(context, fileId), `file ${fileId}`);
  return { ...file, content: await context.fileStorage.openReadStream(fileId) };
}
