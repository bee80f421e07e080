import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { getPageLanguage, respondWithPage } from '../../http/htmlPage';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { verifyCertificate } from './service';
import { createVerificationPage } from './verificationPage';

const httpStatusByVerification = { valid: 200, unknown: 404, revoked: 410 } as const;

export const certificatePageRouter = createPublicRouter();

certificatePageRouter.openapi(
  createRoute({
    method: 'get',
    path: '/certificates/{id}',
    summary: 'Verify a certificate',
    security: [],
    request: { params: z.object({ id: z.string() }) },
    responses: describeFileResponse('text/html'),
  }),
  async c => {
    const language = getPageLanguage(c);
    const { id } = c.req.valid('param');
    const verification = await verifyCertificate(c.var.dependencies, id, language);
    const page = createVerificationPage(verification, language);
    return respondWithPage(c, page, httpStatusByVerification[verification.status]);
  },
);
