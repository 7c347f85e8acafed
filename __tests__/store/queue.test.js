import { HOUR, MINUTE, toIso } from '@sidelight/rules';
import { isAction, loseReply, pass, startKiosk } from '../support/startKiosk';
import { at } from '../support/world';

const standUp = { start: '10:00', end: '11:00' };

test('a tap shows before the server hears of it, and is on disk before it is sent', async () => {
  const tablet = await startKiosk();
  let onDisk;
  tablet.intercept(isAction, (request, forward) => {
    onDisk = JSON.parse(tablet.device.test.disk.get('state')).queue;
    return forward();
  });

  const outcome = tablet.book(30);
  expect(tablet.status()).toMatchObject({
    state: 'busy',
    current: { pending: true, status: 'checkedIn' },
  });
  expect(tablet.saved()).toEqual([]);

  expect(await outcome).toEqual({
    status: 'confirmed',
    data: tablet.saved()[0],
  });
  expect(onDisk).toMatchObject([{ kind: 'create', attempts: 0 }]);
  expect(tablet.shown()).toEqual(tablet.saved());
  expect(tablet.state().queue).toEqual([]);
});

test('book, extend and end offline survive a restart and count at their tap times', async () => {
  const tablet = await startKiosk();
  await tablet.setNetwork(false);
  expect(await tablet.book(15)).toEqual({ status: 'pending' });
  await pass(10 * MINUTE);
  tablet.extend(30);
  await pass(10 * MINUTE);
  tablet.end();
  await tablet.restart();
  await pass(HOUR);
  const result = { status: 'ended', end: toIso(at('10:20')) };
  expect(tablet.shown()).toMatchObject([{ ...result, pending: true }]);

  await tablet.setNetwork(true);
  expect(tablet.saved()).toMatchObject([result]);
  expect(tablet.shown()).toEqual(tablet.saved());
  expect(tablet.state()).toMatchObject({ queue: [], notices: [] });
});

test('a double tap queues one action', async () => {
  const tablet = await startKiosk();
  const draft = { start: at('10:00'), end: at('10:30'), title: 'Huddle' };
  const { create } = tablet.kiosk.actions;
  const outcomes = await Promise.all([create(draft), create(draft)]);
  expect(outcomes.map(each => each.status)).toEqual(['confirmed', 'confirmed']);
  expect(tablet.requests.filter(isAction)).toHaveLength(1);
});

test('after a lost reply a create does not conflict with itself, nor an extend count twice', async () => {
  const tablet = await startKiosk();
  const ends = tablet.watch(() => tablet.status().until);
  tablet.intercept(isAction, loseReply, 1);
  tablet.book(15);
  await pass(2000);
  tablet.intercept(isAction, loseReply, 1);
  tablet.extend(15);
  await pass(2000);

  expect(tablet.requests.filter(isAction)).toHaveLength(4);
  expect(tablet.saved()).toMatchObject([{ end: toIso(at('10:30')) }]);
  expect(ends).toEqual([null, at('10:15'), at('10:30')]);
  expect(tablet.state()).toMatchObject({ queue: [], notices: [] });
});

describe('a check-in tapped offline at 10:08 and sent at 10:20', () => {
  const checkInOffline = async () => {
    const room = { checkInRequired: true };
    const tablet = await startKiosk({ room, bookings: [standUp] });
    await tablet.setNetwork(false);
    await pass(8 * MINUTE);
    tablet.checkIn();
    await pass(12 * MINUTE);
    tablet.tenant.releaseDue();
    expect(tablet.saved()).toMatchObject([{ status: 'released' }]);
    return tablet;
  };

  test('keeps the meeting, and the door never says Free', async () => {
    const tablet = await checkInOffline();
    const states = tablet.watch(() => tablet.status().state);
    await tablet.setNetwork(true);
    expect(tablet.saved()).toMatchObject([
      { status: 'checkedIn', checkedInAt: toIso(at('10:08')) },
    ]);
    expect(states).toEqual(['busy']);
  });

  test('is a conflict if the slot was taken meanwhile', async () => {
    const tablet = await checkInOffline();
    tablet.addBooking({ start: '10:15', end: '10:45' });
    await tablet.setNetwork(true);
    expect(tablet.state().notices).toMatchObject([
      { kind: 'checkIn', code: 'conflict' },
    ]);
    expect(tablet.shown()).toEqual(tablet.saved());
  });
});

test('a rejected create takes its dependents with it under one notice, and the rest goes on', async () => {
  const tablet = await startKiosk();
  await tablet.setNetwork(false);
  tablet.book(15);
  tablet.extend(15);
  await pass(20 * MINUTE);
  tablet.end();
  tablet.book(15);
  const rival = tablet.addBooking({ start: '10:05', end: '10:15' });

  await tablet.setNetwork(true);
  expect(tablet.shown()).toMatchObject([rival, { start: toIso(at('10:20')) }]);
  expect(tablet.shown()).toEqual(tablet.saved());
  expect(tablet.state().notices).toMatchObject([
    { type: 'rejected', kind: 'create', code: 'conflict' },
  ]);
  const events = [...tablet.tenant.diagnostics.values()];
  expect(
    events.map(({ type, message }) => [type, message.split(' ')[0]]),
  ).toEqual([
    ['action_rejected', 'create'],
    ['action_rejected', 'extend'],
    ['action_rejected', 'end'],
  ]);
  expect(JSON.stringify(events)).not.toContain('Huddle');
  expect(tablet.state().diagnostics).toEqual([]);
});

test('a notice that nobody has seen survives a restart', async () => {
  const tablet = await startKiosk();
  tablet.backend.switches.forceConflict = true;
  await tablet.book(15);
  await tablet.restart();
  expect(tablet.state().notices).toMatchObject([{ code: 'conflict' }]);
  expect(tablet.status().state).toBe('free');
});

test('an action on a meeting that has since moved is not shown, and says why it failed', async () => {
  const tablet = await startKiosk({ bookings: [standUp] });
  tablet.intercept(isAction, async (request, forward) => {
    tablet.tenant.saveBooking({ ...tablet.bookings[0], end: at('10:30') });
    await new Promise(resolve => setTimeout(resolve, 1000));
    return forward();
  });
  tablet.extend(15);
  expect(tablet.status().until).toBe(at('11:15'));
  await pass();
  expect(tablet.state().queue).toHaveLength(1);
  expect(tablet.status().until).toBe(at('10:30'));
  await pass(1000);
  expect(tablet.state().notices).toMatchObject([
    { kind: 'extend', code: 'changed' },
  ]);
});

test('a booking in another room is saved there and not shown here', async () => {
  const tablet = await startKiosk();
  const { id: roomId } = tablet.tenant.addRoom({ name: 'Borealis' });
  const draft = { roomId, start: at('10:00'), end: at('10:30') };
  const outcome = tablet.kiosk.actions.create({ ...draft, source: 'voice' });
  expect(tablet.shown()).toEqual([]);
  expect((await outcome).data).toMatchObject({ roomId, source: 'voice' });
  expect(tablet.shown()).toEqual([]);
});

test('a desk code scanned offline is judged at its scan time', async () => {
  const tablet = await startKiosk();
  const desk = tablet.tenant.addDeskBooking({ date: '2027-03-09' });
  await tablet.setNetwork(false);
  tablet.kiosk.actions.confirmDesk({
    tenantId: tablet.tenant.id,
    deskBookingId: desk.id,
    nonce: 'n',
    expiry: toIso(at('10:01')),
  });
  await pass(5 * MINUTE);
  await tablet.restart();
  await tablet.setNetwork(true);
  expect(desk).toMatchObject({ confirmedAt: toIso(at('10:00')) });
});

describe('a caller that shows rejections itself', () => {
  test('gets one without a notice', async () => {
    const tablet = await startKiosk();
    tablet.backend.switches.forceConflict = true;
    expect(await tablet.book(15, { quiet: true })).toMatchObject({
      status: 'rejected',
      code: 'conflict',
    });
    await pass();
    expect(tablet.state().notices).toEqual([]);
    expect(tablet.tenant.diagnostics.size).toBe(1);
  });

  test('hears a late answer once, and only if its outcome was pending', async () => {
    const tablet = await startKiosk();
    const onLateAnswer = jest.fn();
    tablet.backend.switches.forceConflict = true;
    await tablet.book(15, { quiet: true, onLateAnswer });
    await tablet.setNetwork(false);
    await tablet.book(15, { quiet: true, onLateAnswer });
    await pass(MINUTE);
    expect(onLateAnswer).not.toHaveBeenCalled();

    await tablet.setNetwork(true);
    expect(onLateAnswer.mock.calls).toMatchObject([[{ code: 'conflict' }]]);
    expect(tablet.state().notices).toMatchObject([
      { tappedAt: toIso(at('10:00')) },
    ]);
  });

  test('does not silence one that comes after it stopped waiting', async () => {
    const tablet = await startKiosk();
    Object.assign(tablet.backend.switches, {
      forceConflict: true,
      latencyMs: 8000,
    });
    const outcome = tablet.book(15, { quiet: true });
    await pass(8000);
    expect(await outcome).toEqual({ status: 'pending' });
    expect(tablet.state().notices).toMatchObject([{ code: 'conflict' }]);
  });
});
