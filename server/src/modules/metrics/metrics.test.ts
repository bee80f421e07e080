import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { createApp } from '../../app';
import { getTimestamp, insertMember, insertRow } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';
import { createMetrics } from './metrics';

async function scrapeMetrics(metrics) {
  return (await metrics.app.request('/metrics')).text();
}

it.each([
  ['/members/:id', `/members/${randomUUID()}`],
  ['unmatched', '/unknown'],
])('labels a request with the route %s instead of its path', async (expectedRoute, path) => {
  const { dependencies } = await createTestServer();
  const metrics = createMetrics(dependencies);

  await createApp(dependencies, metrics.observeRequest).request(path);

  expect(await scrapeMetrics(metrics)).toContain(
    `sivitas_http_request_duration_seconds_count{method="GET",route="${expectedRoute}",status="401"} 1\n`,
  );
});

it('counts pending but not rejected messages as unsent', async () => {
  const { campus, dependencies } = await createTestServer();
  const now = getTimestamp(campus);
  const message = { memberId: (await insertMember(campus)).id, notice: {}, createdAt: now };
  await insertRow(campus, 'email_outbox', { ...message, nextAttemptAt: now });
  await insertRow(campus, 'email_outbox', { ...message, status: 'rejected' });

  expect(await scrapeMetrics(createMetrics(dependencies))).toContain(
    'sivitas_mail_unsent_messages 1\n',
  );
});

it('still reports the pool while queries fail', async () => {
  const { dependencies } = await createTestServer();
  vi.spyOn(dependencies.database, 'queryRows').mockRejectedValue(new Error('connection refused'));

  expect(await scrapeMetrics(createMetrics(dependencies))).toContain(
    'sivitas_database_waiting_queries 0\n',
  );
});
