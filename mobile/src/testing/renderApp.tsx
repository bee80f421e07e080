import { APP_LINK_PREFIX } from '@sivitas/contract';
import { connectToTestStack } from '@sivitas/dev/testing/stackConnection';
import { createStoredSession } from '@sivitas/dev/testing/storedSession';
import { insertCampus, type TestMember } from '@sivitas/server/testing/factories';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@app/App';
import { FakeDevice } from './fakeDevice';

export const testStack = connectToTestStack();
afterAll(() => testStack.close());

/** A new institution on the real server, so that tests share no data. */
export function createTestCampus(overrides = {}) {
  return insertCampus(testStack, overrides);
}

interface LaunchOptions {
  /** Starts with this member's session already on the phone. */
  member?: TestMember;
  /** The path of the deep link that launches the app. */
  link?: string;
  /** Pass the device of an earlier launch to keep its storage. */
  device?: FakeDevice;
}

export async function renderApp({ member, link, device = new FakeDevice() }: LaunchOptions = {}) {
  if (member) device.storage.set(...(await createStoredSession(member)));
  if (link) device.initialUrl = APP_LINK_PREFIX + link;
  await render(<App deviceServices={device.services} apiBaseUrl={testStack.apiUrl} />);
  await screen.findByTestId(/^screen-/);
  return device;
}

/** Ends the app and starts it again with only what is in the device's storage. */
export async function restartApp(device: FakeDevice, options: Omit<LaunchOptions, 'device'> = {}) {
  await screen.unmount();
  device.initialUrl = null;
  await renderApp({ ...options, device });
}

export function setOnline(device: FakeDevice, isOnline: boolean) {
  return act(() => device.setOnline(isOnline));
}

export function openLink(device: FakeDevice, path: string) {
  return act(() => device.receiveLink(APP_LINK_PREFIX + path));
}

/** Storage is written shortly after a change. Call this before `restartApp`. */
export function waitUntilStored(device: FakeDevice, text: string) {
  return waitFor(() => expect([...device.storage.values()].join()).toContain(text));
}
