import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { startLocalServer } from '../../testing/localServer';
import { encryptSecret, generateToken } from '../secrets';
import { createOidcClient } from './oidc';

const BASIC = 'client_secret_basic';
const POST = 'client_secret_post';
const exchange = {
  secretKey: generateToken(),
  callbackUrl: 'http://localhost/auth/sso/callback',
  state: 'state',
  providerVerifier: generateToken(),
};

/** Returns the methods by which the token endpoint received the client secret. */
async function recordAuthMethods({ supportedMethods, authMethod }) {
  const receivedMethods = [];
  const app = new Hono();
  const issuer = await startLocalServer(app);
  app.get('/.well-known/openid-configuration', c =>
    c.json({
      issuer,
      token_endpoint: `${issuer}/token`,
      token_endpoint_auth_methods_supported: supportedMethods,
    }),
  );
  app.post('/token', async c => {
    if (c.req.header('Authorization') === `Basic ${btoa('sivitas:secret')}`)
      receivedMethods.push(BASIC);
    if ((await c.req.parseBody()).client_secret === 'secret') receivedMethods.push(POST);
    return c.json({ error: 'invalid_grant' }, 400);
  });
  const encryptedClientSecret = encryptSecret(exchange.secretKey, 'secret');
  const client = createOidcClient(
    { issuer, clientId: 'sivitas', encryptedClientSecret, authMethod },
    exchange,
  );
  await Promise.allSettled([
    client.fetchAccount(new URLSearchParams({ code: 'code', state: 'state' })),
  ]);
  return receivedMethods;
}

it.each([
  [BASIC, [BASIC]],
  [BASIC, undefined],
  [POST, [BASIC, POST]],
])('authenticates with %s when the provider lists %j', async (expectedMethod, supportedMethods) => {
  expect(await recordAuthMethods({ supportedMethods })).toEqual([expectedMethod]);
});

it('prefers the configured authMethod', async () => {
  expect(await recordAuthMethods({ supportedMethods: [BASIC, POST], authMethod: BASIC })).toEqual([
    BASIC,
  ]);
});
