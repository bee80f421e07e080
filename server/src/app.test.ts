import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { insertMember } from './testing/factories';
import { createTestServer } from './testing/testServer';

describe('invalid input returns 400 validation_failed', () => {
  it.each([
    ['malformed JSON', 'POST', '/terms', '{"name":'],
    ['a missing body', 'POST', '/terms', undefined],
    ['a null body', 'POST', '/terms', null],
    ['a malformed id', 'GET', '/terms/42', undefined],
    ['a NUL byte', 'GET', '/members?query=%00', undefined],
    ['a malformed cursor', 'GET', '/terms?cursor=abc', undefined],
    ['a limit above 100', 'GET', '/terms?limit=101', undefined],
  ])('for %s', async (_description, method, path, body) => {
    const { campus } = await createTestServer();
    const admin = await insertMember(campus, { role: 'admin' });

    const response = await admin.api.request(method, path, body);

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });
});

it('names each invalid field with its reason and limit', async () => {
  const { campus } = await createTestServer();
  const admin = await insertMember(campus, { role: 'admin' });

  const response = await admin.api.post('/terms', { name: 'x'.repeat(101), startDate: 'soon' });

  expect(response.body.details.fields).toEqual({
    name: { reason: 'too_long', limit: 100 },
    startDate: { reason: 'invalid' },
    endDate: { reason: 'required' },
  });
});

it('returns 413 for a JSON body above 1 MB', async () => {
  const { anonymousApi } = await createTestServer();

  const response = await anonymousApi.post('/auth/sso/start', { domain: 'x'.repeat(1024 * 1024) });

  expect(response.status).toBe(413);
});

it('repeats the X-Request-Id header in an error body', async () => {
  const { anonymousApi } = await createTestServer();

  const response = await anonymousApi.get('/me');

  expect(response.body).toEqual({
    code: 'unauthenticated',
    message: expect.any(String),
    details: {},
    requestId: response.headers.get('X-Request-Id'),
  });
});

it('logs the route pattern', async () => {
  const lines: string[] = [];
  const { campus } = await createTestServer({
    logger: pino({}, { write: line => lines.push(line) }),
  });
  const member = await insertMember(campus);

  await member.api.get(`/members/${member.id}`);

  expect(JSON.parse(lines[0])).toMatchObject({ route: '/members/:id', status: 200 });
});

it('logs neither the token nor the query', async () => {
  const lines: string[] = [];
  const { campus } = await createTestServer({
    logger: pino({}, { write: line => lines.push(line) }),
  });
  const member = await insertMember(campus);

  await member.api.get(`/members/${member.id}?code=secret-code`);

  expect(lines.join()).not.toMatch(new RegExp(`secret-code|${member.token}`));
});

it('answers the HEAD reachability probe with an uncacheable 204', async () => {
  const { anonymousApi } = await createTestServer();

  const response = await anonymousApi.request('HEAD', '/health/live');

  expect([response.status, response.headers.get('Cache-Control')]).toEqual([204, 'no-store']);
});

it('documents the request schemas in /openapi.json', async () => {
  const { anonymousApi } = await createTestServer();

  const { body } = await anonymousApi.get('/openapi.json');

  const { schema } = body.paths['/terms'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['name', 'startDate', 'endDate']);
});
