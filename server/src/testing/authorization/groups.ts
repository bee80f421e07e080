import { createUploadBody } from '../apiClient';
import {
  ALL_MEMBERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { inviteToGroup, shareGroupFile } from '../discussionFactories';
import { insertGroup } from '../factories';
import { createPdfFile } from '../files';

/** `student` owns the group, and both lecturers are ordinary members of it. */
const GROUP_MANAGERS = ['student', 'admin'] as const;
const GROUP_READERS = [...GROUP_MANAGERS, 'lecturer', 'otherLecturer'] as const;

async function arrangeGroup(
  { campus, student, lecturer, otherLecturer }: AuthorizationFixture,
  body?: object,
) {
  const memberIds = [lecturer.id, otherLecturer.id];
  const { id } = await insertGroup(campus, { ownerId: student.id, memberIds });
  return { params: { id, memberId: lecturer.id }, body };
}

async function arrangeInvitation(fixture: AuthorizationFixture) {
  const { id } = (await arrangeGroup(fixture)).params;
  await inviteToGroup(fixture.student, id, fixture.otherStudent);
  return { params: { id, memberId: fixture.otherStudent.id } };
}

async function arrangeFile(fixture: AuthorizationFixture) {
  const { params } = await arrangeGroup(fixture);
  const { id } = await shareGroupFile(fixture.lecturer, params.id);
  return { params: { id } };
}

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /groups', allowed: ALL_MEMBERS, arrangeRequest: arrangeGroup },
  {
    route: 'POST /groups',
    allowed: ALL_MEMBERS,
    arrangeRequest: () => ({ body: { name: 'Klub Catur' } }),
  },
  { route: 'GET /groups/{id}', allowed: GROUP_READERS, arrangeRequest: arrangeGroup },
  {
    route: 'PATCH /groups/{id}',
    allowed: GROUP_MANAGERS,
    arrangeRequest: fixture => arrangeGroup(fixture, { name: 'Klub Catur' }),
  },
  { route: 'DELETE /groups/{id}', allowed: GROUP_MANAGERS, arrangeRequest: arrangeGroup },
  { route: 'GET /groups/{id}/members', allowed: GROUP_READERS, arrangeRequest: arrangeGroup },
  {
    route: 'DELETE /groups/{id}/members/{memberId}',
    allowed: [...GROUP_MANAGERS, 'lecturer'],
    arrangeRequest: arrangeGroup,
  },
  { route: 'GET /group-invitations', allowed: ALL_MEMBERS, arrangeRequest: arrangeInvitation },
  {
    route: 'POST /groups/{id}/invitations',
    allowed: GROUP_READERS,
    arrangeRequest: fixture => arrangeGroup(fixture, { memberId: fixture.otherStudent.id }),
  },
  {
    route: 'POST /groups/{id}/invitations/me/accept',
    allowed: [...GROUP_READERS, 'otherStudent'],
    arrangeRequest: arrangeInvitation,
  },
  {
    route: 'DELETE /groups/{id}/invitations/{memberId}',
    allowed: [...GROUP_MANAGERS, 'otherStudent'],
    arrangeRequest: arrangeInvitation,
  },
  { route: 'GET /groups/{id}/files', allowed: GROUP_READERS, arrangeRequest: arrangeGroup },
  {
    route: 'POST /groups/{id}/files',
    allowed: GROUP_READERS,
    arrangeRequest: fixture => arrangeGroup(fixture, createUploadBody(createPdfFile())),
  },
  { route: 'GET /group-files/{id}/file', allowed: GROUP_READERS, arrangeRequest: arrangeFile },
  {
    route: 'DELETE /group-files/{id}',
    allowed: [...GROUP_MANAGERS, 'lecturer'],
    arrangeRequest: arrangeFile,
  },
];
