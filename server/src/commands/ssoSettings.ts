import { ConfigError, type Config } from '../config';
import { encryptSecret } from '../infrastructure/secrets';
import {
  ENTRA_MUTABLE_CLAIMS,
  findEntraTenantId,
  isEntraIssuer,
  isGoogleIssuer,
} from '../infrastructure/sso/oidcRules';
import type {
  CasProviderSettings,
  OidcProviderSettings,
  ProviderSettings,
  SsoSettings,
} from '../infrastructure/sso/settings';
import { getFlagName } from './flags';
import { casFlagsSchema, oidcFlagsSchema, type SsoFlags } from './ssoFlags';

interface SsoInput extends SsoFlags {
  encryptedClientSecret?: string;
}

const defaultClaimsByProtocol = {
  oidc: { email: ['email'], memberNumber: undefined },
  cas: { email: ['mail', 'email', 'user'], memberNumber: ['user'] },
};

/** The secret is not a flag, because every user of a machine can read a process's arguments. */
export function readEncryptedClientSecret({ secretKey }: Config): string | undefined {
  const secret = process.env.OIDC_CLIENT_SECRET;
  return secret ? encryptSecret(secretKey, secret) : undefined;
}

function requireValue<Value>(value: Value | undefined, message: string): Value {
  if (value === undefined) throw new ConfigError(message);
  return value;
}

function assertFlagsAbsent(input: SsoInput, keys: (keyof SsoFlags)[], protocolName: string): void {
  const key = keys.find(candidate => input[candidate] !== undefined);
  if (key) throw new ConfigError(`${getFlagName(key)}: cannot be used with ${protocolName}`);
}

function buildCasProvider(
  url: string,
  input: SsoInput,
  current?: ProviderSettings,
): CasProviderSettings {
  assertFlagsAbsent(input, oidcFlagsSchema.keyof().options, 'CAS');
  const retained = current?.protocol === 'cas' && current.url === url ? current : undefined;
  return { protocol: 'cas', url, version: input.casVersion ?? retained?.version };
}

function buildOidcProvider(
  issuer: string,
  input: SsoInput,
  current?: ProviderSettings,
): OidcProviderSettings {
  assertFlagsAbsent(input, casFlagsSchema.keyof().options, 'OpenID Connect');
  if (input.googleDomains && !isGoogleIssuer(issuer)) {
    throw new ConfigError('--google-domains: requires the issuer https://accounts.google.com');
  }
  // Nothing is retained for a new issuer, so that it never receives the previous issuer's secret.
  const retained = current?.protocol === 'oidc' && current.issuer === issuer ? current : undefined;
  const clientId = requireValue(
    input.oidcClientId ?? retained?.clientId,
    '--oidc-client-id: is required with a new --oidc-issuer',
  );
  const retainedSecret =
    clientId === retained?.clientId ? retained.encryptedClientSecret : undefined;
  return {
    protocol: 'oidc',
    issuer,
    clientId,
    encryptedClientSecret: requireValue(
      input.encryptedClientSecret ?? retainedSecret,
      'OIDC_CLIENT_SECRET: must be set in the environment for a new client',
    ),
    extraScopes: input.oidcScopes ?? retained?.extraScopes,
    authMethod: input.oidcAuthMethod ?? retained?.authMethod,
    googleDomains: input.googleDomains ?? retained?.googleDomains,
  };
}

function buildProvider(input: SsoInput, current?: ProviderSettings): ProviderSettings {
  if (input.casUrl) return buildCasProvider(input.casUrl, input, current);
  if (input.oidcIssuer) return buildOidcProvider(input.oidcIssuer, input, current);
  if (!current) throw new ConfigError('--oidc-issuer or --cas-url: one of them is required');
  return current.protocol === 'cas'
    ? buildCasProvider(current.url, input, current)
    : buildOidcProvider(current.issuer, input, current);
}

function assertSafeForEntra(issuer: string, identityClaims: string[]): void {
  if (!findEntraTenantId(issuer)) {
    throw new ConfigError(
      '--oidc-issuer: must name one tenant, as in https://login.microsoftonline.com/<tenant id>/v2.0',
    );
  }
  const claim = identityClaims.find(name => ENTRA_MUTABLE_CLAIMS.includes(name));
  if (claim) {
    throw new ConfigError(
      `--identity-claims: ${claim} is mutable in Entra, so it cannot identify a member`,
    );
  }
}

/** An omitted flag keeps its value in `current`, where that value still applies. */
export function buildSsoSettings(input: SsoInput, current?: SsoSettings): SsoSettings {
  const provider = buildProvider(input, current?.provider);
  const memberField = input.memberField ?? current?.memberField ?? 'email';
  const retainedClaims =
    memberField === current?.memberField && provider.protocol === current.provider.protocol
      ? current.identityClaims
      : undefined;
  const identityClaims = requireValue(
    input.identityClaims ??
      retainedClaims ??
      defaultClaimsByProtocol[provider.protocol][memberField],
    `--identity-claims: is required to match ${memberField}`,
  );
  if (provider.protocol === 'oidc' && isEntraIssuer(provider.issuer)) {
    assertSafeForEntra(provider.issuer, identityClaims);
  }
  return { provider, identityClaims, memberField };
}
