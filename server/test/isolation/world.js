import { afterAll, beforeAll } from '@jest/globals';
import { startCalendar } from '../../../dev/calendar/index.js';
import { startSpeech } from '../../../dev/speech/index.js';
import { signOnWorld } from '../sign-in/support/world.js';
import { eventually } from '../support/eventually.js';
import { startReceiver } from '../support/receiver.js';
import { NOW, furnish } from './furnish.js';

// With no sweep due and every job put off, only requests change any row.
const holdBackgroundWork = async ({ app, ownerSql: sql }) => {
  app.platform.acrossTenants.tenantsDue = async () => [];
  await app.sweep();
  await sql.unsafe(`
    create function put_off() returns trigger language plpgsql
    as $$ begin new.run_at := now() + interval '1 day'; return new; end $$;
    create trigger put_off before insert or update on graphile_worker._private_jobs
    for each row execute function put_off();
    update graphile_worker._private_jobs set run_at = now()`);
  await eventually(async () =>
    expect(
      await sql`
        select from graphile_worker.jobs where locked_at is not null
        union all select from calendar_rooms where leased_until > now()`,
    ).toHaveLength(0),
  );
};

/** A server with its stand-ins and two furnished tenants, `ours` and `theirs`. */
export const twoTenants = account => {
  const options = { ...account };
  const standIns = {};

  beforeAll(async () => {
    standIns.receiver = await startReceiver();
    standIns.calendar = await startCalendar();
    standIns.speech = await startSpeech();
    standIns.speech.setPhrase('check in');
    options.calendarEndpoints = standIns.calendar.endpoints;
    options.env = {
      SPEECH_URL: standIns.speech.url,
      RATE_LIMIT_PER_MINUTE: '1000000',
    };
  });
  const world = signOnWorld(options);
  beforeAll(async () => {
    Object.assign(world, standIns).server.clock.freeze(NOW);
    [world.ours, world.theirs] = await Promise.all(
      [1, 2].map(async () => furnish(await world.addTenant(), world)),
    );
    await holdBackgroundWork(world.server);
  });
  afterAll(() =>
    Promise.all(Object.values(standIns).map(each => each.close())),
  );
  return world;
};
