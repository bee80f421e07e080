import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { startHttpListener } from '@sivitas/server/http/listen';
import { encryptSecret } from '@sivitas/server/infrastructure/secrets';
import type { SsoSettings } from '@sivitas/server/infrastructure/sso/settings';
import { Hono } from 'hono';
import Provider, { type Configuration } from 'oidc-provider';
import { renderLoginPage } from './loginPage';
import { createMemoryAdapter } from './oidcStorage';

const CLIENT_ID = 'sivitas';
const CLIENT_SECRET = 'development-client-secret';
const LIFETIME_SECONDS = 3600;

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface ProviderOptions {
  port: number;
  /** The address of a proxy in front of `port`, if any. */
  issuer?: string;
  /** The PUBLIC_URL of the Sivitas server that is this provider's client. */
  apiUrl: string;
  /** By default, a login is both the subject and a verified email. */
  claimsByLogin?: Record<string, Record<string, unknown>>;
}

export function createOidcSettings(issuer: string, secretKey: string): SsoSettings {
  const encryptedClientSecret = encryptSecret(secretKey, CLIENT_SECRET);
  return {
    provider: { protocol: 'oidc', issuer, clientId: CLIENT_ID, encryptedClientSecret },
    identityClaims: ['email'],
    memberField: 'email',
  };
}

function createConfiguration({ apiUrl, claimsByLogin = {} }: ProviderOptions): Configuration {
  const artifacts = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [`${apiUrl}/auth/sso/callback`],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: {
      email: ['email', 'email_verified'],
      profile: ['name', ...Object.values(claimsByLogin).flatMap(Object.keys)],
    },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(artifacts.map(artifact => [artifact, LIFETIME_SECONDS])),
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, login) => ({
      accountId: login,
      claims: () => ({ sub: login, email: login, email_verified: true, ...claimsByLogin[login] }),
    }),
    // Granting every scope skips the consent page.
    async loadExistingGrant({ oidc }) {
      const grant = new oidc.provider.Grant({
        clientId: CLIENT_ID,
        accountId: oidc.session?.accountId,
      });
      grant.addOIDCScope('openid email profile');
      await grant.save();
      return grant;
    },
  };
}

export async function startOidcProvider(
  options: ProviderOptions,
): Promise<{ issuer: string; close(): Promise<void> }> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  const listener = await startHttpListener(app.fetch, { port: options.port, host: '127.0.0.1' });
  const issuer = options.issuer ?? `http://localhost:${listener.port}`;
  const provider = new Provider(issuer, createConfiguration(options));
  provider.proxy = true;
  const handleProviderRequest = provider.callback();

  app.get('/interaction/:id', c => c.html(renderLoginPage()));
  app.post('/interaction/:id', async c => {
    const accountId = String((await c.req.parseBody()).login).trim();
    const { incoming, outgoing } = c.env;
    await provider.interactionFinished(incoming, outgoing, { login: { accountId } });
    return RESPONSE_ALREADY_SENT;
  });
  app.all('*', async c => {
    await handleProviderRequest(c.env.incoming, c.env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });
  return { issuer, close: listener.close };
}
