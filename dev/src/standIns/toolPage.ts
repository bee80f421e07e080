import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { display: flex; flex-wrap: wrap; justify-content: center; align-items: start; gap: 40px;
    padding: 24px 16px; font: 15px/22px system-ui, sans-serif; color: #111827; background: #f7f8fb; }
  main { display: grid; gap: 12px; width: 100%; max-width: 440px; }
  h1 { font-size: 24px; line-height: 32px; } h2 { margin-top: 12px; font-size: 17px; }
  p, small { color: #5f6776; } small { display: block; } a { color: #4f46e5; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; font: inherit; padding-top: 8px; }
  button, input { font: inherit; } button, summary, label { cursor: pointer; }
  .card { overflow: hidden; border: 1px solid #e5e7eb; border-radius: 16px; background: #fff; }
  .row { display: block; width: 100%; padding: 10px 16px; border: 0; text-align: left; background: none; }
  .row + .row { border-top: 1px solid #e5e7eb; } button.row:hover { background: #eef2ff; }
  .inline { display: flex; gap: 8px; }
  .inline input { flex: 1; min-width: 0; padding: 12px; border: 1px solid #e5e7eb; border-radius: 12px; }
  .primary { padding: 12px 20px; border: 0; border-radius: 12px; color: #fff; background: #4f46e5; }
  .phone { box-sizing: content-box; width: 390px; height: 844px; border: 10px solid #111827;
    border-top-width: 24px; border-radius: 32px; }`;

/** The shell of every page that the development tools serve. */
export function renderToolPage(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
