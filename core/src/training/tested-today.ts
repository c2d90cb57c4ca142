import { missingIn } from '../entry/missing';
import { factsOf } from '../records/facts';
import { canBeLatest } from '../records/history';
import type { SavedTest, TestFacts } from '../records/types';
import { COMPONENTS, type Component } from '../terms';
import { order, testOn, type Result, type Trainee } from './trainee';

export interface TestedToday {
  /** The saved test's own, or the latest results scored on today's chart. */
  facts: TestFacts;
  /** Set when there is no result later than the last test, so that its figures are shown as saved. */
  saved: SavedTest | undefined;
  /** The result that stands for each component. An exempt one has none. */
  used: Partial<Record<Component, Result>>;
  /** The components that have no result yet. */
  missing: Component[];
  /** What the member must give before the results can be scored: "sex", "age", "height". */
  lacks: string[];
}

/** What the member would score today, from the latest result in each component. */
export function testedToday(trainee: Trainee): TestedToday {
  const { today, tests, latest } = trainee;
  const input = testOn(trainee, today);
  const counted = COMPONENTS.filter((component) => !input.exempt[component]);
  const results = counted.flatMap((component) => latest[component] ?? []);
  const used = Object.fromEntries(counted.map((component) => [component, latest[component]]));
  const newest = tests.find((test) => canBeLatest(test, today));
  const saved = newest && results.every((result) => order(result) <= order(newest)) ? newest : undefined;
  return {
    facts: saved ?? factsOf(input, today),
    saved,
    used,
    missing: counted.filter((component) => !latest[component]),
    lacks: saved ? [] : Object.keys(missingIn(input)),
  };
}
