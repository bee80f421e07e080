import { describe, expect, it } from 'vitest';
import { createUploadBody } from '../../testing/apiClient';
import { insertStudyGroup, inviteToGroup, shareGroupFile } from '../../testing/discussionFactories';
import { insertGroup, insertMember } from '../../testing/factories';
import { createPdfFile } from '../../testing/files';
import { createTestServer } from '../../testing/testServer';

async function createGroupFixture() {
  const { campus, listStoredFileIds } = await createTestServer();
  const fixture = await insertStudyGroup(campus);
  return { ...fixture, listStoredFileIds, groupPath: `/groups/${fixture.group.id}` };
}

describe('POST /groups', () => {
  it('makes the caller the owner and only member', async () => {
    const { member } = await createGroupFixture();

    const response = await member.api.post('/groups', { name: 'Klub Catur' });

    expect(response.body).toMatchObject({ ownerId: member.id, memberIds: [member.id] });
  });

  it('returns the first group when its id is replayed', async () => {
    const { owner, group } = await createGroupFixture();

    const response = await owner.api.post('/groups', { id: group.id, name: 'Lain' });

    expect(response).toMatchObject({ status: 201, body: { name: group.name } });
  });

  it("returns 409 duplicate_value for the id of another member's group", async () => {
    const { nonMember, group } = await createGroupFixture();

    const response = await nonMember.api.post('/groups', { id: group.id, name: 'Lain' });

    expect(response.body.code).toBe('duplicate_value');
  });
});

describe('GET /groups', () => {
  it("lists only the caller's groups", async () => {
    const { campus, member, nonMember, group } = await createGroupFixture();
    await insertGroup(campus, { ownerId: nonMember.id });

    const response = await member.api.get('/groups');

    expect(response.body.items).toMatchObject([{ id: group.id }]);
  });

  it('searches every group for an admin', async () => {
    const { campus, owner, group } = await createGroupFixture();
    await insertGroup(campus, { ownerId: owner.id, name: 'Klub Catur' });
    const admin = await insertMember(campus, { role: 'admin' });

    const response = await admin.api.get('/groups?view=all&query=belajar');

    expect(response.body.items).toMatchObject([{ id: group.id }]);
  });

  it('returns 403 when a student asks for every group', async () => {
    const { member } = await createGroupFixture();

    const response = await member.api.get('/groups?view=all');

    expect(response.status).toBe(403);
  });
});

describe('invitations', () => {
  it('notifies a member once when invited twice', async () => {
    const { campus, owner, nonMember, group } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);

    await inviteToGroup(owner, group.id, nonMember);

    expect(await campus.database.queryRows('SELECT content FROM notifications')).toMatchObject([
      { content: { type: 'group_invitation', groupId: group.id, inviterName: owner.fullName } },
    ]);
  });

  it('gives no access before the invitation is accepted', async () => {
    const { owner, nonMember, group, groupPath } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);

    const response = await nonMember.api.get(groupPath);

    expect(response.status).toBe(403);
  });

  it('moves the member from invitees to memberIds on acceptance', async () => {
    const { owner, nonMember, group, groupPath } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);

    const { body } = await nonMember.api.post(`${groupPath}/invitations/me/accept`);

    expect(body).toMatchObject({ invitees: [], memberIds: expect.arrayContaining([nonMember.id]) });
  });

  it('marks the notification as read on acceptance', async () => {
    const { owner, nonMember, group, groupPath } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);

    await nonMember.api.post(`${groupPath}/invitations/me/accept`);

    expect((await nonMember.api.get('/home')).body.unreadNotificationCount).toBe(0);
  });

  it('marks the notification as read on withdrawal', async () => {
    const { owner, nonMember, group, groupPath } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);

    await owner.api.delete(`${groupPath}/invitations/${nonMember.id}`);

    expect((await nonMember.api.get('/home')).body.unreadNotificationCount).toBe(0);
  });

  it('returns 403 for accepting a declined invitation', async () => {
    const { owner, nonMember, group, groupPath } = await createGroupFixture();
    await inviteToGroup(owner, group.id, nonMember);
    await nonMember.api.delete(`${groupPath}/invitations/${nonMember.id}`);

    const response = await nonMember.api.post(`${groupPath}/invitations/me/accept`);

    expect(response.status).toBe(403);
  });

  it('refuses to invite a deactivated member', async () => {
    const { campus, owner, group } = await createGroupFixture();
    const formerMember = await insertMember(campus, { active: false });

    const response = await inviteToGroup(owner, group.id, formerMember);

    expect(response.body.details.fields).toEqual({ memberId: { reason: 'inactive_member' } });
  });
});

describe('ownership', () => {
  it('returns 409 ownership_transfer_required when the owner leaves', async () => {
    const { owner, groupPath } = await createGroupFixture();

    const response = await owner.api.delete(`${groupPath}/members/${owner.id}`);

    expect(response.body.code).toBe('ownership_transfer_required');
  });

  it('lets the previous owner leave after a transfer', async () => {
    const { owner, member, groupPath } = await createGroupFixture();
    await owner.api.patch(groupPath, { ownerId: member.id });

    await owner.api.delete(`${groupPath}/members/${owner.id}`);

    expect((await member.api.get(groupPath)).body.memberIds).toEqual([member.id]);
  });

  it('refuses a transfer to a non-member', async () => {
    const { owner, nonMember, groupPath } = await createGroupFixture();

    const response = await owner.api.patch(groupPath, { ownerId: nonMember.id });

    expect(response.body.details.fields).toEqual({ ownerId: { reason: 'invalid' } });
  });

  it("lets an admin transfer a deactivated owner's group", async () => {
    const { campus, member } = await createGroupFixture();
    const formerMember = await insertMember(campus, { active: false });
    const group = await insertGroup(campus, { ownerId: formerMember.id, memberIds: [member.id] });
    const admin = await insertMember(campus, { role: 'admin' });

    const response = await admin.api.patch(`/groups/${group.id}`, { ownerId: member.id });

    expect(response.body).toMatchObject({ ownerId: member.id, name: group.name });
  });

  it('keeps the owner in the group when a member leaves during a transfer', async () => {
    const { owner, member, groupPath } = await createGroupFixture();

    await Promise.all([
      owner.api.patch(groupPath, { ownerId: member.id }),
      member.api.delete(`${groupPath}/members/${member.id}`),
    ]);

    const { body: group } = await owner.api.get(groupPath);
    expect(group.memberIds).toContain(group.ownerId);
  });
});

describe('shared files', () => {
  it('serves the uploaded bytes to another member', async () => {
    const { owner, member, group } = await createGroupFixture();
    const file = createPdfFile();
    const { fileUrl } = await shareGroupFile(member, group.id, file);

    const response = await owner.api.get(fileUrl);

    expect(response.body).toEqual(file.bytes);
  });

  it('keeps only the first file when an upload is replayed', async () => {
    const { member, group, groupPath, listStoredFileIds } = await createGroupFixture();
    const firstFile = await shareGroupFile(member, group.id);
    const body = createUploadBody(createPdfFile({ name: 'lain.pdf' }), { id: firstFile.id });

    const response = await member.api.post(`${groupPath}/files`, body);

    expect(response.body).toEqual(firstFile);
    expect(await listStoredFileIds()).toHaveLength(1);
  });

  it('removes a deleted file from the list', async () => {
    const { member, group, groupPath } = await createGroupFixture();
    const { id } = await shareGroupFile(member, group.id);

    await member.api.delete(`/group-files/${id}`);

    expect((await member.api.get(`${groupPath}/files`)).body.items).toEqual([]);
  });

  it('deletes the stored files together with their group', async () => {
    const { owner, group, groupPath, listStoredFileIds } = await createGroupFixture();
    await shareGroupFile(owner, group.id);

    await owner.api.delete(groupPath);

    expect(await listStoredFileIds()).toEqual([]);
  });
});
