import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { createConditions } from './conditions.js';
import { googleAccount, googleRoutes } from './google.js';
import { MICROSOFT_ACCOUNT, microsoftRoutes } from './microsoft.js';
import { pageRoutes } from './page.js';
import { createStore } from './store.js';

/** One set of room calendars, served as Microsoft 365, as Google and as a page. */
export const startCalendar = async ({ port = 0, clock = Date } = {}) => {
  const store = createStore();
  const conditions = createConditions();
  const app = Fastify({ forceCloseConnections: true });
  app.register(formbody);
  app.register(microsoftRoutes, { prefix: '/microsoft', store, conditions });
  app.register(googleRoutes, { prefix: '/google', store, conditions });
  app.register(pageRoutes, { store, clock });
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    ...store,
    url,
    conditions,
    /** For buildServer's `calendarEndpoints`. */
    endpoints: {
      microsoftLogin: `${url}/microsoft`,
      microsoftGraph: `${url}/microsoft`,
      googleLogin: `${url}/google`,
      googleCalendar: `${url}/google`,
      googleAdmin: `${url}/google`,
    },
    /** The body for POST /calendar-connections. */
    account: (provider = 'microsoft') =>
      provider === 'google' ? googleAccount() : MICROSOFT_ACCOUNT,
    close: () => app.close(),
  };
};
