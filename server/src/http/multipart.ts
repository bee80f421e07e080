import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Busboy, type BusboyFileStream, type BusboyInstance } from '@fastify/busboy';
import { MAX_FILE_SIZE_BYTES } from '@sivitas/contract';
import { AppError, createFieldError } from '../errors';

// Leaves room for the text parts and the multipart boundaries.
const MAX_BODY_BYTES = MAX_FILE_SIZE_BYTES + 64 * 1024;

function createTooLargeError(): AppError {
  return new AppError('file_too_large', `file exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
}

function toUploadError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return createFieldError('file', 'invalid', 'the body must be complete multipart/form-data');
}

function createParser(request: Request): BusboyInstance {
  try {
    return new Busboy({
      headers: { 'content-type': request.headers.get('Content-Type') ?? '' },
      limits: { fileSize: MAX_FILE_SIZE_BYTES, files: 1, fields: 20, fieldSize: 32 * 1024 },
    });
  } catch (error) {
    throw toUploadError(error);
  }
}

async function* readLimitedBody(request: Request): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of request.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw createTooLargeError();
    yield chunk;
  }
}

async function* readFilePart(stream: BusboyFileStream): AsyncGenerator<Uint8Array> {
  try {
    // Destroying the stream would report a failure of the consumer as a malformed body.
    yield* stream.iterator({ destroyOnReturn: false });
  } catch (error) {
    throw toUploadError(error);
  }
  // busboy ends an oversize file normally.
  if (stream.truncated) throw createTooLargeError();
  if (stream.bytesRead === 0) throw createFieldError('file', 'empty_file', 'file has 0 bytes');
}

/**
 * Streams the part named `file` into `consumeFile` and collects the text parts. `fields.fileName`
 * is the text part of that name, or else the file part's own name.
 */
export async function readUpload<Consumed>(
  request: Request,
  consumeFile: (content: AsyncIterable<Uint8Array>) => Promise<Consumed>,
): Promise<{ fields: Record<string, string>; file: Consumed }> {
  if (Number(request.headers.get('Content-Length')) > MAX_BODY_BYTES) throw createTooLargeError();

  const parser = createParser(request);
  const fields: Record<string, string> = {};
  let filePart: { stream: BusboyFileStream; result: Promise<Consumed> } | undefined;
  parser.on('field', (name, value) => {
    fields[name] = value;
  });
  parser.on('file', (name, stream, fileName) => {
    // The stream can fail before consumeFile has started to read it.
    stream.on('error', error => parser.destroy(error));
    if (name !== 'file') {
      stream.resume();
      return;
    }
    fields.fileName ??= fileName;
    filePart = { stream, result: consumeFile(readFilePart(stream)) };
    // A phone reads the response only after it has sent the whole body, so discard the rest.
    filePart.result.catch(() => stream.resume());
  });

  try {
    await pipeline(Readable.from(readLimitedBody(request), { objectMode: false }), parser);
  } catch (error) {
    // Wait for consumeFile to stop, so that the caller can delete what it wrote.
    filePart?.stream.destroy();
    await Promise.allSettled([filePart?.result]);
    throw toUploadError(error);
  }
  if (!filePart) throw createFieldError('file', 'required', 'the body has no part named file');
  return { fields, file: await filePart.result };
}
