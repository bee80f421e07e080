import { createOidcSettings, startOidcProvider } from '@sivitas/dev/standIns/oidcProvider';
import { signInAtProvider } from '@sivitas/dev/testing/providerSignIn';
import { Hono } from 'hono';
import { onTestFinished } from 'vitest';
import { generateToken, hashToken } from '../infrastructure/secrets';
import type { SsoSettings } from '../infrastructure/sso/settings';
import { insertCampus } from './factories';
import { startLocalServer } from './localServer';
import { createTestServer } from './testServer';

export const OIDC_LOGIN = 'ayu@students.example';
const DOMAIN = 'kampus.example';
const codeVerifier = generateToken();

/** Adds an institution with `ssoSettings`, and the steps that the app and the browser take. */
async function addSignInSteps(
  server: Awaited<ReturnType<typeof createTestServer>>,
  ssoSettings: SsoSettings,
) {
  const campus = await insertCampus({ ...server.campus, ssoSettings }, { ssoDomain: DOMAIN });

  function startSignIn(overrides = {}) {
    const body = { domain: DOMAIN, codeChallenge: hashToken(codeVerifier), ...overrides };
    return server.anonymousApi.post('/auth/sso/start', body);
  }

  async function obtainCode() {
    const { authorizationUrl } = (await startSignIn()).body;
    const appUrl = await signInAtProvider(authorizationUrl, OIDC_LOGIN, campus.sendRequest);
    return new URL(appUrl).searchParams.get('code');
  }

  function completeSignIn(code: string | null, overrides = {}) {
    const body = { code, codeVerifier, deviceName: 'Pixel', appVersion: '1.0.0', ...overrides };
    return server.anonymousApi.post('/auth/sso/complete', body);
  }

  async function signIn() {
    return completeSignIn(await obtainCode());
  }

  return { ...server, campus, startSignIn, obtainCode, completeSignIn, signIn };
}

export async function createOidcSignInServer(
  claimsByLogin = {},
  overrides: Partial<SsoSettings> = {},
) {
  const server = await createTestServer();
  const { publicUrl, secretKey } = server.dependencies.config;
  const provider = await startOidcProvider({ port: 0, apiUrl: publicUrl, claimsByLogin });
  onTestFinished(provider.close);
  return addSignInSteps(server, {
    ...createOidcSettings(provider.issuer, secretKey),
    ...overrides,
  });
}

/** A CAS server that signs everyone in. A ticket is valid once, and only for its service. */
function createCasApp(successXml: string, validationPath: string): Hono {
  const serviceByTicket = new Map<string, string>();
  const app = new Hono().basePath('/cas');
  app.get('/login', c => {
    const { service = '' } = c.req.query();
    const ticket = `ST-${generateToken()}`;
    serviceByTicket.set(ticket, service);
    return c.redirect(`${service}&ticket=${ticket}`);
  });
  app.get(validationPath, c => {
    const { service = '', ticket = '' } = c.req.query();
    const result =
      serviceByTicket.get(ticket) === service
        ? `<cas:authenticationSuccess>${successXml}</cas:authenticationSuccess>`
        : '<cas:authenticationFailure code="INVALID_TICKET">Unknown</cas:authenticationFailure>';
    serviceByTicket.delete(ticket);
    return c.body(
      `<cas:serviceResponse xmlns:cas="http://www.yale.edu/tp/cas">${result}</cas:serviceResponse>`,
    );
  });
  return app;
}

/** `successXml` is the content of the authenticationSuccess element. */
export async function createCasSignInServer({
  successXml = '<cas:user>00123</cas:user>',
  validationPath = '/p3/serviceValidate',
  identityClaims = ['user'],
} = {}) {
  const origin = await startLocalServer(createCasApp(successXml, validationPath));
  return addSignInSteps(await createTestServer(), {
    provider: { protocol: 'cas', url: `${origin}/cas` },
    identityClaims,
    memberField: 'memberNumber',
  });
}
