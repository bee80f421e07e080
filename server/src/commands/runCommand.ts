import { domainSchema } from '@sivitas/contract';
import { pino } from 'pino';
import { z } from 'zod';
import { readConfig } from '../config';
import { createInstitutionContext, type Dependencies, type InstitutionContext } from '../context';
import { closeDependencies, openDependencies } from '../dependencies';
import { getInstitutionByDomain } from '../modules/institutions/service';
import { parseFlags } from './flags';

export const commandLogger = pino({ level: 'warn' }, process.stderr);

export async function runCommand(
  work: (dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  const dependencies = await openDependencies(readConfig(process.env), commandLogger);
  try {
    await work(dependencies);
  } finally {
    await closeDependencies(dependencies);
  }
}

export function runInstitutionCommand(
  domain: string,
  work: (context: InstitutionContext) => Promise<void>,
): Promise<void> {
  const flags = parseFlags(z.object({ domain: domainSchema }), { domain });
  return runCommand(async dependencies => {
    const { id } = await getInstitutionByDomain(dependencies, flags.domain);
    await work(createInstitutionContext(dependencies, id));
  });
}
