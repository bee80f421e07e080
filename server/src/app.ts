import { OpenAPIHono } from '@hono/zod-openapi';
import packageJson from '../package.json' with { type: 'json' };
import type { Dependencies } from './context';
import { AppError } from './errors';
import { requireSession } from './http/authentication';
import { limitBodySize } from './http/bodyLimit';
import { respondWithError } from './http/errorResponse';
import { limitMemberRequests, limitSignInStarts } from './http/rateLimits';
import { trackRequests, type RequestObserver } from './http/requestTracking';
import type { MemberEnvironment } from './http/router';
import { memberRouters, publicRouters } from './modules/routers';
import { createValidationError } from './validation';

export function createApp(
  dependencies: Dependencies,
  observeRequest?: RequestObserver,
): OpenAPIHono<MemberEnvironment> {
  const app = new OpenAPIHono<MemberEnvironment>({
    defaultHook: result => {
      if (result.success) return;
      throw createValidationError(result.error.issues, Reflect.get(result, 'data'));
    },
  });
  app.onError(respondWithError);
  app.notFound(c => respondWithError(new AppError('not_found', 'no route has this path'), c));
  app.use(trackRequests(dependencies, observeRequest), limitBodySize(memberRouters));

  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  // Built once, because it takes tens of milliseconds and needs no session.
  let document: object | undefined;
  app.get('/openapi.json', c => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Sivitas API', version: packageJson.version },
      servers: [{ url: dependencies.config.publicUrl }],
      security: [{ session: [] }],
    });
    return c.json(document);
  });

  app.use('/auth/sso/start', limitSignInStarts(dependencies.config.signInRateLimit));
  for (const router of publicRouters) app.route('/', router);
  app.use(requireSession, limitMemberRequests(dependencies.config.memberRateLimit));
  for (const router of memberRouters) app.route('/', router);
  return app;
}
