import { languageSchema, type Language } from '@sivitas/contract';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export interface HtmlPage {
  language: Language;
  title: string;
  /** Built with Hono's `html` template, which escapes its values. */
  content: ReturnType<typeof html>;
  /** Opened at once. A browser may refuse that without a gesture, so also show a link. */
  redirectUrl?: string;
}

const STYLES = `
  :root { color-scheme: light dark; --surface: #fff; --text: #111827; --secondary: #5f6776;
    --border: #e5e7eb; --primary: #4f46e5; --on-primary: #fff; }
  @media (prefers-color-scheme: dark) { :root { --surface: #181c2a; --text: #f3f4f6;
    --secondary: #a0a7b8; --border: #282d3f; --primary: #a5b4fc; --on-primary: #1e1b4b; } }
  * { box-sizing: border-box; margin: 0; }
  body { min-height: 100vh; display: grid; place-items: center; padding: 16px;
    font: 500 15px/22px system-ui, sans-serif; background: linear-gradient(45deg, #312e81, #4f46e5); }
  main { width: 100%; max-width: 420px; }
  header { display: flex; align-items: center; gap: 12px; margin: 0 8px 20px; color: #fff;
    font-size: 28px; font-weight: 800; }
  article { display: grid; gap: 16px; padding: 24px; border-radius: 24px; overflow-wrap: anywhere;
    background: var(--surface); color: var(--secondary); }
  h1 { font-size: 24px; line-height: 32px; font-weight: 800; color: var(--text); }
  dt { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); font-size: 13px; }
  dd { font-size: 17px; font-weight: 700; color: var(--text); }
  a { padding: 15px; border-radius: 14px; text-align: center; text-decoration: none;
    font-weight: 700; background: var(--primary); color: var(--on-primary); }`;

const LOGO = `
  <svg width="44" height="44" viewBox="-50 -50 100 100" aria-hidden="true" fill="#fff">
    <ellipse cy="-31" rx="15" ry="28" transform="rotate(45)" fill="#fbbf24"/>
    <ellipse cy="-31" rx="15" ry="28" transform="rotate(135)"/>
    <ellipse cy="-31" rx="15" ry="28" transform="rotate(225)"/>
    <ellipse cy="-31" rx="15" ry="28" transform="rotate(315)"/>
  </svg>`;

/** The browser's preferred language, for a page that has no session. */
export function getPageLanguage(c: Context): Language {
  const language = accepts(c, {
    header: 'Accept-Language',
    supports: languageSchema.options,
    default: 'id',
    // The default matcher compares whole tags, so it would not take `en-US` as `en`.
    match: (ranges, config) =>
      ranges
        .map(range => range.type.replace(/-.*/, ''))
        .find(subtag => config.supports.includes(subtag)) ?? config.default,
  });
  return languageSchema.parse(language);
}

export async function respondWithPage(
  c: Context,
  { language, title, content, redirectUrl }: HtmlPage,
  status: ContentfulStatusCode = 200,
): Promise<Response> {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        ${redirectUrl && html`<meta http-equiv="refresh" content="0;url=${redirectUrl}" />`}
        <title>${title} · Sivitas</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <main>
          <header>${raw(LOGO)} Sivitas</header>
          <article>
            <h1>${title}</h1>
            ${content}
          </article>
        </main>
      </body>
    </html>`;
  return c.html(await page, status, {
    'Content-Security-Policy':
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
  });
}
