import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const BASE = '/kiosk/';
const APP_SCHEME = 'app.sidelight.kiosk:';
const PAGES = ['index.html', 'screen.html', 'link.html', 'settings.html'];

const ROUTE = { schema: { hide: true }, config: { access: ['public'] } };

const here = path => fileURLToPath(new URL(path, import.meta.url));

// Loaded on demand: tests that serve a finished build never pay for the bundler.
const loadVite = async () => {
  const [vite, { rnw }] = await Promise.all([
    import('vite'),
    import('vite-plugin-rnw'),
  ]);
  const config = {
    configFile: false,
    root: here('.'),
    base: BASE,
    publicDir: here('../../assets'),
    cacheDir: here('../../node_modules/.vite/preview'),
    logLevel: 'warn',
    plugins: [rnw()],
  };
  return { vite, config };
};

export const buildPreview = async outDir => {
  const { vite, config } = await loadVite();
  await vite.build({
    ...config,
    build: {
      outDir,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: PAGES.map(here) },
    },
  });
};

const serveBuild = async (scope, { builtDir }) => {
  await scope.register(fastifyStatic, { root: builtDir, serve: false });
  scope.get(`${BASE}*`, { ...ROUTE }, (request, reply) =>
    reply.sendFile(request.params['*'] || 'index.html'),
  );
};

const serveSource = async scope => {
  // The server's own sockets take every upgrade, so reloads get a port of their own.
  const reloads = createHttpServer().listen(0, '127.0.0.1');
  await once(reloads, 'listening');
  const { vite, config } = await loadVite();
  // Any earlier Vite build in this process has set it to production.
  process.env.NODE_ENV = 'development';
  const bundler = await vite.createServer({
    ...config,
    appType: 'mpa',
    server: {
      middlewareMode: true,
      warmup: { clientFiles: ['./screen.jsx'] },
      ws: {
        server: reloads,
        host: '127.0.0.1',
        clientPort: reloads.address().port,
      },
    },
  });
  scope.get(`${BASE}*`, { ...ROUTE }, (request, reply) => {
    reply.hijack();
    bundler.middlewares(request.raw, reply.raw);
  });
  scope.addHook('onClose', async () => {
    await bundler.close();
    reloads.close();
  });
};

// Android hands a link with the app's scheme to the app. Here link.html does.
const dispatchAppLinks = (_request, reply, payload, done) => {
  const link = reply.getHeader('location');
  if (link?.startsWith(APP_SCHEME)) {
    reply.header('location', `${BASE}link.html#${encodeURIComponent(link)}`);
  }
  done(null, payload);
};

/** Serves the kiosk at /kiosk/. Call it before the server is ready. */
export const mountPreview = async (app, { builtDir } = {}) => {
  app.addHook('onSend', dispatchAppLinks);
  await app.register(builtDir ? serveBuild : serveSource, { builtDir });
};
