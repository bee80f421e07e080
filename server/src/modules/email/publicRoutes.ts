import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, languageQuerySchema } from '@sivitas/contract';
import { z } from 'zod';
import { respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { createAppLinkPage } from '../appLinkPage';
import { emailTexts } from './texts';

const targetSchema = z.enum(['activity', 'announcement', 'grades']);

function getAppPath(target: z.infer<typeof targetSchema>, id: string): string {
  const pathByTarget = {
    activity: `activities/${id}`,
    announcement: `announcements/${id}`,
    grades: `courses/${id}?tab=grades`,
  };
  return pathByTarget[target];
}

/** Mail clients remove links with a custom scheme, so email links to this page instead. */
export const emailLinkRouter = createPublicRouter();

emailLinkRouter.openapi(
  createRoute({
    method: 'get',
    path: '/open/{target}/{id}',
    summary: 'Open the app from a link in an email',
    security: [],
    request: {
      params: idParamsSchema.extend({ target: targetSchema }),
      query: languageQuerySchema,
    },
    responses: describeFileResponse('text/html'),
  }),
  c => {
    const { target, id } = c.req.valid('param');
    const { language } = c.req.valid('query');
    const { openApp, openAppHint } = emailTexts[language];
    const text = { title: openApp, body: openAppHint, openApp };
    return respondWithPage(c, createAppLinkPage(getAppPath(target, id), language, text));
  },
);
