import type { Dependencies } from '../../context';
import { requireFound } from '../../errors';
import { findInstitutionByDomain, type InstitutionRow } from './repository';

export async function getInstitutionByDomain(
  { database }: Dependencies,
  domain: string,
): Promise<InstitutionRow> {
  const institution = await findInstitutionByDomain(database, domain);
  return requireFound(institution, `institution with domain ${domain}`);
}
