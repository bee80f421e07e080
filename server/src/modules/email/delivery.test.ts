import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@sivitas/contract';
import { startSmtpServer } from '@sivitas/dev/standIns/smtpServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createInstitutionContext } from '../../context';
import { createSmtpMailer } from '../../infrastructure/mailer';
import { postAnnouncement } from '../../testing/announcementFactories';
import { insertCampus, insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';
import { notifyMembers } from '../notifications/service';
import { emailDeliveryJob } from './jobs';

const ADDRESSES = ['admin', 'ayu', 'bagas', 'citra', 'dimas'].map(name => `${name}@kampus.example`);
const [ADMIN_ADDRESS, AYU_ADDRESS] = ADDRESSES;

/** An announcement whose email to ADDRESSES is queued, and an SMTP server that receives it. */
async function createMailing() {
  const { campus, clock, dependencies } = await createTestServer();
  const refusalCodes = new Map();
  const getRefusalCode = vi.fn(address => refusalCodes.get(address));
  const smtp = await startSmtpServer({ port: 0, getRefusalCode });
  onTestFinished(() => smtp.close());
  const admin = await insertMember(campus, { role: 'admin', email: ADMIN_ADDRESS });
  for (const email of ADDRESSES.slice(1)) await insertMember(campus, { email });
  const path = `/announcements/${(await postAnnouncement(admin, { sendEmail: true })).id}`;

  /** Each run has its own mailer, like a separate server instance. */
  async function runJob({
    mailRatePerMinute = 600,
    signal = new AbortController().signal,
    beforeSend,
  } = {}) {
    const config = { ...dependencies.config, smtpUrl: smtp.smtpUrl, mailRatePerMinute };
    const smtpMailer = createSmtpMailer(config);
    const mailer = {
      async sendMail(message) {
        await beforeSend?.();
        await smtpMailer.sendMail(message);
      },
    };
    await emailDeliveryJob.run({ ...dependencies, config, mailer }, {}, signal);
    smtpMailer.close();
  }

  async function runJobRepeatedly(runCount, intervalMs, options) {
    for (let index = 0; index < runCount; index += 1) {
      await runJob(options);
      clock.advanceTime(intervalMs);
    }
  }

  /** Resolves once each of the job's three connections waits for a reply that never comes. */
  async function startHangingJob() {
    const beforeSend = vi.fn(() => new Promise(() => undefined));
    void runJob({ beforeSend });
    await vi.waitFor(() => expect(beforeSend).toHaveBeenCalledTimes(3), { timeout: 30_000 });
  }

  return {
    campus,
    clock,
    dependencies,
    admin,
    path,
    smtp,
    refusalCodes,
    runJob,
    runJobRepeatedly,
    startHangingJob,
    countAttempts: () => getRefusalCode.mock.calls.length,
    listRecipients: () => smtp.messages.map(({ to }) => to).sort(),
    getAnnouncement: async () => (await admin.api.get(path)).body,
    getDelivery: async () => (await admin.api.get(`${path}/email`)).body,
  };
}

describe('a campus announcement with email', () => {
  it('writes no outbox row while posting', async () => {
    const { getDelivery } = await createMailing();

    expect(await getDelivery()).toMatchObject({ status: 'queued', pendingCount: 0 });
  });

  it("sends one message to each of the institution's active members", async () => {
    const { campus, runJob, listRecipients } = await createMailing();
    await insertMember(campus, { active: false });
    await insertMember(await insertCampus(campus));

    await runJob();

    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it('deletes the outbox rows of sent messages', async () => {
    const { campus, runJob } = await createMailing();

    await runJob();

    expect(await campus.database.queryRows('SELECT id FROM email_outbox')).toEqual([]);
  });

  it('counts the sent messages', async () => {
    const { runJob, getDelivery } = await createMailing();

    await runJob();

    expect(await getDelivery()).toMatchObject({ status: 'sent', sentCount: 5 });
  });

  it('stops sending once it is withdrawn', async () => {
    const { admin, path, clock, runJob, listRecipients } = await createMailing();
    await runJob({ mailRatePerMinute: 2 });
    await admin.api.delete(path);
    clock.advanceTime(MINUTE_MS);

    await runJob();

    expect(listRecipients()).toHaveLength(1);
  });

  it('is sent after a personal notice that was queued later', async () => {
    const { admin, campus, clock, dependencies, runJob, smtp } = await createMailing();
    await runJob({ mailRatePerMinute: 2 });
    await notifyMembers(createInstitutionContext(dependencies, campus.institution.id), [admin.id], {
      type: 'activity_cancelled',
      activityId: randomUUID(),
      activityTitle: 'Seminar AI',
    });
    clock.advanceTime(MINUTE_MS);

    await runJob({ mailRatePerMinute: 2 });

    expect(smtp.messages[1].subject).toBe('Kegiatan dibatalkan: Seminar AI');
  });
});

describe('a refused recipient', () => {
  it('does not stop the rest when one address is rejected', async () => {
    const { refusalCodes, runJob, getDelivery, getAnnouncement } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 550);

    await runJob();

    expect(await getDelivery()).toMatchObject({ sentCount: 4, rejectedCount: 1, pendingCount: 0 });
    expect((await getAnnouncement()).emailed).toBe(true);
  });

  it('names the member whose address was rejected', async () => {
    const { refusalCodes, runJob, getDelivery } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 550);

    await runJob();

    expect((await getDelivery()).rejectedRecipients).toMatchObject([{ email: AYU_ADDRESS }]);
  });

  it('leaves emailed false when every address is rejected', async () => {
    const { refusalCodes, runJob, getAnnouncement } = await createMailing();
    for (const address of ADDRESSES) refusalCodes.set(address, 550);

    await runJob();

    expect((await getAnnouncement()).emailed).toBe(false);
  });

  it('leaves emailed false while an address is deferred', async () => {
    const { refusalCodes, runJob, getAnnouncement } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 451);

    await runJob();

    expect((await getAnnouncement()).emailed).toBe(false);
  });

  it('retries a deferred address', async () => {
    const { clock, refusalCodes, runJob, listRecipients } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 451);
    await runJob();
    refusalCodes.clear();
    clock.advanceTime(MINUTE_MS);

    await runJob();

    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it('fails an address after its last deferral', async () => {
    const { refusalCodes, runJobRepeatedly, getDelivery } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 451);

    await runJobRepeatedly(22, 4 * HOUR_MS);

    expect(await getDelivery()).toMatchObject({ status: 'failed', sentCount: 4, failedCount: 1 });
  });

  it('sends only the refused message when an admin retries', async () => {
    const { admin, path, refusalCodes, runJob, listRecipients } = await createMailing();
    refusalCodes.set(AYU_ADDRESS, 550);
    await runJob();
    refusalCodes.clear();

    await admin.api.post(`${path}/email/retry`);
    await runJob();

    expect(listRecipients()).toEqual(ADDRESSES);
  });
});

describe('an SMTP outage', () => {
  it('leaves emailed false', async () => {
    const { smtp, runJob, getAnnouncement } = await createMailing();
    await smtp.close();

    await runJob();

    expect(await getAnnouncement()).toMatchObject({ title: 'Jadwal UTS', emailed: false });
  });

  it('reports the delivery as paused', async () => {
    const { smtp, runJob, getDelivery } = await createMailing();
    await smtp.close();

    await runJob();

    expect(await getDelivery()).toMatchObject({ status: 'paused', pendingCount: 5 });
  });

  it('pauses sending instead of trying every recipient', async () => {
    const { refusalCodes, runJobRepeatedly, countAttempts } = await createMailing();
    for (const address of ADDRESSES) refusalCodes.set(address, 421);

    await runJobRepeatedly(3, 1000);

    expect(countAttempts()).toBeLessThanOrEqual(3);
  });

  it('loses no recipient, however long it lasts', async () => {
    const { runJob, runJobRepeatedly, listRecipients } = await createMailing();
    await runJobRepeatedly(120, HOUR_MS, {
      beforeSend: () => Promise.reject(new Error('ECONNREFUSED')),
    });

    await runJob();

    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it('holds no database connection while the server hangs', async () => {
    const { campus, startHangingJob } = await createMailing();

    await startHangingJob();

    expect(campus.database.pool.idleCount).toBe(campus.database.pool.totalCount);
  });
});

describe('several server instances', () => {
  it('resumes after a restart without resending', async () => {
    const { runJob, listRecipients } = await createMailing();
    const shutdown = new AbortController();
    await runJob({ signal: shutdown.signal, beforeSend: () => shutdown.abort() });
    const countBeforeRestart = listRecipients().length;

    await runJob();

    expect(countBeforeRestart).toBe(3);
    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it("sends a killed instance's messages once their lease expires", async () => {
    const { clock, runJob, startHangingJob, listRecipients } = await createMailing();
    await startHangingJob();
    clock.advanceTime(3 * MINUTE_MS);

    await runJob();

    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it('sends each message once when jobs overlap', async () => {
    const { runJob, listRecipients } = await createMailing();

    await Promise.all([runJob(), runJob()]);

    expect(listRecipients()).toEqual(ADDRESSES);
  });

  it('shares mailRatePerMinute between instances', async () => {
    const { clock, runJob, listRecipients } = await createMailing();

    for (let elapsedMs = 0; elapsedMs < MINUTE_MS; elapsedMs += 4000) {
      await Promise.all([runJob({ mailRatePerMinute: 3 }), runJob({ mailRatePerMinute: 3 })]);
      clock.advanceTime(4000);
    }

    expect(listRecipients()).toHaveLength(3);
  });
});

it('enqueues its next run when the throttle stops a run', async () => {
  const { campus, clock, dependencies, runDueJobs, sentMessages } = await createTestServer();
  dependencies.config.mailRatePerMinute = 2;
  await insertMember(campus);
  await postAnnouncement(await insertMember(campus, { role: 'admin' }), { sendEmail: true });
  await runDueJobs();
  clock.advanceTime(MINUTE_MS);

  await runDueJobs();

  expect(sentMessages).toHaveLength(2);
});
