import { mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { fileTypeFromFile } from 'file-type';
import { AppError } from '../errors';

function throwStorageError(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('unavailable', 'file storage is unavailable', {}, { cause });
}

/** File contents by id, in a directory that every server instance shares. */
export class FileStorage {
  constructor(private readonly storageDirectory: string) {}

  /** Streams `content` to disk. `mimeType` is read from the bytes, if they have a known type. */
  async writeFile(
    fileId: string,
    content: AsyncIterable<Uint8Array>,
  ): Promise<{ sizeBytes: number; mimeType: string | undefined }> {
    const path = this.getPath(fileId);
    try {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content, { flush: true, mode: 0o640 });
      return { sizeBytes: (await stat(path)).size, mimeType: (await fileTypeFromFile(path))?.mime };
    } catch (error) {
      return throwStorageError(error);
    }
  }

  async openReadStream(fileId: string): Promise<Readable> {
    const handle = await open(this.getPath(fileId)).catch(throwStorageError);
    return handle.createReadStream();
  }

  readFile(fileId: string): Promise<Buffer> {
    return readFile(this.getPath(fileId)).catch(throwStorageError);
  }

  async deleteFile(fileId: string): Promise<void> {
    await rm(this.getPath(fileId), { force: true }).catch(throwStorageError);
  }

  private getPath(fileId: string): string {
    return join(this.storageDirectory, fileId.slice(0, 2), fileId);
  }
}
