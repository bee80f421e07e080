import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { SMTP_CONNECTION_COUNT } from '../infrastructure/mailer';
import { emailDeliveryJob } from '../modules/email/jobs';
import { postAnnouncement } from '../testing/announcementFactories';
import { ApiClient, createUploadBody } from '../testing/apiClient';
import { insertSectionThread } from '../testing/discussionFactories';
import { insertActivity, insertMember, insertTaughtSection } from '../testing/factories';
import { createPdfFile } from '../testing/files';
import { spawnServer } from '../testing/processes';
import { startStalledSmtpServer } from '../testing/stalledSmtpServer';
import { createTestServer } from '../testing/testServer';

const POLL_OPTIONS = { timeout: 30_000 };

/** The production server as a separate process, with an SMTP server of its own. */
async function startInstance(environment: NodeJS.ProcessEnv) {
  const smtpServer = await startStalledSmtpServer();
  const { waitForLog, result } = spawnServer({ ...environment, SMTP_URL: smtpServer.url });
  const { pid, port } = await waitForLog('server started');
  const sendRequest = (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init);
  return {
    smtpServer,
    sendRequest,
    createApi: ({ token }) => new ApiClient(sendRequest, token),
    async killProcess() {
      process.kill(pid, 'SIGKILL');
      await result;
    },
  };
}

/** Two processes on one database and one storage directory. */
async function startCluster() {
  const server = await createTestServer();
  server.clock.setTime(new Date());
  const instances = await Promise.all([
    startInstance(server.environment),
    startInstance(server.environment),
  ]);
  return { ...server, instances };
}

/**
 * Sends all `writes` to the first instance and kills it at the first response. As the app does, it
 * repeats only the unanswered writes, on the second instance.
 */
async function sendWritesAcrossKill([killedInstance, survivingInstance], writes) {
  const firstAttempts = writes.map(sendWrite => sendWrite(killedInstance).catch(() => undefined));
  await Promise.race(firstAttempts);
  await killedInstance.killProcess();
  const firstResponses = await Promise.all(firstAttempts);
  expect(firstResponses, 'the kill must interrupt a request').toContain(undefined);
  return Promise.all(
    writes.map((sendWrite, index) => firstResponses[index] ?? sendWrite(survivingInstance)),
  );
}

/** Sends the first half of `form`, and never the rest. */
async function sendPartialUpload(instance, { token }, path: string, form: FormData) {
  const encodedForm = new Response(form);
  const bytes = await encodedForm.bytes();
  return instance.sendRequest(path, {
    method: 'POST',
    headers: [...encodedForm.headers, ['Authorization', `Bearer ${token}`]],
    body: new ReadableStream({
      start: controller => controller.enqueue(bytes.subarray(0, bytes.length / 2)),
    }),
    duplex: 'half',
  });
}

/** Skips the wait for the leases of `messages` to expire, and for the next scheduled run. */
async function expireLeases({ database, jobQueue }, messages) {
  await database.execute(
    'UPDATE email_outbox SET next_attempt_at = now() WHERE strpos($1, id::text) > 0',
    [messages.map(message => message.messageId).join()],
  );
  await jobQueue.enqueueJob(database, emailDeliveryJob, {}, new Date());
}

describe('when one of two instances is killed', () => {
  it('during registration, exactly the members who were told so hold the seats', async () => {
    const { campus, instances } = await startCluster();
    const path = `/activities/${(await insertActivity(campus, { capacity: 40 })).id}`;
    const members = await Promise.all(Array.from({ length: 100 }, () => insertMember(campus)));

    const responses = await sendWritesAcrossKill(
      instances,
      members.map(member => instance => instance.createApi(member).post(`${path}/registrations`)),
    );

    const acknowledgedMembers = members.filter((_member, index) => responses[index].status === 201);
    const seats = await campus.database.queryRows('SELECT member_id FROM activity_registrations');
    expect(seats.map(seat => seat.member_id).sort()).toEqual(
      acknowledgedMembers.map(member => member.id).sort(),
    );
    expect(seats).toHaveLength(40);
    expect((await members[0].api.get(path)).body.registrationCount).toBe(40);
  });

  it('during posting, each post is stored once', async () => {
    const { campus, instances } = await startCluster();
    const { student, thread } = await insertSectionThread(campus);
    const path = `/threads/${thread.id}/posts`;
    const postIds = Array.from({ length: 90 }, () => randomUUID());

    await sendWritesAcrossKill(
      instances,
      postIds.map(id => instance => instance.createApi(student).post(path, { id, body: 'Hadir' })),
    );

    const posts = (await student.api.get(`${path}?limit=100`)).body.items;
    expect(posts.map(post => post.id).sort()).toEqual(postIds.sort());
    expect((await student.api.get(`/threads/${thread.id}`)).body.replyCount).toBe(89);
  });

  it('during an upload, only the acknowledged file is served and kept', async () => {
    const { campus, clock, instances, listStoredFileIds, runDueJobs } = await startCluster();
    const [killedInstance, survivingInstance] = instances;
    const { lecturer, section } = await insertTaughtSection(campus);
    const path = `/sections/${section.id}/materials`;
    const file = createPdfFile({ sizeBytes: 200_000 });
    const form = createUploadBody(file, { title: 'Silabus' });
    const { body: material } = await killedInstance.createApi(lecturer).post(path, form);
    const partialUpload = sendPartialUpload(killedInstance, lecturer, path, form);
    await expect.poll(listStoredFileIds, POLL_OPTIONS).toHaveLength(2);

    await Promise.allSettled([killedInstance.killProcess(), partialUpload]);
    clock.advanceTime(2 * HOUR_MS);
    await runDueJobs();

    const api = survivingInstance.createApi(lecturer);
    expect((await api.get(path)).body.items).toEqual([material]);
    expect((await api.get(material.fileUrl)).body.equals(file.bytes)).toBe(true);
    expect(await listStoredFileIds()).toHaveLength(1);
  });

  // SMTP has no exactly-once delivery: the sender cannot know whether an unacknowledged message
  // arrived. The guarantee is at-least-once, with one possible duplicate for each SMTP connection.
  it('during an email run, only unacknowledged messages repeat, with the same Message-ID', async () => {
    const { campus, dependencies, instances } = await startCluster();
    const members = await Promise.all(
      Array.from({ length: 20 }, () => insertMember(campus, { role: 'admin' })),
    );
    await postAnnouncement(members[0], { sendEmail: true });
    const findSender = () =>
      instances.find(({ smtpServer }) => smtpServer.messages.length === SMTP_CONNECTION_COUNT);
    await expect.poll(findSender, POLL_OPTIONS).toBeDefined();
    const sender = findSender();

    await sender.killProcess();
    for (const { smtpServer } of instances) smtpServer.resumeReplies();
    await expireLeases(dependencies, sender.smtpServer.messages);
    await expect
      .poll(() => campus.database.execute('SELECT FROM email_outbox'), POLL_OPTIONS)
      .toBe(0);

    const messages = instances.flatMap(({ smtpServer }) => smtpServer.messages);
    expect(new Set(messages.map(message => message.recipient))).toEqual(
      new Set(members.map(member => member.email)),
    );
    expect(messages).toHaveLength(members.length + SMTP_CONNECTION_COUNT);
    expect(new Set(messages.map(message => message.messageId)).size).toBe(members.length);
  });
});
