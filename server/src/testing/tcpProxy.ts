import { once } from 'node:events';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

/** Returns the free port that `server` was given. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return z.object({ port: z.int() }).parse(server.address()).port;
}

/** Accepts connections on loopback until the test ends. By default it never answers them. */
export async function startTcpServer(handleConnection?: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    handleConnection?.(socket);
  });
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { server, sockets, port: await listenOnLoopback(server) };
}

export async function startTcpProxy(target: { host: string; port: number }) {
  let state: 'forwarding' | 'resetting' | 'silent' = 'forwarding';
  const upstreamByClient = new Map<Socket, Socket>();

  const { port, sockets } = await startTcpServer(client => {
    if (state === 'resetting') client.resetAndDestroy();
    if (state !== 'forwarding') return;
    const upstream = connect({ ...target, noDelay: true }).on('error', () => client.destroy());
    upstreamByClient.set(client, upstream);
    client.pipe(upstream).pipe(client);
  });

  /** Resets the open connections and every new one, as a restart of the target does. */
  function resetConnections(): void {
    state = 'resetting';
    for (const socket of [...sockets, ...upstreamByClient.values()]) socket.destroy();
  }

  /** Neither side learns of the failure, even when the other closes its connection. */
  function stopForwarding(): void {
    state = 'silent';
    for (const [client, upstream] of upstreamByClient) {
      client.unpipe().resume();
      upstream.unpipe().resume();
    }
  }

  /** Applies to new connections only. The silent ones stay silent, as after a failover. */
  function resumeForwarding(): void {
    state = 'forwarding';
  }

  onTestFinished(resetConnections);
  return { port, resetConnections, stopForwarding, resumeForwarding };
}
