import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';

const BUILT_CONSOLE = resolve(import.meta.dirname, '../../../console/dist');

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

export default ({ consoleDir = BUILT_CONSOLE }) => ({
  rootRoutes: async app => {
    await app.register(fastifyStatic, {
      root: join(consoleDir, 'assets'),
      prefix: '/assets/',
      decorateReply: false,
      immutable: true,
      maxAge: '365d',
    });

    for (const [url, file] of Object.entries(PAGES)) {
      app.get(url, { schema: { hide: true } }, async (request, reply) => {
        const html = await readFile(join(consoleDir, file), 'utf8');
        const nonce = randomBytes(16).toString('hex');
        return reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-store')
          .header('content-security-policy', contentSecurityPolicy(nonce))
          .send(html.replaceAll('CSP_NONCE', nonce));
      });
    }
  },
});
