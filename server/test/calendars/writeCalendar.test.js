import { readCalendar } from '../../src/calendars/ical/readCalendar.js';
import {
  newCalendar,
  withEnd,
  withRoomFreed,
} from '../../src/calendars/ical/writeCalendar.js';
import { vcalendar, vevent, vtimezone } from './support/ical.js';

const isRoom = address => address === 'atlas@rooms.example';

const read = text =>
  readCalendar(text, {
    timezone: 'America/New_York',
    from: Date.parse('2027-03-01'),
    to: Date.parse('2027-04-10'),
    isRoom,
  }).events.sort((a, b) => a.start - b.start);

const brief = events => events.map(({ id, start, end }) => [id, start, end]);

const series = (start, ...lines) =>
  vevent('UID:a', `DTSTART${start}`, 'RRULE:FREQ=DAILY;COUNT=3', ...lines);
const TIMED = [':20270327T100000Z', 'DURATION:PT1H'];
const GUEST = 'ATTENDEE:mailto:employee@people.example';
const moved = id =>
  vevent('UID:a', `RECURRENCE-ID${id}`, 'DTSTART:20270328T150000Z', TIMED[1]);

describe.each([
  ['in UTC', [series(...TIMED)]],
  ['in a zone', [series(';TZID=Europe/Berlin:20270327T100000', TIMED[1])]],
  ['floating', [series(':20270327T100000', TIMED[1])]],
  ['all-day', [series(';VALUE=DATE:20270313')]],
  ['with attendees', [series(...TIMED, GUEST)]],
  ['with a moved occurrence', [series(...TIMED), moved(':20270328T100000Z')]],
  [
    'in a custom zone',
    [
      vtimezone('Zone: one', '+0100', '+0200'),
      series(';TZID="Zone: one":20270327T100000', TIMED[1]),
    ],
  ],
])('a series %s', (_name, blocks) => {
  const events = read(vcalendar(...blocks));

  test.each([0, 1, 2])('changes only occurrence %i', index => {
    const event = events[index];
    const end = event.start + 20 * 60_000;
    expect(brief(read(withEnd(event.raw, end)))).toEqual(
      brief(events.with(index, { ...event, end })),
    );
    expect(brief(read(withRoomFreed(event.raw, isRoom)))).toEqual(
      brief(events.toSpliced(index, 1)),
    );
  });
});

const single = (...lines) =>
  read(vcalendar(vevent('UID:a', `DTSTART${TIMED[0]}`, TIMED[1], ...lines)))[0];

test('a write returns every other line as it was', () => {
  const lines = ['X-NOTE;A="b:c":d\\,e,f', 'BEGIN:VALARM\r\nEND:VALARM', GUEST];
  const event = single(...lines);
  const written = withEnd(event.raw, event.end + 60_000);
  lines.forEach(line => expect(written).toContain(line));
});

test('only an event without attendees is deleted', () => {
  expect(withRoomFreed(single().raw, isRoom)).toBeNull();

  const room = 'ATTENDEE;PARTSTAT=ACCEPTED:mailto:atlas@rooms.example';
  const kept = withRoomFreed(single(GUEST, room).raw, isRoom);
  expect(kept.split('\r\n')).toEqual(
    expect.arrayContaining([
      GUEST,
      room.replace('ACCEPTED', 'DECLINED'),
      TIMED[1],
      'TRANSP:TRANSPARENT',
    ]),
  );
  expect(read(kept)).toEqual([]);
});

test('a meeting marked free holds the room again once it is moved', () => {
  const freed = withRoomFreed(single(GUEST).raw, isRoom);
  const [event] = read(freed.replace(TIMED[0], ':20270327T140000Z'));
  expect(event.start).toBe(Date.parse('2027-03-27T14:00Z'));
  expect(read(withRoomFreed(event.raw, isRoom))).toEqual([]);
});

test("freeing the room leaves the guests' meeting all-day", () => {
  const [, { raw }] = read(vcalendar(series(';VALUE=DATE:20270313', GUEST)));
  expect(withRoomFreed(raw, isRoom).match(/^DT.*/gm)).toEqual([
    'DTSTART;VALUE=DATE:20270313',
    'DTSTART;VALUE=DATE:20270314',
    'DTEND;VALUE=DATE:20270315',
  ]);
});

test('an occurrence that also sets later ones is left alone', () => {
  const range = moved(';RANGE=THISANDFUTURE:20270328T100000Z');
  const [, { raw, end }] = read(vcalendar(series(...TIMED), range));
  expect(() => withEnd(raw, end + 60_000)).toThrow(/later ones/);
  expect(() => withRoomFreed(raw, isRoom)).toThrow(/later ones/);
});

test('a title stays text', () => {
  const booking = {
    bookingId: '0b0e7a52-3c1d-4f6e-8a9b-123456789abc',
    title: 'a;b,c\\d\r\nRRULE:FREQ=DAILY\rEND:VEVENT',
    start: Date.parse('2027-03-26T10:00Z'),
    end: Date.parse('2027-03-26T10:30Z'),
  };
  expect(read(newCalendar(booking, booking.start))).toMatchObject([
    { ...booking, title: 'a;b,c\\d RRULE:FREQ=DAILY END:VEVENT' },
  ]);
});
