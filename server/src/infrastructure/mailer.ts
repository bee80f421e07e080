import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config';
import { isLoopbackUrl } from './urls';

const SMTP_TIMEOUT_MS = 15_000;
/** Microsoft 365 allows three connections. */
export const SMTP_CONNECTION_COUNT = 3;

export interface MailMessage {
  /** The same on every attempt, so that a mailbox can discard a duplicate. */
  messageId: string;
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with nodemailer's error when the server does not accept the message. */
  sendMail(message: MailMessage): Promise<void>;
  close(): void;
}

export function createSmtpMailer(
  config: Pick<Config, 'smtpUrl' | 'smtpOAuth' | 'mailFrom'>,
): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    ...(config.smtpOAuth && { auth: { type: 'OAuth2', ...config.smtpOAuth } }),
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    requireTLS: !isLoopbackUrl(config.smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      // RFC 3834: this header suppresses out-of-office replies.
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from: config.mailFrom, headers, ...message });
    },
    close: () => transport.close(),
  };
}

/**
 * - `outage`: no message can be sent now, whatever its recipient.
 * - `deferred`: this message may be accepted later.
 * - `rejected`: the recipient's address is bad.
 * - `failed`: this message is refused permanently for another reason.
 */
export type MailFailure = 'outage' | 'deferred' | 'rejected' | 'failed';

const smtpErrorSchema = z
  .object({
    message: z.string(),
    command: z.string(),
    response: z.string(),
    responseCode: z.number(),
  })
  .partial()
  .catch({});

/** 421: the server is closing the connection. 530: it requires authentication. */
const SESSION_REPLY_CODES = [421, 530];
const SENDING_QUOTA_PATTERN =
  /^\d{3}[ -][45]\.4\.5|daily .*(limit|quota)|sending (limit|quota|rate)|SubmissionQuota/i;
const MALFORMED_ADDRESS_PATTERN = /^(Invalid recipient|No recipients defined)/;
const POLICY_REFUSAL_PATTERN = /^\d{3}[ -]5\.7\.|relay(ing| access)? (denied|not permitted)/i;

/** Takes the error with which `sendMail` rejected. */
export function classifyMailError(error: unknown): MailFailure {
  const { message = '', command, response = '', responseCode } = smtpErrorSchema.parse(error);
  // nodemailer refuses a malformed address itself, so that error has no reply code.
  if (responseCode === undefined)
    return MALFORMED_ADDRESS_PATTERN.test(message) ? 'rejected' : 'outage';

  const isMessageReply = command === 'RCPT TO' || command === 'DATA';
  if (!isMessageReply || SESSION_REPLY_CODES.includes(responseCode)) return 'outage';
  // Providers report an exhausted daily quota as 5xx, although it is temporary.
  if (SENDING_QUOTA_PATTERN.test(response)) return 'outage';
  if (responseCode < 500) return 'deferred';
  return command === 'RCPT TO' && !POLICY_REFUSAL_PATTERN.test(response) ? 'rejected' : 'failed';
}
