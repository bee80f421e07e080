import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ConfigError } from '@sivitas/server/config';
import { exitWithError } from '@sivitas/server/fatalError';
import {
  getDatabaseName,
  getDevelopmentDatabaseUrl,
  prepareDatabase,
} from '@sivitas/server/testing/databases';
import { REPOSITORY_ROOT } from './paths';
import { watchPreviewBundle } from './preview/watchedBundle';
import { seedIfEmpty } from './seed/seed';
import { startStack } from './stack';
import { testLogins } from './testLogins';

function explainBusyPort(error: NodeJS.ErrnoException): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new ConfigError(`${error.message}. Stop that program, or set PORT and OIDC_PORT in .env.`);
}

function printAddresses(apiUrl: string, metroPort: string): void {
  const logins = Object.values(testLogins).map(
    ({ email, description }) => `  ${email.padEnd(26)}${description}`,
  );
  console.log(`
Sivitas is running.

  Preview   ${apiUrl}/dev/phone/
  Mail      ${apiUrl}/dev/mail
  API       ${apiUrl} (see /openapi.json)
  Metro     http://localhost:${metroPort} (for npm run android and npm run ios)

Test logins. Enter the domain in the app, then choose the login:

${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const { PORT = '3000', OIDC_PORT = '3001', METRO_PORT = '8081' } = process.env;
  await prepareDatabase(databaseUrl);

  const loadPreviewBundle = watchPreviewBundle();
  const stack = await startStack({
    databaseUrl,
    storageDirectory: join(REPOSITORY_ROOT, '.storage', getDatabaseName(databaseUrl)),
    apiPort: Number(PORT),
    oidcPort: Number(OIDC_PORT),
    publicUrl: process.env.API_PROXY_URL,
    oidcUrl: process.env.OIDC_PROXY_URL,
    loadPreviewBundle,
  }).catch(explainBusyPort);
  console.log('Preparing the sample campus and the preview. The first start takes about a minute.');
  await Promise.all([seedIfEmpty(stack), loadPreviewBundle()]);
  await stack.dependencies.jobQueue.startWorkers(stack.dependencies);

  const metro = spawn(
    process.execPath,
    [
      join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js'),
      'start',
      '--no-interactive',
      '--host',
      '127.0.0.1',
      '--port',
      METRO_PORT,
    ],
    { cwd: join(REPOSITORY_ROOT, 'mobile'), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  printAddresses(stack.apiUrl, METRO_PORT);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  metro.kill();
  await stack.close();
}

main().catch(exitWithError);
