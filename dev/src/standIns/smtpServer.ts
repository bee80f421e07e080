import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface SmtpOptions {
  port: number;
  /** Returns the SMTP reply code with which to refuse `address`, or undefined to accept it. */
  getRefusalCode?(address: string): number | undefined;
  /** Makes the server require XOAUTH2 with this token. */
  accessToken?: string;
}

export interface SmtpServer {
  smtpUrl: string;
  messages: ReceivedMessage[];
  close(): Promise<void>;
}

export async function startSmtpServer({
  port,
  getRefusalCode,
  accessToken,
}: SmtpOptions): Promise<SmtpServer> {
  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    authOptional: !accessToken,
    authMethods: ['XOAUTH2'],
    onAuth(credentials, _session, callback): void {
      if (credentials.accessToken === accessToken) callback(null, { user: credentials.username });
      else callback(new Error('Invalid access token'));
    },
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback): void {
      const responseCode = getRefusalCode?.(address);
      callback(
        responseCode ? Object.assign(new Error('Recipient refused'), { responseCode }) : null,
      );
    },
    onData(stream, session, callback): void {
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({ subject = '', text = '', html = '' }) => {
          const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
          messages.push({ to, subject, text, html });
          callback();
        }, callback);
    },
  });
  server.on('error', error => console.warn(`Local SMTP server: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const boundPort = Reflect.get(Object(server.server.address()), 'port');
  return {
    smtpUrl: `smtp://127.0.0.1:${boundPort}`,
    messages,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
