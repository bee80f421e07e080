import { Command } from 'commander';
import { getCallbackUrl } from '../modules/auth/identity';
import { insertInstitution } from '../modules/institutions/repository';
import { parseFlags, rethrowWithFlagName } from './flags';
import { institutionFlagsSchema } from './institutionFlags';
import { runCommand } from './runCommand';
import { addSsoOptions, ssoFlagsSchema } from './ssoFlags';
import { buildSsoSettings, readEncryptedClientSecret } from './ssoSettings';

const flagsSchema = institutionFlagsSchema.extend(ssoFlagsSchema.shape);

export const createInstitutionCommand = new Command('create-institution')
  .description('register an institution and its identity provider')
  .requiredOption('--name <name>', 'the display name')
  .requiredOption('--domain <domain>', 'the domain that members type to sign in')
  .requiredOption('--timezone <timezone>', 'Asia/Jakarta, Asia/Makassar or Asia/Jayapura')
  .action((flags: object) => {
    const { name, domain, timezone, ...ssoFlags } = parseFlags(flagsSchema, flags);
    return runCommand(async ({ database, config }) => {
      const encryptedClientSecret = readEncryptedClientSecret(config);
      const institution = await insertInstitution(database, {
        name,
        ssoDomain: domain,
        timezone,
        ssoSettings: buildSsoSettings({ ...ssoFlags, encryptedClientSecret }),
      }).catch(rethrowWithFlagName);
      console.log(`Created ${institution.name} (${institution.id}).`);
      console.log(`Allow this address at the identity provider: ${getCallbackUrl(config)}`);
    });
  });

addSsoOptions(createInstitutionCommand);
