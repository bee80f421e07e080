import type { HttpBindings } from '@hono/node-server';
import { APP_SIGN_IN_REDIRECT_URI } from '@sivitas/contract';
import { createApp } from '@sivitas/server/app';
import { readConfig } from '@sivitas/server/config';
import type { Clock, Dependencies } from '@sivitas/server/context';
import { closeDependencies, openDependencies } from '@sivitas/server/dependencies';
import { startHttpListener } from '@sivitas/server/http/listen';
import type { SsoSettings } from '@sivitas/server/infrastructure/sso/settings';
import { Hono } from 'hono';
import { pino } from 'pino';
import { createPreviewSite, PREVIEW_PATHS, type LoadBundle } from './preview/site';
import { createFaultInjection } from './standIns/faultInjection';
import { createMailInbox } from './standIns/mailInbox';
import { createOidcSettings, startOidcProvider } from './standIns/oidcProvider';
import { startSmtpServer } from './standIns/smtpServer';

const SECRET_KEY = 'development-secret-key-of-32-characters';

interface StackOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** 0 selects a free port. */
  apiPort: number;
  oidcPort: number;
  /** The addresses of proxies in front of those two ports, if any. */
  publicUrl?: string;
  oidcUrl?: string;
  clock?: Clock;
  loadPreviewBundle: LoadBundle;
}

export interface Stack {
  apiUrl: string;
  dependencies: Dependencies;
  /** The settings with which an institution signs in at this stack's provider. */
  ssoSettings: SsoSettings;
  close(): Promise<void>;
}

/** Starts the real server with the stand-ins around it, all on loopback. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const site = new Hono<{ Bindings: HttpBindings }>();
  // The port is needed to configure the server, and Hono accepts no route after its first request.
  let isReady = false;
  const listener = await startHttpListener(
    (request, bindings) =>
      isReady ? site.fetch(request, bindings) : new Response(null, { status: 503 }),
    { port: options.apiPort, host: '127.0.0.1' },
  );
  const apiUrl = options.publicUrl ?? `http://localhost:${listener.port}`;
  const provider = await startOidcProvider({
    port: options.oidcPort,
    issuer: options.oidcUrl,
    apiUrl,
  });
  const smtpServer = await startSmtpServer({ port: 0 });

  const previewRedirectUris = PREVIEW_PATHS.map(path => `${apiUrl}${path}/auth/callback`);
  const config = readConfig({
    DATABASE_URL: options.databaseUrl,
    PORT: String(listener.port),
    PUBLIC_URL: apiUrl,
    SECRET_KEY,
    STORAGE_DIRECTORY: options.storageDirectory,
    SMTP_URL: smtpServer.smtpUrl,
    MAIL_FROM: 'Sivitas <sivitas@nusantara.example>',
    MAIL_RATE_PER_MINUTE: '60000',
    SSO_REDIRECT_URIS: [APP_SIGN_IN_REDIRECT_URI, ...previewRedirectUris].join(','),
  });
  const opened = await openDependencies(config, pino({ level: 'warn' }));
  const dependencies = { ...opened, clock: options.clock ?? opened.clock };

  const faultInjection = createFaultInjection();
  const api = createApp(dependencies);
  site.route('/', createPreviewSite(options.loadPreviewBundle));
  site.route('/dev/mail', createMailInbox(smtpServer.messages));
  site.route('/dev/faults', faultInjection.controls);
  site.all('*', faultInjection.middleware, c => api.fetch(c.req.raw, c.env));
  isReady = true;

  return {
    apiUrl,
    dependencies,
    ssoSettings: createOidcSettings(provider.issuer, SECRET_KEY),
    async close() {
      await Promise.all([listener.close(), provider.close()]);
      await closeDependencies(dependencies);
      await smtpServer.close();
    },
  };
}
