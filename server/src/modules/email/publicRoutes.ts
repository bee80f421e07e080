import { createRoute } from '@hono/zod-openapi';
import { APP_LINK_PREFIX, idParamsSchema, languageSchema } from '@sivitas/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import { respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { emailTexts } from './texts';

const targetSchema = z.enum(['activity', 'announcement', 'grades']);

function getAppUrl(target: z.infer<typeof targetSchema>, id: string): string {
  const pathByTarget = {
    activity: `activities/${id}`,
    announcement: `announcements/${id}`,
    grades: `courses/${id}?tab=grades`,
  };
  return APP_LINK_PREFIX + pathByTarget[target];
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
      query: z.object({ language: languageSchema.default('id') }),
    },
    responses: describeFileResponse('text/html'),
  }),
  c => {
    const { target, id } = c.req.valid('param');
    const { language } = c.req.valid('query');
    const { openApp, openAppHint } = emailTexts[language];
    const appUrl = getAppUrl(target, id);
    const content = html`<p>${openAppHint}</p>
      <a href="${appUrl}">${openApp}</a>`;
    return respondWithPage(c, { language, title: openApp, content, redirectUrl: appUrl });
  },
);
