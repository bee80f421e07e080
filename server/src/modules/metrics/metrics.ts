import { setTimeout } from 'node:timers/promises';
import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../../context';
import type { RequestObserver } from '../../http/requestTracking';
import { countUnsentMessages, selectMailOutageSeconds } from './repository';

const QUERY_TIMEOUT_MS = 2000;

interface Metrics {
  /** Serves GET /metrics without authentication, so it must not share the API's port. */
  app: Hono;
  observeRequest: RequestObserver;
}

interface GaugeDefinition {
  name: string;
  help: string;
  readValue(dependencies: Dependencies): number | Promise<number>;
}

/** Returns NaN for a failed or slow `query`, so that an outage does not hide the other metrics. */
function readOrNaN(query: Promise<number>): Promise<number> {
  return Promise.race([query.catch(() => NaN), setTimeout(QUERY_TIMEOUT_MS, NaN, { ref: false })]);
}

const gaugeDefinitions: GaugeDefinition[] = [
  {
    name: 'sivitas_database_open_connections',
    help: 'Connections in the pool',
    readValue: ({ database }) => database.pool.totalCount,
  },
  {
    name: 'sivitas_database_idle_connections',
    help: 'Connections in the pool that are not in use',
    readValue: ({ database }) => database.pool.idleCount,
  },
  {
    name: 'sivitas_database_waiting_queries',
    help: 'Queries that wait for a connection',
    readValue: ({ database }) => database.pool.waitingCount,
  },
  {
    name: 'sivitas_mail_unsent_messages',
    help: 'Messages of all instances that wait to be sent',
    readValue: ({ database }) => readOrNaN(countUnsentMessages(database)),
  },
  {
    name: 'sivitas_mail_outage_seconds',
    help: 'Duration of the current SMTP outage, or 0',
    readValue: ({ clock, database }) =>
      readOrNaN(selectMailOutageSeconds(database, clock.getTime())),
  },
];

export function createMetrics(dependencies: Dependencies): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const { readValue, ...definition } of gaugeDefinitions) {
    new Gauge({
      ...definition,
      registers: [registry],
      async collect() {
        this.set(await readValue(dependencies));
      },
    });
  }
  const requestDuration = new Histogram({
    name: 'sivitas_http_request_duration_seconds',
    help: 'Time from the start of a request to its response headers',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  return {
    app: new Hono().get('/metrics', async c =>
      c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
    ),
    observeRequest: (labels, durationMs) => requestDuration.observe(labels, durationMs / 1000),
  };
}
