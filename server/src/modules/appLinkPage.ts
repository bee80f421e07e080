import { APP_LINK_PREFIX, type Language } from '@sivitas/contract';
import { html } from 'hono/html';
import type { HtmlPage } from '../http/htmlPage';

interface AppLinkText {
  title: string;
  body: string;
  openApp: string;
}

/** An https page that opens the app at `appPath`, for wherever a custom scheme cannot be linked. */
export function createAppLinkPage(
  appPath: string,
  language: Language,
  { title, body, openApp }: AppLinkText,
): HtmlPage {
  const redirectUrl = APP_LINK_PREFIX + appPath;
  const content = html`<p>${body}</p>
    <a href="${redirectUrl}">${openApp}</a>`;
  return { language, title, content, redirectUrl };
}
