import { describe, expect, it } from 'vitest';
import { getOidcRules } from './oidcRules';

const EMAIL = 'ayu@kampus.example';

describe('a standard provider', () => {
  const rules = getOidcRules({ issuer: 'https://sso.kampus.example' }, 'kampus.example');

  it.each([true, 'true', 1, '1'])('trusts the email when email_verified is %j', value => {
    const { claims } = rules.readAccount({ sub: 'ayu', email: EMAIL, email_verified: value });

    expect(claims.email).toBe(EMAIL);
  });

  it.each([false, 'false', 0, '0', undefined])(
    'omits the email when email_verified is %j',
    value => {
      const { claims } = rules.readAccount({ sub: 'ayu', email: EMAIL, email_verified: value });

      expect(claims.email).toBeUndefined();
    },
  );
});

describe('Google Workspace', () => {
  const issuer = 'https://accounts.google.com';
  const rules = getOidcRules({ issuer }, 'kampus.example');
  const idToken = { sub: '1', email: EMAIL, email_verified: true };

  it.each(['kampus.example', 'students.kampus.example'])('trusts the email when hd is %s', hd => {
    expect(rules.readAccount({ ...idToken, hd }).claims.email).toBe(EMAIL);
  });

  it.each([undefined, 'other.example', 'otherkampus.example'])(
    'trusts no claim when hd is %s',
    hd => {
      expect(rules.readAccount({ ...idToken, hd }).claims).toEqual({});
    },
  );

  it('accepts an hd from googleDomains', () => {
    const { readAccount } = getOidcRules(
      { issuer, googleDomains: ['other.example'] },
      'kampus.example',
    );

    expect(readAccount({ ...idToken, hd: 'other.example' }).claims.email).toBe(EMAIL);
  });

  it('prompts with select_account', () => {
    expect(rules.loginPrompt).toBe('select_account');
  });
});

describe('Microsoft Entra', () => {
  const tid = 'aaaabbbb-0000-cccc-1111-dddd2222eeee';
  const rules = getOidcRules(
    { issuer: `https://login.microsoftonline.com/${tid}/v2.0` },
    'kampus.example',
  );
  const idToken = { sub: 'pairwise', oid: 'object-id', tid, email: EMAIL };

  it('uses oid as the subject', () => {
    expect(rules.readAccount(idToken).subject).toBe('object-id');
  });

  it('refuses a token of another tenant', () => {
    expect(() => rules.readAccount({ ...idToken, tid: 'other' })).toThrow('tid (other)');
  });

  it('trusts the email when xms_edov is true', () => {
    expect(rules.readAccount({ ...idToken, xms_edov: true }).claims.email).toBe(EMAIL);
  });

  it('omits the email without xms_edov', () => {
    expect(rules.readAccount(idToken).claims.email).toBeUndefined();
  });
});
