import { insertMember, insertTerm } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton } from '@testing/interactions';
import { createTestCampus, renderApp } from '@testing/renderApp';

async function openTerms(campus) {
  await renderApp({ member: await insertMember(campus, { role: 'admin' }), link: 'admin/terms' });
}

async function submitNewTerm({ name = '2027/2028 Ganjil', endDate = '2027-12-19' } = {}) {
  await pressButton('New term');
  await fillField('Name', name);
  await pickDateTime('First day', { date: '2027-08-30' });
  await pickDateTime('Last day', { date: endDate });
  await pressButton('Create term');
}

it('lists a term after it is created', async () => {
  await openTerms(await createTestCampus());

  await submitNewTerm();

  await waitFor(() => expect(screen.getByText('30 Aug 2027 – 19 Dec 2027')).toBeOnTheScreen());
});

it('shows an error when the last day precedes the first', async () => {
  await openTerms(await createTestCampus());

  await submitNewTerm({ endDate: '2027-08-29' });

  await waitFor(() =>
    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen(),
  );
});

it("shows the server's duplicate error and keeps the typed name", async () => {
  const campus = await createTestCampus();
  const { name } = await insertTerm(campus);
  await openTerms(campus);

  await submitNewTerm({ name });

  await waitFor(() => expect(screen.getByText('This is already in use.')).toBeOnTheScreen());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

it('asks before leaving a changed form', async () => {
  await openTerms(await createTestCampus());
  await pressButton('New term');
  await fillField('Name', 'Pendek');

  await pressButton('Back');

  await waitFor(() => expect(screen.getByText('Discard your changes?')).toBeOnTheScreen());
});

it('activates a term after confirmation', async () => {
  const campus = await createTestCampus();
  await insertTerm(campus);
  await insertTerm(campus, { name: 'Semester Pendek', isActive: false });
  await openTerms(campus);

  await pressButton(/Semester Pendek/);
  await pressButton(/Set as active/);
  await pressButton('Set as active');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Semester Pendek.*Active/ })).toBeOnTheScreen(),
  );
});
