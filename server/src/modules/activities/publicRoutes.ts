import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema } from '@sivitas/contract';
import { getPageLanguage, respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { createAppLinkPage } from '../appLinkPage';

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
    const appPath = `activities/${c.req.valid('param').id}`;
    return respondWithPage(c, createAppLinkPage(appPath, language, textByLanguage[language]));
  },
);
