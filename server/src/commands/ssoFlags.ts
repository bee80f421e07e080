import { createTextSchema, domainSchema } from '@sivitas/contract';
import type { Command } from 'commander';
import { z } from 'zod';
import { CAS_VERSIONS, MEMBER_FIELDS, OIDC_AUTH_METHODS } from '../infrastructure/sso/settings';
import { secureUrlSchema } from '../infrastructure/urls';

const listSchema = z.string().transform(list => list.split(',').map(item => item.trim()));
const nameListSchema = listSchema.pipe(
  z.array(z.string().regex(/^\S+$/, 'must be a comma-separated list of names')),
);
const providerUrlSchema = secureUrlSchema.regex(/^[^?#]+$/, 'must have no query or fragment');

export const oidcFlagsSchema = z.object({
  oidcIssuer: providerUrlSchema
    // Given the discovery document's own URL, openid-client would not verify the issuer.
    .transform(url => new URL(url.replace(/\/\.well-known\/.*/, '')).href),
  oidcClientId: createTextSchema(500),
  oidcScopes: nameListSchema,
  oidcAuthMethod: z.enum(OIDC_AUTH_METHODS),
  googleDomains: listSchema.pipe(z.array(domainSchema)),
});

export const casFlagsSchema = z.object({
  casUrl: providerUrlSchema.transform(url => new URL(url).href.replace(/(\/login)?\/*$/, '')),
  casVersion: z.enum(CAS_VERSIONS),
});

export const ssoFlagsSchema = z
  .object({
    ...oidcFlagsSchema.shape,
    ...casFlagsSchema.shape,
    identityClaims: nameListSchema,
    memberField: z.enum(MEMBER_FIELDS),
  })
  .partial();
export type SsoFlags = z.infer<typeof ssoFlagsSchema>;

export function addSsoOptions(command: Command): void {
  command
    .optionsGroup('OpenID Connect:')
    .option('--oidc-issuer <url>', 'the issuer')
    .option('--oidc-client-id <id>', 'the client id; its secret is read from OIDC_CLIENT_SECRET')
    .option('--oidc-scopes <names>', 'scopes to request besides openid, email and profile')
    .option('--oidc-auth-method <method>', `${OIDC_AUTH_METHODS.join(' or ')} (default: detected)`)
    .option('--google-domains <domains>', 'accepted Google Workspace domains (default: --domain)')
    .optionsGroup('CAS:')
    .option('--cas-url <url>', 'the address of the CAS server, without /login')
    .option('--cas-version <version>', '2 or 3 (default: detected)')
    .optionsGroup('Matching members:')
    .option('--member-field <field>', 'email or memberNumber (default: email)')
    .option(
      '--identity-claims <names>',
      'the claims that hold that field, such as npm,nip; the CAS user name is "user"',
    );
}
