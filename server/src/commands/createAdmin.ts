import { memberInputSchema } from '@sivitas/contract';
import { Command } from 'commander';
import { createOrRecoverAdmin } from '../modules/members/adminRecovery';
import { parseInput } from '../validation';
import { runInstitutionCommand } from './runCommand';

export const createAdminCommand = new Command('create-admin')
  .description('create an admin, or restore admin access for the member with this email or number')
  .requiredOption('--domain <domain>', "the institution's domain")
  .requiredOption('--email <email>')
  .requiredOption('--full-name <name>')
  .requiredOption('--member-number <number>')
  .action((flags: { domain: string }) => {
    const input = parseInput(memberInputSchema, { ...flags, role: 'admin', unit: '' });
    return runInstitutionCommand(flags.domain, async context => {
      const admin = await createOrRecoverAdmin(context, input);
      console.log(`${admin.fullName} (${admin.email}) can sign in as an admin.`);
    });
  });
