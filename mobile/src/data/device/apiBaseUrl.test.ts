import Config from 'react-native-config';
import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({}));

function configureBuild(buildType: 'debug' | 'release', apiBaseUrl: string | undefined) {
  Object.assign(globalThis, { __DEV__: buildType === 'debug' });
  Config.API_BASE_URL = apiBaseUrl;
}

afterEach(() => configureBuild('debug', undefined));

it.each([undefined, ''])('uses localhost in a debug build when API_BASE_URL is %p', value => {
  configureBuild('debug', value);

  expect(getApiBaseUrl()).toBe('http://localhost:3000');
});

it('accepts an http address in a debug build', () => {
  configureBuild('debug', 'http://laptop.local:3000');

  expect(getApiBaseUrl()).toBe('http://laptop.local:3000');
});

it('removes a trailing slash', () => {
  configureBuild('release', 'https://kampus.example/api/');

  expect(getApiBaseUrl()).toBe('https://kampus.example/api');
});

it.each([undefined, 'http://kampus.example'])('throws in a release build for %p', value => {
  configureBuild('release', value);

  expect(getApiBaseUrl).toThrow('must start with https://');
});
