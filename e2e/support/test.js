import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startStack } from '../../dev/stack.js';
import { at } from '../../server/test/support/office.js';
import { BUILT } from './build.js';

export { at, expect };

export const test = base.extend({
  /** The real server and the stand-ins, shared by a worker's tests. */
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const stack = await startStack(BUILT);
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** A tenant of the test's own. The server's clock runs on from 10:20. */
  tenant: async ({ stack }, provide) => {
    stack.clock.set(at('10:20'));
    await provide(await stack.addTenant({ timezone: 'Europe/Berlin' }));
  },

  /** Moves the server's clock and that of every page forward together. */
  time: async ({ stack, context }, provide) => {
    await context.clock.install({ time: at('10:20') });
    const advance = async ms => {
      stack.clock.advance(ms);
      await context.clock.fastForward(ms);
      await stack.sweep();
    };
    await provide({
      advance,
      advanceTo: time => advance(new Date(at(time)) - stack.clock.now()),
    });
  },
});

export const expectAccessible = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  expect(
    violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
  ).toEqual([]);
};
