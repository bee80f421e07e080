import { z } from 'zod';
import { memberSchema } from './members';
import { createOptionalTextSchema, createTextSchema, idSchema, languageSchema } from './primitives';

export const APP_LINK_PREFIX = 'sivitas://';
export const APP_SIGN_IN_REDIRECT_URI = `${APP_LINK_PREFIX}auth/callback`;

/** Extracts the domain from a bare domain, a URL or an email address. */
function normalizeDomain(input: string): string {
  return input
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/[/?#].*$/, '')
    .replace(/^.*@/, '');
}

export const domainSchema = createTextSchema(320).overwrite(normalizeDomain).check(z.hostname());

const institutionSchema = z.object({
  id: idSchema,
  name: z.string(),
  ssoDomain: z.string(),
  timezone: z.string(),
});
export type Institution = z.infer<typeof institutionSchema>;

export const signInStartSchema = z.object({
  domain: domainSchema,
  /** The unpadded base64url SHA-256 of the code verifier (RFC 7636, S256). */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  redirectUri: createTextSchema(2000).optional(),
  /** Whether the provider must ask for credentials even if the browser has a session. */
  promptLogin: z.boolean().default(true),
  /** The language of the page that returns to the app. */
  language: languageSchema.default('id'),
});
export type SignInStart = z.infer<typeof signInStartSchema>;

export const signInRedirectSchema = z.object({ authorizationUrl: z.string() });
export type SignInRedirect = z.infer<typeof signInRedirectSchema>;

export const signInCompletionSchema = z.object({
  code: createTextSchema(200),
  codeVerifier: createTextSchema(128),
  deviceName: createOptionalTextSchema(300),
  appVersion: createOptionalTextSchema(50),
});
export type SignInCompletion = z.infer<typeof signInCompletionSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  member: memberSchema,
  institution: institutionSchema,
});
export type Session = z.infer<typeof sessionSchema>;
