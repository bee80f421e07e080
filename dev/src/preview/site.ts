import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Hono } from 'hono';
import { REPOSITORY_ROOT } from '../paths';
import { renderPhoneFramePage } from './phoneFramePage';

export type LoadBundle = () => Promise<string>;

/** The app filling the window, and the app in a phone frame. */
export const PREVIEW_PATHS = ['/dev/app', '/dev/phone'];

const fontPaths = [
  ...['Medium', 'SemiBold', 'Bold', 'ExtraBold'].map(
    weight => `mobile/assets/fonts/PlusJakartaSans-${weight}.ttf`,
  ),
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

const fontFaces = fontPaths.map(
  path =>
    `@font-face { font-family: ${basename(path, '.ttf')}; src: url(/dev/fonts/${basename(path)}); }`,
);

const APP_PAGE = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Sivitas</title>
    <style>
      ${fontFaces.join('\n')}
      html, body, #root { display: flex; flex: 1; min-width: 0; height: 100%; margin: 0; overflow: hidden; }
      * { scrollbar-width: none; text-rendering: geometricPrecision; }
      input, textarea { outline: none; }
      /* A covered screen keeps its layout, as on a phone. Otherwise its lists measure 0 and lose their scroll position. */
      [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/bundle.js"></script>
  </body>
</html>`;

export function createPreviewSite(loadBundle: LoadBundle): Hono {
  const site = new Hono();
  site.get('/', c => c.redirect('/dev/phone/'));
  site.get('/dev/phone/*', c =>
    c.html(renderPhoneFramePage(c.req.url.replace('/dev/phone', '/dev/app'))),
  );
  site.get('/dev/app/*', c => c.html(APP_PAGE));
  site.get('/dev/bundle.js', async c =>
    c.body(await loadBundle(), 200, { 'Content-Type': 'text/javascript; charset=utf-8' }),
  );
  for (const path of fontPaths) {
    site.get(`/dev/fonts/${basename(path)}`, async c =>
      c.body(await readFile(join(REPOSITORY_ROOT, path)), 200, {
        'Content-Type': 'font/ttf',
        'Cache-Control': 'max-age=3600',
      }),
    );
  }
  return site;
}
