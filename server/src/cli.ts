import { Command } from 'commander';
import { createAdminCommand } from './commands/createAdmin';
import { createInstitutionCommand } from './commands/createInstitution';
import { importCommand } from './commands/import';
import { listInstitutionsCommand } from './commands/listInstitutions';
import { migrateCommand } from './commands/migrate';
import { revokeSessionsCommand } from './commands/revokeSessions';
import { updateInstitutionCommand } from './commands/updateInstitution';
import { exitWithError } from './fatalError';

new Command('sivitas')
  .description('Operator commands. They read the same environment as the server.')
  .addCommand(migrateCommand)
  .addCommand(createInstitutionCommand)
  .addCommand(updateInstitutionCommand)
  .addCommand(listInstitutionsCommand)
  .addCommand(revokeSessionsCommand)
  .addCommand(createAdminCommand)
  .addCommand(importCommand)
  .parseAsync()
  .catch(exitWithError);
