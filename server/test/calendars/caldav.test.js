import { createCaldavThreads } from '../../src/calendars/providers/caldavThreads.js';
import { createProvider } from '../../src/calendars/providers/index.js';
import { vcalendar, vevent } from './support/ical.js';

const SERVER = 'https://dav.example';
const WINDOW = { from: Date.parse('2027-03-02'), to: Date.parse('2027-03-03') };
const threads = createCaldavThreads();
afterAll(threads.close);

const connect = answerTo =>
  createProvider(
    { provider: 'caldav', url: SERVER, username: 'rooms', password: 'secret' },
    {
      outbound: { fetch: async (url, { method }) => answerTo(method, url) },
      onThread: threads.forTenant('one'),
    },
  );

const xml = text =>
  new Response(text, { headers: { 'content-type': 'text/xml' } });

const read = (
  answer,
  resourceId = `${SERVER}/atlas%40rooms.example/main`,
  kind = '<c:calendar/>',
) =>
  connect(method =>
    xml(
      method === 'REPORT'
        ? answer
        : folder(`<resourcetype>${kind}</resourcetype>`),
    ),
  ).read({ resourceId, timezone: 'UTC' }, WINDOW);

const multistatus = (...responses) =>
  `<multistatus xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">${responses.join(
    '',
  )}</multistatus>`;

const entry = (name, properties) => `
  <response><href>${name}</href><propstat>
    <prop>${properties}</prop><status>HTTP/1.1 200 OK</status>
  </propstat></response>`;

const file = (name, data) =>
  entry(
    name,
    `<getetag>"1"</getetag><c:calendar-data>${data}</c:calendar-data>`,
  );

const folder = properties => multistatus(entry('/dav/', properties));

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

test('a person who owns the calendar does not decline for the room', async () => {
  const owner =
    'ATTENDEE;CUTYPE=INDIVIDUAL;PARTSTAT=DECLINED:mailto:admin@people.example';
  const answer = multistatus(file('a', meeting(owner)));
  expect((await read(answer, `${SERVER}/admin/atlas`)).events).toHaveLength(1);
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

test('a folder that is no calendar is not read as an empty one', () =>
  expect(
    read(multistatus(), `${SERVER}/dav/`, '<collection/>'),
  ).rejects.toThrow(/is not a calendar/));

test("calendars are found from the server's name alone", async () => {
  const everything = folder(`
    <current-user-principal><href>/dav/</href></current-user-principal>
    <c:calendar-home-set><href>/dav/</href></c:calendar-home-set>
    <resourcetype><c:calendar/></resourcetype><displayname>Atlas</displayname>`);
  const provider = connect((_method, url) =>
    url === SERVER ? new Response('', { status: 405 }) : xml(everything),
  );
  expect(await provider.listRooms()).toEqual([
    { resourceId: `${SERVER}/dav/`, name: 'Atlas' },
  ]);
});
