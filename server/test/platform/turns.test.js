import { setImmediate as nextTurn } from 'node:timers/promises';
import { jest } from '@jest/globals';
import fc from 'fast-check';
import {
  MOST_WAITING,
  STARTS_PER_TURN,
  createTurns,
} from '../../src/platform/turns.js';

let inTurn, started, now;

const reset = () => {
  inTurn = createTurns();
  started = [];
};
beforeEach(() => {
  reset();
  now = jest.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => now.mockRestore());

const send = (key, count) => {
  const log = started;
  for (let index = 0; index < count; index += 1) {
    inTurn(key, () => log.push(key));
  }
};

const startedInNextTurn = async () => {
  started.length = 0;
  await nextTurn();
  return started;
};

test('a key starts at once, however many tasks another has waiting', () => {
  send('flood', 100);
  send('quiet', 1);
  expect(started).toEqual([...Array(STARTS_PER_TURN).fill('flood'), 'quiet']);
});

test('a flood gives up half its turn while another key is active', async () => {
  send('flood', 100);
  expect(await startedInNextTurn()).toHaveLength(STARTS_PER_TURN);
  send('quiet', 1);
  expect(await startedInNextTurn()).toHaveLength(STARTS_PER_TURN / 2);
  now.mockReturnValue(1000);
  await nextTurn();
  expect(await startedInNextTurn()).toHaveLength(STARTS_PER_TURN);
});

test('with many keys active, tasks start together at the next turn', async () => {
  for (let key = 0; key < STARTS_PER_TURN; key += 1) {
    send(key, 1);
  }
  await nextTurn();
  await startedInNextTurn();
  send('late', 1);
  send('later', 1);
  expect(started).toEqual([]);
  expect(await startedInNextTurn()).toEqual(['late', 'later']);
});

test('only so many tasks wait, whatever their keys', async () => {
  send('flood', STARTS_PER_TURN + MOST_WAITING);
  send('other', 10);
  expect(started).toHaveLength(STARTS_PER_TURN + 10);
  await startedInNextTurn();
  send('flood', 1);
  expect(started).toHaveLength(STARTS_PER_TURN / 2);
});

test("every task starts once, and in its key's order", async () => {
  const step = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...'aaaabcdef') },
    fc.constantFrom('turn', 'pause'),
  );
  const holds = async steps => {
    reset();
    const sent = [];
    for (const [index, key] of steps.entries()) {
      if (key === 'turn') {
        await nextTurn();
      } else if (key === 'pause') {
        now.mockReturnValue(performance.now() + 1000);
      } else {
        sent.push({ key, index });
        inTurn(key, () => started.push({ key, index }));
      }
    }
    for (let turn = 0; turn < sent.length; turn += 1) {
      await nextTurn();
    }
    const byKey = (a, b) => a.key.localeCompare(b.key);
    expect(started.sort(byKey)).toEqual(sent.sort(byKey));
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), holds),
    { seed: 1 },
  );
});
