import { expect, it } from 'vitest';
import { areSubjectsPreserved } from '../infrastructure/sso/settings';
import { parseFlags } from './flags';
import { ssoFlagsSchema } from './ssoFlags';
import { buildSsoSettings } from './ssoSettings';

const casUrl = 'https://sso.kampus.example/cas';
const oidcInput = {
  oidcIssuer: 'https://sso.kampus.example',
  oidcClientId: 'sivitas',
  encryptedClientSecret: 'first',
};

function parseSettings({ encryptedClientSecret, ...flags }, current) {
  return buildSsoSettings({ ...parseFlags(ssoFlagsSchema, flags), encryptedClientSecret }, current);
}

it.each([
  ['--oidc-issuer or --cas-url', {}],
  ['--cas-url: must use https', { casUrl: 'http://sso.kampus.example' }],
  ['--member-field', { casUrl, memberField: 'phone' }],
  ['--identity-claims: must be a comma-separated', { casUrl, identityClaims: 'npm,,nip' }],
  ['--oidc-issuer: cannot be used with CAS', { ...oidcInput, casUrl }],
  ['--oidc-client-id', { ...oidcInput, oidcClientId: undefined }],
  ['OIDC_CLIENT_SECRET', { ...oidcInput, encryptedClientSecret: undefined }],
  ['--identity-claims: is required', { ...oidcInput, memberField: 'memberNumber' }],
  ['--google-domains', { ...oidcInput, googleDomains: 'kampus.example' }],
  [
    '--oidc-issuer: must name one tenant',
    { ...oidcInput, oidcIssuer: 'https://login.microsoftonline.com/common/v2.0' },
  ],
  [
    '--identity-claims: upn is mutable',
    {
      ...oidcInput,
      oidcIssuer: 'https://login.microsoftonline.com/aaaabbbb-0000-cccc-1111-dddd2222eeee/v2.0',
      identityClaims: 'upn',
    },
  ],
])('reports "%s"', (expectedMessage, input) => {
  expect(() => parseSettings(input)).toThrow(expectedMessage);
});

it.each([`${casUrl}/`, `${casUrl}/login`])('accepts --cas-url %s', url => {
  expect(parseSettings({ casUrl: url }).provider.url).toBe(casUrl);
});

it('keeps the settings whose flags are omitted', () => {
  const current = parseSettings({
    ...oidcInput,
    oidcScopes: 'akademik',
    identityClaims: 'npm',
    memberField: 'memberNumber',
  });

  expect(parseSettings({}, current)).toEqual(current);
});

it("does not reuse the previous issuer's secret", () => {
  const input = { oidcIssuer: 'https://other.example', oidcClientId: 'sivitas' };

  expect(() => parseSettings(input, parseSettings(oidcInput))).toThrow('OIDC_CLIENT_SECRET');
});

it.each([
  ['the secret', true, { encryptedClientSecret: 'second' }],
  ['the identity claims', true, { identityClaims: 'email,mail' }],
  ["the issuer's trailing slash", true, { oidcIssuer: `${oidcInput.oidcIssuer}/` }],
  ['the issuer', false, { ...oidcInput, oidcIssuer: 'https://other.example' }],
  ['the client id', false, { ...oidcInput, oidcClientId: 'other' }],
  ['the protocol', false, { casUrl }],
  ['the member field', false, { memberField: 'memberNumber', identityClaims: 'npm' }],
])('after a change of %s, areSubjectsPreserved is %s', (_description, expected, input) => {
  const before = parseSettings(oidcInput);

  expect(areSubjectsPreserved(before, parseSettings(input, before))).toBe(expected);
});
