import { DAY_MS } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { AppError } from '../../errors';
import type { Download } from '../../http/downloads';
import { areSecretsEqual, signMessageAsText } from '../../infrastructure/secrets';
import { openDownload } from './service';

function createSignature(context: InstitutionContext, fileId: string, expires: number): string {
  const message = `image:${context.institutionId}:${fileId}:${expires}`;
  return signMessageAsText(context.config.secretKey, message);
}

/** The URL stays the same for a UTC day, so that phones can cache it, and expires a day later. */
export function signImageUrl(context: InstitutionContext, fileId: string | null): string | null {
  if (fileId === null) return null;
  const expires = (Math.floor(context.now.getTime() / DAY_MS) + 2) * DAY_MS;
  const query = `expires=${expires}&signature=${createSignature(context, fileId, expires)}`;
  return `${context.config.publicUrl}/images/${context.institutionId}/${fileId}?${query}`;
}

export function openSignedImage(
  context: InstitutionContext,
  fileId: string,
  { expires, signature }: { expires: number; signature: string },
): Promise<Download> {
  const isAuthentic = areSecretsEqual(signature, createSignature(context, fileId, expires));
  if (!isAuthentic || expires < context.now.getTime()) {
    throw new AppError('forbidden', 'signature is invalid or has expired');
  }
  return openDownload(context, fileId);
}
