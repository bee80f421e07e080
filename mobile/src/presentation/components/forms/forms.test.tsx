import { insertMember } from '@sivitas/server/testing/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressButton } from '@testing/interactions';
import { createTestCampus, renderApp } from '@testing/renderApp';
import { pickChangedFields } from './pickChangedFields';

async function openMemberForm() {
  const campus = await createTestCampus();
  const admin = await insertMember(campus, { role: 'admin' });
  const { id } = await insertMember(campus);
  await renderApp({ member: admin, link: `admin/members/form?memberId=${id}` });
  await screen.findByLabelText('Full name');
  return { admin, memberPath: `/members/${id}` };
}

it('keeps a field that someone else changed while the form was open', async () => {
  const { admin, memberPath } = await openMemberForm();
  await admin.api.patch(memberPath, { unit: 'Farmasi' });
  await fillField('Full name', 'Sutarno');

  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  const { body } = await admin.api.get(memberPath);
  expect(body).toMatchObject({ fullName: 'Sutarno', unit: 'Farmasi' });
});

it('reports an invalid field beside the save button', async () => {
  await openMemberForm();
  await fillField('Full name', '');

  await pressButton('Save changes');

  await waitFor(() => expect(screen.getByText(/Check the marked fields/)).toBeOnTheScreen());
});

it("announces a field's error to screen readers", async () => {
  await openMemberForm();
  await fillField('Email', 'ayu');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Email: /),
    ),
  );
});

it('compares nested values by content when picking changed fields', () => {
  const initial = { name: 'A', meetings: [{ weekday: 1, room: 'R1' }] };
  const edited = { name: 'B', meetings: [{ room: 'R1', weekday: 1 }] };

  expect(pickChangedFields(initial, edited)).toEqual({ name: 'B' });
});
