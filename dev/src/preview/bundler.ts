import { join } from 'node:path';
import Metro from 'metro';
import { REPOSITORY_ROOT } from '../paths';

const PREVIEW_DIRECTORY = join(REPOSITORY_ROOT, 'dev/preview');

/** Bundles the app for the browser. Metro's cache makes a rebuild take a few seconds. */
export async function buildPreviewBundle(): Promise<string> {
  const config = await Metro.loadConfig({ config: join(PREVIEW_DIRECTORY, 'metro.config.cjs') });
  const { code } = await Metro.runBuild(config, {
    entry: join(PREVIEW_DIRECTORY, 'index.tsx'),
    platform: 'web',
    dev: false,
    minify: false,
  });
  return code;
}
