import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Longer than the 60 s for which common reverse proxies reuse a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// A 20 MB upload at 100 kbit/s takes 28 minutes.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface HttpListener {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
  // A keep-alive connection becomes idle only when its request finishes.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Port 0 selects a free port. Without `host`, it listens on every interface. */
export async function startHttpListener(
  handleRequest: Parameters<typeof getRequestListener>[0],
  address: { port: number; host?: string },
): Promise<HttpListener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(handleRequest),
  ).setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  await once(server.listen(address), 'listening');
  const boundAddress = server.address();
  if (boundAddress === null || typeof boundAddress === 'string') {
    throw new Error(`expected a TCP address, received ${boundAddress}`);
  }
  return { port: boundAddress.port, close: () => closeServer(server) };
}
