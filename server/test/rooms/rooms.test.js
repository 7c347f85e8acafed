import { untilBlocked } from '../support/locks.js';
import { at, refusal, setUpOffice } from '../support/office.js';

const office = setUpOffice({ name: 'Harbour', zone: 'east' });

test('a new room joins the first site, with check-in off', () => {
  expect(office.room).toMatchObject({
    siteName: 'Main office',
    timezone: 'Europe/Berlin',
    checkInRequired: false,
    autoReleaseMinutes: 10,
  });
});

test('names and zones are checked', async () => {
  const { api } = office.tenant;
  const room = { name: ' harbour ', floor: 1, capacity: 2 };
  expect(refusal(await api.post('/rooms', room))).toBe('409 name_taken');
  const site = { name: 'Olympus', timezone: 'Mars/Olympus' };
  expect(refusal(await api.post('/sites', site))).toBe('400 invalid');
});

test.each([
  ['', ['Harbour', 'Zürich 2', 'Zürich 10']],
  ['ZURICH', ['Zürich 2', 'Zürich 10']],
  [' office  harb ', ['Harbour']],
  ['_', []],
  ['\\', []],
])('a search for "%s" finds %j', async (search, names) => {
  await office.tenant.addRoom({ name: 'Zürich 10' });
  await office.tenant.addRoom({ name: 'Zürich 2' });
  const { items } = await office.tenant.api.ok.get(
    `/rooms?${new URLSearchParams({ search })}`,
  );
  expect(items.map(room => room.name)).toEqual(names);
});

test('deleting a room in use says so first', async () => {
  const { tenant, room, kiosk } = office;
  await office.book('12:00', '13:00');
  expect((await tenant.api.delete(`/rooms/${room.id}`)).body).toMatchObject({
    code: 'in_use',
    detail: 'Harbour has 1 tablet and 1 future booking.',
  });
  expect(refusal(await tenant.api.delete(`/sites/${room.siteId}`))).toBe(
    '409 in_use',
  );
  await tenant.api.ok.delete(`/rooms/${room.id}?force=true`);
  expect(refusal(await kiosk.api.get(`/kiosks/${kiosk.id}`))).toBe(
    '401 device_revoked',
  );
  expect(
    (await tenant.api.delete(`/sites/${room.siteId}`)).body.detail,
  ).toMatch(/at least one/);
});

test('a change to its room, site or tenant reaches a kiosk and the audit log', async () => {
  const { tenant, room, kiosk } = office;
  const admin = await tenant.as('consoleAdmin', {
    email: 'admin@works.example',
  });
  await admin.ok.patch(`/rooms/${room.id}`, { name: 'Quay' });
  await admin.ok.patch(`/sites/${room.siteId}`, { timezone: 'asia/tokyo' });
  await admin.ok.patch('/tenant', { defaultLanguage: 'fr' });
  expect(await kiosk.api.ok.get(`/kiosks/${kiosk.id}`)).toMatchObject({
    configVersion: 4,
    room: { name: 'Quay', timezone: 'Asia/Tokyo' },
    tenant: { defaultLanguage: 'fr' },
  });
  const { items } = await admin.ok.get('/audit-events?limit=3');
  expect(items).toMatchObject(
    ['tenant', 'site', 'room'].map(thing => ({
      action: `${thing}.changed`,
      actor: 'admin@works.example',
    })),
  );
});

describe('a request that waits on another', () => {
  const during = async (write, request) => {
    const { answer } = await office.tenant.db.transact(async tx => {
      await write(tx);
      const pending = { answer: request() };
      await untilBlocked(office.server.ownerSql);
      return pending;
    });
    return answer;
  };

  test('a check-in survives its room changing site', async () => {
    const meeting = await office.book('10:20', '11:00');
    const site = await office.tenant.api.ok.post('/sites', {
      name: 'Annex',
      timezone: 'UTC',
    });
    const answer = await during(
      tx => tx`update rooms set site_id = ${site.id}`,
      () => office.tap(meeting, 'checkin'),
    );
    expect(answer.body.status).toBe('checkedIn');
  });

  test('deleting a room sees the kiosk being paired to it', async () => {
    const { id } = await office.tenant.addRoom();
    const answer = await during(
      tx => tx`update kiosks set room_id = ${id}`,
      () => office.tenant.api.delete(`/rooms/${id}`),
    );
    expect(refusal(answer)).toBe('409 in_use');
  });
});

describe('nearby', () => {
  const nearby = (query = '') =>
    office.kiosk.api.ok.get(`/rooms/${office.room.id}/nearby?${query}`);
  const add = async (name, floor, zone, start, end) => {
    const room = await office.tenant.addRoom({
      name,
      floor,
      zone,
      checkInRequired: true,
    });
    if (start) {
      await office.tenant.book(room, at(start), at(end));
    }
    return room;
  };

  test('rooms free for 30 minutes come nearest first', async () => {
    await add('Upstairs', 4, 'east');
    await add('West', 3, 'west', '10:51', '12:00');
    await add('Next door', 3, 'east');
    await add('Busy', 3, 'east', '05:00', '11:00');
    await add('Soon busy', 3, 'east', '10:50', '12:00');
    const first = await nearby('limit=2');
    expect(first.items).toMatchObject([
      { name: 'Next door', freeUntil: null },
      { name: 'West', freeUntil: at('10:51') },
    ]);
    expect((await nearby(`cursor=${first.nextCursor}`)).items).toMatchObject([
      { name: 'Upstairs' },
    ]);
  });

  test('pages of any size list the same rooms, above and below alike', async () => {
    await add('Zeta', 4, 'west');
    await add('Far', 7, 'east');
    await add('Taken', 3, 'east', '05:00', '11:00');
    await add('Room 10', 4, 'west');
    await add('Room 9', 2, 'west');
    await add('Room 09', 2, 'west');
    await add('Same wing', 2, 'east');
    for (const limit of [1, 2, 3, 4, 5]) {
      let page = await nearby(`limit=${limit}`);
      const rooms = [...page.items];
      while (page.nextCursor) {
        page = await nearby(`limit=${limit}&cursor=${page.nextCursor}`);
        rooms.push(...page.items);
      }
      expect(rooms.map(({ name }) => name).join(', ')).toBe(
        'Same wing, Room 09, Room 9, Room 10, Zeta, Far',
      );
    }
  });

  test('a released slot is not offered while its kiosk may hold a check-in', async () => {
    const kiosk = await office.tenant.pair(
      await add('Quiet', 3, 'east', '10:30', '12:00'),
    );
    office.moveTo('10:39');
    await office.heartbeat({}, kiosk);
    office.moveTo('10:41');
    await office.server.sweep();
    await office.heartbeat({ queueSize: 1 }, kiosk);
    expect((await nearby()).items).toEqual([]);
    office.moveTo('10:45');
    await office.server.sweep();
    expect((await nearby()).items).toEqual([]);
    await office.heartbeat({}, kiosk);
    expect((await nearby()).items).toMatchObject([{ name: 'Quiet' }]);
  });
});
