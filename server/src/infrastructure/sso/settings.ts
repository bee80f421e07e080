export interface OidcProviderSettings {
  protocol: 'oidc';
  issuer: string;
  clientId: string;
  encryptedClientSecret: string;
}

/** Stored in institutions.sso_settings. */
export interface SsoSettings {
  provider: OidcProviderSettings;
  /** The claims whose values are matched against `memberField`, in order of preference. */
  identityClaims: string[];
  memberField: 'email' | 'memberNumber';
}
