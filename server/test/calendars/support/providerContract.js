import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@sidelight/rules';
import { periods } from './ical.js';

const NINE = Date.parse('2027-03-02T09:00Z');
const WINDOW = { from: NINE - DAY, to: NINE + 14 * DAY };
const MEETING = { title: 'Review', start: NINE, end: NINE + HOUR };

const newBooking = () => ({
  ...MEETING,
  bookingId: randomUUID(),
  title: 'Café, "1:1"; <b>&</b>',
  isPrivate: true,
  joinUrl: 'https://meet.google.com/abc-defg-hij',
});

/**
 * What every provider must do, for Jest or Playwright. `open()` gives an empty
 * calendar named Atlas, for a room in Europe/Berlin: `{ provider, room,
 * conditions, add(event, days), change(id, fields), stranger }`, the last being
 * the provider with wrong credentials.
 */
export const providerContract = ({ test, expect }, open) => {
  const scenario = (name, run) =>
    test(name, async () => {
      const calendar = await open();
      const read = () => calendar.provider.read(calendar.room, WINDOW);
      await run({ ...calendar, read });
    });

  scenario('lists the room', async ({ provider, room }) => {
    expect(await provider.listRooms()).toContainEqual(
      expect.objectContaining({ name: 'Atlas', resourceId: room.resourceId }),
    );
  });

  scenario('reads what holds the room', async ({ add, read }) => {
    const details = {
      ...MEETING,
      organiserName: 'Design team',
      isPrivate: true,
      joinUrl: 'https://video.example/review',
    };
    await add(details);
    await add({ start: NINE + 15 * DAY, end: NINE + 16 * DAY });
    for (const state of ['free', 'declined', 'cancelled']) {
      await add({ ...MEETING, state });
    }
    expect(await read()).toMatchObject({
      events: [
        { ...details, bookingId: null, isAllDay: false, isRecurring: false },
      ],
      problems: [],
    });
  });

  scenario('ends an all-day event', async ({ provider, room, add, read }) => {
    const start = Date.parse('2027-03-02T00:00+01:00');
    await add({ start, end: start + DAY, isAllDay: true });
    const [event] = (await read()).events;
    expect(event).toMatchObject({ start, end: start + DAY, isAllDay: true });

    await provider.setEnd(room, event, NINE);
    expect((await read()).events).toMatchObject([
      { id: event.id, start, end: NINE, isAllDay: false },
    ]);
  });

  scenario('creates, extends and removes', async ({ provider, room, read }) => {
    const booking = newBooking();
    const id = await provider.create(room, booking);
    const [created] = (await read()).events;
    expect(created).toMatchObject({ ...booking, id, organiserName: '' });

    await provider.setEnd(room, created, NINE + 75 * MINUTE);
    const extended = await read();
    expect(periods(extended)).toEqual(['03-02 09:00/03-02 10:15']);

    await provider.free(room, extended.events[0], 'Cancelled');
    await provider.free(room, extended.events[0], 'Cancelled');
    expect((await read()).events).toEqual([]);
  });

  scenario('changes one occurrence', async ({ provider, room, add, read }) => {
    await add(MEETING, 3);
    const on = async day =>
      (await read()).events.find(({ start }) => start === NINE + day * DAY);
    const first = await on(0);
    await provider.setEnd(room, first, NINE + 20 * MINUTE);
    await provider.free(room, await on(1), 'Nobody checked in');
    expect(periods(await read())).toEqual([
      '03-02 09:00/03-02 09:20',
      '03-04 09:00/03-04 10:00',
    ]);
    expect(await on(0)).toMatchObject({ id: first.id, isRecurring: true });
  });

  scenario('does not overwrite a newer edit', async calendar => {
    const { provider, room, add, change, read } = calendar;
    const id = await add(MEETING);
    const [stale] = (await read()).events;
    const moved = { start: NINE + HOUR, end: NINE + 2 * HOUR };
    await change(id, moved);
    await expect(provider.free(room, stale, 'Released')).rejects.toThrow(
      /changed in the calendar/,
    );
    await expect(provider.setEnd(room, stale, NINE + MINUTE)).rejects.toThrow(
      /changed in the calendar/,
    );
    expect((await read()).events).toMatchObject([moved]);
  });

  scenario('makes one event when a reply is lost', async calendar => {
    const { provider, room, conditions, read } = calendar;
    const booking = newBooking();
    conditions.fail({ on: 'write', loseReply: true, times: 1 });
    await expect(provider.create(room, booking)).rejects.toThrow(/reached/);
    const [{ id }] = (await read()).events;
    expect(await provider.create(room, booking)).toBe(id);
    expect((await read()).events).toHaveLength(1);
  });

  scenario('follows pages and renews its token', async calendar => {
    const { conditions, add, read } = calendar;
    await add(MEETING, 5);
    await read();
    Object.assign(conditions, { pageSize: 2, emptyPages: true });
    conditions.expireTokens();
    expect((await read()).events).toHaveLength(5);
  });

  scenario('passes on a refusal', async ({ conditions, add, read }) => {
    await add(MEETING);
    conditions.fail({ status: 429, retryAfter: 7, times: 1 });
    await expect(read()).rejects.toMatchObject({ retryAfterMs: 7000 });
    conditions.fail({ status: 503, times: 1 });
    await expect(read()).rejects.toThrow(/has a fault \(503\)/);
    expect((await read()).events).toHaveLength(1);
  });

  scenario('never reads a refusal as an empty calendar', async calendar => {
    const { provider, stranger, room } = calendar;
    const resourceId = room.resourceId.replace('atlas', 'missing');
    await expect(
      provider.read({ ...room, resourceId }, WINDOW),
    ).rejects.toThrow(/not found/);
    await expect(stranger.read(room, WINDOW)).rejects.toThrow(
      /credentials|Signing in failed/,
    );
  });
};
