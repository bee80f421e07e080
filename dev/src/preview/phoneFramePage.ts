import { html, raw } from 'hono/html';
import { renderToolPage, type Html } from '../standIns/toolPage';
import { testLogins } from '../testLogins';

const serverBehaviors = [
  ['', 'Answers normally'],
  ['delay', 'Delays every answer by 3 s'],
  ['fail', 'Fails with 503'],
  ['refuse', 'Refuses with 403'],
  ['disconnect', 'Is unreachable (offline)'],
];

const FAULT_SCRIPT = `<script>
  document.forms.faults.onchange = async ({ target }) => {
    await fetch('/dev/faults', { method: 'DELETE' });
    if (!target.value) return;
    await fetch('/dev/faults', { method: 'POST', body: JSON.stringify({ action: target.value }) });
  };
  fetch('/dev/faults', { method: 'DELETE' });
</script>`;

/** The app at phone size, beside the test logins and the fault controls. */
export function renderPhoneFramePage(appUrl: string): Html {
  const logins = Object.values(testLogins).map(
    ({ email, description }) => html`<div class="row">${email}<small>${description}</small></div>`,
  );
  const behaviors = serverBehaviors.map(
    ([action, label]) =>
      html`<label class="row">
        <input type="radio" name="action" value="${action}" ${action ? '' : 'checked'} /> ${label}
      </label>`,
  );
  return renderToolPage(
    'Sivitas preview',
    html`<iframe class="phone" title="Sivitas" src="${appUrl}"></iframe>
      <main>
        <h1>Sivitas preview</h1>
        <p>
          Enter a login’s domain, such as <strong>nusantara.example</strong>, then choose the login.
          Email arrives in the <a href="/dev/mail" target="_blank">local inbox</a>.
        </p>
        <div class="card">${logins}</div>
        <h2>The server</h2>
        <form name="faults" class="card" autocomplete="off">${behaviors}</form>
      </main>
      ${raw(FAULT_SCRIPT)}`,
  );
}
