import { MINUTE } from '@sidelight/rules';
import { CHANNEL } from '../server/src/platform/channel.js';

const route = { config: { access: ['public'] }, schema: { hide: true } };

/** What the switches around the preview's tablet call. */
export const addSwitchRoutes = (app, { speech, describe }) => {
  const { context, acrossTenants } = app.platform;
  const { clock } = context;
  const readClock = () => ({
    now: clock.now(),
    offsetMs: clock.now() - Date.now(),
  });

  app.get('/dev/info', route, describe);
  app.get('/dev/clock', route, readClock);

  app.post('/dev/clock', route, async ({ body }) => {
    if (body.reset) {
      clock.set(Date.now());
    } else {
      clock.advance(body.advanceMinutes * MINUTE);
    }
    await app.sweep();
    await acrossTenants.sql`
      select pg_notify(${CHANNEL}, json_build_object(
        'tenantId', tenant_id, 'type', 'resync',
        'data', json_build_object('roomId', room_id))::text)
      from kiosks`;
    return readClock();
  });

  app.post('/dev/speech', route, ({ body }) => {
    speech.setPhrase(body.phrase);
    return body;
  });
};
