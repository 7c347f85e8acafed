import { forbidden } from './problems.js';

export const CALLER_KINDS = [
  'public',
  'kiosk',
  'tabletAdmin',
  'consoleAdmin',
  'employee',
  'setup',
  'apiKey',
  'readOnlyKey',
];

/** Those who may change, and those who may read, a tenant's records. */
export const MANAGERS = ['consoleAdmin', 'apiKey'];
export const READERS = [...MANAGERS, 'readOnlyKey'];

/** Fills `app.routeTable`, and stops the start if a route names no callers. */
export const requireDeclaredAccess = app => {
  const routes = [];
  app.decorate('routeTable', []);
  app.addHook('onRoute', route => routes.push(route));
  app.addHook('onReady', async () => {
    for (const { method, url, config, schema, prefix } of routes) {
      const access = config?.access;
      // Only a tenant's routes are behind the hooks that check credentials.
      const kinds = prefix.startsWith('/t/:slug') ? CALLER_KINDS : ['public'];
      if (!access?.length || !access.every(kind => kinds.includes(kind))) {
        throw new Error(`${method} ${url} needs config.access from: ${kinds}`);
      }
      app.routeTable.push({ method, url, access, schema });
    }
  });
};

/** Declares for a plugin that adds its own routes to `scope`. */
export const declarePublic = scope =>
  scope.addHook('onRoute', route => {
    route.config = { ...route.config, access: ['public'] };
  });

/** The hook that holds each request to its route's declaration. */
export const enforceAccess = settings => async request => {
  const { access } = request.routeOptions.config;
  const { caller, refusal, headers } = request;
  if (refusal) {
    throw refusal;
  }
  if (caller && !access.includes(caller.kind)) {
    throw forbidden('This credential may not use this route.');
  }
  const isCookieWrite =
    caller &&
    !headers.authorization &&
    !['GET', 'HEAD'].includes(request.method);
  if (
    isCookieWrite &&
    (headers.origin !== settings.publicUrl || !headers['x-sidelight-request'])
  ) {
    throw forbidden(
      'A change made with a cookie must come from our own pages.',
    );
  }
};
