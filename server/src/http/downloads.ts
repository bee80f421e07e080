import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import type { Context } from 'hono';

export interface Download {
  fileName: string;
  mimeType: string;
  /** Absent for content that is generated while it is sent. */
  sizeBytes?: number;
  content: Readable;
}

/** For a document that was generated in memory. */
export function createDownload(fileName: string, mimeType: string, bytes: Buffer): Download {
  return { fileName, mimeType, sizeBytes: bytes.length, content: Readable.from(bytes) };
}

export function respondWithDownload(c: Context, download: Download): Response {
  const headers = {
    'Content-Type': download.mimeType,
    'Content-Disposition': createContentDisposition(download.fileName),
  };
  if (download.sizeBytes !== undefined) c.header('Content-Length', String(download.sizeBytes));
  // Hono discards the body of a HEAD response without closing it.
  if (c.req.method === 'HEAD') {
    download.content.destroy();
    return c.body(null, 200, headers);
  }
  return c.body(Readable.toWeb(download.content), 200, headers);
}
