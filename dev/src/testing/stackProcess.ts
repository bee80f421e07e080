// The child process that stackLauncher.mjs starts. It stops when its parent disconnects.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exitWithError } from '@sivitas/server/fatalError';
import { createThrowawayDatabase, dropThrowawayDatabase } from '@sivitas/server/testing/databases';
import { buildPreviewBundle } from '../preview/bundler';
import { seedIfEmpty } from '../seed/seed';
import { startStack } from '../stack';
import type { StackAddress } from './stackConnection';

interface LaunchOptions {
  hasPreview?: boolean;
  /** Stops the clock at this timestamp, seeds the sample campus, and runs no jobs. */
  sampleTime?: string;
}

async function main(): Promise<void> {
  const { hasPreview, sampleTime }: LaunchOptions = JSON.parse(process.argv[2] ?? '{}');
  const stopRequest = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  const bundle = hasPreview ? await buildPreviewBundle() : '';
  const databaseUrl = await createThrowawayDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'sivitas-test-'));
  try {
    const stack = await startStack({
      databaseUrl,
      storageDirectory,
      apiPort: 0,
      oidcPort: 0,
      clock: sampleTime ? { getTime: () => new Date(sampleTime) } : undefined,
      loadPreviewBundle: async () => bundle,
    });
    if (sampleTime) await seedIfEmpty(stack);
    else await stack.dependencies.jobQueue.startWorkers(stack.dependencies);

    const { apiUrl, ssoSettings } = stack;
    process.send?.({ apiUrl, databaseUrl, ssoSettings } satisfies StackAddress);
    await stopRequest;
    await stack.close();
  } finally {
    await dropThrowawayDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }
}

main().then(() => process.exit(), exitWithError);
