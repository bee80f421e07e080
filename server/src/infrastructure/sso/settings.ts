export const OIDC_AUTH_METHODS = ['client_secret_post', 'client_secret_basic'] as const;
export const CAS_VERSIONS = ['2', '3'] as const;
export const MEMBER_FIELDS = ['email', 'memberNumber'] as const;

export interface OidcProviderSettings {
  protocol: 'oidc';
  issuer: string;
  clientId: string;
  encryptedClientSecret: string;
  /** Requested in addition to openid, email and profile. */
  extraScopes?: string[];
  /** By default, the provider's discovery document decides. */
  authMethod?: (typeof OIDC_AUTH_METHODS)[number];
  /** The accepted Google Workspace domains. By default, the institution's ssoDomain. */
  googleDomains?: string[];
}

export interface CasProviderSettings {
  protocol: 'cas';
  /** The prefix of /login and /serviceValidate. Has no trailing slash. */
  url: string;
  /** By default, 3 if the server has that endpoint, and otherwise 2. */
  version?: (typeof CAS_VERSIONS)[number];
}

export type ProviderSettings = OidcProviderSettings | CasProviderSettings;

/** Stored in institutions.sso_settings. */
export interface SsoSettings {
  provider: ProviderSettings;
  /** The claims whose values are matched against `memberField`, in order of preference. */
  identityClaims: string[];
  memberField: (typeof MEMBER_FIELDS)[number];
}

/** Includes clientId, because a provider may give each client its own subjects. */
function getProviderKey(provider: ProviderSettings): string {
  return provider.protocol === 'cas' ? provider.url : `${provider.issuer} ${provider.clientId}`;
}

/** Whether the subjects stored under `before` still identify the same members under `after`. */
export function areSubjectsPreserved(before: SsoSettings, after: SsoSettings): boolean {
  return (
    before.memberField === after.memberField &&
    getProviderKey(before.provider) === getProviderKey(after.provider)
  );
}
