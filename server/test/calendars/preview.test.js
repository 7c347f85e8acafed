import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { previewCalendar } from '../../src/calendars/preview.js';
import { vcalendar, vevent } from './support/ical.js';

const SAMPLES = resolve(process.env.CALENDAR_SAMPLES ?? '../shared/calendars');
const DAY = { timezone: 'Europe/Berlin', from: '2027-03-14', to: '2027-03-15' };
let folder;
let file;

const runNode = async (TZ, ...args) => {
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    env: { TZ },
  });
  return JSON.parse(stdout);
};

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'sidelight-'));
  file = join(folder, 'room.ics');
  // New York's clocks skip 02:30 on this day.
  const event = vevent(
    'SUMMARY:Handover',
    'DTSTART;TZID=Europe/Berlin:20270314T023000',
    'DTEND:20270314T033000',
  );
  await writeFile(file, `\ufeff${vcalendar(event)}`);
});
afterAll(() => rm(folder, { recursive: true }));

test("the command gives the room's times on a server in another zone", async () => {
  const flags = Object.entries(DAY).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const command = ['server/src/operator/cli.js', 'calendar', 'preview', file];
  const { items } = await runNode(
    'America/New_York',
    ...command,
    ...flags,
    '--json',
  );
  expect(items).toEqual([
    {
      start: '2027-03-14T01:30:00.000Z',
      end: '2027-03-14T02:30:00.000Z',
      title: 'Handover',
      isPrivate: false,
      joinUrl: null,
    },
  ]);
});

test.each([
  [{ timezone: 'Berlin' }, /not a time zone/],
  [{ from: '2027-02-30' }, /not a time such as/],
  [{ from: '01/02/2027' }, /not a time such as/],
  [{ to: '2027-03-14T00:00+01:00' }, /must come after/],
])('refuses %j', (options, message) =>
  expect(previewCalendar(file, { ...DAY, ...options })).rejects.toThrow(
    message,
  ),
);

// Other projects' files keep their own licences, so they are not in this one.
(existsSync(SAMPLES) ? test : test.skip).each([
  'UTC',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
])('public samples give their busy times on a server in %s', async zone => {
  const cases = JSON.parse(readFileSync(join(SAMPLES, 'expected.json')));
  const calls = cases.map(each => [
    join(SAMPLES, each.file),
    { timezone: each.zone, from: each.from, to: each.to },
  ]);
  const script = `
    import { previewCalendar } from './server/src/calendars/preview.js';
    const reads = ${JSON.stringify(
      calls,
    )}.map(call => previewCalendar(...call));
    console.log(JSON.stringify(await Promise.all(reads)));`;
  const results = await runNode(zone, '--input-type=module', '-e', script);
  expect(
    results.map(({ items }) => items.map(({ start, end }) => [start, end])),
  ).toEqual(cases.map(({ busy }) => busy));
});
