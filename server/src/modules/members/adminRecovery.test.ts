import { expect, it } from 'vitest';
import { createInstitutionContext } from '../../context';
import { createSectionServer } from '../../testing/sectionServer';
import { createOrRecoverAdmin } from './adminRecovery';

it('refuses to make an enrolled student an admin', async () => {
  const { dependencies, campus, student } = await createSectionServer();
  const context = createInstitutionContext(dependencies, campus.institution.id);
  const { memberNumber, fullName, email, unit } = student;

  const recovery = createOrRecoverAdmin(context, {
    memberNumber,
    fullName,
    email,
    unit,
    role: 'admin',
  });

  await expect(recovery).rejects.toMatchObject({ code: 'role_in_use' });
});
