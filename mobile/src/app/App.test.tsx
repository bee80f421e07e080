import { insertMember, insertTerm } from '@sivitas/server/testing/factories';
import { render, screen, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '@testing/fakeDevice';
import { pressButton } from '@testing/interactions';
import {
  createTestCampus,
  openLink,
  renderApp,
  restartApp,
  setOnline,
  testStack,
  waitUntilStored,
} from '@testing/renderApp';
import { App } from './App';

const TERMS_LINK = 'admin/terms';
const OFFLINE_BANNER = 'No connection. Changes will sync later.';

async function createAdminWithTerm() {
  const campus = await createTestCampus();
  return { admin: await insertMember(campus, { role: 'admin' }), term: await insertTerm(campus) };
}

async function launchWithCachedTerm() {
  const { admin, term } = await createAdminWithTerm();
  const device = await renderApp({ member: admin, link: TERMS_LINK });
  await waitUntilStored(device, term.name);
  return { admin, term, device };
}

it('gives the native screen a light status bar above the offline banner', async () => {
  const { admin } = await createAdminWithTerm();
  const device = await renderApp({ member: admin });

  await setOnline(device, false);

  const [nativeScreen] = screen.container.queryAll(({ props }) => props.statusBarStyle);
  expect(nativeScreen.props.statusBarStyle).toBe('light');
});

describe('the session', () => {
  it("removes a member's cached email address when the admin is demoted", async () => {
    const campus = await createTestCampus();
    const admin = await insertMember(campus, { role: 'admin' });
    const otherAdmin = await insertMember(campus, { role: 'admin' });
    const device = await renderApp({ member: admin, link: `members/${otherAdmin.id}` });
    await waitUntilStored(device, otherAdmin.email);
    await otherAdmin.api.patch(`/members/${admin.id}`, { role: 'lecturer' });

    await restartApp(device);

    await waitFor(() =>
      expect([...device.storage.values()].join()).not.toContain(otherAdmin.email),
    );
  });

  it('returns to Sign-in on a 401', async () => {
    const { admin, device } = await launchWithCachedTerm();
    await admin.api.delete('/auth/session');

    await openLink(device, TERMS_LINK);

    await waitFor(() =>
      expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen(),
    );
  });

  it.each(['unauthenticated', 'inactive'])('removes the token and the cache on %s', async code => {
    const { admin, term, device } = await launchWithCachedTerm();
    await testStack.injectFault(admin, { action: 'refuse', code });

    await openLink(device, TERMS_LINK);

    const secretPattern = new RegExp(`${admin.token}|${term.name}`);
    await waitFor(() => expect([...device.storage.values()].join()).not.toMatch(secretPattern));
  });
});

describe('without a connection', () => {
  it('starts into cached content with its load time', async () => {
    const { term, device } = await launchWithCachedTerm();
    await setOnline(device, false);

    await restartApp(device, { link: TERMS_LINK });

    await waitFor(() => expect(screen.getByText(term.name)).toBeOnTheScreen());
    expect(screen.getByText(/^Last loaded: /)).toBeOnTheScreen();
  });

  it('disables an action that needs the server', async () => {
    const { device } = await launchWithCachedTerm();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'New term' })).toBeDisabled();
  });

  it.each(['captivePortal', 'disconnect'])('shows the banner for the fault %s', async action => {
    const { admin, device } = await launchWithCachedTerm();
    await testStack.injectFault(admin, { action });

    await openLink(device, TERMS_LINK);

    await waitFor(() => expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen());
  });

  it('loads by itself once the server answers again', async () => {
    const { admin, term } = await createAdminWithTerm();
    await testStack.injectFault(admin, {
      action: 'disconnect',
      requestPattern: '/terms',
      requestCount: 1,
    });

    await renderApp({ member: admin, link: TERMS_LINK });

    await waitFor(() => expect(screen.getByText(term.name)).toBeOnTheScreen());
  });
});

describe('when the server fails', () => {
  it('loads the content on Retry', async () => {
    const { admin, term } = await createAdminWithTerm();
    await testStack.injectFault(admin, {
      action: 'fail',
      requestPattern: '/terms',
      requestCount: 1,
    });
    await renderApp({ member: admin, link: TERMS_LINK });

    await pressButton('Retry');

    await waitFor(() => expect(screen.getByText(term.name)).toBeOnTheScreen());
  });

  it('keeps cached content beside the error', async () => {
    const { admin, term, device } = await launchWithCachedTerm();
    await testStack.injectFault(admin, { action: 'fail' });

    await restartApp(device, { link: TERMS_LINK });

    await screen.findByText('The campus server is unavailable right now.');
    expect(screen.getByText(term.name)).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it('denies an admin screen to a student', async () => {
    await renderApp({ member: await insertMember(await createTestCampus()), link: TERMS_LINK });

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });

  it.each(['no/such/screen', 'admin/terms/form?termId=..%2Fme'])(
    'shows Not found for %s',
    async link => {
      const { admin } = await createAdminWithTerm();

      await renderApp({ member: admin, link });

      await waitFor(() => expect(screen.getByTestId('screen-NotFound')).toBeOnTheScreen());
    },
  );
});

describe('storage', () => {
  it('keeps the session when the stored cache is damaged', async () => {
    const { admin, term } = await createAdminWithTerm();
    const device = new FakeDevice();
    device.storage.set('persist:queryCache', '{"snapshot":');

    await renderApp({ member: admin, device, link: TERMS_LINK });

    await waitFor(() => expect(screen.getByText(term.name)).toBeOnTheScreen());
  });

  it('opens on Retry after the encryption key was unavailable', async () => {
    const { services } = new FakeDevice();
    jest.spyOn(services, 'openStorage').mockRejectedValueOnce(new Error('keychain locked'));
    await render(<App deviceServices={services} apiBaseUrl={testStack.apiUrl} />);

    await pressButton('Retry');

    await waitFor(() => expect(screen.getByTestId('screen-SignIn')).toBeOnTheScreen());
  });
});
