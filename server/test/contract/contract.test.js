// What the app relies on, asked of both backends so that they cannot drift.
import { randomUUID } from 'node:crypto';
import { eventually } from '../support/eventually.js';
import { BACKENDS } from './backends.js';

const at = time => new Date(`2027-03-09T${time}+01:00`).toISOString();
const slot = (start, end) => ({ start: at(start), end: at(end) });
const withKey = () => ({ headers: { 'Idempotency-Key': randomUUID() } });
const health = { batteryPct: 80, appVersion: '1.0.0', queueSize: 0 };

const refusal = (status, code) => ({
  status,
  headers: { 'content-type': expect.stringMatching(/^application\/problem/) },
  data: { status, code, detail: expect.any(String) },
});

const fieldsSeen = new Map();

// Whichever backend answers first sets the fields that the other must have.
const expectSameFields = (name, record) => {
  const fields = Object.keys(record).sort();
  expect(fields).toEqual(fieldsSeen.get(name) ?? fields);
  fieldsSeen.set(name, fields);
};

describe.each(BACKENDS)('%s', (_, start) => {
  let backend, tenant, admin, room, record, kiosk;

  beforeAll(async () => {
    backend = await start();
  });
  afterAll(() => backend.close());

  beforeEach(async () => {
    backend.clock.freeze(at('10:00'));
    tenant = await backend.addTenant();
    admin = tenant.client(tenant.apiKey);
    room = await tenant.addRoom({ name: 'Aurora', checkInRequired: true });
    record = (await admin.post('/kiosks', { roomId: room.id })).data;
    kiosk = tenant.client(record.deviceToken);
  });

  const book = (client, fields, config) =>
    client.post('/bookings', { roomId: room.id, ...fields }, config);
  const schedule = async fields => (await book(admin, fields)).data;
  const readDay = (roomId = room.id) =>
    kiosk.get(`/rooms/${roomId}/bookings`, { params: { date: '2027-03-09' } });
  const beat = fields =>
    kiosk.post(`/kiosks/${record.id}/heartbeat`, { ...health, ...fields });

  test('describes the tenant, lists its rooms and registers a kiosk', async () => {
    const { data: descriptor } = await tenant.client().get('/tenant');
    expect(descriptor).toMatchObject({
      product: 'sidelight',
      id: tenant.id,
      serverUrl: tenant.serverUrl,
    });
    expect((await admin.get('/rooms')).data.items).toMatchObject([room]);
    expect(record).toMatchObject({
      language: null,
      largeText: false,
      room: { id: room.id, timezone: 'Europe/Berlin' },
      tenant: { id: tenant.id, defaultLanguage: 'en' },
    });
    expectSameFields('descriptor', descriptor);
    expectSameFields('kiosk', record);
    expectSameFields('room', record.room);
  });

  test("checks a kiosk's booking in, and refuses an overlap or a later start", async () => {
    const id = randomUUID();
    const created = await book(kiosk, { id, ...slot('10:00', '10:30') });
    expect(created).toMatchObject({
      status: 201,
      data: { id, status: 'checkedIn', source: 'kiosk', releaseAt: null },
    });
    expectSameFields('booking', created.data);
    expect((await readDay()).data).toEqual({
      items: [created.data],
      nextCursor: null,
    });
    expect(await book(kiosk, slot('10:01', '10:16'))).toMatchObject(
      refusal(409, 'conflict'),
    );
    expect(await book(kiosk, slot('11:00', '11:30'))).toMatchObject(
      refusal(400, 'invalid'),
    );
  });

  test('gives a repeated action its first answer', async () => {
    const { id } = await schedule(slot('10:00', '10:30'));
    const key = withKey();
    const extend = minutes =>
      kiosk.post(`/bookings/${id}/extend`, { minutes }, key);
    const first = await extend(15);
    expect(first.data).toMatchObject({ end: at('10:45'), version: 2 });
    expect((await extend(15)).data).toEqual(first.data);
    expect(await extend(30)).toMatchObject(
      refusal(422, 'idempotency_mismatch'),
    );
    expect((await readDay()).data.items).toEqual([first.data]);
  });

  test('judges an action at its tap time, against the times that were shown', async () => {
    const seen = slot('10:00', '11:00');
    const { id } = await schedule(seen);
    await schedule(slot('11:00', '12:00'));
    backend.clock.freeze(at('10:20'));
    const act = (verb, body) =>
      kiosk.post(`/bookings/${id}/${verb}`, { seen, ...body });

    expect(await act('checkin')).toMatchObject(refusal(409, 'check_in_closed'));
    expect((await act('checkin', { at: at('10:08') })).data).toMatchObject({
      status: 'checkedIn',
      checkedInAt: at('10:08'),
    });
    expect(await act('extend', { minutes: 15 })).toMatchObject(
      refusal(409, 'conflict'),
    );
    expect(await act('end', { seen: slot('10:00', '10:30') })).toMatchObject(
      refusal(409, 'changed'),
    );
    expect((await act('end', { at: at('12:00') })).data).toMatchObject({
      status: 'ended',
      end: at('10:20'),
    });
  });

  test('sends changes over the socket, and keeps a private title from kiosks', async () => {
    const heard = tenant.listen(record.deviceToken);
    await eventually(() => expect(heard).toHaveLength(2));
    await schedule({
      ...slot('12:00', '13:00'),
      title: 'Pay',
      isPrivate: true,
    });
    const [data] = (await readDay()).data.items;
    await admin.patch(`/kiosks/${record.id}`, { largeText: true });
    await admin.delete(`/kiosks/${record.id}`);

    expect(data.title).toBeNull();
    await eventually(() => expect(heard).toHaveLength(5));
    expect(heard).toMatchObject([
      { type: 'ready' },
      { type: 'pong' },
      { type: 'booking.created', data },
      { type: 'config.changed', data: { configVersion: 2 } },
      { code: 4401, reason: 'device_revoked' },
    ]);
    expect(await beat()).toMatchObject(refusal(401, 'device_revoked'));
  });

  test('answers a heartbeat with its time, and lists the fleet for admins only', async () => {
    const { data: answer } = await beat();
    expect(answer).toMatchObject({ configVersion: 1, serverTime: at('10:00') });
    const { data: fleet } = await admin.get('/kiosks');
    expect(fleet).toMatchObject({
      items: [{ ...health, roomName: 'Aurora', online: true }],
      total: 1,
      offline: 0,
    });
    expectSameFields('fleet row', fleet.items[0]);
    expect(await kiosk.get('/kiosks')).toMatchObject(refusal(403, 'forbidden'));
  });

  test('lets a reassigned kiosk act in its former room until its queue is empty', async () => {
    const { id } = await schedule(slot('10:00', '11:00'));
    const { id: roomId } = await tenant.addRoom({ name: 'Borealis' });
    await admin.patch(`/kiosks/${record.id}`, { roomId });
    expect((await kiosk.get(`/kiosks/${record.id}`)).data.room.id).toBe(roomId);
    expect(await readDay()).toMatchObject(refusal(403, 'forbidden'));

    await beat({ configVersion: 2, queueSize: 1 });
    expect((await kiosk.post(`/bookings/${id}/checkin`, {})).status).toBe(200);
    await beat({ configVersion: 2 });
    expect(await kiosk.post(`/bookings/${id}/end`, {})).toMatchObject(
      refusal(403, 'forbidden'),
    );
  });

  test('lists rooms that stay free for 30 minutes, nearest first', async () => {
    await tenant.addRoom({ name: 'Attic', floor: 5 });
    const near = await tenant.addRoom({ name: 'Near' });
    const soon = await tenant.addRoom({ name: 'Soon taken' });
    await schedule({ roomId: near.id, ...slot('10:30', '11:00') });
    await schedule({ roomId: soon.id, ...slot('10:29', '11:00') });
    const { items } = (await kiosk.get(`/rooms/${room.id}/nearby`)).data;
    expect(items).toMatchObject([
      { name: 'Near', freeUntil: at('10:30') },
      { name: 'Attic', freeUntil: null },
    ]);
    expectSameFields('nearby room', items[0]);
  });

  test('confirms a desk once, judging its code at the scan time', async () => {
    const today = await tenant.deskCode('2027-03-09');
    const tomorrow = await tenant.deskCode('2027-03-10');
    const scan = (code, time = '10:00') =>
      kiosk.post('/desk-bookings/confirm', { ...code, at: at(time) });
    backend.clock.freeze(at('10:05'));

    expect(await scan(today, '10:01')).toMatchObject(
      refusal(409, 'code_expired'),
    );
    expect(await scan(tomorrow)).toMatchObject(refusal(409, 'not_today'));
    expect((await scan(today)).data).toMatchObject({
      status: 'confirmed',
      deskName: expect.any(String),
      floor: 3,
    });
    expect(await scan(today)).toMatchObject(refusal(409, 'already_confirmed'));
  });

  test('turns a recording into an intent', async () => {
    const form = new FormData();
    form.append(
      'audio',
      new Blob(['RIFF....WAVE'], { type: 'audio/wav' }),
      'voice.wav',
    );
    const { status, data } = await kiosk.post('/voice', form);
    expect(status).toBe(201);
    expect(data).toMatchObject({ intent: 'bookNow', durationMin: 30 });
    expectSameFields('voice request', data);
  });

  test('keeps tenants apart', async () => {
    const other = await backend.addTenant();
    const theirs = await other.addRoom({ name: 'Cedar' });
    expect(await readDay(theirs.id)).toMatchObject(refusal(404, 'not_found'));
    expect(
      await other.client(record.deviceToken).get(`/kiosks/${record.id}`),
    ).toMatchObject(refusal(401, 'unauthorized'));
  });
});
