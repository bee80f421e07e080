import { z } from 'zod';

export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_DIMENSION_PX = 2000;

export const PDF_MIME_TYPE = 'application/pdf';
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const IMAGE_MIME_TYPES: readonly string[] = ['image/jpeg', 'image/png'];
export const ATTACHMENT_MIME_TYPES: readonly string[] = [PDF_MIME_TYPE, ...IMAGE_MIME_TYPES];

/** The fields of every record that has a downloadable file. `fileUrl` needs the bearer token. */
export const attachmentSchema = z.object({
  fileUrl: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
