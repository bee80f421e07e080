import { createOidcSettings, startOidcProvider } from '@sivitas/dev/standIns/oidcProvider';
import { signInAtProvider } from '@sivitas/dev/testing/providerSignIn';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateToken, hashToken } from '../../infrastructure/secrets';
import { ApiClient } from '../../testing/apiClient';
import { insertCampus, insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

const EMAIL = 'ayu@students.example';
const codeVerifier = generateToken();

async function createSignInServer(claimsByLogin = {}) {
  const server = await createTestServer();
  const { publicUrl, secretKey } = server.dependencies.config;
  const provider = await startOidcProvider({ port: 0, apiUrl: publicUrl, claimsByLogin });
  onTestFinished(provider.close);
  const ssoSettings = createOidcSettings(provider.issuer, secretKey);
  const campus = await insertCampus(
    { ...server.campus, ssoSettings },
    { ssoDomain: 'kampus.example' },
  );

  function startSignIn(overrides = {}) {
    const body = { domain: 'kampus.example', codeChallenge: hashToken(codeVerifier), ...overrides };
    return server.anonymousApi.post('/auth/sso/start', body);
  }

  async function obtainCode() {
    const { authorizationUrl } = (await startSignIn()).body;
    const appUrl = await signInAtProvider(authorizationUrl, EMAIL, campus.sendRequest);
    return new URL(appUrl).searchParams.get('code');
  }

  function completeSignIn(code, overrides = {}) {
    const body = { code, codeVerifier, deviceName: 'Pixel', appVersion: '1.0.0', ...overrides };
    return server.anonymousApi.post('/auth/sso/complete', body);
  }

  return { ...server, campus, startSignIn, obtainCode, completeSignIn };
}

describe('POST /auth/sso/start', () => {
  it.each([' Kampus.Example ', 'https://kampus.example/', 'ayu@kampus.example'])(
    'accepts the domain as "%s"',
    async domain => {
      const { startSignIn } = await createSignInServer();

      expect((await startSignIn({ domain })).status).toBe(200);
    },
  );

  it('returns 404 for an unknown domain', async () => {
    const { startSignIn } = await createSignInServer();

    expect((await startSignIn({ domain: 'other.example' })).status).toBe(404);
  });

  it('refuses a redirectUri outside the allow list', async () => {
    const { startSignIn } = await createSignInServer();

    const response = await startSignIn({ redirectUri: 'https://other.example/callback' });

    expect(response.body.details.fields).toEqual({ redirectUri: { reason: 'invalid' } });
  });

  it('makes the provider ask for credentials by default', async () => {
    const { startSignIn } = await createSignInServer();

    const response = await startSignIn();

    expect(new URL(response.body.authorizationUrl).searchParams.get('prompt')).toBe('login');
  });
});

describe('GET /auth/sso/callback', () => {
  it('returns to the app with an error when the provider refuses', async () => {
    const { startSignIn, anonymousApi } = await createSignInServer();
    const state = new URL((await startSignIn()).body.authorizationUrl).searchParams.get('state');

    const response = await anonymousApi.get(
      `/auth/sso/callback?state=${state}&error=access_denied`,
    );

    expect(String(response.body)).toContain('href="sivitas://auth/callback?error=sign_in_failed"');
  });
});

describe('POST /auth/sso/complete', () => {
  it('returns a working token for the member whose email matches in another case', async () => {
    const { campus, obtainCode, completeSignIn } = await createSignInServer();
    const member = await insertMember(campus, { email: EMAIL.toUpperCase() });

    const { body } = await completeSignIn(await obtainCode());

    const response = await new ApiClient(campus.sendRequest, body.token).get('/me');
    expect(response.body.id).toBe(member.id);
  });

  it.each([
    ['not_registered', 'no member has the email', { email: 'other@students.example' }],
    ['not_registered', 'the member has another subject', { email: EMAIL, ssoSubject: 'other' }],
    ['inactive', 'the member is deactivated', { email: EMAIL, active: false }],
  ])('returns 403 %s when %s', async (code, _description, memberColumns) => {
    const { campus, obtainCode, completeSignIn } = await createSignInServer();
    await insertMember(campus, memberColumns);

    const response = await completeSignIn(await obtainCode());

    expect(response).toMatchObject({ status: 403, body: { code } });
  });

  it('returns not_registered for an unverified email', async () => {
    const server = await createSignInServer({ [EMAIL]: { email_verified: false } });
    await insertMember(server.campus, { email: EMAIL });

    const response = await server.completeSignIn(await server.obtainCode());

    expect(response.body.code).toBe('not_registered');
  });

  it('refuses a code with another codeVerifier', async () => {
    const { obtainCode, completeSignIn } = await createSignInServer();

    const response = await completeSignIn(await obtainCode(), { codeVerifier: generateToken() });

    expect(response.status).toBe(401);
  });

  it('refuses a code that was already used', async () => {
    const { campus, obtainCode, completeSignIn } = await createSignInServer();
    await insertMember(campus, { email: EMAIL });
    const code = await obtainCode();
    await completeSignIn(code);

    expect((await completeSignIn(code)).status).toBe(401);
  });

  it('refuses a code after five minutes', async () => {
    const { clock, obtainCode, completeSignIn } = await createSignInServer();
    const code = await obtainCode();
    clock.advanceTime(5 * 60_000);

    expect((await completeSignIn(code)).status).toBe(401);
  });
});
