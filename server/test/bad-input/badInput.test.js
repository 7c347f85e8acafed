import { IMPORT_LIMITS } from '@sidelight/rules';
import fc from 'fast-check';
import { OutboundError } from '../../src/platform/outbound.js';
import { CALLS, CSV, callersOf, requestFor } from '../isolation/calls.js';
import {
  fieldsOf,
  routesOf,
  valueAt,
  withValueAt,
} from '../isolation/fields.js';
import { send } from '../isolation/send.js';
import { checkpoint } from '../isolation/snapshot.js';
import { twoTenants } from '../isolation/world.js';
import { listenAs, openSocket } from '../support/liveSocket.js';
import {
  anyBytes,
  anyJson,
  anyText,
  draw,
  oddValues,
  wrongValues,
} from './values.js';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=cut';
const BROKEN_BODIES = [
  [JSON_TYPE, '{"a":'],
  [JSON_TYPE, '{"__proto__":{"a":1}}'],
  [JSON_TYPE, `"${'a'.repeat(300_000)}"`],
  ['application/xml', '<a/>'],
  [
    FORM_TYPE,
    '--cut\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\ncut short',
  ],
  ['multipart/form-data', 'no boundary'],
];
const DEEP = `${'{"a":['.repeat(20_000)}${']}'.repeat(20_000)}`;

const anyBody = fc.oneof(
  anyJson.map(value => [JSON_TYPE, JSON.stringify(value)]),
  fc.tuple(
    fc.constantFrom(
      JSON_TYPE,
      FORM_TYPE,
      'text/csv',
      'text/plain',
      'application/x-www-form-urlencoded',
      ';',
    ),
    anyBytes,
  ),
);
const anyHeaders = fc.dictionary(
  fc.constantFrom(
    'authorization',
    'cookie',
    'idempotency-key',
    'user-agent',
    'x-forwarded-for',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'Bearer',
      'Bearer %ff',
      'sidelight_console=%',
      'é'.repeat(4000),
    ),
  ),
  { minKeys: 1, maxKeys: 1 },
);

const world = twoTenants();
let server, ours, routes, restore;

beforeAll(async () => {
  ({ server, ours } = world);
  routes = routesOf(server);
  restore = await checkpoint(server.ownerSql, ours);

  // A generated address may reach nothing but this test's own listeners.
  const { outbound } = server.context;
  const { fetch } = outbound;
  const own = [world.identity, world.calendar, world.receiver];
  outbound.fetch = (url, init) =>
    own.some(
      listener => URL.parse(url)?.origin === new URL(listener.url).origin,
    )
      ? fetch(url, init)
      : Promise.reject(new OutboundError('unreachable', 'It is not there.'));
});

const usualRequest = route => requestFor(route, ours, callersOf(route).at(-1));

const verdictOn = ({ status, problem }) => {
  if (status < 400) {
    return 'taken';
  }
  return status < 500 && problem?.code && problem.detail ? 'refused' : status;
};

/** What is taken is also listed, in case it was stored in a form that breaks the list. */
const expectVerdicts = async (route, requests, acceptable) => {
  const list = `GET /${route.split('/')[1]}`;
  const faults = [];
  for (const request of requests) {
    let answer = await send(server, ours, route, request);
    if (verdictOn(answer) === 'taken' && !route.startsWith('GET')) {
      if (list in CALLS) {
        answer = await send(server, ours, list, usualRequest(list));
      }
      await restore();
    }
    if (!acceptable.includes(verdictOn(answer))) {
      const { token, ...sent } = request;
      faults.push(
        [JSON.stringify(sent), answer.text].map(text => text.slice(0, 300)),
      );
    }
  }
  expect(faults).toEqual([]);
};

test('every field that a route takes has a stated limit', () => {
  const LIMITS = {
    string: ['maxLength', 'enum', 'const', 'format'],
    integer: ['maximum', 'enum'],
    array: ['maxItems'],
  };
  const unbounded = Object.keys(CALLS).flatMap(route =>
    fieldsOf(routes[route])
      .filter(({ schema }) =>
        LIMITS[[schema.type].flat()[0]]?.every(limit => !(limit in schema)),
      )
      .map(({ path }) => `${route} ${path.join('.')}`),
  );
  expect(unbounded).toEqual([]);
});

test.each(Object.keys(CALLS))('%s', async route => {
  const usual = usualRequest(route);
  const varying = valuesOf =>
    fieldsOf(routes[route])
      .filter(({ schema }) => schema.format !== 'binary')
      .flatMap(field =>
        valuesOf(field, valueAt(usual, field.path)).map(value =>
          withValueAt(usual, field.path, value),
        ),
      );
  const bodies = all =>
    route.startsWith('GET') ? [] : all.map(raw => ({ ...usual, raw }));

  await expectVerdicts(
    route,
    [...varying(wrongValues), ...bodies(BROKEN_BODIES)],
    ['refused'],
  );
  await expectVerdicts(
    route,
    [
      ...varying((field, value) =>
        draw(oddValues(field, value), 4, route + field.path),
      ),
      ...bodies([[JSON_TYPE, DEEP], ...draw(anyBody, 2, route)]),
      ...draw(anyHeaders, 1, route).map(headers => ({ ...usual, headers })),
    ],
    ['taken', 'refused'],
  );
});

test('addresses', async () => {
  const patterns = server.app.routeTable
    .filter(({ method }) => method.includes('GET'))
    .map(({ url }) => url);
  const parts = [
    ...draw(anyText, 3, 'address'),
    '%ff',
    '%00',
    '..%2f',
    'a'.repeat(300),
  ];
  const faults = [];
  for (const part of parts) {
    for (const pattern of patterns) {
      const url = pattern.replace(/:\w+|\*/g, () => part);
      const { statusCode } = await server.app.inject(url);
      // The console's pages answer 503 until it has been built.
      if (statusCode >= 500 && statusCode !== 503) {
        faults.push(url);
      }
    }
  }
  expect(faults).toEqual([]);
});

test('CSV files', async () => {
  const piece = fc.oneof(
    fc.constantFrom(',', ';', '\t', '"', '""', '\n', '\r', 'Annex', '1', CSV),
    anyText,
  );
  const generated = fc.oneof(
    fc.array(piece, { maxLength: 30 }).map(pieces => CSV + pieces.join('')),
    fc.array(piece).map(pieces => pieces.join('') + CSV),
    anyText.map(name => CSV.replace('New', () => name)),
    anyBytes,
  );
  const filled = [',', '"', '\n', ' ', 'a', 'a\n'].map(text =>
    CSV.padEnd(IMPORT_LIMITS.bytes, text),
  );
  const route = 'POST /rooms/import';
  const upload = csv => ({
    ...usualRequest(route),
    query: { skipInvalid: true },
    csv,
  });
  await expectVerdicts(
    route,
    [...draw(generated, 60, route), ...filled].map(upload),
    ['taken', 'refused'],
  );
  await expectVerdicts(
    route,
    [upload(CSV.padEnd(IMPORT_LIMITS.bytes + 1))],
    ['refused'],
  );
});

test('the socket closes with a reason, and its neighbours carry on', async () => {
  const { serverUrl, kiosk } = ours;
  const neighbour = await listenAs(kiosk.api);
  for (const token of draw(anyJson, 15, 'token')) {
    const { closed } = await openSocket(serverUrl, token);
    expect(await closed).toEqual({ code: 4401, reason: 'unauthorized' });
  }

  const closingAfter = async (frames, options) => {
    const live = await listenAs(kiosk.api);
    frames.forEach(frame => live.socket.send(frame, options));
    return (await live.closed).code;
  };
  const anyMessage = fc.oneof(anyJson, fc.record({ type: anyJson }));
  const anyFrame = fc.oneof(anyBytes, anyText, anyMessage.map(JSON.stringify));
  for (const frame of [...draw(anyFrame, 30, 'frame'), '{"type":"auth"}']) {
    expect(await closingAfter([frame])).toBe(4400);
  }
  expect(await closingAfter(Array(100).fill('{"type":"ping"}'))).toBe(4429);
  expect(await closingAfter(['a'.repeat(5000)])).toBe(1009);
  expect(await closingAfter([Buffer.of(255)], { binary: false })).toBe(1007);

  neighbour.send({ type: 'ping' });
  await neighbour.next('pong');
});
