import Config from 'react-native-config';

// The iOS simulator shares the computer's loopback interface; Android needs `adb reverse`.
const DEBUG_API_BASE_URL = 'http://localhost:3000';

/** Returns the build's `API_BASE_URL` without a trailing slash. */
export function getApiBaseUrl(): string {
  const configuredUrl = (Config.API_BASE_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return configuredUrl || DEBUG_API_BASE_URL;
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `API_BASE_URL ("${configuredUrl}") must start with https:// in a release build`,
    );
  }
  return configuredUrl;
}
