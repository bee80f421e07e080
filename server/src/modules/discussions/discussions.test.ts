import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import {
  addPost,
  insertSectionThread,
  insertStudyGroup,
  listPostBodies,
  startThread,
} from '../../testing/discussionFactories';
import { createTestServer } from '../../testing/testServer';

async function createThreadFixture() {
  const { campus, clock } = await createTestServer();
  const fixture = await insertSectionThread(campus);
  const threadPath = `/threads/${fixture.thread.id}`;
  return {
    ...fixture,
    clock,
    threadPath,
    postsPath: `${threadPath}/posts`,
    listPath: `/threads?${new URLSearchParams(fixture.scope)}`,
    lockThread: () => fixture.lecturer.api.patch(threadPath, { locked: true }),
  };
}

describe('POST /threads', () => {
  it('returns the first thread when its id is replayed', async () => {
    const { student, scope, thread } = await createThreadFixture();

    const response = await student.api.post('/threads', { ...scope, id: thread.id, title: 'Lain' });

    expect(response).toMatchObject({ status: 201, body: thread });
  });

  it("returns 409 duplicate_value for the id of another member's thread", async () => {
    const { lecturer, scope, thread } = await createThreadFixture();

    const response = await lecturer.api.post('/threads', {
      ...scope,
      id: thread.id,
      title: 'Kuis',
    });

    expect(response.body.code).toBe('duplicate_value');
  });
});

describe('GET /threads', () => {
  it('lists the thread with the latest post first, with its excerpt and replyCount', async () => {
    const { student, lecturer, scope, thread, listPath } = await createThreadFixture();
    await addPost(student, thread.id, 'Pertanyaan');
    const laterThread = await startThread(student, scope, 'Kuis');
    await addPost(lecturer, thread.id, 'Jawaban');

    const response = await student.api.get(listPath);

    expect(response.body.items).toMatchObject([
      { id: thread.id, excerpt: 'Pertanyaan', replyCount: 1 },
      { id: laterThread.id, excerpt: '', replyCount: 0 },
    ]);
  });
});

describe('POST /threads/:id/posts', () => {
  it.each([
    { length: 0, expectedStatus: 400 },
    { length: 1, expectedStatus: 201 },
    { length: 5000, expectedStatus: 201 },
    { length: 5001, expectedStatus: 400 },
  ])('returns $expectedStatus for $length characters', async ({ length, expectedStatus }) => {
    const { student, postsPath } = await createThreadFixture();

    const response = await student.api.post(postsPath, { body: 'a'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it('stores one post for concurrent requests with one id', async () => {
    const { student, thread, postsPath } = await createThreadFixture();
    const input = { id: randomUUID(), body: 'Sekali saja' };

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => student.api.post(postsPath, input)),
    );

    expect(responses.map(response => response.status)).toEqual(Array(8).fill(201));
    expect(await listPostBodies(student, thread.id)).toEqual(['Sekali saja']);
  });

  it('counts every one of concurrent posts', async () => {
    const { student, thread, threadPath } = await createThreadFixture();

    await Promise.all(Array.from({ length: 8 }, () => addPost(student, thread.id, 'Hadir')));

    expect((await student.api.get(threadPath)).body.replyCount).toBe(7);
  });

  it("keeps posts in arrival order when the server's clock moves back", async () => {
    const { student, thread, clock } = await createThreadFixture();
    await addPost(student, thread.id, 'Pertama');
    clock.advanceTime(-MINUTE_MS);

    await addPost(student, thread.id, 'Kedua');

    expect(await listPostBodies(student, thread.id)).toEqual(['Pertama', 'Kedua']);
  });

  it('returns 409 thread_locked in a locked thread', async () => {
    const { student, postsPath, lockThread } = await createThreadFixture();
    await lockThread();

    const response = await student.api.post(postsPath, { body: 'Terlambat' });

    expect(response).toMatchObject({ status: 409, body: { code: 'thread_locked' } });
  });

  it('returns the first post when its id is replayed after the thread was locked', async () => {
    const { student, thread, postsPath, lockThread } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Tepat waktu');
    await lockThread();

    const response = await student.api.post(postsPath, { id: post.id, body: post.body });

    expect(response).toMatchObject({ status: 201, body: post });
  });

  it('does not restore a removed post when its id is replayed', async () => {
    const { student, thread, postsPath } = await createThreadFixture();
    const { id, body } = await addPost(student, thread.id, 'Salah kirim');
    await student.api.delete(`/posts/${id}`);

    const response = await student.api.post(postsPath, { id, body });

    expect(response.body).toMatchObject({ id, deleted: true, body: '' });
  });

  it("returns 409 duplicate_value for the id of another member's post", async () => {
    const { student, lecturer, thread, postsPath } = await createThreadFixture();
    const { id } = await addPost(lecturer, thread.id, 'Jawaban');

    const response = await student.api.post(postsPath, { id, body: 'Lain' });

    expect(response.body.code).toBe('duplicate_value');
  });
});

describe('GET /threads/:id/posts', () => {
  it.each([
    { order: 'oldest', expectedBody: 'Ketiga' },
    { order: 'newest', expectedBody: 'Pertama' },
  ])('continues from the cursor, $order first', async ({ order, expectedBody }) => {
    const { student, thread, postsPath } = await createThreadFixture();
    for (const body of ['Pertama', 'Kedua', 'Ketiga']) await addPost(student, thread.id, body);
    const pagePath = `${postsPath}?order=${order}&limit=2`;
    const { nextCursor } = (await student.api.get(pagePath)).body;

    const response = await student.api.get(`${pagePath}&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ body: expectedBody }], nextCursor: null });
  });
});

describe('PATCH /posts/:id', () => {
  it('replaces the body and sets editedAt', async () => {
    const { student, thread } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Slide 17');

    const response = await student.api.patch(`/posts/${post.id}`, { body: 'Slide 18' });

    expect(response.body).toMatchObject({ body: 'Slide 18', editedAt: expect.any(String) });
  });

  it('returns 409 thread_locked in a locked thread', async () => {
    const { student, thread, lockThread } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Slide 17');
    await lockThread();

    const response = await student.api.patch(`/posts/${post.id}`, { body: 'Slide 18' });

    expect(response.body.code).toBe('thread_locked');
  });

  it('returns 404 for a post that a moderator removed', async () => {
    const { student, lecturer, thread } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Kunci jawaban');
    await lecturer.api.delete(`/posts/${post.id}`);

    const response = await student.api.patch(`/posts/${post.id}`, { body: 'Kunci jawaban' });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /posts/:id', () => {
  it('removes the body from the posts', async () => {
    const { student, lecturer, thread } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Kunci jawaban');

    await lecturer.api.delete(`/posts/${post.id}`);

    expect(await listPostBodies(lecturer, thread.id)).toEqual(['']);
  });

  it("removes the body from the thread's excerpt", async () => {
    const { student, lecturer, thread, listPath } = await createThreadFixture();
    const post = await addPost(student, thread.id, 'Kunci jawaban');

    await lecturer.api.delete(`/posts/${post.id}`);

    expect((await lecturer.api.get(listPath)).body.items).toMatchObject([{ excerpt: '' }]);
  });

  it("returns 403 to a student for another member's post", async () => {
    const { student, lecturer, thread } = await createThreadFixture();
    const post = await addPost(lecturer, thread.id, 'Jawaban');

    const response = await student.api.delete(`/posts/${post.id}`);

    expect(response.status).toBe(403);
  });
});

describe("a group's thread", () => {
  async function createGroupThreadFixture() {
    const fixture = await insertStudyGroup((await createTestServer()).campus);
    const thread = await startThread(fixture.member, { scope: 'group', scopeId: fixture.group.id });
    return { ...fixture, threadPath: `/threads/${thread.id}` };
  }

  it.each([
    { caller: 'owner', expectedStatus: 200 },
    { caller: 'member', expectedStatus: 403 },
  ])('returns $expectedStatus when the $caller locks it', async ({ caller, expectedStatus }) => {
    const fixture = await createGroupThreadFixture();

    const response = await fixture[caller].api.patch(fixture.threadPath, { locked: true });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 403 when a non-member lists its posts', async () => {
    const { nonMember, threadPath } = await createGroupThreadFixture();

    const response = await nonMember.api.get(`${threadPath}/posts`);

    expect(response.status).toBe(403);
  });
});
