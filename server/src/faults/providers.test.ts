import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../infrastructure/mailer';
import { encryptSecret, hashToken } from '../infrastructure/secrets';
import { postAnnouncement } from '../testing/announcementFactories';
import { insertCampus, insertMember } from '../testing/factories';
import { startStalledSmtpServer } from '../testing/stalledSmtpServer';
import { startTcpServer } from '../testing/tcpProxy';
import { createTestServer } from '../testing/testServer';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('when the SMTP server hangs', () => {
  function createMailer(smtpUrl: string) {
    const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'sivitas@kampus.example' });
    onTestFinished(mailer.close);
    return mailer;
  }

  it('after receiving a message, the run ends and the message stays in the outbox', async () => {
    const smtpServer = await startStalledSmtpServer();
    const { campus, runDueJobs } = await createTestServer({ mailer: createMailer(smtpServer.url) });
    await postAnnouncement(await insertMember(campus, { role: 'admin' }), { sendEmail: true });

    await runDueJobs();

    expect(smtpServer.messages).toHaveLength(1);
    expect(await campus.database.queryRows('SELECT status FROM email_outbox')).toEqual([
      { status: 'pending' },
    ]);
  });

  it('before its greeting, sending times out', async () => {
    const { server, port } = await startTcpServer();
    const mailer = createMailer(`smtp://127.0.0.1:${port}`);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const result = Promise.all([
      mailer.sendMail({ to: { name: 'Ayu', address: 'ayu@kampus.example' }, text: 'Halo' }),
      once(server, 'connection').then(() => vi.advanceTimersByTimeAsync(15_000)),
    ]);

    await expect(result).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

describe('when the identity provider hangs', () => {
  async function startSignIn(protocol: 'oidc' | 'cas') {
    const server = await createTestServer();
    const url = `http://127.0.0.1:${(await startTcpServer()).port}`;
    const encryptedClientSecret = encryptSecret(server.dependencies.config.secretKey, 'secret');
    const provider =
      protocol === 'cas'
        ? { protocol, url }
        : { protocol, issuer: url, clientId: 'sivitas', encryptedClientSecret };
    const ssoSettings = { ...server.campus.ssoSettings, provider };
    const { institution } = await insertCampus({ ...server.campus, ssoSettings });
    // Fake timers do not affect AbortSignal.timeout, so its duration is scaled instead.
    const createTimeoutSignal = AbortSignal.timeout;
    vi.spyOn(AbortSignal, 'timeout').mockImplementation(durationMs =>
      createTimeoutSignal(durationMs / 50),
    );

    const response = await server.anonymousApi.post('/auth/sso/start', {
      domain: institution.ssoDomain,
      codeChallenge: hashToken('verifier'),
    });
    return { ...server, response };
  }

  it('during OIDC discovery, starting a sign-in returns 503', async () => {
    const { response } = await startSignIn('oidc');

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });

  it('during CAS ticket validation, the callback returns to the app with an error', async () => {
    const { anonymousApi, response } = await startSignIn('cas');
    const callbackUrl = new URL(response.body.authorizationUrl).searchParams.get('service');

    const page = await anonymousApi.get(`${callbackUrl}&ticket=ST-1`);

    expect(page.body.toString()).toContain('error=sign_in_failed');
  });
});
