import { insertMember, insertTerm } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '@testing/interactions';
import { createTestCampus, renderApp, restartApp } from '@testing/renderApp';
import { completeSignIn, signInInBrowser } from '@testing/signIn';

it('opens Home for a registered member', async () => {
  const campus = await createTestCampus();
  const member = await insertMember(campus);
  const device = await renderApp();

  await completeSignIn(device, campus, member.email);

  await waitFor(() => expect(screen.getByTestId('screen-Home')).toBeOnTheScreen());
});

it('acceptance check 1: an unregistered user sees the message and no Home', async () => {
  const campus = await createTestCampus();
  const device = await renderApp();

  await completeSignIn(device, campus, 'tamu@kampus.example');

  await waitFor(() =>
    expect(
      screen.getByText('Your account is not registered; contact campus administration'),
    ).toBeOnTheScreen(),
  );
  expect(screen.queryByTestId('screen-Home')).toBeNull();
});

it('makes the provider ask again after a refusal', async () => {
  const campus = await createTestCampus();
  const device = await renderApp();
  await completeSignIn(device, campus, 'tamu@kampus.example');
  await screen.findByText(/not registered/);

  await signInInBrowser(device, campus, 'tamu@kampus.example');

  expect(device.openedUrls.map(url => new URL(url).searchParams.get('prompt'))).toEqual([
    null,
    'login',
  ]);
});

it('completes the sign-in when the app was killed while the browser was open', async () => {
  const campus = await createTestCampus();
  const member = await insertMember(campus);
  const device = await renderApp();
  const callbackUrl = await signInInBrowser(device, campus, member.email);

  await restartApp(device, { link: callbackUrl.replace('sivitas://', '') });

  await waitFor(() => expect(screen.getByTestId('screen-Home')).toBeOnTheScreen());
});

it('opens a deep link after signing in', async () => {
  const campus = await createTestCampus();
  const admin = await insertMember(campus, { role: 'admin' });
  const term = await insertTerm(campus);
  const device = await renderApp({ link: 'admin/terms' });

  await completeSignIn(device, campus, admin.email);

  await waitFor(() => expect(screen.getByText(term.name)).toBeOnTheScreen());
});

it('shows an unknown domain under the field', async () => {
  await renderApp();

  await fillField('Institution domain', 'unknown.example');
  await pressButton('Continue');

  await waitFor(() => expect(screen.getByText(/No institution uses Sivitas/)).toBeOnTheScreen());
});

it('switches to Bahasa Indonesia', async () => {
  await renderApp();

  await pressButton('Bahasa Indonesia');

  await waitFor(() => expect(screen.getByText('Gunakan akun kampus Anda.')).toBeOnTheScreen());
});
