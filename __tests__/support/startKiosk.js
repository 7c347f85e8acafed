import { nextFreeSlot, roomStatus } from '@sidelight/rules';
import { createKiosk } from '../../src/store/createKiosk';
import { createWorld } from './world';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const isAction = request => 'Idempotency-Key' in request.headers;
export const isHeartbeat = request => request.url.endsWith('/heartbeat');
export const isScheduleRead = request =>
  request.method === 'get' && request.url.endsWith('/bookings');

export const reply = (status, type, data, headers) => config => ({
  config,
  status,
  data,
  headers: { 'content-type': type, ...headers },
});

export const problem = (status, code, headers) =>
  reply(
    status,
    'application/problem+json',
    JSON.stringify({ status, code, detail: code }),
    headers,
  );

export const loseReply = async (request, forward) => {
  await forward();
  throw new Error('timeout');
};

/** The app below its screens, running; takes the options of `createWorld`. */
export const startKiosk = async ({ before, ...options } = {}) => {
  const world = await createWorld(options);
  const { device, backend } = world;
  const faults = new Set();

  device.network.adapter = async request => {
    tablet.requests.push(request);
    const forward = () => backend.adapter(request);
    const fault = [...faults].find(({ matches }) => matches(request));
    if (fault && --fault.times === 0) {
      faults.delete(fault);
    }
    return fault ? fault.answer(request, forward) : forward();
  };

  const tablet = {
    ...world,
    requests: [],

    /** Puts `answer(request, forward)` in the server's place. Returns its undo. */
    intercept(matches, answer, times = Infinity) {
      const fault = { matches, answer, times };
      faults.add(fault);
      return () => faults.delete(fault);
    },

    /** `whileOff` can change what the next start finds. */
    async restart(whileOff) {
      await pass();
      tablet.kiosk?.stop();
      await whileOff?.(tablet);
      tablet.kiosk = createKiosk(device);
      await tablet.kiosk.start();
      await pass();
    },

    async setNetwork(isOn) {
      world.setNetwork(isOn);
      await pass();
    },

    state: () => tablet.kiosk.store.getState(),
    shown: () => tablet.kiosk.view.getSchedule().bookings,
    saved: () => [...world.tenant.bookings.values()],

    status() {
      const { bookings, known } = tablet.kiosk.view.getSchedule();
      return roomStatus(bookings, tablet.kiosk.view.getNow(), known);
    },

    book(minutes, actionOptions) {
      const { actions, clock } = tablet.kiosk;
      const slot = nextFreeSlot(tablet.shown(), clock.now(), minutes);
      return actions.create({ ...slot, title: 'Huddle' }, actionOptions);
    },
    checkIn: () =>
      tablet.kiosk.actions.checkIn(tablet.status().awaitingCheckIn[0]),
    extend: minutes =>
      tablet.kiosk.actions.extend(tablet.status().current, minutes),
    end: () => tablet.kiosk.actions.end(tablet.status().current),

    /** Every different value that `read` gives from now on, in order. */
    watch(read) {
      const seen = [read()];
      tablet.kiosk.view.subscribe(() => {
        if (read() !== seen.at(-1)) {
          seen.push(read());
        }
      });
      return seen;
    },
  };

  await tablet.restart(before);
  return tablet;
};
