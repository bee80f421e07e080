import { DAY_MS } from '@sivitas/contract';
import { insertSeminar } from '@sivitas/server/testing/checkInFactories';
import { insertMember } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import * as names from '@core/names';
import { fillField, pressButton, pressControl } from '@testing/interactions';
import {
  createTestCampus,
  renderApp,
  restartApp,
  setOnline,
  waitUntilStored,
} from '@testing/renderApp';

async function createSeminar(options) {
  const seminar = await insertSeminar(await createTestCampus(), options);
  const openAs = (member, subpath = '') =>
    renderApp({ member, link: `activities/${seminar.activity.id}${subpath}` });
  return { ...seminar, openAs };
}

async function openRegistrants(seminar) {
  const device = await seminar.openAs(seminar.organizer, '/registrants');
  await screen.findByText('Ayu Lestari');
  return device;
}

function tapAyu() {
  return pressControl('checkbox', /Ayu Lestari/);
}

function findSavedCheckIn() {
  return screen.findByRole('checkbox', { name: /Ayu Lestari.*in at/, checked: true });
}

describe('an organizer', () => {
  it('checks a registrant in with one tap', async () => {
    const seminar = await createSeminar();
    await openRegistrants(seminar);

    await tapAyu();

    await findSavedCheckIn();
    expect(await seminar.getCheckedInAt()).not.toBeNull();
  });

  it('does not re-render other rows with a tap', async () => {
    const seminar = await createSeminar();
    await seminar.insertRegistrant({ fullName: 'Sutarno' });
    await openRegistrants(seminar);
    // Each render of a row computes its avatar's initials.
    const getInitials = jest.spyOn(names, 'getInitials');

    await tapAyu();

    await findSavedCheckIn();
    expect(getInitials).toHaveBeenCalledWith('Ayu Lestari');
    expect(getInitials).not.toHaveBeenCalledWith('Sutarno');
  });

  it('undoes a check-in after confirmation', async () => {
    const seminar = await createSeminar();
    await seminar.markCheckIn();
    await openRegistrants(seminar);

    await tapAyu();
    await pressButton('Undo check-in');

    await waitFor(async () => expect(await seminar.getCheckedInAt()).toBeNull());
  });

  it('checks in from the stored list after an offline restart', async () => {
    const seminar = await createSeminar();
    const device = await openRegistrants(seminar);
    await waitUntilStored(device, 'Ayu Lestari');
    await setOnline(device, false);
    await restartApp(device, { link: `activities/${seminar.activity.id}/registrants` });

    await tapAyu();

    await waitFor(() => expect(screen.getByRole('checkbox', { name: /pending/ })).toBeChecked());
  });

  it("gets one record when an offline tap repeats another organizer's check-in", async () => {
    const seminar = await createSeminar();
    const device = await openRegistrants(seminar);
    await setOnline(device, false);
    await tapAyu();
    const admin = await insertMember(seminar.campus, { role: 'admin' });
    const { body: laterCheckIn } = await seminar.markCheckIn({}, admin);

    await setOnline(device, true);

    await findSavedCheckIn();
    const { body } = await admin.api.get(`${seminar.path}/registrations`);
    expect(body.items).toMatchObject([laterCheckIn]);
  });

  it('is told when a queued check-in was refused', async () => {
    const seminar = await createSeminar();
    const device = await openRegistrants(seminar);
    await setOnline(device, false);
    await tapAyu();
    await seminar.organizer.api.patch(`${seminar.path}/status`, { status: 'cancelled' });

    await setOnline(device, true);

    await waitFor(() => expect(screen.getByText('1 change could not be sent')).toBeOnTheScreen());
  });

  it('searches names without their punctuation', async () => {
    const seminar = await createSeminar();
    await seminar.insertRegistrant({ fullName: "Siti Nur'aini" });
    await openRegistrants(seminar);

    await fillField('Search name or member number', 'nuraini');

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveTextContent(/Siti Nur'aini/));
  });

  it('sends a message to the registrants', async () => {
    const seminar = await createSeminar();
    await seminar.openAs(seminar.organizer, '/message');
    await fillField('Your message', 'Bawa KTM.');

    await pressButton('Send message');

    await screen.findByText('Message sent');
    const { body } = await seminar.registrant.api.get('/notifications');
    expect(body.items).toMatchObject([{ type: 'activity_message', body: 'Bawa KTM.' }]);
  });

  it('exports the registrants as a workbook', async () => {
    const device = await openRegistrants(await createSeminar());

    await pressButton('Export');

    await screen.findByText('File saved');
    expect(device.savedFiles).toMatchObject([{ name: 'Seminar Nasional AI.xlsx' }]);
  });
});

describe('a registrant', () => {
  it('is denied the registrant list', async () => {
    const seminar = await createSeminar();

    await seminar.openAs(seminar.registrant, '/registrants');

    await waitFor(() => expect(screen.getByText('Access denied')).toBeOnTheScreen());
  });

  it('checks in by typing the code', async () => {
    const seminar = await createSeminar();
    await seminar.openAs(seminar.registrant, '/check-in');

    await fillField('Six-digit code', (await seminar.getCheckInCode()).code);

    await waitFor(() => expect(screen.getByText('You’re checked in')).toBeOnTheScreen());
  });

  it("checks in by opening the QR code's link", async () => {
    const seminar = await createSeminar();
    const { code } = await seminar.getCheckInCode();

    await seminar.openAs(seminar.registrant, `/check-in?code=${code}`);

    await waitFor(() => expect(screen.getByText('You’re checked in')).toBeOnTheScreen());
  });

  it("is told that another activity's code is wrong", async () => {
    const seminar = await createSeminar();
    const { code } = await (await insertSeminar(seminar.campus)).getCheckInCode();
    await seminar.openAs(seminar.registrant, '/check-in');

    await fillField('Six-digit code', code);

    await waitFor(() =>
      expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen(),
    );
  });

  it("opens a certificate's PDF from the activity history", async () => {
    const seminar = await createSeminar({ startsInMs: -DAY_MS });
    await seminar.markCheckIn();
    const device = await renderApp({
      member: seminar.registrant,
      link: 'profile/activity-history',
    });
    await pressButton(/Seminar Nasional AI/);

    await pressButton('Open PDF');

    await waitFor(() => expect(String(device.openedFiles[0]?.bytes)).toMatch(/^%PDF/));
  });
});
