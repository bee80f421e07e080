import { createRoute } from '@hono/zod-openapi';
import { APP_LINK_PREFIX, idParamsSchema } from '@sivitas/contract';
import { html } from 'hono/html';
import { getPageLanguage, respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';

const textByLanguage = {
  en: {
    title: 'A campus activity was shared with you',
    body: 'Open it in Sivitas on your phone to see the details and register.',
    openApp: 'Open Sivitas',
  },
  id: {
    title: 'Ada kegiatan kampus untuk Anda',
    body: 'Buka di Sivitas pada ponsel Anda untuk melihat detailnya dan mendaftar.',
    openApp: 'Buka Sivitas',
  },
};

export const activityPageRouter = createPublicRouter();

activityPageRouter.openapi(
  createRoute({
    method: 'get',
    path: '/share/activities/{id}',
    summary: 'Open a shared activity in the app',
    security: [],
    request: { params: idParamsSchema },
    responses: describeFileResponse('text/html'),
  }),
  // The page reads no record, so it does not even reveal whether the activity exists.
  c => {
    const language = getPageLanguage(c);
    const { title, body, openApp } = textByLanguage[language];
    const appUrl = `${APP_LINK_PREFIX}activities/${c.req.valid('param').id}`;
    const content = html`<p>${body}</p>
      <a href="${appUrl}">${openApp}</a>`;
    return respondWithPage(c, { language, title, content, redirectUrl: appUrl });
  },
);
