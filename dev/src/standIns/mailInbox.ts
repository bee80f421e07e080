import { Hono } from 'hono';
import { html } from 'hono/html';
import type { ReceivedMessage } from './smtpServer';
import { renderToolPage } from './toolPage';

/** Pages that show what the local SMTP server has received. */
export function createMailInbox(messages: ReceivedMessage[]): Hono {
  const inbox = new Hono();
  inbox.get('/', c => {
    const rows = messages.map(
      ({ to, subject, text }, index) =>
        html`<details class="row">
          <summary><strong>${subject}</strong><small>${to}</small></summary>
          <pre>${text}</pre>
          <a href="${c.req.path}/${index}">Show as HTML</a>
        </details>`,
    );
    const body = html`<main>
      <h1>Mail</h1>
      <p>${messages.length} received since the start. Nothing leaves this computer.</p>
      <div class="card">${rows.reverse()}</div>
    </main>`;
    return c.html(renderToolPage('Mail', body));
  });
  inbox.get('/messages.json', c => c.json(messages));
  inbox.get('/:index', c => {
    const message = messages[Number(c.req.param('index'))];
    return message ? c.html(message.html) : c.notFound();
  });
  return inbox;
}
