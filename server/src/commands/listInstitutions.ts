import { Command } from 'commander';
import { selectInstitutions } from '../modules/institutions/repository';
import { runCommand } from './runCommand';

function omitSecret(key: string, value: unknown): unknown {
  return key === 'encryptedClientSecret' ? undefined : value;
}

export const listInstitutionsCommand = new Command('list-institutions')
  .description("print every institution's settings as JSON, without secrets")
  .action(() =>
    runCommand(async ({ database }) => {
      console.log(JSON.stringify(await selectInstitutions(database), omitSecret, 2));
    }),
  );
