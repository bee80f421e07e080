import {
  insertFullActivity,
  insertOrganizedActivity,
} from '@sivitas/server/testing/activityFactories';
import { getCampusDate, insertActivity, insertMember } from '@sivitas/server/testing/factories';
import { createPngFile } from '@sivitas/server/testing/files';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp, restartApp, setOnline } from '@testing/renderApp';

function openActivity(member, activity) {
  return renderApp({ member, link: `activities/${activity.id}` });
}

async function chooseManagementAction(name) {
  await pressButton('Manage activity');
  await pressButton(name);
}

async function submitNewActivity(dayOffset) {
  const campus = await createTestCampus();
  await renderApp({
    member: await insertMember(campus, { role: 'admin' }),
    link: 'activities/form',
  });
  await fillField('Title', 'Lokakarya Git');
  await fillField('Place', 'Lab Komputasi 2');
  await pickDateTime('Starts', { date: getCampusDate(campus, dayOffset), time: '13:00' });
  await pressButton('Save draft');
}

describe('a member', () => {
  it('acceptance check 7: A takes the last seat and B sees "full"', async () => {
    const campus = await createTestCampus();
    const {
      member: memberA,
      activity,
      path,
    } = await insertOrganizedActivity(campus, { capacity: 1 });
    await openActivity(await insertMember(campus), activity);
    await screen.findByText('1 seat left');
    await memberA.api.post(`${path}/registrations`);

    await pressButton('Register');

    await waitFor(() => expect(screen.getByText('This activity is full.')).toBeOnTheScreen());
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Join waitlist' })).toBeOnTheScreen(),
    );
    expect((await memberA.api.get(path)).body.registrationStatus).toBe('registered');
  });

  it('registers', async () => {
    const { member, activity } = await insertOrganizedActivity(await createTestCampus());
    await openActivity(member, activity);

    await pressButton('Register');

    await waitFor(() => expect(screen.getByText('You’re registered')).toBeOnTheScreen());
  });

  it('frees a seat after confirmation', async () => {
    const { registrant, activity } = await insertFullActivity(await createTestCampus());
    await openActivity(registrant, activity);
    await pressButton('Cancel registration');
    await screen.findByText('Give up your seat?');

    await pressButton('Cancel registration');

    await waitFor(() => expect(screen.getByText('1 seat left')).toBeOnTheScreen());
  });

  it('is promoted from the waitlist when the registrant withdraws', async () => {
    const { member, registrant, activity, path } = await insertFullActivity(
      await createTestCampus(),
    );
    const device = await openActivity(member, activity);
    await pressButton('Join waitlist');
    await screen.findByText('No. 1 on the waitlist');

    await registrant.api.delete(`${path}/registrations/me`);
    await restartApp(device, { link: `activities/${activity.id}` });

    await waitFor(() => expect(screen.getByText('You’re registered')).toBeOnTheScreen());
  });

  it('cannot register offline', async () => {
    const { member, activity } = await insertOrganizedActivity(await createTestCampus());
    const device = await openActivity(member, activity);
    await screen.findByRole('button', { name: 'Register' });

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
  });

  it('is warned about an overlapping registration', async () => {
    const campus = await createTestCampus();
    const { registrant, activity } = await insertFullActivity(campus);

    await openActivity(registrant, await insertActivity(campus, { startAt: activity.startAt }));

    await waitFor(() => expect(screen.getByText('Overlaps your schedule')).toBeOnTheScreen());
  });

  it('opens the calendar file', async () => {
    const { member, activity } = await insertOrganizedActivity(await createTestCampus());
    const device = await openActivity(member, activity);

    await pressButton('Add to calendar');

    await waitFor(() =>
      expect(device.openedFiles).toMatchObject([{ name: `${activity.title}.ics` }]),
    );
  });

  it('shares the link to the public page', async () => {
    const { member, activity } = await insertOrganizedActivity(await createTestCampus());
    const device = await openActivity(member, activity);

    await pressButton('Share');

    expect(device.sharedTexts).toEqual([
      expect.stringContaining(`/share/activities/${activity.id}`),
    ]);
  });
});

describe('an organizer', () => {
  it('creates a draft that lasts two hours by default', async () => {
    await submitNewActivity(5);

    await waitFor(() =>
      expect(screen.getByText('13.00 – 15.00 WIB · In 5 days')).toBeOnTheScreen(),
    );
  });

  it('cannot choose a start in the past', async () => {
    await submitNewActivity(-1);

    await waitFor(() => expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen());
  });

  it('is told the minimum capacity', async () => {
    const { organizer, member, activity, path } = await insertOrganizedActivity(
      await createTestCampus(),
    );
    await member.api.post(`${path}/registrations`);
    await organizer.api.post(`${path}/registrations`);
    await openActivity(organizer, activity);
    await chooseManagementAction(/Edit activity/);
    await fillField('Capacity', '1');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(screen.getByText('2 people have registered. Enter 2 or more.')).toBeOnTheScreen(),
    );
  });

  it('keeps a change that was saved elsewhere while the form was open', async () => {
    const { organizer, activity, path } = await insertOrganizedActivity(await createTestCampus());
    await openActivity(organizer, activity);
    await chooseManagementAction(/Edit activity/);
    await fillField('Title', 'Kuliah Umum');
    await organizer.api.patch(path, { place: 'Aula Timur' });

    await pressButton('Save changes');

    await waitFor(() => expect(screen.getByText('Aula Timur')).toBeOnTheScreen());
  });

  it('adds a poster', async () => {
    const { organizer, activity } = await insertOrganizedActivity(await createTestCampus());
    const device = await openActivity(organizer, activity);
    device.nextPick = createPngFile();
    await chooseManagementAction(/Edit activity/);
    await pressButton(/Add poster/);
    await pressButton(/Photo library/);

    await pressButton('Save changes');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'View poster' })).toBeOnTheScreen(),
    );
  });

  it('duplicates an activity as a draft', async () => {
    const campus = await createTestCampus();
    const { organizer, activity } = await insertOrganizedActivity(campus);
    await openActivity(organizer, activity);
    await chooseManagementAction(/Duplicate/);
    await pickDateTime('Starts', { date: getCampusDate(campus, 30), time: '09:00' });

    await pressButton('Save draft');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen());
    expect(screen.getByRole('heading', { name: activity.title })).toBeOnTheScreen();
  });

  it('adds a co-organizer', async () => {
    const { organizer, member, activity, path } = await insertOrganizedActivity(
      await createTestCampus(),
    );
    await renderApp({ member: organizer, link: `activities/${activity.id}/organizers` });
    await pressButton('Add co-organizer');

    await pressButton(new RegExp(member.fullName));

    await waitFor(async () => expect((await member.api.get(path)).body.canManage).toBe(true));
  });

  it('has the Organizing list as a co-organizer without canOrganize', async () => {
    const campus = await createTestCampus();
    const { organizer, member, path } = await insertOrganizedActivity(campus, { status: 'draft' });
    await organizer.api.post(`${path}/co-organizers`, { memberId: member.id });
    await renderApp({ member, link: 'activities' });

    await pressControl('radio', 'Organizing');

    await waitFor(() => expect(screen.getByText('Only organizers can see this')).toBeOnTheScreen());
  });
});
