import { createTextSchema, domainSchema } from '@sivitas/contract';
import { Command } from 'commander';
import { z } from 'zod';
import { encryptSecret } from '../infrastructure/secrets';
import { secureUrlSchema } from '../infrastructure/urls';
import { insertInstitution } from '../modules/institutions/repository';
import { parseInput } from '../validation';
import { runCommand } from './runCommand';

const timezones = ['UTC', ...Intl.supportedValuesOf('timeZone')];

const optionsSchema = z.object({
  name: createTextSchema(200),
  domain: domainSchema,
  timezone: z.enum(timezones, 'must be an IANA timezone such as Asia/Jakarta'),
  oidcIssuer: secureUrlSchema,
  oidcClientId: createTextSchema(500),
  OIDC_CLIENT_SECRET: z.string('must be set in the environment').min(1),
});

export const createInstitutionCommand = new Command('create-institution')
  .description('register an institution and its identity provider')
  .requiredOption('--name <name>', 'display name')
  .requiredOption('--domain <domain>', 'the domain that members type to sign in')
  .requiredOption('--timezone <timezone>', 'Asia/Jakarta, Asia/Makassar or Asia/Jayapura')
  .requiredOption('--oidc-issuer <url>', 'OpenID Connect issuer')
  .requiredOption('--oidc-client-id <id>', 'client id; the secret is read from OIDC_CLIENT_SECRET')
  .action((flags: object) => {
    const { OIDC_CLIENT_SECRET } = process.env;
    const options = parseInput(optionsSchema, { ...flags, OIDC_CLIENT_SECRET });
    return runCommand(async ({ database, config }) => {
      const institution = await insertInstitution(database, {
        name: options.name,
        ssoDomain: options.domain,
        timezone: options.timezone,
        ssoSettings: {
          provider: {
            protocol: 'oidc',
            issuer: options.oidcIssuer,
            clientId: options.oidcClientId,
            encryptedClientSecret: encryptSecret(config.secretKey, options.OIDC_CLIENT_SECRET),
          },
          identityClaims: ['email'],
          memberField: 'email',
        },
      });
      console.log(`Created ${institution.name} (${institution.id}).`);
    });
  });
