import { signInAtProvider } from '@sivitas/dev/testing/providerSignIn';
import type { Campus } from '@sivitas/server/testing/factories';
import { act, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from './fakeDevice';
import { fillField, pressButton } from './interactions';
import { testStack } from './renderApp';

/** Returns the link with which the browser comes back to the app. */
export async function signInInBrowser(device: FakeDevice, campus: Campus, email: string) {
  const urlCount = device.openedUrls.length;
  await fillField('Institution domain', campus.institution.ssoDomain);
  await pressButton('Continue');
  await waitFor(() => expect(device.openedUrls).toHaveLength(urlCount + 1));
  return signInAtProvider(device.openedUrls.at(-1), email, testStack.sendRequest);
}

export async function completeSignIn(device: FakeDevice, campus: Campus, email: string) {
  const callbackUrl = await signInInBrowser(device, campus, email);
  await act(() => device.receiveLink(callbackUrl));
}
