import { createCaldavThreads } from '../../src/calendars/providers/caldavThreads.js';
import { createProvider } from '../../src/calendars/providers/index.js';
import { vcalendar, vevent } from './support/ical.js';

const SERVER = 'https://dav.example';
const WINDOW = { from: Date.parse('2027-03-02'), to: Date.parse('2027-03-03') };
const threads = createCaldavThreads();
afterAll(threads.close);

const read = (answer, resourceId = `${SERVER}/atlas%40rooms.example/main`) =>
  createProvider(
    { provider: 'caldav', url: SERVER, username: 'rooms', password: 'secret' },
    {
      outbound: { fetch: async () => new Response(answer) },
      onThread: threads.forTenant('one'),
    },
  ).read({ resourceId, timezone: 'UTC' }, WINDOW);

const multistatus = (...responses) =>
  `<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">${responses.join(
    '',
  )}</multistatus>`;

const file = (name, data) => `
  <response><href>${name}</href><propstat>
    <prop><getetag>"1"</getetag><c:calendar-data>${data}</c:calendar-data></prop>
    <status>HTTP/1.1 200 OK</status>
  </propstat></response>`;

const meeting = (...lines) =>
  vcalendar(vevent('DTSTART:20270302T090000Z', 'DURATION:PT1H', ...lines));

test('a bad file loses no other, and one the room declined is left out', async () => {
  const declined = 'ATTENDEE;PARTSTAT=DECLINED:mailto:Atlas@rooms.example';
  const answer = multistatus(
    file('bad', 'BEGIN:VCALENDAR'),
    file('declined', meeting(declined)),
    file('good', meeting()),
  );
  expect(await read(answer)).toMatchObject({
    events: [{ id: 'good' }],
    problems: [{ id: 'bad' }],
  });
});

test.each([
  ['a web page', '<html>Sign in</html>'],
  ['nothing', ''],
  ['half an answer', multistatus(file('a', meeting())).slice(0, -14)],
  [
    'a list that the server cut short',
    multistatus(
      file('a', meeting()),
      '<response><href>./</href><status>HTTP/1.1 507 Insufficient Storage</status></response>',
    ),
  ],
])('%s is not taken for the whole calendar', (_name, answer) =>
  expect(read(answer)).rejects.toThrow(/not that of a calendar/),
);

test('the password is sent to no other server', () =>
  expect(read(multistatus(), 'https://other.example/a/')).rejects.toThrow(
    `must be on ${SERVER}`,
  ));

test('an empty calendar is read as empty', () =>
  expect(read('<multistatus xmlns="DAV:" />\n')).resolves.toEqual({
    events: [],
    problems: [],
  }));
