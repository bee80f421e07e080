import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../app';
import type { Config } from '../config';
import { hashToken } from '../infrastructure/secrets';
import { createUploadBody } from '../testing/apiClient';
import { insertMember } from '../testing/factories';
import { createPdfFile } from '../testing/files';
import { startLocalServer } from '../testing/localServer';
import { createSectionServer } from '../testing/sectionServer';
import { createTestServer } from '../testing/testServer';

const MEGABYTE = 1024 * 1024;
const CAMPUS_ADDRESS = '192.0.2.1';

async function createLimitedServer(limits: Partial<Config> = {}) {
  const { campus, dependencies } = await createTestServer();
  const app = createApp({ ...dependencies, config: { ...dependencies.config, ...limits } });
  const signInBody = { domain: campus.institution.ssoDomain, codeChallenge: hashToken('verifier') };
  return {
    campus: { ...campus, sendRequest: app.request },
    countAttempts: () => campus.database.execute('SELECT FROM sign_in_attempts'),
    startSignIn: (forwardedFor: string) =>
      app.request('/auth/sso/start', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
        body: JSON.stringify(signInBody),
      }),
  };
}

/** Sends `requestCount` requests at once and returns their distinct statuses. */
async function sendRequests(requestCount: number, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_value, index) => sendRequest(index));
  return new Set((await Promise.all(requests)).map(response => response.status));
}

describe('the member rate limit', () => {
  async function insertMemberAtLimit() {
    const { campus } = await createLimitedServer({ memberRateLimit: 3 });
    const member = await insertMember(campus);
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    await sendRequests(3, () => member.api.get('/me'));
    return member;
  }

  it('admits a burst of 300 requests by default', async () => {
    const lecturer = await insertMember((await createLimitedServer()).campus);

    const statuses = await sendRequests(300, () => lecturer.api.get('/me'));

    expect(statuses).toEqual(new Set([200]));
  });

  it('returns 429 with the rest of the minute in Retry-After', async () => {
    const member = await insertMemberAtLimit();
    vi.advanceTimersByTime(20_000);

    const response = await member.api.get('/me');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toBe('40');
  });

  it('admits the member again after a minute', async () => {
    const member = await insertMemberAtLimit();
    vi.advanceTimersByTime(60_000);

    expect((await member.api.get('/me')).status).toBe(200);
  });

  it('does not affect another member at the same address', async () => {
    const otherMember = await insertMember((await insertMemberAtLimit()).campus);

    expect((await otherMember.api.get('/me')).status).toBe(200);
  });
});

describe('the sign-in rate limit', () => {
  it('admits 3,000 sign-ins from one address by default', async () => {
    const { startSignIn, countAttempts } = await createLimitedServer();

    for (let batchIndex = 0; batchIndex < 30; batchIndex++) {
      await sendRequests(100, () => startSignIn(CAMPUS_ADDRESS));
    }

    expect(await countAttempts()).toBe(3000);
  });

  it('returns 429 to an address that forges the start of X-Forwarded-For', async () => {
    const { startSignIn } = await createLimitedServer({ signInRateLimit: 5 });
    await sendRequests(5, () => startSignIn(CAMPUS_ADDRESS));

    const response = await startSignIn(`198.51.100.7, ${CAMPUS_ADDRESS}`);

    expect([response.status, response.headers.has('Retry-After')]).toEqual([429, true]);
  });

  it('admits other addresses while one keeps exceeding its limit', async () => {
    const { startSignIn } = await createLimitedServer({ signInRateLimit: 5 });
    await sendRequests(100, () => startSignIn('198.51.100.7'));

    expect((await startSignIn(CAMPUS_ADDRESS)).status).toBe(200);
  });

  it('bounds the stored attempts, however many addresses send them', async () => {
    const { startSignIn, countAttempts } = await createLimitedServer({ signInRateLimit: 5 });

    await sendRequests(100, index => startSignIn(`198.51.100.${index}`));

    expect(await countAttempts()).toBe(15);
  });
});

describe('a chunked body', () => {
  /** A stream has no Content-Length. With `isOpenEnded`, the response cannot wait for its end. */
  async function sendChunkedBody(route: string, content: Response, { isOpenEnded }) {
    const { app, lecturer, section } = await createSectionServer();
    const [method, path] = route.replace('{id}', section.id).split(' ');
    const bytes = await content.bytes();
    const origin = await startLocalServer(app);
    const abortController = new AbortController();
    onTestFinished(() => abortController.abort());
    return fetch(origin + path, {
      method,
      headers: [...content.headers, ['Authorization', `Bearer ${lecturer.token}`]],
      body: new ReadableStream({
        start(controller) {
          controller.enqueue(bytes);
          if (!isOpenEnded) controller.close();
        },
      }),
      duplex: 'half',
      signal: abortController.signal,
    });
  }

  it('is accepted within the limit', async () => {
    const content = Response.json({ bio: 'Halo' });

    const response = await sendChunkedBody('PATCH /me', content, { isOpenEnded: false });

    expect(await response.json()).toMatchObject({ bio: 'Halo' });
  });

  it.each([
    'application/json',
    'multipart/form-data; boundary=x',
    'multipart/form-data, application/json',
    'application/json; multipart/form-data',
  ])('of type %s is refused after 1 MB on a JSON route', async contentType => {
    const headers = { 'Content-Type': contentType };
    const content = new Response(' '.repeat(MEGABYTE + 1), { headers });

    const response = await sendChunkedBody('PATCH /me', content, { isOpenEnded: true });

    expect(await response.json()).toMatchObject({ code: 'file_too_large' });
  });

  it('is refused after 20 MB on an upload route', async () => {
    const file = createPdfFile({ sizeBytes: 21 * MEGABYTE });
    const content = new Response(createUploadBody(file, { title: 'Silabus' }));

    const response = await sendChunkedBody('POST /sections/{id}/materials', content, {
      isOpenEnded: true,
    });

    expect(await response.json()).toMatchObject({ code: 'file_too_large' });
  });
});
