import { expect, test } from 'vitest';
import { simulate } from './simulate';

// `npm run simulate` sets this.
const RUNS = Number(process.env.SIMULATION_RUNS ?? 100);

test(
  `three devices converge on the newest version of every test, in ${RUNS} seeded runs`,
  { timeout: RUNS * 1000 },
  async () => {
    let tests = 0;
    for (let seed = 1; seed <= RUNS; seed += 1) tests += await simulate(seed);
    expect(tests).toBeGreaterThan(RUNS);
  },
);
