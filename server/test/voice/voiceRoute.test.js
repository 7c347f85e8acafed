import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY } from '@sidelight/rules';
import { startServer } from '../support/server.js';

const AUDIO = 'the bytes of a recording';

let speech;
let server;
let tenant;
let kiosk;
let received;
let answer;

const formOf = parts => {
  const form = new FormData();
  Object.entries(parts).forEach(([name, value]) => form.set(name, value));
  return form;
};

const send = async (
  { api },
  body = formOf({ audio: new Blob([AUDIO]) }),
  headers,
) => {
  const response = await fetch(`${api.baseUrl}/voice`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${api.token}`, ...headers },
  });
  return { status: response.status, ...(await response.json()) };
};
const says = text => response => response.end(JSON.stringify({ text }));
const stored = () => tenant.db.read(sql => sql`select * from voice_requests`);
const pairIn = async owner => owner.pair(await owner.addRoom());

beforeAll(async () => {
  speech = createServer(async (request, response) => {
    const { headers } = request;
    received.push(await new Response(request, { headers }).formData());
    answer(response);
  });
  await once(speech.listen(0, '127.0.0.1'), 'listening');
  const SPEECH_URL = `http://127.0.0.1:${speech.address().port}/inference`;
  server = await startServer({ env: { SPEECH_URL } });
});
afterAll(async () => {
  await server.close();
  speech.close().closeAllConnections();
});
beforeEach(async () => {
  received = [];
  answer = says(' Book for\n 30 minutes.\n');
  tenant = await server.addTenant();
  kiosk = await pairIn(tenant);
});

test('a recording becomes a transcript and an intent, and only those are stored', async () => {
  const { status, ...request } = await send(kiosk);
  expect(status).toBe(201);
  expect(request).toMatchObject({
    kioskId: kiosk.id,
    transcript: 'Book for 30 minutes.',
    intent: 'bookNow',
    durationMin: 30,
  });
  expect(await received[0].get('file').text()).toBe(AUDIO);
  expect(JSON.parse(JSON.stringify(await stored()))).toEqual([request]);
});

test('it is heard in the kiosk’s language, or else the tenant’s', async () => {
  const admin = await tenant.as('consoleAdmin');
  await admin.ok.patch('/tenant', { defaultLanguage: 'de' });
  answer = says('Noch eine Viertelstunde, bitte.');
  expect(await send(kiosk)).toMatchObject({
    intent: 'extend',
    durationMin: 15,
  });

  await tenant.api.ok.patch(`/kiosks/${kiosk.id}`, { language: 'fr' });
  await send(kiosk);
  expect(received.map(form => form.get('language'))).toEqual(['de', 'fr']);
});

test.each([
  ['silence', ' [BLANK_AUDIO]\n', ''],
  ['control characters', 'a\0b', 'a b'],
  ['a loop', 'book '.repeat(1000), 'book '.repeat(100)],
])('%s is unknown', async (_, text, transcript) => {
  answer = says(text);
  expect(await send(kiosk)).toMatchObject({
    status: 201,
    transcript,
    intent: 'unknown',
    durationMin: null,
  });
});

test.each([
  [
    'an error under 200',
    response => response.end('{"error":"FFmpeg conversion failed."}'),
  ],
  [
    'an error under 500',
    response => response.writeHead(500).end('{"text":"book"}'),
  ],
  ['a web page', response => response.end('<html>')],
  ['a dropped connection', response => response.destroy()],
])('%s from the speech service is a 502', async (_, fail) => {
  answer = fail;
  expect(await send(kiosk)).toMatchObject({
    status: 502,
    code: 'speech_failed',
  });
  expect(await stored()).toHaveLength(0);
});

test('a bad upload is refused before it reaches the speech service', async () => {
  const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
  const opening =
    '--b\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n';
  const uploads = [
    [formOf({})],
    [formOf({ audio: 'text' })],
    [formOf({ audio: new Blob([]) })],
    [formOf({ file: new Blob([AUDIO]) })],
    ['{"audio":"x"}', { 'content-type': 'application/json' }],
    ['no boundary', { 'content-type': 'multipart/form-data' }],
    ['no parts', multipart],
    [opening, multipart],
    [`${opening}\r\ncut short`, multipart],
  ];
  for (const upload of uploads) {
    expect(await send(kiosk, ...upload)).toMatchObject({
      status: 400,
      code: 'invalid',
    });
  }
  const huge = formOf({ audio: new Blob([Buffer.alloc(2 ** 20 + 1)]) });
  expect(await send(kiosk, huge)).toMatchObject({
    status: 413,
    code: 'too_large',
  });
  expect(received).toEqual([]);
});

test('nothing is heard while voice is off for the kiosk or the server', async () => {
  await tenant.api.ok.patch(`/kiosks/${kiosk.id}`, { voiceEnabled: false });
  expect(await send(kiosk)).toMatchObject({ code: 'voice_off' });

  const mute = await startServer({ database: server.database });
  const refusal = await send(await pairIn(await mute.addTenant()));
  await mute.close();
  expect(refusal).toMatchObject({
    code: 'voice_off',
    detail: 'This server has no SPEECH_URL.',
  });
  expect(received).toEqual([]);
});

test('one tenant cannot fill the speech service’s line', async () => {
  const held = [];
  const sends = [];
  await new Promise(resolve => {
    answer = response => held.push(response) === 4 && resolve();
    sends.push(send(kiosk), send(kiosk), send(kiosk), send(kiosk));
  });
  answer = says('check in');
  expect(await send(kiosk)).toMatchObject({ status: 429 });
  expect(await send(await pairIn(await server.addTenant()))).toMatchObject({
    status: 201,
  });

  held.forEach(answer);
  await Promise.all(sends);
  expect(await send(kiosk)).toMatchObject({ status: 201 });
});

test('a transcript is deleted after seven days', async () => {
  await send(kiosk);
  for (const [days, kept] of [
    [6, 1],
    [1, 0],
  ]) {
    server.clock.advance(days * DAY);
    await server.sweep();
    expect(await stored()).toHaveLength(kept);
  }
});
