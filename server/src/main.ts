import { once } from 'node:events';
import { destination, pino } from 'pino';
import { createApp } from './app';
import { readConfig } from './config';
import { closeDependencies, openDependencies } from './dependencies';
import { exitWithError } from './fatalError';
import { startHttpListener } from './http/listen';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino(destination({ sync: false }));
  const dependencies = await openDependencies(config, logger);
  await dependencies.jobQueue.startWorkers(dependencies);
  const listener = await startHttpListener(createApp(dependencies).fetch, { port: config.port });
  logger.info({ port: listener.port }, 'server started');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await listener.close();
  await closeDependencies(dependencies);
  logger.info('server stopped');
}

main().catch(exitWithError);
