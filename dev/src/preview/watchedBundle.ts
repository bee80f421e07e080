import { watch } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { buildPreviewBundle } from './bundler';
import type { LoadBundle } from './site';

const SOURCE_DIRECTORIES = ['contract/src', 'dev/preview', 'mobile/src'];

/** Builds on demand, and again after a source file has changed. */
export function watchPreviewBundle(): LoadBundle {
  let bundle: Promise<string> | undefined;
  for (const directory of SOURCE_DIRECTORIES) {
    watch(join(REPOSITORY_ROOT, directory), { recursive: true, persistent: false }, () => {
      bundle = undefined;
    });
  }
  return () => (bundle ??= buildPreviewBundle());
}
