import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

const BUILT_CONSOLE = fileURLToPath(
  new URL('../../../console/dist', import.meta.url),
);

const PAGES = {
  '/t/:slug/console': 'console.html',
  '/t/:slug/console/*': 'console.html',
  '/t/:slug/desk': 'desk.html',
};

const contentSecurityPolicy = nonce =>
  [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

const NOT_BUILT =
  'The console is not built. Run "npm run build" on the server, then reload.';

// The pages are the same for every tenant and hold no data: they learn from the
// API that a tenant is unknown or suspended, and say so in their own words.
const open = { config: { access: ['public'] }, schema: { hide: true } };

const sendPage = async (reply, file) => {
  const nonce = randomBytes(16).toString('hex');
  reply.header('cache-control', 'no-store');
  try {
    const html = await readFile(file, 'utf8');
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', contentSecurityPolicy(nonce));
    return html.replaceAll('CSP_NONCE', nonce);
  } catch (error) {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    reply.code(503);
    return NOT_BUILT;
  }
};

export default ({ consoleDir = BUILT_CONSOLE }) => ({
  async rootRoutes(root) {
    await root.register(async app => {
      await app.register(helmet);
      await app.register(fastifyStatic, {
        root: resolve(consoleDir, 'assets'),
        serve: false,
        suppressWarning: true,
        immutable: true,
        maxAge: '365d',
      });
      app.get('/assets/:file', open, ({ params }, reply) =>
        reply.sendFile(params.file),
      );

      for (const [url, file] of Object.entries(PAGES)) {
        app.get(url, open, (request, reply) =>
          sendPage(reply, join(consoleDir, file)),
        );
      }
      for (const url of ['/t/:slug', '/t/:slug/']) {
        app.get(url, open, ({ params }, reply) =>
          reply.redirect(`/t/${encodeURIComponent(params.slug)}/console`),
        );
      }
    });
  },
});
