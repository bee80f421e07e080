import { z } from 'zod';
import type { Config } from '../../config';
import type { Dependencies } from '../../context';
import { createCasClient } from '../../infrastructure/sso/cas';
import {
  listIdentifiers,
  type SsoClient,
  type SsoExchange,
} from '../../infrastructure/sso/exchange';
import { createOidcClient } from '../../infrastructure/sso/oidc';
import { selectInstitution, type InstitutionRow } from '../institutions/repository';
import type { SignInAttempt, SsoIdentity } from './signInRepository';

/** The fields of a provider's error that are safe to log. The others can hold tokens. */
const loggedErrorSchema = z
  .object({
    message: z.string(),
    /** The OAuth error code, such as invalid_client. */
    error: z.string().optional(),
    cause: z.object({ message: z.string() }).optional().catch(undefined),
  })
  .catch({ message: 'unknown error' });

export function getCallbackUrl({ publicUrl }: Config): string {
  return `${publicUrl}/auth/sso/callback`;
}

export function createSsoClient(
  { config }: Dependencies,
  { ssoDomain, ssoSettings: { provider, identityClaims } }: InstitutionRow,
  { state, providerVerifier, promptLogin }: SignInAttempt,
): SsoClient {
  const exchange: SsoExchange = {
    ssoDomain,
    identityClaims,
    secretKey: config.secretKey,
    callbackUrl: getCallbackUrl(config),
    state,
    providerVerifier,
    promptLogin,
  };
  return provider.protocol === 'cas'
    ? createCasClient(provider, exchange)
    : createOidcClient(provider, exchange);
}

/** Returns undefined, and logs the reason, when the provider does not confirm the sign-in. */
export async function fetchIdentity(
  dependencies: Dependencies,
  attempt: SignInAttempt,
  callbackParameters: URLSearchParams,
): Promise<SsoIdentity | undefined> {
  const institution = await selectInstitution(dependencies.database, attempt.institutionId);
  const { identityClaims } = institution.ssoSettings;
  const logger = dependencies.logger.child({ domain: institution.ssoDomain });
  const client = createSsoClient(dependencies, institution, attempt);
  try {
    const { subject, claims } = await client.fetchAccount(callbackParameters);
    const identifiers = listIdentifiers(claims, identityClaims);
    if (identifiers.length === 0) {
      const trustedClaims = Object.keys(claims);
      logger.warn({ identityClaims, trustedClaims }, 'provider sent no identity claim');
    }
    return { subject, identifiers };
  } catch (error) {
    logger.warn({ reason: loggedErrorSchema.parse(error) }, 'provider sign-in failed');
    return undefined;
  }
}
