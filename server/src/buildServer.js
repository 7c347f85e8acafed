import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import featureList from './features.js';
import { enforceAccess, requireDeclaredAccess } from './platform/access.js';
import { CHANNEL } from './platform/channel.js';
import { answerError } from './platform/errorHandler.js';
import { idempotencyRetention } from './platform/idempotency.js';
import { createIdentifier, identifyRequests } from './platform/identify.js';
import { startJobs } from './platform/jobs.js';
import { loggingOptions } from './platform/logging.js';
import { openPlatform } from './platform/openPlatform.js';
import { notFound } from './platform/problems.js';
import { registerRateLimits } from './platform/rateLimits.js';
import { createSweeper, retentionSweep } from './platform/sweeper.js';
import { createTurns } from './platform/turns.js';
import { acceptEmptyBodies, validationOptions } from './platform/validation.js';

const MAX_BODY_BYTES = 256 * 1024;

// Pages get helmet. An answer in JSON needs only these.
const API_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const addRoutes = async (app, { context, pool }, features) => {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));
  acceptEmptyBodies(app);
  await app.register(cookie);

  for (const feature of features) {
    await feature.rootRoutes?.(app);
  }
  app.get(
    '/health',
    {
      config: { access: ['public'] },
      schema: { tags: ['Server'], summary: 'Check that the database answers' },
    },
    async () => {
      await pool`select`;
      return { status: 'ok' };
    },
  );
  await app.register(
    async scope => {
      const inTurn = createTurns();
      scope.addHook('onRequest', (request, reply, done) => {
        reply.headers(API_HEADERS);
        // First of all, so that looking up a flood's tokens waits its turn too.
        // Slugs that may be made up share one line.
        const { slug } = request.params;
        inTurn(context.isKnownSlug(slug) ? slug : null, done);
      });
      identifyRequests(scope, context.identify);
      await registerRateLimits(scope, context);
      scope.addHook('onRequest', enforceAccess(context.settings));
      for (const { routes } of features.filter(feature => feature.routes)) {
        await scope.register(async own => {
          await routes(own);
        });
      }
    },
    { prefix: '/t/:slug' },
  );
};

const addBackgroundWork = (app, platform, features) => {
  const all = key => features.flatMap(feature => feature[key] ?? []);
  const sweeper = createSweeper(platform, [
    ...all('sweeps'),
    ...[idempotencyRetention, ...all('retention')].map(retentionSweep),
  ]);
  let jobs;

  platform.listeners.push(...all('listeners'));
  app.decorate('sweep', sweeper.runAll);
  app.addHook('onReady', async () => {
    await Promise.all(all('start').map(start => start()));
    jobs = startJobs(platform.context, Object.assign({}, ...all('tasks')));
    await sweeper.start();
  });
  app.addHook('onClose', async () => {
    await Promise.all([
      sweeper.stop(),
      jobs?.stop(),
      ...all('stop').map(stop => stop()),
    ]);
    await platform.close();
  });
};

/**
 * Migrates the database and builds the server, ready to listen. `clock.now()`
 * gives milliseconds. Any other option reaches the features in their context.
 */
export const buildServer = async ({ logger, ...options }) => {
  const platform = await openPlatform(options);
  const app = Fastify({
    ...loggingOptions(logger),
    ...validationOptions,
    trustProxy: options.settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    pluginTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  const context = Object.assign(platform.context, {
    log: app.log,
    ...createIdentifier(platform),
    listen: (...handlers) => platform.pool.listen(CHANNEL, ...handlers),
  });
  const features = featureList.map(feature => feature(context));

  app.decorate('platform', platform);
  requireDeclaredAccess(app);
  addBackgroundWork(app, platform, features);
  await addRoutes(app, platform, features);
  return app;
};
