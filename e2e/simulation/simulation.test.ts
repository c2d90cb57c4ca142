import { expect, test } from 'vitest';
import { simulate } from './simulate';

// `npm run simulate` sets this.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 100);

test(
  `nothing is lost or leaked, and every device converges, in ${RUNS} seeded runs`,
  { timeout: RUNS * 1000 },
  async () => {
    const counts = {};
    let actions;
    for (let seed = 1; seed <= RUNS; seed += 1)
      actions = await simulate(seed, counts).catch((cause) =>
        Promise.reject(new Error(`Seed ${seed}`, { cause })),
      );
    // A run that never got to some action would prove nothing about it.
    expect(actions.filter((name) => !(counts[name] >= RUNS / 10))).toEqual([]);
  },
);
