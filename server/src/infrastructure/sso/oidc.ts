import * as openid from 'openid-client';
import { AppError } from '../../errors';
import { decryptSecret, hashToken } from '../secrets';
import { isLoopbackUrl } from '../urls';
import type { SsoSettings } from './settings';

const PROVIDER_TIMEOUT_SECONDS = 10;

/** What both legs of one sign-in have in common. */
export interface SsoExchange {
  settings: SsoSettings;
  secretKey: string;
  callbackUrl: string;
  state: string;
  /** The PKCE verifier between this server and the provider. */
  providerVerifier: string;
}

export interface SsoIdentity {
  subject: string;
  /** The trustworthy values of the institution's identity claims. */
  identifiers: string[];
}

async function discoverProvider(exchange: SsoExchange): Promise<openid.Configuration> {
  const { issuer, clientId, encryptedClientSecret } = exchange.settings.provider;
  const clientSecret = decryptSecret(exchange.secretKey, encryptedClientSecret);
  try {
    return await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      execute: isLoopbackUrl(issuer) ? [openid.allowInsecureRequests] : [],
    });
  } catch (cause) {
    throw new AppError('unavailable', `discovery failed for issuer ${issuer}`, {}, { cause });
  }
}

export async function buildAuthorizationUrl(
  exchange: SsoExchange,
  promptLogin: boolean,
): Promise<string> {
  return openid.buildAuthorizationUrl(await discoverProvider(exchange), {
    redirect_uri: exchange.callbackUrl,
    scope: 'openid email profile',
    state: exchange.state,
    code_challenge: hashToken(exchange.providerVerifier),
    code_challenge_method: 'S256',
    ...(promptLogin && { prompt: 'login' }),
  }).href;
}

export async function fetchIdentity(
  exchange: SsoExchange,
  callbackParameters: URLSearchParams,
): Promise<SsoIdentity> {
  const provider = await discoverProvider(exchange);
  // redirect_uri is derived from this URL, so it must have the public origin, not the proxy's.
  const currentUrl = new URL(`${exchange.callbackUrl}?${callbackParameters}`);
  const tokens = await openid.authorizationCodeGrant(provider, currentUrl, {
    expectedState: exchange.state,
    pkceCodeVerifier: exchange.providerVerifier,
    idTokenExpected: true,
  });
  const idToken = tokens.claims();
  if (!idToken) throw new Error('the token response has no id_token');

  // Some providers put the email in the ID token, and others only in UserInfo.
  const claims = idToken.email
    ? idToken
    : await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub);
  const { email, email_verified: isVerified } = claims;
  return {
    subject: idToken.sub,
    identifiers: typeof email === 'string' && isVerified === true ? [email] : [],
  };
}
