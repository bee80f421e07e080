import { expect, it } from 'vitest';
import { classifyMailError } from './mailer';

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
