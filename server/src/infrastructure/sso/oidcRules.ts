import type { IDToken } from 'openid-client';
import { z } from 'zod';
import type { Claims, ProviderAccount } from './exchange';
import type { OidcProviderSettings } from './settings';

/** Where providers differ in how they prompt and in which claims can be trusted. */
interface OidcRules {
  /** The value of `prompt` that stops the provider from silently reusing a browser session. */
  loginPrompt: string;
  /** False where trust depends on a claim that only the ID token has. */
  isUserInfoTrusted: boolean;
  readAccount(idToken: IDToken): ProviderAccount;
}

/** Entra documents these as mutable and unfit for authorization. */
export const ENTRA_MUTABLE_CLAIMS = ['name', 'preferred_username', 'unique_name', 'upn'];

export function isGoogleIssuer(issuer: string): boolean {
  return new URL(issuer).hostname === 'accounts.google.com';
}

export function isEntraIssuer(issuer: string): boolean {
  return ['login.microsoftonline.com', 'sts.windows.net'].includes(new URL(issuer).hostname);
}

/** Returns undefined for an issuer that names no tenant id, such as /common/v2.0. */
export function findEntraTenantId(issuer: string): string | undefined {
  return z.guid().safeParse(new URL(issuer).pathname.split('/')[1]?.toLowerCase()).data;
}

/** `verificationClaim` is a boolean by specification, but arrives as 1, "1" or "true" as well. */
export function omitUnverifiedEmail(claims: Claims, verificationClaim = 'email_verified'): Claims {
  const { email, ...otherClaims } = claims;
  return /^(true|1)$/i.test(String(claims[verificationClaim])) ? claims : otherClaims;
}

const standardRules: OidcRules = {
  loginPrompt: 'login',
  isUserInfoTrusted: true,
  readAccount: idToken => ({ subject: idToken.sub, claims: omitUnverifiedEmail(idToken) }),
};

function createGoogleRules(domains: string[]): OidcRules {
  return {
    // Google documents only none, consent and select_account.
    loginPrompt: 'select_account',
    isUserInfoTrusted: false,
    readAccount(idToken) {
      // A personal account can have a verified campus address, but it has no hd claim.
      const { hd } = idToken;
      const isCampusAccount =
        typeof hd === 'string' && domains.some(domain => `.${hd}`.endsWith(`.${domain}`));
      return { subject: idToken.sub, claims: isCampusAccount ? omitUnverifiedEmail(idToken) : {} };
    },
  };
}

function createEntraRules(tenantId: string | undefined): OidcRules {
  return {
    loginPrompt: 'login',
    isUserInfoTrusted: false,
    readAccount(idToken) {
      const { oid, tid } = idToken;
      if (!tenantId || tid !== tenantId) {
        throw new Error(`tid (${tid}) must be the issuer's tenant id (${tenantId})`);
      }
      if (typeof oid !== 'string') throw new Error('the ID token has no oid claim');
      return { subject: oid, claims: omitUnverifiedEmail(idToken, 'xms_edov') };
    },
  };
}

export function getOidcRules(
  { issuer, googleDomains }: Pick<OidcProviderSettings, 'issuer' | 'googleDomains'>,
  ssoDomain: string,
): OidcRules {
  if (isGoogleIssuer(issuer)) return createGoogleRules(googleDomains ?? [ssoDomain]);
  if (isEntraIssuer(issuer)) return createEntraRules(findEntraTenantId(issuer));
  return standardRules;
}
