import { startSmtpServer } from '@sivitas/dev/standIns/smtpServer';
import { Hono } from 'hono';
import { expect, it, onTestFinished } from 'vitest';
import { startLocalServer } from '../testing/localServer';
import { classifyMailError, createSmtpMailer } from './mailer';

it('authenticates with an access token from the OAuth token endpoint', async () => {
  const smtpServer = await startSmtpServer({ port: 0, accessToken: 'access' });
  onTestFinished(smtpServer.close);
  const accessUrl = await startLocalServer(
    new Hono().post('/', c => c.json({ access_token: 'access' })),
  );
  const user = 'sivitas@kampus.example';
  const mailer = createSmtpMailer({
    smtpUrl: smtpServer.smtpUrl,
    mailFrom: user,
    smtpOAuth: { user, accessUrl, clientId: 'id', clientSecret: 'secret', refreshToken: 'refresh' },
  });
  onTestFinished(mailer.close);

  await mailer.sendMail({ to: 'ayu@kampus.example', subject: 'Halo', text: 'Halo' });

  expect(smtpServer.messages).toMatchObject([{ subject: 'Halo' }]);
});

it.each([
  ['RCPT TO', '550 5.1.1 User unknown', 'rejected'],
  ['RCPT TO', '552 5.2.2 Mailbox is over quota', 'rejected'],
  ['RCPT TO', '451 4.7.1 Greylisted', 'deferred'],
  ['RCPT TO', '554 5.7.1 Relay access denied', 'failed'],
  ['RCPT TO', '421 4.7.0 Try again later', 'outage'],
  ['DATA', '554 5.6.0 Message content rejected', 'failed'],
  ['DATA', '550 5.4.5 Daily user sending limit exceeded', 'outage'],
  ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'outage'],
  ['MAIL FROM', '553 5.7.1 Sender address rejected', 'outage'],
  ['AUTH PLAIN', '535 5.7.8 Invalid credentials', 'outage'],
])('classifies the %s reply "%s" as %s', (command, response, expectedFailure) => {
  const error = Object.assign(new Error(), { command, response, responseCode: parseInt(response) });

  expect(classifyMailError(error)).toBe(expectedFailure);
});
