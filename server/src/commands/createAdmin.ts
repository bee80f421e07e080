import { memberInputSchema } from '@sivitas/contract';
import { Command } from 'commander';
import { createOrRecoverAdmin } from '../modules/members/adminRecovery';
import { parseFlags, rethrowWithFlagName } from './flags';
import { runInstitutionCommand } from './runCommand';

export const createAdminCommand = new Command('create-admin')
  .description('create an admin, or restore admin access for the member with this email or number')
  .requiredOption('--domain <domain>', "the institution's domain")
  .requiredOption('--email <email>', "the admin's email address")
  .requiredOption('--full-name <name>', 'the name as members see it, with any titles')
  .requiredOption('--member-number <number>', 'the staff number (NIP)')
  .action((flags: { domain: string }) => {
    const input = parseFlags(memberInputSchema, { ...flags, role: 'admin', unit: '' });
    return runInstitutionCommand(flags.domain, async context => {
      const admin = await createOrRecoverAdmin(context, input).catch(rethrowWithFlagName);
      console.log(`${admin.fullName} (${admin.email}) can sign in as an admin.`);
    });
  });
