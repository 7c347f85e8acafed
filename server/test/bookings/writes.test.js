import { randomUUID } from 'node:crypto';
import { at, refusal, setUpOffice } from '../support/office.js';

const office = setUpOffice();
const { book, tap: act } = office;
const slot = (start, end, rest) => ({
  roomId: office.room.id,
  start: at(start),
  end: at(end),
  ...rest,
});

describe('creating', () => {
  test('a kiosk books checked in, and an API key books scheduled', async () => {
    const tapped = await office.kiosk.api.post(
      '/bookings',
      slot('10:20', '10:50'),
    );
    expect(tapped.status).toBe(201);
    expect(tapped.body).toMatchObject({
      status: 'checkedIn',
      source: 'kiosk',
      title: 'Ad-hoc meeting',
      checkedInAt: at('10:20:40'),
    });
    const ahead = await book('10:50', '12:00');
    expect(ahead).toMatchObject({ status: 'scheduled', source: 'api' });
    expect(await office.tenant.api.ok.get(`/bookings/${ahead.id}`)).toEqual(
      ahead,
    );
  });

  test('an overlap is a conflict, with a months-long booking too', async () => {
    await office.tenant.book(office.room, '2027-01-01T00:00:00Z', at('10:30'));
    const answer = await office.kiosk.api.post(
      '/bookings',
      slot('10:20', '10:50'),
    );
    expect(refusal(answer)).toBe('409 conflict');
  });

  test.each([
    ['10:23', '10:53', {}],
    ['10:18', '10:48', {}],
    ['10:20', '11:21', {}],
    ['10:20', '10:20', {}],
    ['14:00', '14:30', { at: at('14:00') }],
    ['10:20', '10:50', { source: 'api' }],
  ])('a kiosk may not book %s to %s with %j', async (start, end, rest) => {
    const answer = await office.kiosk.api.post(
      '/bookings',
      slot(start, end, rest),
    );
    expect(refusal(answer)).toBe('400 invalid');
  });

  test.each(['2027-03-10T12:00+01:00', '2027-03-10T16:30:00.000000+0530'])(
    'the time %s is read',
    async start => {
      const body = slot('12:00', '13:00', { start });
      expect((await office.tenant.api.ok.post('/bookings', body)).start).toBe(
        at('12:00'),
      );
    },
  );

  test('a tap is judged at its own time, for seven days', async () => {
    const tap = slot('09:00', '09:30', { at: at('09:00:10') });
    office.server.clock.freeze('2027-03-17T09:01:00+01:00');
    expect(refusal(await office.kiosk.api.post('/bookings', tap))).toBe(
      '400 invalid',
    );
    office.server.clock.freeze('2027-03-17T09:00:00+01:00');
    expect((await office.kiosk.api.ok.post('/bookings', tap)).checkedInAt).toBe(
      tap.at,
    );
  });

  test.each([
    [{ start: '2027-03-10T10:00:00' }, /^start must be a time .* offset/],
    [{ end: '2027-02-30T10:00:00Z' }, /^end must/],
    [{ title: null }, /^title must be string/],
    [{ title: 'x'.repeat(201) }, /^title must not have more than 200/],
    [{ title: 'a\0b' }, /not text/],
    [{ joinUrl: 'ftp://files.example/a' }, /^joinUrl must be an http/],
    [{ organizer: 'Design team' }, /unknown field, organizer/],
  ])('%j is refused in plain words', async (fields, detail) => {
    const body = slot('12:00', '13:00', fields);
    expect(
      (await office.tenant.api.post('/bookings', body)).body,
    ).toMatchObject({
      status: 400,
      code: 'invalid',
      detail: expect.stringMatching(detail),
    });
  });
});

describe('acting on a booking', () => {
  test('extending checks the meeting in, up to the next one', async () => {
    const meeting = await book('10:00', '10:30');
    await book('10:45', '11:00');
    const extend = minutes => act(meeting, 'extend', { minutes });
    expect(refusal(await extend(30))).toBe('409 conflict');
    expect((await extend(15)).body).toMatchObject({
      end: at('10:45'),
      status: 'checkedIn',
      version: 2,
    });
  });

  test('after End now the same minute can be booked again', async () => {
    const meeting = await book('10:00', '11:00');
    expect((await act(meeting, 'end')).body).toMatchObject({
      status: 'ended',
      end: at('10:20:40'),
    });
    const again = await office.kiosk.api.post(
      '/bookings',
      slot('10:20', '10:50'),
    );
    expect(again.status).toBe(201);
  });

  test('an action on a meeting that has changed is refused', async () => {
    const meeting = await book('10:00', '11:00');
    const seen = { start: meeting.start, end: meeting.end };
    await act(meeting, 'extend', { minutes: 15, seen });
    expect(refusal(await act(meeting, 'end', { seen }))).toBe('409 changed');
  });

  test('a later meeting can only be looked at', async () => {
    const meeting = await book('13:00', '14:00');
    expect(refusal(await act(meeting, 'checkin'))).toBe(
      '409 check_in_not_open',
    );
    expect(refusal(await act(meeting, 'end'))).toBe('409 not_running');
  });

  test("an API key's tap time is not honoured", async () => {
    const { id } = await book('10:00', '11:00');
    const answer = await office.tenant.api.post(`/bookings/${id}/checkin`, {
      at: at('10:05'),
    });
    expect(refusal(answer)).toBe('409 check_in_closed');
  });

  test('cancelling frees the slot', async () => {
    const { id } = await book('13:00', '14:00');
    const cancelled = await office.tenant.api.ok.delete(`/bookings/${id}`);
    expect(cancelled.status).toBe('cancelled');
    expect(await office.tenant.api.ok.delete(`/bookings/${id}`)).toEqual(
      cancelled,
    );
    expect((await book('13:00', '14:00')).status).toBe('scheduled');
  });
});

describe('Idempotency-Key', () => {
  const newKey = () => ({ 'idempotency-key': randomUUID() });

  test('simultaneous repeats have one effect and one answer', async () => {
    const meeting = await book('10:00', '11:00');
    const key = newKey();
    const answers = await Promise.all(
      Array.from({ length: 12 }, () =>
        act(meeting, 'extend', { minutes: 15 }, key),
      ),
    );
    const stored = await office.tenant.api.ok.get(`/bookings/${meeting.id}`);
    expect(stored.end).toBe(at('11:15'));
    expect(answers.map(({ body }) => body)).toEqual(Array(12).fill(stored));
  });

  test('a refusal stands, even when the slot has come free', async () => {
    const { id } = await book('10:30', '11:00');
    const request = ['/bookings', slot('10:20', '10:50'), newKey()];
    expect(refusal(await office.kiosk.api.post(...request))).toBe(
      '409 conflict',
    );
    await office.tenant.api.ok.delete(`/bookings/${id}`);
    expect(refusal(await office.kiosk.api.post(...request))).toBe(
      '409 conflict',
    );
  });

  test('a repeat may list its fields in another order', async () => {
    const key = newKey();
    const { roomId, start, end } = slot('12:00', '13:00');
    const post = body => office.tenant.api.ok.post('/bookings', body, key);
    expect(await post({ roomId, start, end })).toEqual(
      await post({ end, start, roomId }),
    );
  });

  test('one key cannot serve two requests', async () => {
    const key = newKey();
    await office.tenant.api.ok.post('/bookings', slot('12:00', '13:00'), key);
    const other = await office.tenant.api.post(
      '/bookings',
      slot('13:00', '14:00'),
      key,
    );
    expect(refusal(other)).toBe('422 idempotency_mismatch');
  });
});
