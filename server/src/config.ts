import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { APP_SIGN_IN_REDIRECT_URI } from '@sivitas/contract';
import { z } from 'zod';
import { secureUrlSchema } from './infrastructure/urls';

interface SmtpOAuth {
  user: string;
  accessUrl: string;
  clientId: string;
  clientSecret: string;
  refreshToken: string;
}

export interface Config {
  databaseUrl: string;
  port: number;
  /** Undefined means every interface. */
  listenHost: string | undefined;
  /** Has no trailing slash. */
  publicUrl: string;
  secretKey: string;
  storageDirectory: string;
  smtpUrl: string;
  smtpOAuth?: SmtpOAuth;
  mailFrom: string;
  mailRatePerMinute: number;
  /** Requests of one member in one minute. */
  memberRateLimit: number;
  /** Sign-ins that one address starts in five minutes. */
  signInRateLimit: number;
  metricsPort: number | undefined;
  metricsHost: string;
  ssoRedirectUris: string[];
}

/** A wrong environment variable or flag. The message starts with its name. */
export class ConfigError extends Error {}

const requiredSchema = z.string('is required').min(1, 'is required');
const rateSchema = z.coerce.number('must be a number').int().min(1);
const portSchema = requiredSchema
  .transform(Number)
  .pipe(z.int('must be a port number').min(0).max(65_535));
const addressSchema = z.string().refine(isIP, 'must be an IP address');

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: portSchema,
  LISTEN_HOST: addressSchema.optional(),
  PUBLIC_URL: requiredSchema.pipe(secureUrlSchema),
  SECRET_KEY: requiredSchema.min(32, 'must have 32 characters or more'),
  STORAGE_DIRECTORY: requiredSchema,
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
  MAIL_RATE_PER_MINUTE: rateSchema.default(600),
  MEMBER_RATE_LIMIT: rateSchema.default(10_000),
  SIGN_IN_RATE_LIMIT: rateSchema.default(10_000),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: addressSchema.default('127.0.0.1'),
  SSO_REDIRECT_URIS: requiredSchema
    .default(APP_SIGN_IN_REDIRECT_URI)
    .transform(list => list.split(',').map(uri => uri.trim()))
    .pipe(z.array(z.url('must be a comma-separated list of URLs'))),
});

const smtpOAuthSchema = z.object({
  SMTP_OAUTH_USER: requiredSchema,
  SMTP_OAUTH_TOKEN_URL: requiredSchema.pipe(secureUrlSchema),
  SMTP_OAUTH_CLIENT_ID: requiredSchema,
  SMTP_OAUTH_CLIENT_SECRET: requiredSchema,
  SMTP_OAUTH_REFRESH_TOKEN: requiredSchema,
});

/** An empty variable counts as unset. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(lines.join('\n'));
}

/** These are separate variables, because nodemailer reads no OAuth2 setting from a URL. */
function readSmtpOAuth(environment: NodeJS.ProcessEnv, smtpUrl: string): SmtpOAuth | undefined {
  if (!Object.keys(smtpOAuthSchema.shape).some(name => environment[name])) return undefined;
  if (new URL(smtpUrl).username) {
    throw new ConfigError('SMTP_URL: must have no user when the SMTP_OAUTH_ variables are set');
  }
  const variables = parseEnvironment(smtpOAuthSchema, environment);
  return {
    user: variables.SMTP_OAUTH_USER,
    accessUrl: variables.SMTP_OAUTH_TOKEN_URL,
    clientId: variables.SMTP_OAUTH_CLIENT_ID,
    clientSecret: variables.SMTP_OAUTH_CLIENT_SECRET,
    refreshToken: variables.SMTP_OAUTH_REFRESH_TOKEN,
  };
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    listenHost: variables.LISTEN_HOST,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    secretKey: variables.SECRET_KEY,
    storageDirectory: resolve(variables.STORAGE_DIRECTORY),
    smtpUrl: variables.SMTP_URL,
    smtpOAuth: readSmtpOAuth(environment, variables.SMTP_URL),
    mailFrom: variables.MAIL_FROM,
    mailRatePerMinute: variables.MAIL_RATE_PER_MINUTE,
    memberRateLimit: variables.MEMBER_RATE_LIMIT,
    signInRateLimit: variables.SIGN_IN_RATE_LIMIT,
    metricsPort: variables.METRICS_PORT,
    metricsHost: variables.METRICS_HOST,
    ssoRedirectUris: variables.SSO_REDIRECT_URIS,
  };
}
