import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { insertMember } from './testing/factories';
import { startLocalServer } from './testing/localServer';
import { spawnServer } from './testing/processes';
import { createOidcSignInServer } from './testing/signInServer';
import { createTestServer } from './testing/testServer';

it('creates no account', async () => {
  const { campus, environment } = await createTestServer();

  await spawnServer(environment).waitForLog('server started');

  expect(await campus.database.queryRows('SELECT id FROM members')).toEqual([]);
});

it('serves metrics on METRICS_PORT only', async () => {
  const { environment } = await createTestServer();
  const server = spawnServer({ ...environment, METRICS_PORT: '0' });

  const { port, metricsPort } = await server.waitForLog('server started');

  expect((await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).ok).toBe(true);
  expect((await fetch(`http://127.0.0.1:${port}/metrics`)).ok).toBe(false);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const { campus, environment } = await createTestServer();
  const { token } = await insertMember(campus);
  const server = spawnServer(environment);
  const { port } = await server.waitForLog('server started');
  const pendingRequest = request(`http://127.0.0.1:${port}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  server.child.kill('SIGTERM');
  await server.waitForLog('server stopping');
  const [response] = await once(pendingRequest.end('{"bio":"Halo"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect((await server.result).exitCode).toBe(0);
});

it('exits with 1 and names PORT when the port is in use', async () => {
  const { environment } = await createTestServer();
  const { port } = new URL(await startLocalServer(new Hono()));

  const result = await spawnServer({ ...environment, PORT: port }).result;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^PORT: .*EADDRINUSE/),
  });
});

it.each([
  // Not even root can create a directory under a regular file.
  ['STORAGE_DIRECTORY', 'is not writable', join(import.meta.filename, 'storage')],
  ['SECRET_KEY', 'is not the key that encrypted', 'another-key-of-at-least-32-characters'],
])('exits with 1 and reports that %s %s', async (name, expectedMessage, value) => {
  const { environment } = await createOidcSignInServer();

  const result = await spawnServer({ ...environment, [name]: value }).result;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`${name}: ${expectedMessage}`),
  });
});
