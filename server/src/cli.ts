import { Command } from 'commander';
import { createAdminCommand } from './commands/createAdmin';
import { createInstitutionCommand } from './commands/createInstitution';
import { importCommand } from './commands/import';
import { migrateCommand } from './commands/migrate';
import { exitWithError } from './fatalError';

new Command('sivitas')
  .description('Operator commands. They read the same environment as the server.')
  .addCommand(migrateCommand)
  .addCommand(createInstitutionCommand)
  .addCommand(createAdminCommand)
  .addCommand(importCommand)
  .parseAsync()
  .catch(exitWithError);
