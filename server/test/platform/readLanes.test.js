import { jest } from '@jest/globals';
import { openReadLanes } from '../../src/platform/readLanes.js';

let now;

beforeEach(() => {
  now = jest.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => now.mockRestore());

const pass = ms => now.mockReturnValue(performance.now() + ms);

/** Begins a read that lasts until its `end()`, and tells which lane it took. */
const readsOn = count => {
  let opened = 0;
  const lanes = openReadLanes(count, () => opened++);
  return tenantId => {
    const read = {};
    pass(1);
    const done = lanes.run(tenantId, lane => {
      read.lane = lane;
      return new Promise(resolve => {
        read.end = () => {
          resolve();
          return done;
        };
      });
    });
    return read;
  };
};

test.each([
  [1, 1],
  [2, 1],
  [3, 2],
  [8, 7],
])('of %i lanes, one tenant takes %i', (count, taken) => {
  const begin = readsOn(count);
  const reads = Array.from({ length: 50 }, () => begin('busy'));
  expect(new Set(reads.map(read => read.lane)).size).toBe(taken);
});

test("many tenants' reads are spread over all lanes", () => {
  const begin = readsOn(3);
  const reads = Array.from({ length: 30 }, (_, tenant) => begin(tenant));
  for (const lane of [0, 1, 2]) {
    const share = reads.filter(read => read.lane === lane);
    expect(share.length).toBeGreaterThanOrEqual(9);
  }
});

test('a tenant caught behind a stuck read moves to the free lane', async () => {
  const begin = readsOn(2);
  const quick = begin('third');
  const stuck = begin('slow');
  expect(begin('caught').lane).toBe(stuck.lane);
  await quick.end();
  pass(100);
  expect(begin('caught').lane).toBe(quick.lane);
  expect(begin('slow').lane).toBe(stuck.lane);
});
