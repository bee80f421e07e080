import { z } from 'zod';

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

export const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine(
    url => url.startsWith('https:') || isLoopbackUrl(url),
    'must use https unless its host is a loopback address',
  );
