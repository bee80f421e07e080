import { Linking, Share } from 'react-native';
import { links } from './links';

const activityUrl = 'sivitas://activities/42';

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [activityUrl, activityUrl],
  [undefined, null],
])('maps the launch URL %p to %p', async (launchUrl, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);

  await expect(links.getInitialUrl()).resolves.toBe(expected);
});

it('passes the URL of a url event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [[, emitEvent]] = jest.mocked(Linking.addEventListener).mock.calls;

  emitEvent({ url: activityUrl });

  expect(listener).toHaveBeenCalledWith(activityUrl);
});

it('removes the subscription on unsubscribe', () => {
  const unsubscribe = links.subscribe(jest.fn());
  const [{ value: subscription }] = jest.mocked(Linking.addEventListener).mock.results;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('opens a URL in the system browser', async () => {
  await links.openUrl('https://kampus.example');

  expect(Linking.openURL).toHaveBeenCalledWith('https://kampus.example');
});

it('rejects when no app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(links.openUrl('webcal://kampus.example')).rejects.toThrow('Could not open URL');
});

it("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('shares text as the message of the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction', activityType: null });

  await links.shareText(activityUrl);

  expect(Share.share).toHaveBeenCalledWith({ message: activityUrl });
});
