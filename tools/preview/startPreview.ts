import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { setCookie } from 'hono/cookie';
import { parse as parseCookies } from 'hono/utils/cookie';
import { timingSafeEqual } from 'hono/utils/buffer';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { WebSocketServer } from 'ws';
import type { BuildSettings } from '../../src/config/BuildSettings.types';
import { REGTEST_SETTINGS } from '../chain/regtestSettings';
import { listenOnLoopback, LOOPBACK } from '../support/loopback';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { serveProfile, type EngineSetup } from './serveProfile';

export interface PreviewOptions extends EngineSetup {
  webBuild: string;
  /** Read at each page load. */
  settings: { defaultNodeUrl: string } & Partial<BuildSettings>;
  /** Further routes, behind the same checks. */
  routes?: Hono;
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

const newSecret = () => randomBytes(16).toString('hex');

/**
 * Serves the web build with the real engine behind it. The token in `url` admits a browser profile,
 * which from then on shows a cookie that also names its folder.
 */
export async function startPreview(options: PreviewOptions) {
  const token = newSecret();
  const directory = temporaryDirectory('preview');
  const server = createServer();
  const port = await listenOnLoopback(server);
  const origin = `http://${LOOPBACK}:${port}`;
  // Browsers share cookies between ports.
  const cookieName = `tacit-${port}`;
  /** For each profile, what ends the page that it has open. */
  const profiles = new Map<string, Promise<() => Promise<void>> | undefined>();

  function profileOf(cookies = ''): string | undefined {
    const profile = parseCookies(cookies)[cookieName] ?? '';
    return profiles.has(profile) ? profile : undefined;
  }

  const app = new Hono();
  app.use(async (context, next) => {
    const { req: request } = context;
    // Pages on other ports of this machine count as the same site, so they would send the cookie.
    if ((request.header('origin') ?? origin) !== origin) return context.text('Wrong origin.', 403);
    if (profileOf(request.header('cookie'))) return next();
    if (!(await timingSafeEqual(request.query('token') ?? '', token))) {
      return context.text('Open the address that the demo printed, with its token.', 403);
    }
    const profile = newSecret();
    profiles.set(profile, undefined);
    setCookie(context, cookieName, profile, { httpOnly: true, sameSite: 'Lax' });
    // An earlier run may have used this port, and its keys would open none of this run's files.
    context.header('Clear-Site-Data', '"storage"');
    return next();
  });
  if (options.routes) app.route('/', options.routes);
  app.use('/:file{.+\\..+}', serveStatic({ root: options.webBuild }));
  app.get('*', (context) => {
    const url = new URL(context.req.url);
    if (url.searchParams.has('token')) {
      url.searchParams.delete('token');
      return context.redirect(url.href);
    }
    const settings = `<script>window.previewSettings = ${JSON.stringify({ ...REGTEST_SETTINGS, ...options.settings })}</script>`;
    const page = readFileSync(join(options.webBuild, 'index.html'), 'utf8');
    return context.html(page.replace('</head>', () => `${settings}</head>`));
  });
  server.on('request', getRequestListener(app.fetch, { overrideGlobalObjects: false }));

  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, stream, head) => {
    const profile = profileOf(request.headers.cookie);
    if (!profile || request.headers.origin !== origin) {
      return void stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
    // Two engines must never share a folder, so the newest page ends the one before it.
    const earlier = profiles.get(profile);
    sockets.handleUpgrade(request, stream, head, (socket) => {
      socket.pause();
      const open = async () => {
        await (
          await earlier
        )?.();
        socket.resume();
        return serveProfile(socket, join(directory, profile), options);
      };
      profiles.set(profile, open());
    });
  });

  return {
    origin,
    token,
    url: `${origin}/?token=${token}`,
    settings: options.settings,
    /** Where the wallet files and `records.db` of the profile with these cookies are. */
    directoryOf: (cookies: string) => join(directory, profileOf(cookies) ?? 'none'),
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await Promise.all([...profiles.values()].map(async (end) => (await end)?.()));
      removeDirectory(directory);
    },
  };
}
