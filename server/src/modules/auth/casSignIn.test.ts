import { expect, it } from 'vitest';
import { insertMember } from '../../testing/factories';
import { createCasSignInServer } from '../../testing/signInServer';

it.each([
  ['an attribute with leading zeros', '<cas:attributes><cas:npm>00123</cas:npm></cas:attributes>'],
  [
    'the second identity claim',
    '<cas:attributes><cas:npm/><cas:nip>00123</cas:nip></cas:attributes>',
  ],
  [
    'a repeated attribute',
    '<cas:attributes><cas:npm>9</cas:npm><cas:npm>00123</cas:npm></cas:attributes>',
  ],
  ['a character reference', '<cas:attributes><cas:npm>&#x30;0123</cas:npm></cas:attributes>'],
  ['an attribute beside the user element', '<cas:npm><![CDATA[00123]]></cas:npm>'],
])('matches %s', async (_description, attributesXml) => {
  const { campus, signIn } = await createCasSignInServer({
    successXml: `<cas:user>ayu</cas:user>${attributesXml}`,
    identityClaims: ['npm', 'nip'],
  });
  const member = await insertMember(campus, { memberNumber: '00123' });

  expect((await signIn()).body.member.id).toBe(member.id);
});

it('matches the user name from a server that has only CAS 2', async () => {
  const { campus, signIn } = await createCasSignInServer({ validationPath: '/serviceValidate' });
  const member = await insertMember(campus, { memberNumber: '00123' });

  expect((await signIn()).body.member.id).toBe(member.id);
});

it('accepts the stored subject in another case', async () => {
  const { campus, signIn } = await createCasSignInServer({
    successXml: '<cas:user>A11.2022</cas:user>',
  });
  await insertMember(campus, { memberNumber: 'A11.2022', ssoSubject: 'a11.2022' });

  expect((await signIn()).status).toBe(200);
});

it('returns not_registered when no identity claim is released', async () => {
  const { campus, signIn } = await createCasSignInServer({ identityClaims: ['npm'] });
  await insertMember(campus, { memberNumber: '00123' });

  expect((await signIn()).body.code).toBe('not_registered');
});

it.each([
  [true, 'true'],
  [false, null],
])('sends promptLogin %s as renew=%s', async (promptLogin, expectedRenew) => {
  const { startSignIn } = await createCasSignInServer();

  const { body } = await startSignIn({ promptLogin });

  expect(new URL(body.authorizationUrl).searchParams.get('renew')).toBe(expectedRenew);
});

it('returns to the app with an error when CAS refuses the ticket', async () => {
  const { startSignIn, anonymousApi } = await createCasSignInServer();
  const service = new URL((await startSignIn()).body.authorizationUrl).searchParams.get('service');

  const response = await anonymousApi.get(`${service}&ticket=ST-unknown`);

  expect(String(response.body)).toContain('sivitas://auth/callback?error=sign_in_failed');
});

it.each(['', '<cas:user/>', '<cas:user>ayu</cas:user><cas:user>budi</cas:user>'])(
  'issues no code when authenticationSuccess holds "%s"',
  async successXml => {
    const { obtainCode } = await createCasSignInServer({ successXml });

    expect(await obtainCode()).toBeNull();
  },
);
