import fc from 'fast-check';
import { CalendarError } from '../../src/calendars/CalendarError.js';
import { readCalendar } from '../../src/calendars/ical/readCalendar.js';
import { periods, vcalendar, vevent, vtimezone } from './support/ical.js';

// Berlin's clocks go forward on 28 March 2027.
const WINDOW = {
  timezone: 'Europe/Berlin',
  from: Date.parse('2027-03-25T00:00Z'),
  to: Date.parse('2027-04-01T00:00Z'),
};
const read = (...blocks) => readCalendar(vcalendar(...blocks), WINDOW);

const at = (day, zone = 'Europe/Berlin', hour = '10') => [
  `DTSTART;TZID=${zone}:202703${day}T${hour}0000`,
  'DURATION:PT30M',
];
const daily = (...lines) =>
  vevent('UID:a', ...at(26), 'RRULE:FREQ=DAILY;COUNT=3', ...lines);
const override = (id, ...lines) =>
  vevent('UID:a', `RECURRENCE-ID${id}`, ...lines);
const GOOD = vevent('UID:good', ...at(26));
const [FRI, SAT, SUN] = [
  '03-26 09:00/03-26 09:30',
  '03-27 09:00/03-27 09:30',
  '03-28 08:00/03-28 08:30',
];

// prettier-ignore
test.each([
  ['a series keeps its wall time across a clock change', [daily()], [FRI, SAT, SUN]],
  ['an EXDATE in another zone', [daily('EXDATE;TZID=Asia/Tokyo:20270327T180000')], [FRI, SUN]],
  ['an EXDATE that is only a date', [daily('EXDATE:20270327')], [FRI, SUN]],
  ['a cancelled occurrence', [daily(), override(':20270327T090000Z', ...at(27), 'STATUS:CANCELLED')], [FRI, SUN]],
  ['a moved occurrence before its series', [override(':20270327T090000Z', ...at(30)), daily()], [FRI, SUN, '03-30 08:00/03-30 08:30']],
  ['an occurrence moved in from later', [vevent('UID:a', 'DTSTART:20270601T090000Z', 'DURATION:PT1H', 'RRULE:FREQ=DAILY'), override(':20270602T090000Z', ...at(26))], [FRI]],
  ['an occurrence without its series', [override(':20270327T090000Z', ...at(27))], [SAT]],
  ['this and later occurrences moved', [daily(), override(';RANGE=THISANDFUTURE:20270327T090000Z', ...at(27, 'Europe/Berlin', 12))], [FRI, '03-27 11:00/03-27 11:30', '03-28 10:00/03-28 10:30']],
  ['an added period', [vevent(...at(26), 'RDATE;VALUE=PERIOD:20270329T120000Z/PT2H')], [FRI, '03-29 12:00/03-29 14:00']],
  ['an UNTIL on the last start', [vevent(...at(26), 'RRULE:FREQ=DAILY;UNTIL=20270327T090000Z')], [FRI, SAT]],
  ['a weekly series from 1970', [vevent('DTSTART;TZID=Europe/Berlin:19700102T100000', 'DURATION:PT30M', 'RRULE:FREQ=WEEKLY;BYDAY=FR,SU')], [FRI, SUN]],
  ['"the 30th or the last day"', [vevent('DTSTART:20270228T090000Z', 'DURATION:PT1H', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1')], ['03-30 09:00/03-30 10:00']],
  ['the later of two versions', [vevent('UID:a', 'SEQUENCE:2', ...at(27)), vevent('UID:a', 'SEQUENCE:1', ...at(26))], [SAT]],
  ['a floating time', [vevent('DTSTART:20270326T100000', 'DTEND:20270326T103000')], [FRI]],
  ['a time that the clocks skip', [vevent(...at(28, 'Europe/Berlin', '02'))], ['03-28 01:00/03-28 01:30']],
  ['an all-day event on a 23-hour day', [vevent('DTSTART;VALUE=DATE:20270328')], ['03-27 23:00/03-28 22:00']],
  ['a date without VALUE=DATE', [vevent('DTSTART:20270326', 'DURATION:P3D')], ['03-25 23:00/03-28 22:00']],
  ['an event longer than the window', [vevent('DTSTART:20270101T000000Z', 'DTEND:20270601T000000Z')], ['01-01 00:00/06-01 00:00']],
  ['a time without a length', [vevent('DTSTART:20270326T090000Z')], []],
  ['zones named UTC and GMT', [vevent(...at(26, 'UTC', '09')), vevent(...at(28, 'GMT', '08'))], [FRI, SUN]],
  ['a zone with its maker\'s prefix', [vevent(...at(28, '/mozilla.org/20050126_1/Europe/Berlin'))], [SUN]],
  ['a Windows zone name', [vevent(...at(28, 'W. Europe Standard Time'))], [SUN]],
  ['a Windows zone label', [vevent(...at(26, '"(UTC-05:00) Eastern Time (US & Canada)"', '05'))], [FRI]],
  ['a label of cities', [vevent(...at(28, '"(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien"'))], [SUN]],
  ['a custom zone', [vtimezone('Custom', '+0100', '+0200'), vevent(...at(27, 'Custom'), 'RRULE:FREQ=DAILY;COUNT=2')], [SAT, SUN]],
  ['another zone of the same name', [vtimezone('Custom', '-0300', '-0200'), vevent(...at(26, 'Custom', '06'))], [FRI]],
  ['a free event', [vevent(...at(26), 'TRANSP:TRANSPARENT')], []],
  ['an invitation the room declined', [vevent(...at(26), 'ATTENDEE;CUTYPE=ROOM;PARTSTAT=DECLINED:mailto:a@rooms.example')], []],
  ['one that another room declined', [vevent(...at(26), 'ATTENDEE;CUTYPE=ROOM;PARTSTAT=DECLINED:mailto:a@rooms.example', 'ATTENDEE;CUTYPE=ROOM:mailto:b@rooms.example')], [FRI]],
  ['one that a person declined', [vevent(...at(26), 'ATTENDEE;PARTSTAT=DECLINED:mailto:employee@people.example')], [FRI]],
  ['overlapping events', [GOOD, vevent(...at(26))], [FRI, FRI]],
  ['garbled lines that do not decide when', [vevent(...at(26), 'ATTENDEE;CN="open:mailto:x', 'a stray line')], [FRI]],
  ['an event whose END is missing', [['BEGIN:VEVENT', ...at(27)].join('\n'), GOOD], [FRI, SAT]],
])('reads %s', (_name, blocks, expected) => {
  const result = read(...blocks);
  expect(periods(result)).toEqual(expected);
  expect(result.problems).toEqual([]);
});

// prettier-ignore
test.each([
  [['DTSTART;TZID="Europe/Berlin:20270326T100000'], /DTSTART cannot be read/],
  [['DTSTART:20270230T100000Z'], /DTSTART is not a date/],
  [['SUMMARY:No start'], /no DTSTART/],
  [['DTSTART:20270326T100000Z', 'DTEND:20270326T090000Z'], /do not make a period/],
  [at(26, 'Nowhere'), /"Nowhere" is unknown/],
  [at(26, 'BST'), /"BST" is unknown/],
  [at(26, '"(UTC+09:00) Berlin"'), /is unknown/],
  [[...at(20), 'RRULE:FREQ=SOMETIMES'], /RRULE cannot be read/],
  [[...at(20), 'RRULE:FREQ=YEARLY;BYWEEKNO=12'], /not supported/],
  [[...at(20), 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=MO'], /cut off/],
  [[...at(20), 'RRULE:FREQ=DAILY;INTERVAL=99999999999'], /not supported/],
  [['DTSTART:20270201T100000Z', 'RRULE:FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO'], /cut off/],
  [[...at(20), 'RRULE:FREQ=SECONDLY;COUNT=999999999'], /cut off/],
])('reports %j and keeps the next event', (lines, message) => {
  const result = read(vevent('UID:bad', ...lines), GOOD);
  expect(periods(result)).toEqual([FRI]);
  expect(result.problems).toEqual([
    { id: 'bad', message: expect.stringMatching(message) },
  ]);
});

test('a dense series is cut off after its first 500 occurrences', () => {
  const result = read(vevent(...at(26), 'RRULE:FREQ=MINUTELY;INTERVAL=5'));
  expect(result.events).toHaveLength(500);
  expect(result.problems[0].message).toMatch(/after 500 occurrences/);
});

test('a moved occurrence keeps its id', () => {
  const ids = result => result.events.map(({ id }) => id).sort();
  expect(ids(read(daily(), override(':20270327T090000Z', ...at(30))))).toEqual(
    ids(read(daily())),
  );
});

test('an all-day event that Exchange writes with times is all-day', () => {
  const { events } = read(
    vevent(
      'DTSTART;TZID=W. Europe Standard Time:20270326T000000',
      'DTEND;TZID=W. Europe Standard Time:20270327T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ),
    vevent(...at(26), 'X-MICROSOFT-CDO-ALLDAYEVENT:FALSE'),
  );
  expect(events.map(event => event.isAllDay)).toEqual([true, false]);
});

test.each([
  ':PRIVATE',
  ':confidential',
  ':X-UNKNOWN',
  ';X-A="open:PRIVATE',
  ':PUBLIC\nCLASS:PRIVATE',
])('CLASS%s hides a series and its changed occurrences', value => {
  const { events } = read(
    daily(`CLASS${value}`),
    override(':20270327T090000Z', ...at(30)),
  );
  expect(events.map(event => event.isPrivate)).toEqual([true, true, true]);
});

test('text is unfolded, unescaped and cut to one line of a stored length', () => {
  const [event] = read(
    vevent(
      ...at(26),
      `SUMMARY:Q2\\, plan\r\n ning\\n\u0000${'😀'.repeat(150)}`,
      'ORGANIZER;CN="Team, design":mailto:design@people.example',
      'DESCRIPTION:Join\\nhttps://meet.google.com/abc-defg-hij\\nor dial in',
    ),
  ).events;
  expect(event).toMatchObject({
    title: `Q2, planning ${'😀'.repeat(93)}`,
    organiserName: 'Team, design',
    isPrivate: false,
    joinUrl: 'https://meet.google.com/abc-defg-hij',
  });
});

test.each([
  ['a web page', '<html>Sign in</html>'],
  ['half a file', vcalendar(GOOD, daily()).slice(0, -40)],
  ['deep nesting', [...'ABCDEFGHIJ'].map(name => `BEGIN:${name}`).join('\n')],
  ['too many events', vcalendar(...Array(2001).fill(vevent(...at(26))))],
])('refuses %s', (_name, text) => {
  expect(() => readCalendar(text, WINDOW)).toThrow(CalendarError);
});

test('damage inside one event never loses another', () => {
  const lines = [...at(26), 'RRULE:FREQ=WEEKLY;BYDAY=MO,FR', 'EXDATE:20270329'];
  const text = lines.join('\r\n');
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(9), fc.string(), (i, cut, junk) => {
      const damaged = text.slice(0, i) + junk + text.slice(i + cut);
      const { events } = read(vevent('UID:bad', damaged), GOOD);
      expect(events.map(({ id }) => id)).toContain('good');
      expect(events.every(({ start, end }) => start < end)).toBe(true);
    }),
    { seed: 6, numRuns: 300 },
  );
});
