import { expect, it } from 'vitest';
import { decryptSecret } from './infrastructure/secrets';
import { findInstitutionByDomain } from './modules/institutions/repository';
import { insertMember } from './testing/factories';
import { runCli } from './testing/processes';
import { createCasSignInServer, createOidcSignInServer } from './testing/signInServer';
import { createTestServer } from './testing/testServer';

const DOMAIN_FLAG = '--domain=kampus.example';
const CAS_URL_FLAG = '--cas-url=https://sso.kampus.example/cas';
const CREATE_INSTITUTION = [
  'create-institution',
  DOMAIN_FLAG,
  '--name=Kampus',
  '--timezone=Asia/Jakarta',
];

it('prints help without any environment variable', async () => {
  const result = await runCli(['create-institution', '--help']);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('--cas-url') });
});

it('migrate succeeds on a current database', async () => {
  const { environment } = await createTestServer();

  const result = await runCli(['migrate'], environment);

  expect(result).toMatchObject({ exitCode: 0, stdout: 'The database is up to date.\n' });
});

it('create-institution stores CAS settings, which list-institutions prints', async () => {
  const { environment } = await createTestServer();
  const flags = [CAS_URL_FLAG, '--identity-claims=npm,nip', '--member-field=memberNumber'];

  await runCli([...CREATE_INSTITUTION, ...flags], environment);

  const institutions = JSON.parse((await runCli(['list-institutions'], environment)).stdout);
  expect(institutions.map(({ ssoSettings }) => ssoSettings)).toContainEqual({
    provider: { protocol: 'cas', url: 'https://sso.kampus.example/cas' },
    identityClaims: ['npm', 'nip'],
    memberField: 'memberNumber',
  });
});

it('create-institution encrypts OIDC_CLIENT_SECRET', async () => {
  const { campus, environment } = await createTestServer();
  const flags = ['--oidc-issuer=https://sso.kampus.example', '--oidc-client-id=sivitas'];

  await runCli([...CREATE_INSTITUTION, ...flags], { ...environment, OIDC_CLIENT_SECRET: 'secret' });

  const { ssoSettings } = await findInstitutionByDomain(campus.database, 'kampus.example');
  expect(decryptSecret(environment.SECRET_KEY, ssoSettings.provider.encryptedClientSecret)).toBe(
    'secret',
  );
});

it('create-institution exits with 1 and names --domain when it is in use', async () => {
  const { environment } = await createCasSignInServer();

  const result = await runCli([...CREATE_INSTITUTION, CAS_URL_FLAG], environment);

  expect(result).toMatchObject({ exitCode: 1, stderr: '--domain: is already in use\n' });
});

it.each([
  ['ends sessions for a new provider', [CAS_URL_FLAG], 401],
  ['keeps sessions for a rotated secret', [], 200],
])('update-institution %s', async (_description, flags, expectedStatus) => {
  const { campus, environment } = await createOidcSignInServer();
  const member = await insertMember(campus);

  const result = await runCli(['update-institution', DOMAIN_FLAG, ...flags], {
    ...environment,
    OIDC_CLIENT_SECRET: 'rotated',
  });

  expect(result.exitCode).toBe(0);
  expect((await member.api.get('/me')).status).toBe(expectedStatus);
});

it('revoke-sessions signs the members out', async () => {
  const { campus, environment } = await createCasSignInServer();
  const member = await insertMember(campus);

  await runCli(['revoke-sessions', DOMAIN_FLAG], environment);

  expect((await member.api.get('/me')).status).toBe(401);
});

it('create-admin recovers a deactivated member who has another subject', async () => {
  const { campus, environment, signIn } = await createCasSignInServer();
  const member = await insertMember(campus, {
    memberNumber: '00123',
    active: false,
    ssoSubject: 'previous',
  });
  const flags = [`--email=${member.email}`, '--full-name=Sutarno', '--member-number=00123'];

  await runCli(['create-admin', DOMAIN_FLAG, ...flags], environment);

  expect((await signIn()).body.member).toMatchObject({ id: member.id, role: 'admin' });
});
