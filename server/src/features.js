import apiKeys from './api-keys/index.js';
import audit from './audit/index.js';
import bookings from './bookings/index.js';
import calendars from './calendars/index.js';
import desks from './desks/index.js';
import kiosks from './kiosks/index.js';
import live from './live/index.js';
import openapi from './openapi/index.js';
import pages from './pages/index.js';
import rooms from './rooms/index.js';
import signIn from './sign-in/index.js';
import tenants from './tenants/index.js';
import voice from './voice/index.js';
import webhooks from './webhooks/index.js';

/**
 * A feature takes the context, { settings, clock, asTenant, secrets, outbound,
 * log, … }, and returns any of:
 *
 * routes(app)      routes under /t/:slug. Each declares `config.access`, and
 *                  gets `request.tenant`, `request.caller` and `request.db`
 * rootRoutes(app)  public routes at the server's root, added before the others
 * listeners        [(tx, event) => …], run in the transaction that published
 * tasks            { name: (db, payload, job) => … }, for enqueue_job
 * sweeps           [{ due: { table, column, where? }, run(db, now), every? }]
 * retention        [{ table, column, days, where?, realTime? }]
 * start(), stop()  when the server is ready, and before its database closes
 */
export default [
  openapi,
  tenants,
  signIn,
  apiKeys,
  audit,
  rooms,
  bookings,
  kiosks,
  live,
  desks,
  voice,
  calendars,
  webhooks,
  pages,
];
