import { insertMember, insertTaughtSection, insertTerm } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseDropdownOption, fillField, pressButton, pressControl } from '@testing/interactions';
import { createTestCampus, renderApp } from '@testing/renderApp';

async function createMembers(sitiColumns = {}) {
  const campus = await createTestCampus();
  const admin = await insertMember(campus, { role: 'admin', fullName: 'Dewi Anggraini' });
  const siti = await insertMember(campus, { fullName: "Siti Nur'aini", ...sitiColumns });
  return { campus, admin, siti };
}

async function submitNewMember({ memberNumber = '00123', email = 'sutarno@kampus.example' } = {}) {
  await pressButton('New member');
  await fillField('Full name', 'Sutarno');
  await fillField('Member number', memberNumber);
  await fillField('Email', email);
  await pressButton('Add member');
}

describe('directory', () => {
  it('finds a name without its punctuation', async () => {
    const { siti } = await createMembers();
    await renderApp({ member: siti, link: 'community' });
    await screen.findByText('Dewi Anggraini');

    await fillField('Name, member number or unit', 'nuraini');

    await waitFor(() => expect(screen.queryByText('Dewi Anggraini')).not.toBeOnTheScreen());
    await waitFor(() => expect(screen.getByText("Siti Nur'aini")).toBeOnTheScreen());
  });

  it('filters by role', async () => {
    const { siti } = await createMembers();
    await renderApp({ member: siti, link: 'community' });

    await pressControl('radio', 'Staff');

    await waitFor(() => expect(screen.getByText('Dewi Anggraini')).toBeOnTheScreen());
    expect(screen.queryByText("Siti Nur'aini")).not.toBeOnTheScreen();
  });

  it("shows a student another member's bio but not their email", async () => {
    const { campus, siti } = await createMembers({ bio: 'Angkatan 2025' });

    await renderApp({ member: await insertMember(campus), link: `members/${siti.id}` });

    await waitFor(() => expect(screen.getByText('Angkatan 2025')).toBeOnTheScreen());
    expect(screen.queryByText(siti.email)).not.toBeOnTheScreen();
  });

  it("dials a member's phone for an admin", async () => {
    const { admin, siti } = await createMembers({ phone: '+62 812-3456' });
    const device = await renderApp({ member: admin, link: `members/${siti.id}` });

    await pressButton(/Phone/);

    expect(device.openedUrls).toEqual(['tel:+628123456']);
  });
});

describe('member administration', () => {
  it('lists a member after they are added', async () => {
    const { admin } = await createMembers();
    await renderApp({ member: admin, link: 'admin/members' });

    await submitNewMember();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Sutarno.*00123/ })).toBeOnTheScreen(),
    );
  });

  it.each([
    ['memberNumber', 'Member number'],
    ['email', 'Email'],
  ])('shows a duplicate %s under its field and keeps the form', async (field, label) => {
    const { admin, siti } = await createMembers();
    await renderApp({ member: admin, link: 'admin/members' });

    await submitNewMember({ [field]: siti[field] });

    const error = await screen.findByText('This is already in use.');
    expect(error.parent).toHaveTextContent(new RegExp(`^${label}`));
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sutarno');
  });

  it("says why an enrolled student's role cannot change", async () => {
    const { campus, admin } = await createMembers();
    const { student } = await insertTaughtSection(campus);
    await renderApp({ member: admin, link: `admin/members/form?memberId=${student.id}` });

    await chooseDropdownOption('Role', 'Lecturer');
    await pressButton('Save changes');

    await waitFor(() => expect(screen.getByText(/The role cannot change/)).toBeOnTheScreen());
  });

  it('deactivates a member after confirmation', async () => {
    const { admin, siti } = await createMembers();
    await renderApp({ member: admin, link: `members/${siti.id}` });

    await pressButton(/Deactivate/);
    await pressButton('Deactivate');

    await waitFor(() => expect(screen.getByText('Former member')).toBeOnTheScreen());
  });

  it('says why the last admin cannot be deactivated', async () => {
    const { admin } = await createMembers();
    await renderApp({ member: admin, link: `members/${admin.id}` });

    await pressButton(/Deactivate/);
    await pressButton('Deactivate');

    await waitFor(() => expect(screen.getByText(/at least one active admin/)).toBeOnTheScreen());
  });

  it('resets sign-in after confirmation', async () => {
    const { admin, siti } = await createMembers({ ssoSubject: 'subject-1' });
    await renderApp({ member: admin, link: `members/${siti.id}` });

    await pressButton(/Reset sign-in/);
    await pressButton('Reset sign-in');

    await waitFor(() => expect(screen.getByText('No campus account linked')).toBeOnTheScreen());
  });
});

describe('Admin tab', () => {
  it('marks adding members as the next step once a term exists', async () => {
    const campus = await createTestCampus();
    await insertTerm(campus);

    await renderApp({ member: await insertMember(campus, { role: 'admin' }), link: 'admin' });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Add members.*Start/ })).toBeOnTheScreen(),
    );
  });

  it('shows the share of filled seats once a student is enrolled', async () => {
    const { campus, admin } = await createMembers();
    await insertTaughtSection(campus, { capacity: 4 });

    await renderApp({ member: admin, link: 'admin' });

    await waitFor(() => expect(screen.getByText('25%')).toBeOnTheScreen());
  });

  it('shows who changed what in the audit log', async () => {
    const { admin, siti } = await createMembers();
    await admin.api.patch(`/members/${siti.id}`, { role: 'lecturer' });
    await renderApp({ member: admin, link: 'admin' });

    await pressButton(/Audit log/);

    const name = /Member changed by Dewi Anggraini.*Role: Student → Lecturer/;
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeOnTheScreen());
  });
});
