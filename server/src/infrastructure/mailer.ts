import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import { isLoopbackUrl } from './urls';

const SMTP_TIMEOUT_MS = 15_000;

export interface MailMessage {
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

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    pool: true,
    // Microsoft 365 allows three connections.
    maxConnections: 3,
    requireTLS: !isLoopbackUrl(config.smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: config.mailFrom, ...message });
    },
    close: () => transport.close(),
  };
}
