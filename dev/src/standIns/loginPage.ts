import { html } from 'hono/html';
import { testLogins } from '../testLogins';
import { renderToolPage, type Html } from './toolPage';

export function renderLoginPage(): Html {
  const buttons = Object.values(testLogins).map(
    ({ email, fullName, description }) =>
      html`<button class="row" name="login" value="${email}">
        <strong>${fullName}</strong><small>${description} · ${email}</small>
      </button>`,
  );
  return renderToolPage(
    'Campus sign-in',
    html`<main>
      <h1>Campus sign-in</h1>
      <p>A local identity provider. Choose a test login.</p>
      <form method="post" class="card">${buttons}</form>
      <form method="post" class="inline">
        <input name="login" aria-label="Email" placeholder="Or any other email" required />
        <button class="primary">Sign in</button>
      </form>
    </main>`,
  );
}
