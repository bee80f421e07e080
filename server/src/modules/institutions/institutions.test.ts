import { describe, expect, it } from 'vitest';
import { createInstitutionContext } from '../../context';
import { insertCampus, insertMember } from '../../testing/factories';
import { createCasSignInServer } from '../../testing/signInServer';
import { editInstitution } from './service';

const EMAIL = 'ayu@kampus.example';
const successXml = `<cas:user>${EMAIL}</cas:user>`;

function switchToEmail({ dependencies, campus }) {
  return editInstitution(createInstitutionContext(dependencies, campus.institution.id), before => ({
    ...before,
    ssoSettings: { ...before.ssoSettings, memberField: 'email' },
  }));
}

describe('a changed memberField', () => {
  it('lets a member sign in with a new subject', async () => {
    const server = await createCasSignInServer({ successXml });
    await insertMember(server.campus, { email: EMAIL, ssoSubject: 'previous' });

    await switchToEmail(server);

    expect((await server.signIn()).status).toBe(200);
  });

  it('invalidates a code that was issued before', async () => {
    const server = await createCasSignInServer({ successXml });
    await insertMember(server.campus, { email: EMAIL });
    const code = await server.obtainCode();

    await switchToEmail(server);

    expect((await server.completeSignIn(code)).status).toBe(401);
  });

  it('keeps the sessions of another institution', async () => {
    const server = await createCasSignInServer();
    const outsider = await insertMember(await insertCampus(server.campus));

    await switchToEmail(server);

    expect((await outsider.api.get('/me')).status).toBe(200);
  });
});
