import { hash } from 'node:crypto';

/** Repeatable choices. Each part has dice of its own, named after the seed. */
export const createDice = name => {
  let throws = 0;
  const fraction = () =>
    hash('sha256', `${name}/${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (low, high) =>
    low + Math.floor(fraction() * (high - low + 1));
  const pick = items => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    chance: probability => fraction() < probability,
    /** One key of { name: weight }. */
    weighted: weights =>
      pick(Object.entries(weights).flatMap(([key, n]) => Array(n).fill(key))),
  };
};
