import { jest } from '@jest/globals';
import { setSuspended } from '../../src/operator/tenantLifecycle.js';
import { CALLER_KINDS } from '../../src/platform/access.js';
import { COOKIE_NAMES } from '../../src/platform/credentials.js';
import { openSocket } from '../support/liveSocket.js';
import { ACCOUNTS } from './accounts.js';
import { CALLS, callersOf, requestFor } from './calls.js';
import { fieldsOf, routesOf, valueAt, withValueAt } from './fields.js';
import { PRIVATE_WORD, secretsOf } from './furnish.js';
import { send } from './send.js';
import { checkpoint, snapshot } from './snapshot.js';
import { twoTenants } from './world.js';

const NOT_IN_CALLS = [
  [/^GET \/(health|openapi\.json|docs\b.*)$/, 'They know no tenant.'],
  [/^GET (\/?|\/assets\/:file|\/console(\/\*)?|\/desk)$/, 'Static pages.'],
  [/^GET \/live$/, 'The socket has a test of its own below.'],
];
const SEE_PRIVATE_MEETINGS = ['consoleAdmin', 'apiKey', 'readOnlyKey'];

// An id or code of the same shape that belongs to nobody.
const nobodys = value => (value[0] === '0' ? '1' : '0') + value.slice(1);

describe.each(ACCOUNTS)('as %s', (_, account) => {
  const world = twoTenants(account);
  let server, ours, theirs, theirRows, neverShown, restore;

  beforeAll(async () => {
    ({ server, ours, theirs } = world);
    restore = await checkpoint(server.ownerSql, ours);
    theirRows = await snapshot(server.ownerSql, theirs);
    neverShown = [
      ...Object.values(theirRows)
        .flat()
        .flatMap(({ id }) => id ?? []),
      ...[ours, theirs].flatMap(secretsOf),
    ];
  });

  /** Calls our address, checks the answer for leaks, and undoes any change. */
  const call = async (route, request) => {
    const answer = await send(server, ours, route, request);
    const hidden = SEE_PRIVATE_MEETINGS.includes(request.kind)
      ? neverShown
      : [...neverShown, PRIVATE_WORD];
    expect(hidden.filter(text => answer.text.includes(text))).toEqual([]);
    // A 400 can count as a wrong guess.
    if (answer.status <= 400 && !route.startsWith('GET')) {
      await restore();
    }
    return answer;
  };

  const byKind = async (kinds, outcomeOf) => {
    const outcomes = {};
    for (const kind of kinds) {
      outcomes[kind] = await outcomeOf(kind);
    }
    return outcomes;
  };

  const expectOutcomes = async (route, kinds, requestOf, expected) => {
    const outcomes = await byKind(kinds, async kind => {
      const { status, problem } = await call(route, requestOf(kind));
      return status < 400 ? 'served' : problem.code;
    });
    expect({ route, ...outcomes }).toEqual({
      route,
      ...(await byKind(kinds, expected)),
    });
  };

  test('every route is covered, with every id that it takes', () => {
    const routes = routesOf(server);
    const names = Object.keys(routes).filter(
      name => !NOT_IN_CALLS.some(([pattern]) => pattern.test(name)),
    );
    expect(Object.keys(CALLS).sort()).toEqual(names.sort());

    const leftOut = names.flatMap(name =>
      fieldsOf(routes[name])
        .filter(({ schema }) => schema.format === 'uuid')
        .filter(({ path }) => !valueAt(requestFor(name, ours, 'setup'), path))
        .map(({ path }) => `${name} ${path.join('.')}`),
    );
    expect(leftOut).toEqual([]);
  });

  test.each(Object.keys(CALLS))('%s', async route => {
    const callers = callersOf(route);
    const own = kind => requestFor(route, ours, kind);

    for (const kind of callers) {
      const foreign = requestFor(route, theirs, kind);
      const paths = fieldsOf(routesOf(server)[route])
        .map(({ path }) => path)
        .filter(path => typeof valueAt(foreign, path) === 'string')
        .filter(path => valueAt(foreign, path) !== valueAt(own(kind), path));
      const together = paths.length > 1 ? [paths] : [];
      for (const swapped of [...paths.map(path => [path]), ...together]) {
        const using = change =>
          swapped.reduce(
            (request, path) =>
              withValueAt(request, path, change(valueAt(foreign, path))),
            own(kind),
          );
        const answer = await call(route, using(String));
        expect(answer).toEqual(await call(route, using(nobodys)));
        expect(answer.status).toBeLessThan(500);
      }
    }

    // A route for anyone does not look at credentials.
    const isOpen = `${callers}` === 'public';
    const refusal = kind => (kind === 'public' ? 'unauthorized' : 'forbidden');
    await expectOutcomes(route, callers, own, () => 'served');
    await expectOutcomes(
      route,
      CALLER_KINDS.filter(kind => !callers.includes(kind)),
      own,
      kind => (isOpen ? 'served' : refusal(kind)),
    );
    await expectOutcomes(
      route,
      isOpen ? [] : CALLER_KINDS.filter(kind => kind !== 'public'),
      kind => requestFor(route, theirs, kind),
      () => 'unauthorized',
    );
    await expectOutcomes(
      route,
      callers.filter(kind => kind in COOKIE_NAMES && !route.startsWith('GET')),
      kind => ({ ...own(kind), headers: { origin: 'https://other.example' } }),
      () => 'forbidden',
    );
  });

  test('GET /live', async () => {
    const listen = tenant => async kind => {
      const live = await openSocket(ours.serverUrl, tenant.callers[kind].token);
      await live.next('ready').then(live.close, () => {});
      return (await live.closed).reason || 'served';
    };
    expect(await byKind(CALLER_KINDS, listen(ours))).toEqual({
      ...(await byKind(CALLER_KINDS, () => 'served')),
      public: 'unauthorized',
      employee: 'forbidden',
      setup: 'forbidden',
    });
    expect(await byKind(CALLER_KINDS, listen(theirs))).toEqual(
      await byKind(CALLER_KINDS, () => 'unauthorized'),
    );
  });

  test('no route answers or acts for a suspended tenant', async () => {
    const outbound = jest.spyOn(server.context.outbound, 'fetch');
    await setSuspended(server.ownerSql, ours, true);
    try {
      for (const route of Object.keys(CALLS)) {
        await expectOutcomes(
          route,
          callersOf(route),
          kind => requestFor(route, ours, kind),
          () => 'tenant_suspended',
        );
      }
      expect(outbound.mock.calls.map(([url]) => `${url}`)).toEqual([]);
    } finally {
      await restore();
    }
  });

  test("with no WHERE clause, every table shows only the caller's rows", async () => {
    for (const [name, rows] of Object.entries(theirRows)) {
      const all = sql =>
        sql`select to_jsonb(t) as row from ${sql(name)} t order by 1`;
      const inside = (await theirs.db.read(all)).map(({ row }) => row);
      const { pools } = server.app.platform;
      const outside = (await Promise.all(pools.map(all))).flat();
      expect({ name, isFurnished: rows.length > 0, inside, outside }).toEqual({
        name,
        isFurnished: true,
        inside: rows,
        outside: [],
      });
    }
  });

  test("after all of these calls the other tenant's rows are unchanged", async () => {
    expect(await snapshot(server.ownerSql, theirs)).toEqual(theirRows);
  });
});
