import { resolve } from 'node:path';
import { APP_SIGN_IN_REDIRECT_URI } from '@sivitas/contract';
import { z } from 'zod';
import { secureUrlSchema } from './infrastructure/urls';

export interface Config {
  databaseUrl: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  secretKey: string;
  storageDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  mailRatePerMinute: number;
  metricsPort: number | undefined;
  ssoRedirectUris: string[];
}

export class ConfigError extends Error {}

const requiredSchema = z.string('is required').min(1, 'is required');
const portSchema = requiredSchema
  .transform(Number)
  .pipe(z.int('must be a port number').min(0).max(65_535));

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: portSchema,
  PUBLIC_URL: requiredSchema.pipe(secureUrlSchema),
  SECRET_KEY: requiredSchema.min(32, 'must have 32 characters or more'),
  STORAGE_DIRECTORY: requiredSchema,
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
  MAIL_RATE_PER_MINUTE: z.coerce.number('must be a number').int().min(1).default(600),
  METRICS_PORT: portSchema.optional(),
  SSO_REDIRECT_URIS: requiredSchema
    .default(APP_SIGN_IN_REDIRECT_URI)
    .transform(list => list.split(',').map(uri => uri.trim()))
    .pipe(z.array(z.url('must be a comma-separated list of URLs'))),
});

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new ConfigError(lines.join('\n'));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    secretKey: variables.SECRET_KEY,
    storageDirectory: resolve(variables.STORAGE_DIRECTORY),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mailRatePerMinute: variables.MAIL_RATE_PER_MINUTE,
    metricsPort: variables.METRICS_PORT,
    ssoRedirectUris: variables.SSO_REDIRECT_URIS,
  };
}
