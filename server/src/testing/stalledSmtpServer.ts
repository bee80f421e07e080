import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './tcpProxy';

interface ReceivedMessage {
  recipient: string | undefined;
  messageId: string | undefined;
}

/** Receives whole messages, and acknowledges none until `resumeReplies` is called. */
export async function startStalledSmtpServer() {
  const messages: ReceivedMessage[] = [];
  const pendingReplies: (() => void)[] = [];
  let isStalled = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, sendReply) {
      void text(stream).then(source => {
        const messageId = /^Message-ID:\s+(\S+)/im.exec(source)?.[1];
        messages.push({ recipient: envelope.rcptTo[0]?.address, messageId });
        if (isStalled) pendingReplies.push(sendReply);
        else sendReply();
      });
    },
  });
  // A client that is killed resets its connections.
  smtpServer.on('error', () => undefined);
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));

  function resumeReplies(): void {
    isStalled = false;
    for (const sendReply of pendingReplies.splice(0)) sendReply();
  }

  const port = await listenOnLoopback(smtpServer.server);
  return { url: `smtp://127.0.0.1:${port}`, messages, resumeReplies };
}
