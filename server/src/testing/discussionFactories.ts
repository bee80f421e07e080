import type { DiscussionScope, GroupFile, Post, ThreadDetail } from '@sivitas/contract';
import { createUploadBody } from './apiClient';
import {
  insertGroup,
  insertMember,
  insertTaughtSection,
  type Campus,
  type TestMember,
} from './factories';
import { createPdfFile } from './files';

export async function startThread(
  author: TestMember,
  scope: DiscussionScope,
  title = 'Beda 3NF dan BCNF?',
): Promise<ThreadDetail> {
  return (await author.api.post('/threads', { ...scope, title })).body;
}

export async function addPost(author: TestMember, threadId: string, body: string): Promise<Post> {
  return (await author.api.post(`/threads/${threadId}/posts`, { body })).body;
}

export async function listPostBodies(reader: TestMember, threadId: string): Promise<string[]> {
  const posts: Post[] = (await reader.api.get(`/threads/${threadId}/posts`)).body.items;
  return posts.map(post => post.body);
}

/** Inserts a taught section with one empty thread that its student started. */
export async function insertSectionThread(campus: Campus) {
  const taughtSection = await insertTaughtSection(campus);
  const scope: DiscussionScope = { scope: 'section', scopeId: taughtSection.section.id };
  return {
    ...taughtSection,
    campus,
    scope,
    thread: await startThread(taughtSection.student, scope),
  };
}

/** Inserts "Kelompok Belajar" with its owner and one member, and a student who is not in it. */
export async function insertStudyGroup(campus: Campus) {
  const owner = await insertMember(campus, { fullName: 'Raka Pratama' });
  const member = await insertMember(campus, { fullName: 'Ayu Lestari' });
  const nonMember = await insertMember(campus, { fullName: 'Bagas Saputra' });
  const group = await insertGroup(campus, { ownerId: owner.id, memberIds: [member.id] });
  return { campus, owner, member, nonMember, group };
}

export function inviteToGroup(inviter: TestMember, groupId: string, invitee: TestMember) {
  return inviter.api.post(`/groups/${groupId}/invitations`, { memberId: invitee.id });
}

export async function shareGroupFile(
  uploader: TestMember,
  groupId: string,
  file = createPdfFile(),
): Promise<GroupFile> {
  return (await uploader.api.post(`/groups/${groupId}/files`, createUploadBody(file))).body;
}
