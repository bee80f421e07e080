import { createTextSchema } from '@sivitas/contract';
import { z } from 'zod';

export const PROVIDER_TIMEOUT_SECONDS = 10;

/** What both legs of one sign-in have in common. */
export interface SsoExchange {
  ssoDomain: string;
  identityClaims: string[];
  secretKey: string;
  callbackUrl: string;
  state: string;
  /** The PKCE verifier between this server and the provider. */
  providerVerifier: string;
  promptLogin: boolean;
}

export type Claims = Record<string, unknown>;

export interface ProviderAccount {
  subject: string;
  /** Only the claims that may identify a member. An unverified email is not among them. */
  claims: Claims;
}

/** One sign-in, in either protocol. */
export interface SsoClient {
  buildAuthorizationUrl(): Promise<string>;
  /** Rejects unless the provider confirms the sign-in. */
  fetchAccount(callbackParameters: URLSearchParams): Promise<ProviderAccount>;
}

// z.int() refuses an integer above 2^53, whose last digits JSON parsing has already rounded.
const identifierSchema = z.union([createTextSchema(320), z.int().transform(String)]);

/** Returns the values of `identityClaims` in order. A claim can have several values. */
export function listIdentifiers(claims: Claims, identityClaims: string[]): string[] {
  return identityClaims
    .flatMap(name => claims[name])
    .flatMap(value => identifierSchema.safeParse(value).data ?? []);
}
