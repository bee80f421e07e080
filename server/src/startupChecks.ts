import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ConfigError } from './config';
import type { Dependencies } from './context';
import { decryptClientSecret } from './infrastructure/sso/oidc';
import { selectInstitutions } from './modules/institutions/repository';

/** Creates `storageDirectory` if it is missing. */
export async function assertStorageIsWritable(storageDirectory: string): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    // access() can report a network mount as writable when its server refuses writes.
    await rmdir(await mkdtemp(join(storageDirectory, '.write-check-')));
  } catch (cause) {
    throw new ConfigError('STORAGE_DIRECTORY: is not writable', { cause });
  }
}

export async function assertSecretKeyMatches({ config, database }: Dependencies): Promise<void> {
  for (const { ssoDomain, ssoSettings } of await selectInstitutions(database)) {
    if (ssoSettings.provider.protocol === 'oidc') {
      decryptClientSecret(ssoSettings.provider, { secretKey: config.secretKey, ssoDomain });
    }
  }
}
