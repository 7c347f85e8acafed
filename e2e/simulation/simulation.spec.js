import { expect, test } from '../support/test.js';
import { simulate } from './simulate.js';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 24);
const SEEDS_PER_TEST = 12;

const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);

while (seeds.length > 0) {
  const batch = seeds.splice(0, SEEDS_PER_TEST);

  test(`seeds ${batch[0]} to ${batch.at(
    -1,
  )}: no overlap, no action lost or doubled, and every kiosk agrees with the server`, async ({
    stack,
  }) => {
    test.slow();
    for (const seed of batch) {
      const { faults, counts, trace } = await simulate(stack, { seed });
      test.info().annotations.push({
        type: `seed ${seed}`,
        description: JSON.stringify(counts),
      });
      expect.soft(faults, `Seed ${seed}\n${trace.join('\n')}`).toEqual([]);
    }
  });
}

test('the simulation fails when idempotency is taken out', async ({
  stack,
}) => {
  let faults = [];
  for (let seed = 1; seed <= 10 && faults.length === 0; seed++) {
    ({ faults } = await simulate(stack, { seed, withoutKeys: true }));
  }
  expect(faults[0]).toMatch(/^took effect/);
});
