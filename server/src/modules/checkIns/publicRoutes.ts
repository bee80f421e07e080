import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, selfCheckInInputSchema } from '@sivitas/contract';
import { getPageLanguage, respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { createAppLinkPage } from '../appLinkPage';

const textByLanguage = {
  en: {
    title: 'Finish checking in',
    body: 'Open Sivitas now. The code that you scanned expires in less than a minute.',
    openApp: 'Check in with Sivitas',
  },
  id: {
    title: 'Selesaikan presensi',
    body: 'Buka Sivitas sekarang. Kode yang Anda pindai berlaku kurang dari satu menit.',
    openApp: 'Presensi di Sivitas',
  },
};

export const checkInPageRouter = createPublicRouter();

// Many camera apps open only https links, so the QR code leads here first. No record is read.
checkInPageRouter.openapi(
  createRoute({
    method: 'get',
    path: '/check-in/{id}/{code}',
    summary: 'Open self check-in in the app',
    security: [],
    request: { params: idParamsSchema.extend(selfCheckInInputSchema.shape) },
    responses: describeFileResponse('text/html'),
  }),
  c => {
    const { id, code } = c.req.valid('param');
    const language = getPageLanguage(c);
    const appPath = `activities/${id}/check-in?code=${code}`;
    return respondWithPage(c, createAppLinkPage(appPath, language, textByLanguage[language]));
  },
);
