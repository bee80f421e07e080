import { Command } from 'commander';
import { endInstitutionSessions } from '../modules/auth/sessionService';
import { runInstitutionCommand } from './runCommand';

export const revokeSessionsCommand = new Command('revoke-sessions')
  .description('sign out every member of an institution')
  .requiredOption('--domain <domain>', "the institution's domain")
  .action(({ domain }: { domain: string }) =>
    runInstitutionCommand(domain, async context => {
      console.log(`Sessions ended: ${await endInstitutionSessions(context)}`);
    }),
  );
