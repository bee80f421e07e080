import { expect, it } from 'vitest';
import { readConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://sivitas@localhost/sivitas',
  PORT: '3000',
  PUBLIC_URL: 'https://sivitas.kampus.example/',
  SECRET_KEY: 'k'.repeat(32),
  STORAGE_DIRECTORY: 'storage',
  SMTP_URL: 'smtps://mail.kampus.example',
  MAIL_FROM: 'Sivitas <sivitas@kampus.example>',
};

it.each(Object.keys(environment))('names %s when it is missing', name => {
  expect(() => readConfig({ ...environment, [name]: undefined })).toThrow(`${name}: is required`);
});

it.each([
  ['SECRET_KEY', 'k'.repeat(31)],
  ['PUBLIC_URL', 'http://sivitas.kampus.example'],
  ['PUBLIC_URL', 'http://127.0.0.1.kampus.example'],
  ['PORT', 'eighty'],
  ['METRICS_HOST', 'everywhere'],
])('refuses %s=%s', (name, value) => {
  expect(() => readConfig({ ...environment, [name]: value })).toThrow(name);
});

it('accepts a PUBLIC_URL without TLS on loopback', () => {
  const config = readConfig({ ...environment, PUBLIC_URL: 'http://127.0.0.1:3000/' });

  expect(config.publicUrl).toBe('http://127.0.0.1:3000');
});

it("allows only the app's redirect URI by default", () => {
  expect(readConfig(environment).ssoRedirectUris).toEqual(['sivitas://auth/callback']);
});

it('treats an empty variable as unset', () => {
  expect(readConfig({ ...environment, METRICS_PORT: '' }).metricsPort).toBeUndefined();
});

it('serves metrics on loopback by default', () => {
  expect(readConfig({ ...environment, METRICS_PORT: '9464' }).metricsHost).toBe('127.0.0.1');
});

it('requires every SMTP_OAUTH_ variable once one is set', () => {
  expect(() => readConfig({ ...environment, SMTP_OAUTH_CLIENT_ID: 'sivitas' })).toThrow(
    'SMTP_OAUTH_REFRESH_TOKEN: is required',
  );
});
