import { runInTransaction, type Dependencies, type InstitutionContext } from '../../context';
import { requireFound } from '../../errors';
import { areSubjectsPreserved } from '../../infrastructure/sso/settings';
import { endInstitutionSessions } from '../auth/sessionService';
import {
  clearSsoSubjects,
  findInstitutionByDomain,
  lockInstitution,
  updateInstitution,
  type InstitutionRow,
} from './repository';

export async function getInstitutionByDomain(
  { database }: Dependencies,
  domain: string,
): Promise<InstitutionRow> {
  const institution = await findInstitutionByDomain(database, domain);
  return requireFound(institution, `institution with domain ${domain}`);
}

/** A new provider or memberField signs every member out and clears the stored subjects. */
export function editInstitution(
  context: InstitutionContext,
  applyChanges: (before: InstitutionRow) => InstitutionRow,
): Promise<{ institution: InstitutionRow; isSignInReset: boolean }> {
  return runInTransaction(context, async transaction => {
    const { database, institutionId } = transaction;
    const before = await lockInstitution(database, institutionId);
    const institution = applyChanges(before);
    await updateInstitution(database, institution);

    const isSignInReset = !areSubjectsPreserved(before.ssoSettings, institution.ssoSettings);
    if (isSignInReset) {
      await endInstitutionSessions(transaction);
      await clearSsoSubjects(database, institutionId);
    }
    return { institution, isSignInReset };
  });
}
