import { domainSchema } from '@sivitas/contract';
import { Command } from 'commander';
import { editInstitution } from '../modules/institutions/service';
import { parseFlags, rethrowWithFlagName } from './flags';
import { institutionFlagsSchema } from './institutionFlags';
import { runInstitutionCommand } from './runCommand';
import { addSsoOptions, ssoFlagsSchema } from './ssoFlags';
import { buildSsoSettings, readEncryptedClientSecret } from './ssoSettings';

const flagsSchema = institutionFlagsSchema
  .partial({ name: true, timezone: true })
  .extend({ ...ssoFlagsSchema.shape, newDomain: domainSchema.optional() });

export const updateInstitutionCommand = new Command('update-institution')
  .summary("change an institution's settings")
  .description(
    'Change the given settings, and the client secret if OIDC_CLIENT_SECRET is set. A new issuer, client id, CAS address or member field signs every member out and clears the stored subjects.',
  )
  .requiredOption('--domain <domain>', "the institution's current domain")
  .option('--new-domain <domain>', 'the domain that members type from now on')
  .option('--name <name>', 'the display name')
  .option('--timezone <timezone>', 'an IANA timezone')
  .action((flags: object) => {
    const { domain, newDomain, name, timezone, ...ssoFlags } = parseFlags(flagsSchema, flags);
    return runInstitutionCommand(domain, async context => {
      const encryptedClientSecret = readEncryptedClientSecret(context.config);
      const { institution, isSignInReset } = await editInstitution(context, before => ({
        id: before.id,
        name: name ?? before.name,
        ssoDomain: newDomain ?? before.ssoDomain,
        timezone: timezone ?? before.timezone,
        ssoSettings: buildSsoSettings({ ...ssoFlags, encryptedClientSecret }, before.ssoSettings),
      })).catch((error: unknown) => rethrowWithFlagName(error, '--new-domain'));

      console.log(`Updated ${institution.name}.`);
      if (encryptedClientSecret && institution.ssoSettings.provider.protocol === 'oidc') {
        console.log('Stored the client secret from OIDC_CLIENT_SECRET.');
      }
      if (isSignInReset) console.log('Signed every member out and cleared the stored subjects.');
    });
  });

addSsoOptions(updateInstitutionCommand);
