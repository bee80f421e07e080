import { destination, pino } from 'pino';
import { createApp } from './app';
import { ConfigError, readConfig } from './config';
import type { Dependencies } from './context';
import { closeDependencies, openDependencies } from './dependencies';
import { exitWithError } from './fatalError';
import { startHttpListener, type HttpListener } from './http/listen';
import type { RequestObserver } from './http/requestTracking';
import { createMetrics } from './modules/metrics/metrics';
import { assertSecretKeyMatches, assertStorageIsWritable } from './startupChecks';

/** Writes once 8 kB have collected or 100 ms have passed, instead of once for each request. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 100 };

async function startMetricsListener(
  dependencies: Dependencies,
): Promise<(HttpListener & { observeRequest: RequestObserver }) | undefined> {
  const { metricsPort: port, metricsHost: host } = dependencies.config;
  if (port === undefined) return undefined;
  const { app, observeRequest } = createMetrics(dependencies);
  const listener = await startHttpListener(app.fetch, { port, host }).catch((cause: unknown) => {
    throw new ConfigError('METRICS_PORT: cannot be opened on METRICS_HOST', { cause });
  });
  return { ...listener, observeRequest };
}

function startApiListener(
  dependencies: Dependencies,
  observeRequest?: RequestObserver,
): Promise<HttpListener> {
  const { port, listenHost: host } = dependencies.config;
  const app = createApp(dependencies, observeRequest);
  return startHttpListener(app.fetch, { port, host }).catch((cause: unknown) => {
    throw new ConfigError('PORT: cannot be opened on LISTEN_HOST', { cause });
  });
}

/** The handlers stay installed, because npm forwards a signal that its process group also got. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  await assertStorageIsWritable(config.storageDirectory);
  const logger = pino(destination(LOG_BUFFERING));
  const dependencies = await openDependencies(config, logger);
  await assertSecretKeyMatches(dependencies);

  const shutdownSignal = waitForShutdownSignal();
  const metrics = await startMetricsListener(dependencies);
  const api = await startApiListener(dependencies, metrics?.observeRequest);
  await dependencies.jobQueue.startWorkers(dependencies);
  logger.info({ port: api.port, metricsPort: metrics?.port }, 'server started');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await Promise.all([api.close(), metrics?.close()]);
  await closeDependencies(dependencies);
  logger.info('server stopped');
}

main().catch(exitWithError);
