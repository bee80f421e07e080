import { describe, expect, it } from 'vitest';
import { generateToken } from '../../infrastructure/secrets';
import { ApiClient } from '../../testing/apiClient';
import { insertMember } from '../../testing/factories';
import { createOidcSignInServer, OIDC_LOGIN as EMAIL } from '../../testing/signInServer';

describe('POST /auth/sso/start', () => {
  it.each([' Kampus.Example ', 'https://kampus.example/', 'ayu@kampus.example'])(
    'accepts the domain as "%s"',
    async domain => {
      const { startSignIn } = await createOidcSignInServer();

      expect((await startSignIn({ domain })).status).toBe(200);
    },
  );

  it('returns 404 for an unknown domain', async () => {
    const { startSignIn } = await createOidcSignInServer();

    expect((await startSignIn({ domain: 'other.example' })).status).toBe(404);
  });

  it('refuses a redirectUri outside the allow list', async () => {
    const { startSignIn } = await createOidcSignInServer();

    const response = await startSignIn({ redirectUri: 'https://other.example/callback' });

    expect(response.body.details.fields).toEqual({ redirectUri: { reason: 'invalid' } });
  });

  it('makes the provider ask for credentials by default', async () => {
    const { startSignIn } = await createOidcSignInServer();

    const response = await startSignIn();

    expect(new URL(response.body.authorizationUrl).searchParams.get('prompt')).toBe('login');
  });
});

describe('GET /auth/sso/callback', () => {
  it('returns to the app with an error when the provider refuses', async () => {
    const { startSignIn, anonymousApi } = await createOidcSignInServer();
    const state = new URL((await startSignIn()).body.authorizationUrl).searchParams.get('state');

    const response = await anonymousApi.get(
      `/auth/sso/callback?state=${state}&error=access_denied`,
    );

    expect(String(response.body)).toContain('href="sivitas://auth/callback?error=sign_in_failed"');
  });
});

describe('POST /auth/sso/complete', () => {
  it('returns a working token for the member whose email matches in another case', async () => {
    const { campus, obtainCode, completeSignIn } = await createOidcSignInServer();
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
    const { campus, obtainCode, completeSignIn } = await createOidcSignInServer();
    await insertMember(campus, memberColumns);

    const response = await completeSignIn(await obtainCode());

    expect(response).toMatchObject({ status: 403, body: { code } });
  });

  it('returns not_registered for an unverified email', async () => {
    const server = await createOidcSignInServer({ [EMAIL]: { email_verified: false } });
    await insertMember(server.campus, { email: EMAIL });

    const response = await server.completeSignIn(await server.obtainCode());

    expect(response.body.code).toBe('not_registered');
  });

  it('matches the second identity claim, from UserInfo, against memberNumber', async () => {
    const { campus, signIn } = await createOidcSignInServer(
      { [EMAIL]: { nip: '199001012015042001', email_verified: false } },
      { identityClaims: ['npm', 'nip'], memberField: 'memberNumber' },
    );
    const member = await insertMember(campus, { memberNumber: '199001012015042001' });

    expect((await signIn()).body.member.id).toBe(member.id);
  });

  it('refuses a code that was already answered with not_registered', async () => {
    const { obtainCode, completeSignIn } = await createOidcSignInServer();
    const code = await obtainCode();
    await completeSignIn(code);

    expect((await completeSignIn(code)).status).toBe(401);
  });

  it('refuses a code with another codeVerifier', async () => {
    const { obtainCode, completeSignIn } = await createOidcSignInServer();

    const response = await completeSignIn(await obtainCode(), { codeVerifier: generateToken() });

    expect(response.status).toBe(401);
  });

  it('refuses a code that was already used', async () => {
    const { campus, obtainCode, completeSignIn } = await createOidcSignInServer();
    await insertMember(campus, { email: EMAIL });
    const code = await obtainCode();
    await completeSignIn(code);

    expect((await completeSignIn(code)).status).toBe(401);
  });

  it('refuses a code after five minutes', async () => {
    const { clock, obtainCode, completeSignIn } = await createOidcSignInServer();
    const code = await obtainCode();
    clock.advanceTime(5 * 60_000);

    expect((await completeSignIn(code)).status).toBe(401);
  });
});
