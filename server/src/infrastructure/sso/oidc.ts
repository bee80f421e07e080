import * as openid from 'openid-client';
import { ConfigError } from '../../config';
import { AppError } from '../../errors';
import { decryptSecret, hashToken } from '../secrets';
import { isLoopbackUrl } from '../urls';
import {
  listIdentifiers,
  PROVIDER_TIMEOUT_SECONDS,
  type ProviderAccount,
  type SsoClient,
  type SsoExchange,
} from './exchange';
import { getOidcRules, omitUnverifiedEmail } from './oidcRules';
import type { OidcProviderSettings } from './settings';

export function decryptClientSecret(
  provider: OidcProviderSettings,
  { secretKey, ssoDomain }: Pick<SsoExchange, 'secretKey' | 'ssoDomain'>,
): string {
  try {
    return decryptSecret(secretKey, provider.encryptedClientSecret);
  } catch {
    throw new ConfigError(
      `SECRET_KEY: is not the key that encrypted the client secret of ${ssoDomain}. Restore that key, or set OIDC_CLIENT_SECRET and run: npm run cli -- update-institution --domain ${ssoDomain}`,
    );
  }
}

/** Prefers the request body, because many providers do not decode form-encoded Basic credentials. */
function selectAuthMethod(server: openid.ServerMetadata): OidcProviderSettings['authMethod'] {
  // The fallback is the default of OpenID Connect Discovery.
  const methods = server.token_endpoint_auth_methods_supported ?? ['client_secret_basic'];
  return methods.includes('client_secret_basic') && !methods.includes('client_secret_post')
    ? 'client_secret_basic'
    : 'client_secret_post';
}

function createClientAuth(provider: OidcProviderSettings, clientSecret: string): openid.ClientAuth {
  return (server, ...request) => {
    const authenticateClient =
      (provider.authMethod ?? selectAuthMethod(server)) === 'client_secret_basic'
        ? openid.ClientSecretBasic(clientSecret)
        : openid.ClientSecretPost(clientSecret);
    authenticateClient(server, ...request);
  };
}

async function discoverProvider(
  provider: OidcProviderSettings,
  exchange: SsoExchange,
): Promise<openid.Configuration> {
  const { issuer, clientId } = provider;
  const clientAuth = createClientAuth(provider, decryptClientSecret(provider, exchange));
  try {
    return await openid.discovery(new URL(issuer), clientId, undefined, clientAuth, {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      execute: isLoopbackUrl(issuer) ? [openid.allowInsecureRequests] : [],
    });
  } catch (cause) {
    throw new AppError('unavailable', `discovery failed for issuer ${issuer}`, {}, { cause });
  }
}

async function buildAuthorizationUrl(
  provider: OidcProviderSettings,
  exchange: SsoExchange,
): Promise<string> {
  return openid.buildAuthorizationUrl(await discoverProvider(provider, exchange), {
    redirect_uri: exchange.callbackUrl,
    scope: ['openid', 'email', 'profile', ...(provider.extraScopes ?? [])].join(' '),
    state: exchange.state,
    code_challenge: hashToken(exchange.providerVerifier),
    code_challenge_method: 'S256',
    ...(exchange.promptLogin && { prompt: getOidcRules(provider, exchange.ssoDomain).loginPrompt }),
  }).href;
}

async function fetchAccount(
  provider: OidcProviderSettings,
  exchange: SsoExchange,
  callbackParameters: URLSearchParams,
): Promise<ProviderAccount> {
  const configuration = await discoverProvider(provider, exchange);
  // redirect_uri is derived from this URL, so it must have the public origin, not the proxy's.
  const currentUrl = new URL(`${exchange.callbackUrl}?${callbackParameters}`);
  const tokens = await openid.authorizationCodeGrant(configuration, currentUrl, {
    expectedState: exchange.state,
    pkceCodeVerifier: exchange.providerVerifier,
    idTokenExpected: true,
  });
  const idToken = tokens.claims();
  if (!idToken) throw new Error('the token response has no id_token');

  const rules = getOidcRules(provider, exchange.ssoDomain);
  const account = rules.readAccount(idToken);
  const hasIdentifier = listIdentifiers(account.claims, exchange.identityClaims).length > 0;
  const hasUserInfo = Boolean(configuration.serverMetadata().userinfo_endpoint);
  if (hasIdentifier || !hasUserInfo || !rules.isUserInfoTrusted) return account;

  // Some providers put the claims in the ID token, and others only in UserInfo.
  const userInfo = await openid.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
  return { ...account, claims: { ...account.claims, ...omitUnverifiedEmail(userInfo) } };
}

export function createOidcClient(provider: OidcProviderSettings, exchange: SsoExchange): SsoClient {
  return {
    buildAuthorizationUrl: () => buildAuthorizationUrl(provider, exchange),
    fetchAccount: callbackParameters => fetchAccount(provider, exchange, callbackParameters),
  };
}
