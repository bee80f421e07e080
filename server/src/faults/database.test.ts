import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../app';
import { closeDependencies, openDependencies } from '../dependencies';
import { postAnnouncement } from '../testing/announcementFactories';
import { ApiClient } from '../testing/apiClient';
import { insertActivity, insertMember } from '../testing/factories';
import { startTcpProxy } from '../testing/tcpProxy';
import { createTestServer } from '../testing/testServer';

const POLL_OPTIONS = { timeout: 40_000 };

/** A second instance whose connections pass through a proxy. `timeouts` replace the pool's. */
async function createProxiedServer(timeouts: Record<string, string> = {}) {
  const server = await createTestServer();
  server.clock.setTime(new Date());
  const { config, mailer } = server.dependencies;
  const url = new URL(config.databaseUrl);
  const proxy = await startTcpProxy({ host: url.hostname, port: Number(url.port || 5432) });
  url.host = `127.0.0.1:${proxy.port}`;
  for (const [name, value] of Object.entries(timeouts)) url.searchParams.set(name, value);

  const logLines: string[] = [];
  const logger = pino({ level: 'warn' }, { write: line => logLines.push(line) });
  const opened = await openDependencies({ ...config, databaseUrl: url.href }, logger);
  onTestFinished(() => {
    proxy.resetConnections();
    proxy.resumeForwarding();
    return closeDependencies(opened);
  });
  const dependencies = { ...opened, mailer };
  const admin = await insertMember(server.campus, { role: 'admin' });
  const api = new ApiClient(createApp(dependencies).request, admin.token);
  return { ...server, dependencies, database: opened.database, proxy, admin, api, logLines };
}

describe.each([
  ['are reset', 'resetConnections'],
  ['fail silently', 'stopForwarding'],
] as const)('when database connections %s', (_description, failureMethod) => {
  const timeouts = { query_timeout: '1000' };

  it('a request returns 503 with Retry-After', async () => {
    const { proxy, api } = await createProxiedServer(timeouts);
    proxy[failureMethod]();

    const response = await api.get('/me');

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect(response.headers.get('Retry-After')).toBe('5');
  });

  it('requests succeed again once the database is reachable', async () => {
    const { proxy, api } = await createProxiedServer(timeouts);
    proxy[failureMethod]();
    await api.get('/me');

    proxy.resumeForwarding();

    await expect.poll(async () => (await api.get('/me')).status, POLL_OPTIONS).toBe(200);
  });

  it('the workers run a job that was enqueued during the outage', async () => {
    const { proxy, dependencies, campus, admin, sentMessages, logLines } =
      await createProxiedServer(timeouts);
    const student = await insertMember(campus);
    await dependencies.jobQueue.startWorkers(dependencies);
    proxy[failureMethod]();
    await postAnnouncement(admin, { sendEmail: true });
    await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('job queue failed');

    proxy.resumeForwarding();

    await expect
      .poll(() => sentMessages.map(message => message.to.address), POLL_OPTIONS)
      .toContain(student.email);
  });

  it('an open transaction rolls back and releases its locks', async () => {
    const { proxy, database, campus } = await createProxiedServer({
      ...timeouts,
      idle_in_transaction_session_timeout: '1000',
    });

    const result = database.runInTransaction(async transaction => {
      await transaction.execute(`UPDATE institutions SET name = 'Uncommitted'`);
      proxy[failureMethod]();
    });

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
    expect(await campus.database.queryRows('SELECT name FROM institutions FOR UPDATE')).toEqual([
      { name: campus.institution.name },
    ]);
  });
});

it("detects a silent connection within the app's timeout by default", async () => {
  const { proxy, database } = await createProxiedServer();
  onTestFinished(() => void vi.useRealTimers());

  const result = database.runInTransaction(async transaction => {
    proxy.stopForwarding();
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    await Promise.all([transaction.execute('SELECT 1'), vi.advanceTimersByTimeAsync(15_000)]);
  });

  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});

it('returns 503 for a request that waits for a lock beyond statement_timeout', async () => {
  const { campus, api } = await createProxiedServer({ statement_timeout: '1000' });
  const activity = await insertActivity(campus);

  const response = await campus.database.runInTransaction(async transaction => {
    await transaction.execute('SELECT FROM activities FOR UPDATE');
    return api.post(`/activities/${activity.id}/registrations`);
  });

  expect(response.status).toBe(503);
});

describe('extendTimeouts', () => {
  it('lets a statement outlast the timeouts of the pool', async () => {
    const { database } = await createProxiedServer({
      statement_timeout: '1000',
      query_timeout: '1000',
    });

    const rowCount = await database.runInTransaction(async transaction => {
      await transaction.extendTimeouts();
      return transaction.execute('SELECT pg_sleep(1.2)');
    });

    expect(rowCount).toBe(1);
  });

  it('ends with its transaction', async () => {
    const { database } = await createProxiedServer();

    await database.runInTransaction(transaction => transaction.extendTimeouts());

    expect(await database.queryOneRow('SHOW statement_timeout')).toEqual({
      statement_timeout: '12s',
    });
  });
});
