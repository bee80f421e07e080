import { html } from 'hono/html';
import type { HtmlPage } from '../../http/htmlPage';
import type { CallbackOutcome } from './signInService';

const textByLanguage = {
  en: {
    success: { title: 'Almost there', body: 'Return to the app to finish signing in.' },
    failure: { title: 'Sign-in did not finish', body: 'Return to the app and try again.' },
    openApp: 'Open Sivitas',
  },
  id: {
    success: { title: 'Hampir selesai', body: 'Kembali ke aplikasi untuk melanjutkan.' },
    failure: { title: 'Belum berhasil masuk', body: 'Kembali ke aplikasi, lalu coba lagi.' },
    openApp: 'Buka Sivitas',
  },
};

export function createCallbackPage({ isSignedIn, appUrl, language }: CallbackOutcome): HtmlPage {
  const text = textByLanguage[language];
  const { title, body } = isSignedIn ? text.success : text.failure;
  return {
    language,
    title,
    content: html`<p>${body}</p>
      <a href="${appUrl}">${text.openApp}</a>`,
    redirectUrl: appUrl,
  };
}
