import { createRoute } from '@hono/zod-openapi';
import { idSchema, IMAGE_MIME_TYPES } from '@sivitas/contract';
import { z } from 'zod';
import { createInstitutionContext } from '../../context';
import { respondWithDownload } from '../../http/downloads';
import { describeFileResponse } from '../../http/openapi';
import { createPublicRouter } from '../../http/router';
import { openSignedImage } from './imageUrls';

export const imageRouter = createPublicRouter();

imageRouter.openapi(
  createRoute({
    method: 'get',
    path: '/images/{institutionId}/{fileId}',
    summary: 'Download a photo or poster by its signed URL',
    security: [],
    request: {
      params: z.object({ institutionId: idSchema, fileId: idSchema }),
      query: z.object({ expires: z.coerce.number().int(), signature: z.string() }),
    },
    responses: describeFileResponse(...IMAGE_MIME_TYPES),
  }),
  async c => {
    const { institutionId, fileId } = c.req.valid('param');
    const context = createInstitutionContext(c.var.dependencies, institutionId);
    const image = await openSignedImage(context, fileId, c.req.valid('query'));
    c.header('Cache-Control', 'private, max-age=86400');
    return respondWithDownload(c, image);
  },
);
